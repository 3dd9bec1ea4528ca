import { hasEnded, lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { announce } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import type { LotChange } from "../lots/service";
import type { LotRow } from "../lots/tables";
import { type Notice, notify } from "../notifications/service";
import { recheckReminders } from "./reminders";

type Alert = Omit<Notice, "userId">;
type Star = { userId: string; lotId: string };
type Watchers = { lotId: string; userIds: string[]; targets: (number | null)[] };

const saleTime = (lot: LotRow): number => lot.saleAt?.getTime() ?? 0;

function saleChanged(before: LotRow, after: LotRow): boolean {
  return before.status !== after.status || saleTime(before) !== saleTime(after);
}

/** What every watcher of a lot is told about a change to its sale, if anything. */
function saleAlert(before: LotRow, after: LotRow, now: Date): Alert | null {
  const about = { params: { lot: lotName(after) }, link: `/lots/${after.id}` };
  // A lot can drop out of one file and be in the next: that is said once for each sale.
  const once = (name: string): string => `${name}:${after.id}:${saleTime(after)}`;

  if (before.status === "listed" && ["unlisted", "withdrawn"].includes(after.status)) {
    const notice = "watchUnlisted";
    return { ...about, type: notice, notice, onceKey: once(notice) };
  }
  if (hasEnded(after, now)) return null;
  if (saleTime(before) !== saleTime(after) && after.saleAt) {
    return {
      ...about,
      type: "watchSaleDate",
      notice: before.saleAt ? "watchSaleMoved" : "watchSaleSet",
      params: { ...about.params, saleAt: after.saleAt.toISOString() },
    };
  }
  if (before.status !== "listed") {
    const notice = "watchListedAgain";
    return { ...about, type: "watchRelisted", notice, onceKey: once(notice) };
  }
  const postponed = before.saleAt !== null && after.saleAt === null;
  return postponed ? { ...about, type: "watchSaleDate", notice: "watchSalePostponed" } : null;
}

function priceAlert(before: LotRow, after: LotRow, target: number | null): Alert | null {
  if (target === null || after.status !== "listed") return null;
  if (before.currentBid > target || after.currentBid <= target) return null;
  return {
    type: "watchPrice",
    notice: "watchPrice",
    params: { lot: lotName(after), currentBid: after.currentBid, target },
    link: `/lots/${after.id}`,
    onceKey: `watchPrice:${after.id}:${saleTime(after)}:${target}`,
  };
}

async function alertWatchers(tx: Tx, changes: LotChange[]): Promise<void> {
  const now = tx.clock.now();
  const changed = new Map(
    changes.flatMap(({ before, after }) => (before ? [[after.id, { before, after }]] : [])),
  );
  if (changed.size === 0) return;
  // OFFSET 0 holds the planner to the index. Without fresh statistics it reads every star instead.
  // One row a lot, because the embedded database sends rows far more slowly than it finds them.
  const { rows } = await tx.connection.query<Watchers>(
    `SELECT changed.id AS "lotId", stars.* FROM unnest($1::text[]) AS changed(id),
       LATERAL (
         SELECT json_agg(user_id) AS "userIds", json_agg(target_price) AS targets
         FROM watch_items WHERE lot_id = changed.id HAVING count(*) > 0 OFFSET 0
       ) stars`,
    [[...changed.keys()]],
  );

  const notices: Notice[] = [];
  const rescheduled: string[] = [];
  for (const { lotId, userIds, targets } of rows) {
    const change = changed.get(lotId);
    if (!change) continue;
    const { before, after } = change;
    if (saleChanged(before, after) && !hasEnded(after, now)) rescheduled.push(lotId);
    const aboutSale = saleAlert(before, after, now);
    for (const [at, userId] of userIds.entries()) {
      for (const alert of [aboutSale, priceAlert(before, after, targets[at] ?? null)])
        if (alert) notices.push({ userId, ...alert });
    }
  }
  await notify(tx, notices);
  await recheckReminders(tx, rescheduled);
  announce(
    tx,
    rows.flatMap(({ userIds }) => userIds),
    "watchlist",
  );
}

/** Points the stars on a VIN's other lots at the one that has just gone on sale. */
async function alertRelistings(tx: Tx, changes: LotChange[]): Promise<void> {
  const now = tx.clock.now();
  const onSale = new Map<string, LotRow>();
  for (const { before, after } of changes) {
    const wasOnSale = before !== null && before.vin === after.vin && !hasEnded(before, now);
    if (after.vin && !wasOnSale && !hasEnded(after, now)) onSale.set(after.vin, after);
  }
  if (onSale.size === 0) return;

  const { rows } = await tx.connection.query<Star & { vin: string; freshId: string }>(
    `SELECT item.user_id AS "userId", item.lot_id AS "lotId", fresh.vin, fresh.id AS "freshId"
     FROM unnest($1::text[], $2::text[]) AS fresh(vin, id),
       LATERAL (SELECT id FROM lots WHERE vin = fresh.vin AND id <> fresh.id OFFSET 0) earlier,
       LATERAL (SELECT * FROM watch_items WHERE lot_id = earlier.id OFFSET 0) item
     WHERE NOT EXISTS (
       SELECT FROM watch_items WHERE user_id = item.user_id AND lot_id = fresh.id OFFSET 0
     )`,
    [[...onSale.keys()], [...onSale.values()].map((lot) => lot.id)],
  );
  if (rows.length === 0) return;
  // Only ever updates. As an upsert it finds each star by its key, whatever the statistics say.
  await tx.connection.query(
    `INSERT INTO watch_items (user_id, lot_id, added_at, bid_when_added, relisted_lot_id)
     SELECT item.user_id, item.lot_id, item.added_at, item.bid_when_added, star."freshId"
     FROM json_to_recordset($1) AS star("userId" uuid, "lotId" text, "freshId" text),
       LATERAL (
         SELECT * FROM watch_items WHERE user_id = star."userId" AND lot_id = star."lotId" FOR UPDATE
       ) item
     ON CONFLICT (user_id, lot_id) DO UPDATE SET relisted_lot_id = excluded.relisted_lot_id`,
    [JSON.stringify(rows)],
  );
  const notices = rows.flatMap(({ userId, lotId, vin }): Notice[] => {
    const lot = onSale.get(vin);
    if (!lot) return [];
    return [
      {
        userId,
        type: "watchRelisted",
        notice: "watchRelisted",
        params: { lot: lotName(lot), auction: SOURCE_NAMES[lot.source], lotNumber: lot.lotNumber },
        link: `/watchlist?relisted=${lotId}`,
        onceKey: `watchRelisted:${lot.id}`,
      },
    ];
  });
  await notify(tx, notices);
  announce(
    tx,
    rows.map((row) => row.userId),
    "watchlist",
  );
}

export async function alertOnLotChanges(tx: Tx, changes: LotChange[]): Promise<void> {
  await alertWatchers(tx, changes);
  await alertRelistings(tx, changes);
}
