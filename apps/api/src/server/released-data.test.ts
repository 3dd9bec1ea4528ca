import { readdirSync } from "node:fs";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { expect, test } from "vitest";
import { filesOf } from "../outside/files";
import { paths } from "../platform/paths";
import { FIXTURES, unpackFixture } from "../testing/fixtures";
import { startTestServer } from "../testing/server";

test.for(readdirSync(FIXTURES))("opens the data folder in %s", async (name, { onTestFinished }) => {
  const folder = await mkdtemp(join(tmpdir(), "car-auction-fixture-"));
  onTestFinished(() => rm(folder, { recursive: true }));
  const notes = await unpackFixture(name, folder);
  expect(
    readMigrationFiles({ migrationsFolder: paths.migrations }).map(({ hash }) => hash),
    "A stored migration was edited. Add a new one or, if it is unreleased, run `npm run fixture`",
  ).toEqual(expect.arrayContaining(notes.migrations));

  const env = { DATA_DIR: folder };
  const server = await startTestServer({ env, embedded: true, inMemory: false });
  onTestFinished(() => server.stop());
  server.clock.set(notes.storedAt);
  const { api } = await server.buyer({ email: notes.email });
  expect(await api.wallet.get()).toMatchObject({ ...notes.wallet, invoices: [{ status: "paid" }] });
  for (const list of [api.cars.list, api.claims.list, api.reports.list, api.watchlist.list]) {
    expect((await list({})).items).toHaveLength(1);
  }
  expect((await filesOf(server.ctx).list()).length).toBeGreaterThan(0);

  const [{ lotId }] = (await api.bids.list({ segment: "winning" })).items;
  await api.bids.place({ lotId, maxAmount: 3500 });
  expect((await api.wallet.get()).buyingPower).toBe(notes.wallet.buyingPower - 500);
});
