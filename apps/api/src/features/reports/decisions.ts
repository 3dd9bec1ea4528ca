import type { FailureReason } from "@car-auction/contract/report";
import type { Release } from "@car-auction/contract/reports-staff";
import { and, eq, isNull } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { found, refusal } from "../../platform/errors";
import { logStaffAction } from "../audit/service";
import { prepareAttachment } from "./provider";
import { nextTry, tellBuyer, tryToFinish } from "./rendering";
import { type ReportRow, reports } from "./tables";

export const awaitsStaff = and(eq(reports.status, "requested"), isNull(reports.renderDueAt));

export async function getReport(ctx: Context, reportId: string): Promise<ReportRow> {
  return found((await ctx.db.select().from(reports).where(eq(reports.id, reportId)))[0]);
}

/** Records the release, then makes the PDF. If that fails, the answer is still `requested`. */
export async function releaseReport(
  ctx: Context,
  staffId: string,
  release: Release,
): Promise<ReportRow> {
  const report = await getReport(ctx, release.id);
  if (report.status === "failed") throw refusal("REPORT_ALREADY_HANDLED");
  if (report.status === "ready" || report.renderDueAt) {
    // A plain repeat is harmless, but an attachment must not be dropped without a word.
    if (release.file || release.reuseFileId || release.findings)
      throw refusal("REPORT_ALREADY_HANDLED");
    return report;
  }
  const attachment = await prepareAttachment(ctx, staffId, report.vin, release);
  const released = await inTransaction(ctx, async (tx) => {
    const [row] = await tx.db
      .update(reports)
      .set({ ...attachment, ...nextTry(tx, 0) })
      .where(and(eq(reports.id, report.id), awaitsStaff))
      .returning();
    await logStaffAction(tx, {
      ...logged(staffId, report),
      action: "staff.reports.actions.released",
    });
    announce(tx, STAFF, "reports");
    return found(row, "REPORT_ALREADY_HANDLED");
  });
  await tryToFinish(ctx, released);
  return getReport(ctx, report.id);
}

export function failReport(
  ctx: Context,
  staffId: string,
  { id, reason, note }: { id: string; reason: FailureReason; note: string },
): Promise<ReportRow> {
  return inTransaction(ctx, async (tx) => {
    const report = await getReport(tx, id);
    if (report.failure?.reason === reason && (report.failure.note ?? "") === note) return report;
    const [row] = await tx.db
      .update(reports)
      .set({ status: "failed", failure: { reason, note: note || null } })
      .where(and(eq(reports.id, id), awaitsStaff))
      .returning();
    const failed = found(row, "REPORT_ALREADY_HANDLED");
    await logStaffAction(tx, {
      ...logged(staffId, failed),
      action: "staff.reports.actions.failed",
    });
    await tellBuyer(tx, failed, "reportFailed");
    return failed;
  });
}

function logged(staffId: string, { id, userId, vin }: ReportRow) {
  return { staffId, subjectId: id, buyerId: userId, details: { vin } };
}
