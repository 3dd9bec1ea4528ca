// Stores a small data folder of this release, which every later release must open.
import { createWriteStream } from "node:fs";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { constants, createBrotliCompress } from "node:zlib";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { create } from "tar";
import { paths } from "../platform/paths";
import { fundedBuyer, winLot } from "./bids";
import { FIXTURE_NOTES, FIXTURES } from "./fixtures";
import { addLot } from "./lots";
import { upload } from "./media";
import { publishSampleRates } from "./rates";
import { startTestServer } from "./server";

const { version } = JSON.parse(await readFile(join(FIXTURES, "../../../package.json"), "utf8"));
const server = await startTestServer({ embedded: true, inMemory: false });
await publishSampleRates(server.ctx);
const buyer = await fundedBuyer(server, 10_000);
const { api, email } = buyer;
const { lot, car, invoice } = await winLot(server, buyer);
await api.wallet.payFromDeposit({ id: invoice.id });
await api.reports.order({ vin: lot.vin ?? "" });
const description = "The left mirror is missing.";
await api.claims.create({
  carId: car.id,
  type: "other",
  description,
  photos: [await upload(buyer)],
});
const { id: lotId } = await addLot(server.ctx);
await api.watchlist.star({ lotId });
await api.bids.place({ lotId, maxAmount: 3000 });
await server.settle();

const { balance, buyingPower } = await api.wallet.get();
const migrations = readMigrationFiles({ migrationsFolder: paths.migrations });
const notes = {
  email,
  storedAt: server.clock.now(),
  migrations: migrations.map(({ hash }) => hash),
  wallet: { balance, buyingPower },
};
const target = join(FIXTURES, `${version}.tar.br`);
await server.restart(async () => {
  await writeFile(join(server.dataDir, FIXTURE_NOTES), JSON.stringify(notes));
  await mkdir(FIXTURES, { recursive: true });
  const params = { [constants.BROTLI_PARAM_QUALITY]: 9, [constants.BROTLI_PARAM_LGWIN]: 24 };
  await pipeline(
    create({ cwd: server.dataDir, portable: true }, [FIXTURE_NOTES, "database", "files"]),
    createBrotliCompress({ params }),
    createWriteStream(target),
  );
});
await server.stop();
console.log(`Wrote ${target}`);
