import { readdir } from "node:fs/promises";
import { isDeepStrictEqual } from "node:util";
import { fundedBuyer } from "../bids";
import { copartCsv, manyCopartRows, uploadLots } from "../lot-files";
import { addLot } from "../lots";
import { upload } from "../media";
import { publishSampleRates } from "../rates";
import type { TestServer } from "../server";

const MEGABYTE = 2 ** 20;

/** Tries each kind of write as the disk fills and clears. `leaveFree` arranges the room. */
export async function fillDisk(server: TestServer, leaveFree: (bytes: number) => Promise<void>) {
  await publishSampleRates(server.ctx);
  const [buyer, staff] = [await fundedBuyer(server), await server.staff()];
  const lot = await addLot(server.ctx);
  const file = copartCsv(manyCopartRows(3000, new Date()));
  const { DATA_DIR, DISK_RESERVE_MB } = server.ctx.config;
  let maxAmount = 2000;

  const codeOf = (call: Promise<unknown>) =>
    call.then(
      () => "ok",
      ({ code, message }) => code ?? message,
    );
  const tryWrites = async () => ({
    upload: await codeOf(upload(buyer)),
    import: (await uploadLots(server.url, staff.headers, file)).code ?? "ok",
    bid: await codeOf(buyer.api.bids.place({ lotId: lot.id, maxAmount })),
    lots: (await server.ctx.connection.query("SELECT FROM lots")).rowCount,
    search: await codeOf(buyer.api.search.lots({})),
    leftovers: (await readdir(DATA_DIR, { recursive: true })).filter((name) =>
      /\.(partial|received|lots)$/.test(name),
    ),
  });

  const full = "STORAGE_FULL";
  const well = { upload: "ok", import: "ok", bid: "ok", lots: 3001, search: "ok", leftovers: [] };
  const refused = { ...well, upload: full, import: full, lots: 1 };
  const stages: [free: number, expected: object][] = [
    [(DISK_RESERVE_MB + 4) * MEGABYTE, { ...refused, upload: "ok" }],
    [(DISK_RESERVE_MB / 2) * MEGABYTE, refused],
    [0, { ...refused, bid: full }],
    [(DISK_RESERVE_MB + 100) * MEGABYTE, well],
  ];
  const faults: string[] = [];
  for (const [free, expected] of stages) {
    await leaveFree(free);
    maxAmount += 25;
    const seen = await tryWrites();
    if (!isDeepStrictEqual(seen, expected)) faults.push(`${free} free: ${JSON.stringify(seen)}`);
  }
  return faults;
}
