import { readdirSync } from "node:fs";
import { join } from "node:path";
import { DAY } from "@car-auction/rules/time";
import { act, fireEvent, waitFor } from "@testing-library/react-native";
import * as Notifications from "expo-notifications";
import * as SecureStore from "expo-secure-store";
import { Dimensions, Linking, Platform } from "react-native";
import { api } from "@/lib/api";
import { localPushGateway } from "@/lib/push/local-gateway";
import { openApp, SOON, signIn, unlabelledControls } from "./app";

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

describe("as the ready-made buyer, at the largest text size", () => {
  const paths = readdirSync(join(__dirname, "../app"), { recursive: true })
    .filter((file) => file.endsWith(".tsx") && !file.includes("_layout"))
    .map((file) => `/${file}`.replace("/(tabs)", "").replace(/(\/index)?\.tsx$/, "") || "/");
  let ids = {};
  let queries = {};

  beforeAll(async () => {
    const window = { ...Dimensions.get("window"), width: 320, fontScale: 3.571 };
    Dimensions.set({ window, screen: window });
    await signIn("buyer@example.test");
    const firstOf = async (list) => (await list.call({})).items[0].id;
    const lots = (await api.watchlist.list.call()).items.map(({ lotId }) => lotId);
    ids = {
      lots: await firstOf(api.search.lots),
      cars: await firstOf(api.cars.list),
      claims: await firstOf(api.claims.list),
      invoices: await firstOf(api.wallet.invoices),
      reports: await firstOf(api.reports.list),
    };
    const quotes = (await api.calculator.saved.call()).items.map(({ id }) => id);
    queries = {
      "/compare": `?lots=${lots.slice(0, 2)}`,
      "/calculator": `?lotId=${ids.lots}`,
      "/calculator/compare": `?ids=${quotes.slice(0, 2)}`,
    };
  });

  test.each(paths)("%s renders, and every control has a role and a label", async (path) => {
    const app = openApp(path.replace("[id]", ids[path.split("/")[1]]) + (queries[path] ?? ""));
    await app.findAllByLabelText(/^Your max bid: \$[1-9]/, {}, SOON);
    await waitFor(() => expect(app.queryAllByLabelText("Loading").length).toBe(0), SOON);
    expect(app.getAllByRole("heading").length).toBeGreaterThan(0);
    expect(app.queryAllByText(/Could not load|could not find/).length).toBe(0);
    expect(unlabelledControls(app)).toEqual([]);
  });

  test("the bid sheet opens from a lot's page, with every control labelled", async () => {
    const { items } = await api.search.lots.call({ make: ["Kia"], sort: "-listedAt" });
    const lot = items.find(
      ({ saleAt, currentBid }) => Date.parse(saleAt) > Date.now() + 2 * DAY && currentBid < 3000,
    );
    const app = openApp(`/lots/${lot.id}`);
    await app.findAllByLabelText(/^Your max bid: \$[1-9]/, {}, SOON);
    fireEvent.press(await app.findByRole("button", { name: "Set max bid", disabled: false }, SOON));
    await app.findByRole("button", { name: "Close" }, SOON);
    expect(unlabelledControls(app)).toEqual([]);
  });

  test("with photo permission refused, the top-up form says that attachments need access", async () => {
    const app = openApp("/top-up");
    fireEvent.press(await app.findByRole("button", { name: "Take a photo" }, SOON));
    await app.findByText(/Attachments need access/, {}, SOON);
  });
});
