import { act, fireEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { Linking, Platform } from "react-native";
import { api } from "@/lib/api";
import { localPushGateway } from "@/lib/push/local-gateway";
import { openApp, SOON, signIn } from "./app";

const email = (name) => `${name}-${Platform.OS}@example.test`;

test("a new buyer signs up, and the token is kept in the secure store", async () => {
  const app = openApp();
  fireEvent.changeText(await app.findByLabelText("Email", {}, SOON), email("new"));
  fireEvent.press(app.getByRole("button", { name: "Email me a code" }));
  fireEvent.changeText(await app.findByLabelText("Six-digit code", {}, SOON), "000000");
  fireEvent.press(app.getByRole("button", { name: "Sign in" }));
  fireEvent.changeText(await app.findByLabelText("Full name", {}, SOON), "Test Buyer");
  fireEvent.changeText(app.getByLabelText("Phone"), "555123456");
  fireEvent.press(app.getByRole("button", { name: "Continue" }));

  await app.findByRole("tab", { name: "Auctions", selected: true }, SOON);
  expect(await SecureStore.getItemAsync("session-token")).toHaveLength(43);
  await waitFor(() => expect(Notifications.getDevicePushTokenAsync).toHaveBeenCalled(), SOON);

  await act(() => api.account.signOut.call());
  await app.findByLabelText("Email", {}, SOON);
  expect(await SecureStore.getItemAsync("session-token")).toBeNull();
});

test("a push tapped while the app was closed opens its screen", async () => {
  await signIn(email("tap"));
  Notifications.getLastNotificationResponse.mockReturnValueOnce({
    notification: { request: { content: { data: { type: "payment", link: "/notifications" } } } },
  });
  await openApp().findByText("No notifications yet", {}, SOON);
});

test("refused permission shows a banner that opens the system's settings", async () => {
  await signIn(email("refused"));
  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ status: "denied", granted: false });
  fireEvent.press(
    await openApp("/settings").findByRole("button", { name: "Open system settings" }, SOON),
  );
  await waitFor(() => expect(Linking.openSettings).toHaveBeenCalled());
});

test("the local gateway plays its four scripted events", () => {
  const types = [];
  const stop = localPushGateway.onReceive(({ type }) => types.push(type));
  localPushGateway.play();
  stop();
  expect(types).toEqual(["outbid", "won", "payment", "reportReady"]);
});
