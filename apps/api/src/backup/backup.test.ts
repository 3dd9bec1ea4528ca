import { appendFile, cp, mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { publishAddress } from "../cli/connection";
import { DEMO_BUYER_EMAIL } from "../demo/accounts";
import { filesOf } from "../outside/files";
import { inTransaction } from "../platform/database/transaction";
import { fundDeposit } from "../testing/money";
import { startCommand } from "../testing/processes";
import { clientFor, createDatabase, startTestServer } from "../testing/server";
import { digestOf } from "../testing/stored-data";
import { createBackup } from "./create";
import { checkBackup } from "./manifest";

const folder = await mkdtemp(join(tmpdir(), "car-auction-backup-"));
const backup = join(folder, "first");
const server = await startTestServer({ seedDemo: true });
const database = process.env.TEST_DATABASE_URL
  ? await createDatabase(process.env.TEST_DATABASE_URL)
  : null;
const target = {
  DATA_DIR: join(folder, "restored"),
  ...(database && { DATABASE_URL: database.url }),
};
afterAll(async () => {
  await server.stop();
  await database?.drop();
  await rm(folder, { recursive: true });
});

const quietly = () => {};

test("a running server's backup restores to the same rows, files, sessions and jobs", async () => {
  const buyer = await server.buyer({ email: DEMO_BUYER_EMAIL });
  await buyer.api.account.update({ name: `Sample "Buyer", (ქ) \\ {1}` });
  await server.settle();
  await inTransaction(server.ctx, ({ connection }) =>
    connection.query(`INSERT INTO pgboss.job (name, data, start_after)
      SELECT min(name), '{"later": true}', now() + '1 day' FROM pgboss.queue`),
  );
  await publishAddress({ ctx: server.ctx, port: Number(new URL(server.url).port), stop: quietly });
  const made = await startCommand(["backup", backup], { DATA_DIR: server.dataDir }).ended;
  expect(made).toMatchObject({ exitCode: 0, stdout: expect.stringMatching(/ [1-9]\d* files/) });
  const restored = await startCommand(["restore", backup], target).ended;
  expect(restored).toMatchObject({ exitCode: 0, stderr: expect.stringContaining("tables 100%") });

  const copy = await startTestServer({ env: target, embedded: true, inMemory: false });
  try {
    expect(await digestOf(copy.ctx)).toEqual(await digestOf(server.ctx));
    const { balance } = await buyer.api.wallet.get();
    await fundDeposit(copy.ctx, buyer.id, 100);
    expect((await clientFor(copy.url, buyer.headers).wallet.get()).balance).toBe(balance + 100);
    const query = (text: string) => copy.ctx.connection.query(text);
    expect((await query("SELECT FROM pgboss.job WHERE data ? 'later'")).rowCount).toBe(1);
    await expect(query("DELETE FROM ledger_entries")).rejects.toThrow();
    await expect(query("DELETE FROM lots")).rejects.toThrow("foreign key");
  } finally {
    await copy.stop();
  }
  expect(await startCommand(["restore", backup], target).ended).toMatchObject({
    exitCode: 1,
    stderr: expect.stringContaining("in use already"),
  });
}, 180_000);

test("a backup taken during writes shows one moment", async () => {
  const { id } = await server.buyer();
  const during = join(folder, "during");
  const stores = { pool: server.ctx.server.pool, files: filesOf(server.ctx) };
  const before = (await checkBackup(backup, quietly)).rowCounts;
  let isOver = false;
  const backingUp = createBackup(stores, during, quietly).finally(() => (isOver = true));
  while (!isOver) await fundDeposit(server.ctx, id, 1);
  const { transactions, ledger_entries } = (await backingUp).rowCounts;
  expect(transactions - before.transactions).toBe(ledger_entries - before.ledger_entries);
});

test("a damaged backup, or another folder, is refused by name", async () => {
  const damaged = join(folder, "damaged");
  await cp(backup, damaged, { recursive: true });
  await appendFile(join(damaged, "tables/bids.jsonl.gz"), "x");
  await expect(checkBackup(damaged, quietly)).rejects.toThrow("tables/bids.jsonl.gz is missing");
  await expect(checkBackup(folder, quietly)).rejects.toThrow("is not a backup");
});
