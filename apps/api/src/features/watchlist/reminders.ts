import { biddingClosesAt, lotName } from "@car-auction/rules/lot";
import { SECOND } from "@car-auction/rules/time";
import { canStillBeBought, reminderTime } from "@car-auction/rules/watchlist";
import { tzOffset } from "@date-fns/tz";
import { and, eq, lte, sql } from "drizzle-orm";
import type { Tx } from "../../platform/context";
import { anyOf } from "../../platform/database/bulk";
import { inTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { lots } from "../lots/tables";
import { type Notice, notify } from "../notifications/service";
import { reminderChecks, watchItems, watchSettings } from "./tables";

const LOTS_PER_TRANSACTION = 200;

async function scheduleChecks(tx: Tx, checks: Map<string, Date>): Promise<void> {
  if (checks.size === 0) return;
  await tx.db.execute(sql`
    INSERT INTO ${reminderChecks} (lot_id, check_at)
    SELECT * FROM unnest(
      ${sql.param([...checks.keys()])}::text[], ${sql.param([...checks.values()])}::timestamptz[]
    ) ORDER BY 1
    ON CONFLICT (lot_id) DO UPDATE SET check_at = excluded.check_at`);
}

/** Call it when a lot's watchers, their settings or its sale changed. The sweep does the rest. */
export function recheckReminders(tx: Tx, lotIds: string[]): Promise<void> {
  const now = tx.clock.now();
  return scheduleChecks(tx, new Map(lotIds.map((lotId) => [lotId, now])));
}

async function claimDueLots(tx: Tx, now: Date): Promise<string[]> {
  const due = await tx.db
    .select({ lotId: reminderChecks.lotId })
    .from(reminderChecks)
    .where(lte(reminderChecks.checkAt, now))
    .orderBy(reminderChecks.checkAt)
    .limit(LOTS_PER_TRANSACTION)
    .for("update", { skipLocked: true });
  const lotIds = due.map(({ lotId }) => lotId);
  if (lotIds.length > 0) {
    await tx.db.delete(reminderChecks).where(anyOf(reminderChecks.lotId, lotIds));
  }
  return lotIds;
}

/** Reminds the watchers whose time has come, and schedules each lot for its next watcher. */
async function remindWatchers(tx: Tx, lotIds: string[], now: Date): Promise<void> {
  const { id, year, make, model, status, saleAt } = lots;
  const watchers = await tx.db
    .select({ lot: { id, year, make, model, status, saleAt }, buyer: watchSettings })
    .from(watchItems)
    .innerJoin(lots, and(eq(lots.id, watchItems.lotId), anyOf(lots.id, lotIds)))
    .innerJoin(watchSettings, eq(watchSettings.userId, watchItems.userId))
    .where(anyOf(watchItems.lotId, lotIds));

  const notices: Notice[] = [];
  const nextChecks = new Map<string, Date>();
  for (const { lot, buyer } of watchers) {
    if (lot.saleAt === null || !canStillBeBought(lot, now)) continue;
    const remindAt = reminderTime(lot.saleAt, buyer.leadMinutes, (moment) =>
      tzOffset(buyer.timeZone, moment),
    );
    if (remindAt > now) {
      const next = nextChecks.get(lot.id);
      if (!next || remindAt < next) nextChecks.set(lot.id, remindAt);
      continue;
    }
    notices.push({
      userId: buyer.userId,
      type: "watchClosing",
      notice: "watchClosing",
      params: { lot: lotName(lot), closesAt: biddingClosesAt(lot.saleAt).toISOString() },
      link: `/lots/${lot.id}`,
      // With the sale's time in the key, a sale that moves is reminded of afresh.
      onceKey: `watchClosing:${lot.id}:${lot.saleAt.getTime()}`,
    });
  }
  await notify(tx, notices);
  await scheduleChecks(tx, nextChecks);
}

export const closingReminders: Sweep = {
  name: "watchlist reminders",
  everyMillis: 15 * SECOND,
  async run(ctx) {
    let claimed: number;
    do {
      claimed = await inTransaction(ctx, async (tx) => {
        const now = tx.clock.now();
        const lotIds = await claimDueLots(tx, now);
        if (lotIds.length > 0) await remindWatchers(tx, lotIds, now);
        return lotIds.length;
      });
    } while (claimed === LOTS_PER_TRANSACTION && !ctx.server.stopping.aborted);
  },
};
