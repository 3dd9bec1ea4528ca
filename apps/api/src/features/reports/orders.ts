import type { ReportState, VinPreview } from "@car-auction/contract/report";
import { after, DAY, dayAt, MINUTE, TBILISI_OFFSET_MINUTES } from "@car-auction/rules/time";
import { isVin, likelyVin, tidyTypedVin } from "@car-auction/rules/vin";
import { and, eq, gt, gte, inArray, ne, sql } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { assessVin } from "./records";
import { type ReportRow, reportSettings, reports } from "./tables";

const REPEAT_WINDOW = 30 * DAY;
const DEFAULT_DAILY_LIMIT = 10;

export function requireVin(typed: string): string {
  const vin = tidyTypedVin(typed);
  if (isVin(vin)) return vin;
  const likely = likelyVin(vin);
  throw likely ? refusal("VIN_LOOK_ALIKE", { likelyVin: likely }) : refusal("VIN_INVALID");
}

const liveReportsOf = (userId: string) =>
  and(eq(reports.userId, userId), ne(reports.status, "failed"));

/** By VIN, the report that ordering it again would open. */
export async function reportStatesFor(
  ctx: Context,
  userId: string,
  vins: string[],
): Promise<Map<string, ReportState>> {
  const rows = await ctx.db
    .select({
      vin: reports.vin,
      id: reports.id,
      status: reports.status,
      createdAt: reports.createdAt,
    })
    .from(reports)
    .where(
      and(
        liveReportsOf(userId),
        inArray(reports.vin, vins),
        gt(reports.createdAt, after(ctx.clock.now(), -REPEAT_WINDOW)),
      ),
    );
  return new Map(
    rows.map(({ vin, ...row }) => [vin, { ...row, createdAt: row.createdAt.toISOString() }]),
  );
}

export async function readDailyLimit(ctx: Context): Promise<number> {
  const [settings] = await ctx.db.select().from(reportSettings);
  return settings?.dailyLimit ?? DEFAULT_DAILY_LIMIT;
}

export async function allowanceOf(ctx: Context, userId: string): Promise<VinPreview["allowance"]> {
  const midnight = after(dayAt(ctx.clock.now()), -TBILISI_OFFSET_MINUTES * MINUTE);
  const limit = await readDailyLimit(ctx);
  const used = await ctx.db.$count(
    reports,
    and(liveReportsOf(userId), gte(reports.createdAt, midnight)),
  );
  return { limit, left: Math.max(0, limit - used), resetsAt: after(midnight, DAY).toISOString() };
}

export function orderReport(ctx: Context, userId: string, vin: string): Promise<ReportRow> {
  return inTransaction(ctx, async (tx) => {
    // One buyer's orders take turns, so that simultaneous ones neither repeat nor pass the limit.
    await tx.db.execute(
      sql`select pg_advisory_xact_lock(hashtextextended(${`reports ${userId}`}, 0))`,
    );
    const existing = (await reportStatesFor(tx, userId, [vin])).get(vin);
    if (existing)
      return only(await tx.db.select().from(reports).where(eq(reports.id, existing.id)));

    const allowance = await allowanceOf(tx, userId);
    if (allowance.left === 0) throw refusal("REPORT_LIMIT_REACHED", allowance);

    const { headline } = await assessVin(tx, vin);
    announce(tx, [userId, STAFF], "reports");
    return only(
      await tx.db
        .insert(reports)
        .values({ userId, vin, status: "requested", headline, createdAt: tx.clock.now() })
        .returning(),
    );
  });
}
