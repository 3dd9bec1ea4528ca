import { after, HOUR } from "@car-auction/rules/time";
import { lt, sql } from "drizzle-orm";
import type { Context } from "./context";
import { only } from "./database/orm";
import type { Sweep } from "./sweeps";
import { allowances } from "./tables";

export interface Allowance {
  key: string;
  limit: number;
  windowMillis: number;
  uses?: number;
}

/** Counts uses, across all servers. Returns when to come back if the limit is passed. */
export async function spendAllowance(
  ctx: Context,
  { key, limit, windowMillis, uses = 1 }: Allowance,
): Promise<Date | null> {
  const now = ctx.clock.now();
  const lapsed = sql`${allowances.resetsAt} <= ${now}`;
  const row = only(
    await ctx.db
      .insert(allowances)
      .values({ key, used: uses, resetsAt: after(now, windowMillis) })
      .onConflictDoUpdate({
        target: allowances.key,
        set: {
          used: sql`case when ${lapsed} then 0 else ${allowances.used} end + excluded.used`,
          resetsAt: sql`case when ${lapsed} then excluded.resets_at else ${allowances.resetsAt} end`,
        },
      })
      .returning(),
  );
  return row.used > limit ? row.resetsAt : null;
}

export const dropLapsedAllowances: Sweep = {
  name: "drop-lapsed-allowances",
  everyMillis: HOUR,
  run: (ctx) => ctx.db.delete(allowances).where(lt(allowances.resetsAt, ctx.clock.now())),
};
