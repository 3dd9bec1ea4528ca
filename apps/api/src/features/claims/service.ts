import { and, count, isNotNull, isNull, min } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { claims } from "./tables";

/** Claims whose buyer is waiting for an answer. */
export async function countClaimsWaiting(
  ctx: Context,
): Promise<{ count: number; oldestAt: Date | null }> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(claims.waitingSince) })
      .from(claims)
      .where(and(isNull(claims.closedAt), isNotNull(claims.waitingSince))),
  );
}
