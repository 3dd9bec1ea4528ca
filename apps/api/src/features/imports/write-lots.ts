import { lotIdOf, lotName } from "@car-auction/rules/lot";
import type { Source } from "@car-auction/rules/vocabulary";
import { and, eq, type SQL, sql } from "drizzle-orm";
import type { Tx } from "../../platform/context";
import { anyOf, insertRows, upsertRows } from "../../platform/database/bulk";
import { bids } from "../bids/tables";
import { announceLots, type LotChange, reactToLotChanges } from "../lots/service";
import { type LotRow, lots } from "../lots/tables";
import { watchItems } from "../watchlist/tables";
import { type FileMoment, isAnotherCar, isOutdated, mergeLot, newLot, toListingRow } from "./merge";
import type { SkippedRow } from "./reading/stage";
import type { StagedLot } from "./reading/staged-file";
import { type ListingRow, listings } from "./tables";

export interface BatchResult {
  added: number;
  updated: number;
  skipped: SkippedRow[];
}

const theseListings = (source: Source, lotNumbers: string[]): SQL | undefined =>
  and(eq(listings.source, source), anyOf(listings.lotNumber, lotNumbers));

function lockLots(tx: Tx, source: Source, lotNumbers: string[]): Promise<LotRow[]> {
  const ids = lotNumbers.map((lotNumber) => lotIdOf(source, lotNumber));
  return tx.db.select().from(lots).where(anyOf(lots.id, ids)).orderBy(lots.id).for("no key update");
}

async function saveChanges(tx: Tx, changes: LotChange[]): Promise<void> {
  if (changes.length === 0) return;
  const rows = changes.map(({ after }) => after);
  await insertRows(
    tx,
    lots,
    rows.filter((_, at) => !changes[at]?.before),
  );
  await upsertRows(
    tx,
    lots,
    ["id"],
    rows.filter((_, at) => changes[at]?.before),
  );
  announceLots(
    tx,
    rows.map(({ id }) => id),
  );
  await reactToLotChanges(tx, changes);
}

/** Of these lots, those that buyers bid on or watch, and whether one has won or may still win it. */
async function readFollowed(tx: Tx, lotIds: string[]): Promise<Map<string, { isSold: boolean }>> {
  if (lotIds.length === 0) return new Map();
  const rows = await tx.db
    .select({
      lotId: bids.lotId,
      isSold: sql<boolean>`bool_or(${bids.status} in ('won', 'counter_pending'))`,
    })
    .from(bids)
    .where(anyOf(bids.lotId, lotIds))
    .groupBy(bids.lotId);
  const watched = await tx.db
    .selectDistinct({ lotId: watchItems.lotId, isSold: sql<boolean>`false` })
    .from(watchItems)
    .where(anyOf(watchItems.lotId, lotIds));
  return new Map([...watched, ...rows].map((row) => [row.lotId, row]));
}

/** Adds and updates a batch of lots whose rows differ from the last file's. */
export async function writeLots(
  tx: Tx,
  batch: StagedLot[],
  file: FileMoment,
): Promise<BatchResult> {
  const { source } = file;
  const locked = await lockLots(
    tx,
    source,
    batch.map(({ lotNumber }) => lotNumber),
  );
  const lotByNumber = new Map(locked.map((lot) => [lot.lotNumber, lot]));
  const earlier =
    locked.length > 0
      ? await tx.db
          .select()
          .from(listings)
          .where(theseListings(source, [...lotByNumber.keys()]))
      : [];
  const lastByNumber = new Map(earlier.map((row) => [row.lotNumber, row]));
  const followed = await readFollowed(
    tx,
    batch.flatMap(({ lotNumber, listing }) => {
      const lot = lotByNumber.get(lotNumber);
      return lot && (lot.status === "closed" || isAnotherCar(lot, listing.facts)) ? lot.id : [];
    }),
  );

  const changes: LotChange[] = [];
  const filed: ListingRow[] = [];
  const skipped: SkippedRow[] = [];
  for (const staged of batch) {
    const { lotNumber, line } = staged;
    const before = lotByNumber.get(lotNumber) ?? null;
    const last = lastByNumber.get(lotNumber);
    const isSameCar = before !== null && !isAnotherCar(before, staged.listing.facts);
    if (isOutdated(staged, last)) {
      skipped.push({ line, lotNumber, code: "outdated", value: "" });
    } else if (before && (before.isSample || (!isSameCar && followed.has(before.id)))) {
      skipped.push({ line, lotNumber, code: "numberTaken", value: before.vin ?? lotName(before) });
    } else {
      filed.push(toListingRow(source, staged, last));
      // A buyer's car and invoice are drawn from the lot as it was won.
      if (before && followed.get(before.id)?.isSold) continue;
      const after = isSameCar ? mergeLot(before, staged, last, file) : newLot(staged, file);
      if (after !== before) changes.push({ before, after });
    }
  }
  if (earlier.length === 0) await insertRows(tx, listings, filed);
  else await upsertRows(tx, listings, ["source", "lotNumber"], filed);
  await saveChanges(tx, changes);
  const added = changes.filter(({ before }) => !before).length;
  return { added, updated: changes.length - added, skipped };
}

/** Marks lots that left a full listing as no longer listed, and counts them. Results stay. */
export async function unlistLots(tx: Tx, source: Source, lotNumbers: string[]): Promise<number> {
  const cachedAt = tx.clock.now();
  const changes = (await lockLots(tx, source, lotNumbers))
    .filter(({ status }) => status === "listed")
    .map((before): LotChange => ({ before, after: { ...before, status: "unlisted", cachedAt } }));
  await tx.db.delete(listings).where(theseListings(source, lotNumbers));
  await saveChanges(tx, changes);
  return changes.length;
}
