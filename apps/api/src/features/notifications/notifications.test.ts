import { afterAll, expect, test } from "vitest";
import { inTransaction } from "../../platform/database/transaction";
import { startPushServers } from "../../testing/push-servers";
import { startTestServer } from "../../testing/server";
import { notify } from "./service";
import { devices } from "./tables";

const push = await startPushServers();
const server = await startTestServer({ env: push.env });
afterAll(() => server.stop().then(push.stop));

async function buyerWithPhones(name, language = "en") {
  const iphone = await server.buyer({ language });
  const android = await server.buyer({ email: iphone.email, language });
  await iphone.api.notifications.setPushToken({ pushToken: `${name}-ios`, platform: "ios" });
  await android.api.notifications.setPushToken({
    pushToken: `${name}-android`,
    platform: "android",
  });
  return iphone;
}

const notice = (buyer) => ({
  userId: buyer.id,
  type: "reportReady",
  notice: "reportReady",
  params: { car: "2021 Toyota Camry" },
  link: "/reports/1",
});
async function tell(buyer, extra = {}) {
  await inTransaction(server.ctx, (tx) => notify(tx, { ...notice(buyer), ...extra }));
  await server.settle();
}
const counts = (name) => [push.sentTo(`${name}-ios`).length, push.sentTo(`${name}-android`).length];

test("each of a buyer's phones gets the push, in the buyer's language, with its link", async () => {
  await tell(await buyerWithPhones("both", "ka"));
  for (const token of ["both-ios", "both-android"]) {
    expect(push.sentTo(token)).toMatchObject([
      {
        title: expect.stringMatching(/^[ა-ჰ ]+$/),
        data: { type: "reportReady", link: "/reports/1" },
      },
    ]);
  }
});

test("a type that is turned off is listed but not pushed", async () => {
  const buyer = await buyerWithPhones("off");
  expect(await buyer.api.notifications.setPrefs({ reportReady: false })).toMatchObject({
    reportReady: false,
    won: true,
  });
  await tell(buyer);
  expect(counts("off")).toEqual([0, 0]);
  expect(await buyer.api.notifications.list({})).toMatchObject({
    unread: 1,
    items: [{ read: false }],
  });
  await buyer.api.notifications.markRead({});
  expect(await buyer.api.notifications.list({})).toMatchObject({
    unread: 0,
    items: [{ read: true }],
  });
});

test("a rolled-back cause, or a repeated key, notifies no one", async () => {
  const buyer = await buyerWithPhones("once");
  const failing = inTransaction(server.ctx, (tx) =>
    notify(tx, notice(buyer)).then(() => Promise.reject(new Error("undo"))),
  );
  await expect(failing).rejects.toThrow("undo");
  await tell(buyer, { onceKey: "k" });
  await tell(buyer, { onceKey: "k" });
  expect(counts("once")).toEqual([1, 1]);
});

test("an outage delays a push and loses none", async () => {
  const buyer = await buyerWithPhones("late");
  push.outage.on = true;
  await tell(buyer);
  expect(counts("late")).toEqual([0, 0]);
  push.outage.on = false;
  await server.ctx.connection.query(
    "UPDATE pgboss.job SET start_after = now() WHERE state = 'retry'",
  );
  await server.settle();
  expect(counts("late")).toEqual([1, 1]);
});

test("dead tokens are dropped, and signing out removes that phone's", async () => {
  await tell(await buyerWithPhones("dead"));
  await (await buyerWithPhones("leaving")).api.account.signOut();
  const tokens = (await server.ctx.db.select().from(devices)).map(({ token }) => token);
  expect(tokens.filter((token) => /^(dead|leaving)/.test(token))).toEqual(["leaving-android"]);
});
