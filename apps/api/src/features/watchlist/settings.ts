import type { WatchSettings } from "@car-auction/contract/watchlist";
import { tzOffset } from "@date-fns/tz";
import { eq } from "drizzle-orm";
import { announce } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { refusal } from "../../platform/errors";
import { recheckReminders } from "./reminders";
import { watchItems, watchSettings } from "./tables";

const DEFAULTS: WatchSettings = { leadMinutes: 60, timeZone: "Asia/Tbilisi" };

export async function readSettings(ctx: Context, userId: string): Promise<WatchSettings> {
  const [saved] = await ctx.db.select().from(watchSettings).where(eq(watchSettings.userId, userId));
  return saved ?? DEFAULTS;
}

/** Holds the buyer's row until the transaction ends, writing any changes to it. */
export async function lockWatchlist(
  tx: Tx,
  userId: string,
  changes: Partial<WatchSettings> = {},
): Promise<WatchSettings> {
  return only(
    await tx.db
      .insert(watchSettings)
      .values({ userId, ...DEFAULTS, ...changes })
      .onConflictDoUpdate({ target: watchSettings.userId, set: { userId, ...changes } })
      .returning(),
  );
}

export async function changeSettings(
  tx: Tx,
  userId: string,
  changes: Partial<WatchSettings>,
): Promise<WatchSettings> {
  const { timeZone } = changes;
  if (timeZone !== undefined && Number.isNaN(tzOffset(timeZone, tx.clock.now()))) {
    throw refusal("UNKNOWN_TIME_ZONE", { timeZone });
  }
  const saved = await lockWatchlist(tx, userId, changes);
  const watched = await tx.db
    .select({ lotId: watchItems.lotId })
    .from(watchItems)
    .where(eq(watchItems.userId, userId));
  await recheckReminders(
    tx,
    watched.map(({ lotId }) => lotId),
  );
  announce(tx, userId, "watchlist");
  return saved;
}
