import type { FindingLabel } from "@car-auction/contract/vehicle-history";
import { count, min } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import type { Waiting } from "../../platform/waiting";
import { awaitsStaff } from "./decisions";
import { appearancesOf, assess } from "./records";
import { reports } from "./tables";

export { reportStatesFor } from "./orders";

/** Each VIN's findings from our own records, worst first, in one query. */
export async function findingsFor(
  ctx: Context,
  vins: string[],
): Promise<Map<string, FindingLabel[]>> {
  const listed = await appearancesOf(ctx, vins);
  return new Map(
    vins.map((vin) => [
      vin,
      assess(ctx, vin, listed.get(vin)).findings.map(({ kind, severity }) => ({ kind, severity })),
    ]),
  );
}

export async function countReportsWaiting(ctx: Context): Promise<Waiting> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(reports.createdAt) })
      .from(reports)
      .where(awaitsStaff),
  );
}
