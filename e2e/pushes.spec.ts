import { fundedBuyer } from "@car-auction/api/testing/bids";
import { addLot } from "@car-auction/api/testing/lots";
import { startPushServers } from "@car-auction/api/testing/push-servers";
import { startTestServer } from "@car-auction/api/testing/server";
import { test as base, expect, shown } from "./fixtures";

const test = base.extend({
  push: [
    // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from it
    async ({}, use) => {
      const push = await startPushServers();
      await use(push);
      await push.stop();
    },
    { scope: "worker" },
  ],
  server: [
    async ({ push }, use) => {
      const server = await startTestServer({ env: push.env });
      await use(server);
      await server.stop();
    },
    { scope: "worker", timeout: 120_000 },
  ],
});

async function winningBuyer(server, pushToken) {
  const [buyer, staff, lot] = [
    await fundedBuyer(server),
    await server.staff(),
    await addLot(server.ctx),
  ];
  await buyer.api.notifications.setPushToken({ pushToken, platform: "android" });
  await buyer.api.bids.place({ lotId: lot.id, maxAmount: 2000 });
  const outbid = () =>
    staff.api.staff.bids.recordPrice({ id: lot.id, currentBid: 2100 }).then(server.settle);
  return { buyer, outbid };
}

const typesOf = (pushes) => pushes.map(({ data }) => data.type);

test("acceptance check 2: a confirmed top-up sends a payment notification", async ({
  server,
  push,
  openApp,
}) => {
  const [buyer, staff] = [await server.buyer(), await server.staff()];
  await buyer.api.notifications.setPushToken({ pushToken: "payer", platform: "ios" });
  const { id } = await buyer.api.wallet.topUp({ amount: 500 });
  const page = await openApp(buyer, "/notifications");
  await staff.api.staff.wallet.confirmTopUp({ id, amount: 500, bankReference: "BANK-2" });
  await expect(page.getByRole("link", { name: /^New\..*\$500/ })).toBeVisible();
  await expect.poll(() => typesOf(push.sentTo("payer"))).toEqual(["payment"]);
});

test("acceptance check 5: being outbid sends a notification that opens Outbid", async ({
  server,
  push,
  openApp,
}) => {
  const { buyer, outbid } = await winningBuyer(server, "told");
  await outbid();
  expect(typesOf(push.sentTo("told"))).toEqual(["outbid"]);
  const page = await openApp(buyer, push.sentTo("told")[0].data.link);
  await expect(page.getByRole("button", { name: /Raise bid/ })).toBeVisible();
});

test("acceptance check 6: with the outbid toggle off, no push is sent but the list updates", async ({
  server,
  push,
  openApp,
}) => {
  const { buyer, outbid } = await winningBuyer(server, "quiet");
  const page = await openApp(buyer, "/settings");
  await page.getByRole("switch", { name: "Outbid" }).click();
  await expect.poll(async () => (await buyer.api.notifications.prefs()).outbid).toBe(false);
  await page.goto("/bids?segment=outbid");
  await outbid();
  await expect(shown(page, "2021 Toyota Camry")).toBeVisible();
  expect(push.sentTo("quiet")).toEqual([]);
});
