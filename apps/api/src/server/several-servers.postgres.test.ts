import { afterAll, expect, test } from "vitest";
import { sendDeskMail } from "../flows/desk/mail";
import { inTransaction } from "../platform/database/transaction";
import { enqueue } from "../platform/jobs";
import { fundedBuyer } from "../testing/bids";
import { copartCsv, manyCopartRows, uploadLots } from "../testing/lot-files";
import { addLot } from "../testing/lots";
import { startMailbox } from "../testing/mailbox";
import { publishSampleRates } from "../testing/rates";
import { clientFor, startTestServer } from "../testing/server";

const mailbox = await startMailbox();
const env = { ...mailbox.env, REQUESTS_PER_MINUTE: "200" };
const first = await startTestServer({ env });
const { DATABASE_URL } = first.ctx.config;
const second = await startTestServer({ env: { ...env, DATABASE_URL }, embedded: true });
await publishSampleRates(first.ctx);
afterAll(async () => {
  await second.stop();
  await Promise.all([first.stop(), mailbox.stop()]);
});

test("a change on one server reaches the other's event streams and search index", async () => {
  const buyer = await fundedBuyer(first);
  const there = clientFor(second.url, buyer.headers);
  const lot = await addLot(first.ctx, { make: "Saab" });
  await expect.poll(async () => (await there.search.lots({ make: "Saab" })).total).toBe(1);

  const events = await there.system.events();
  await events.next();
  await buyer.api.bids.place({ lotId: lot.id, maxAmount: 2000 });
  for await (const { areas } of events) if (areas.includes("buyingPower")) break;
  expect((await there.buyingPower.get()).buyingPower).toBe(3000);
});

test("each job runs once, whichever server takes it", async () => {
  const subjects = Array.from({ length: 30 }, (_, at) => `Job ${at}`);
  await inTransaction(first.ctx, async (tx) => {
    for (const subject of subjects) {
      await enqueue(tx, sendDeskMail, { to: "jobs@example.test", subject, text: subject });
    }
  });
  await Promise.all([first.settle(), second.settle()]);
  const sent = mailbox.received.filter(({ to }) => to === "jobs@example.test");
  expect(sent.map(({ subject }) => subject).sort()).toEqual(subjects.sort());
});

test("an import is left to the server that holds its file", async () => {
  const { headers } = await first.staff();
  let isOver = false;
  const importing = uploadLots(first.url, headers, copartCsv(manyCopartRows(500, new Date())));
  void importing.finally(() => (isOver = true));
  while (!isOver) await second.settle();
  expect(await importing).toMatchObject({ httpStatus: 200, added: 500 });
});

test("an account's limit counts its requests to every server", async () => {
  const { headers } = await first.buyer();
  let answered = 0;
  for (let sent = 0; sent < 300; sent++) {
    const { ok } = await fetch(`${[first, second][sent % 2].url}/api/me`, { headers });
    if (ok) answered++;
  }
  expect(answered).toBeGreaterThanOrEqual(200);
  expect(answered).toBeLessThanOrEqual(220);
});
