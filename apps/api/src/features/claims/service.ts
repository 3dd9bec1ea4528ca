import { and, count, isNotNull, isNull, min } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import type { Waiting } from "../../platform/waiting";
import { claims } from "./tables";

/** Claims whose buyer is waiting for an answer. */
export async function countClaimsWaiting(ctx: Context): Promise<Waiting> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(claims.waitingSince) })
      .from(claims)
      .where(and(isNull(claims.closedAt), isNotNull(claims.waitingSince))),
  );
}
