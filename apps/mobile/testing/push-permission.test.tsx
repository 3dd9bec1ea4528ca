import * as Notifications from "expo-notifications";
import { createSystemGateway } from "@/lib/push/system-gateway";

beforeEach(() => Notifications.requestPermissionsAsync.mockClear());

test("a new install asks for permission and gets its token", async () => {
  expect(await createSystemGateway("Notifications").register()).toBe("0a1b2c");
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});

test("a refusal is not asked again when the dialog's closing brings the app back", async () => {
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: "denied", granted: false });
  const gateway = createSystemGateway("Notifications");
  expect([await gateway.register(), await gateway.register()]).toEqual([null, null]);
  expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
});
