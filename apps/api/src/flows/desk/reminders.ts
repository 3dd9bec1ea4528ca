import { after, HOUR, MINUTE } from "@car-auction/rules/time";
import { and, eq, isNotNull, lte, notExists, type SQL, sql } from "drizzle-orm";
import { bidIsRunning, bids, deskReminders } from "../../features/bids/tables";
import { lots } from "../../features/lots/tables";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { mailDesk } from "./mail";

const UNPLACED_WARNING = 6 * HOUR;
const RESULT_EXPECTED_WITHIN = 3 * HOUR;
const BIDS_PER_MAIL = 200;

/** Mails once per max and sale date, so a later raise or a moved sale is mailed again. */
function remind(ctx: Context, about: "unplaced" | "noResult", due: SQL | undefined): Promise<void> {
  const topic = sql<string>`concat_ws(' ', ${about}::text, ${bids.turn}, extract(epoch from ${lots.saleAt}))`;
  return inTransaction(ctx, async (tx) => {
    const mailed = tx.db
      .select()
      .from(deskReminders)
      .where(and(eq(deskReminders.lotId, lots.id), eq(deskReminders.topic, topic)));
    const waiting = await tx.db
      .select({ lot: lots, amount: bids.maxAmount, topic })
      .from(bids)
      .innerJoin(lots, eq(lots.id, bids.lotId))
      .where(and(bidIsRunning, due, notExists(mailed)))
      .orderBy(lots.saleAt, lots.id, bids.turn)
      .limit(BIDS_PER_MAIL);
    if (waiting.length === 0) return;

    // Only the server whose insert goes through mails a lot.
    const claimed = await tx.db
      .insert(deskReminders)
      .values(waiting.map(({ lot, topic }) => ({ lotId: lot.id, topic })))
      .onConflictDoNothing()
      .returning();
    await mailDesk(
      tx,
      about,
      waiting.filter(({ lot, topic }) =>
        claimed.some((row) => row.lotId === lot.id && row.topic === topic),
      ),
    );
  });
}

export const remindDesk: Sweep = {
  name: "remind-desk",
  everyMillis: MINUTE,
  async run(ctx) {
    const now = ctx.clock.now();
    await remind(
      ctx,
      "unplaced",
      and(isNotNull(bids.queuedAt), lte(lots.saleAt, after(now, UNPLACED_WARNING))),
    );
    await remind(ctx, "noResult", lte(lots.saleAt, after(now, -RESULT_EXPECTED_WITHIN)));
  },
};
