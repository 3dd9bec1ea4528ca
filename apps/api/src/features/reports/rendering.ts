import { after, SECOND } from "@car-auction/rules/time";
import { and, eq, lte } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { getUser } from "../account/service";
import { notify } from "../notifications/service";
import { storeReportPdf } from "./files";
import { gatherHistory } from "./history";
import { type ReportRow, reports } from "./tables";

const RETRY_AFTER = 30 * SECOND;
const MAX_TRIES = 5;
const REPORTS_PER_SWEEP = 20;

export async function tellBuyer(
  tx: Tx,
  report: ReportRow,
  notice: "reportReady" | "reportFailed",
): Promise<void> {
  await notify(tx, {
    userId: report.userId,
    type: "reportReady",
    notice,
    params: { car: report.headline.car ?? report.vin },
    link: `/reports/${report.id}`,
    onceKey: `report ${report.id}`,
  });
  announce(tx, [report.userId, STAFF], "reports");
}

/** The columns that give one try the report to itself, until it is presumed dead. */
export function nextTry(
  ctx: Context,
  triesSoFar: number,
): Pick<ReportRow, "renderDueAt" | "renderTries"> {
  const renderTries = triesSoFar + 1;
  return { renderTries, renderDueAt: after(ctx.clock.now(), RETRY_AFTER * renderTries) };
}

const sameTry = ({ id, renderTries }: ReportRow) =>
  and(eq(reports.id, id), eq(reports.status, "requested"), eq(reports.renderTries, renderTries));

/** Stores a released report's PDF and makes it ready. A failure leaves it to the sweep. */
export async function tryToFinish(ctx: Context, report: ReportRow): Promise<void> {
  try {
    const finished = await gatherHistory(ctx, { ...report, status: "ready" }, "thorough");
    const { language } = await getUser(ctx, report.userId);
    await storeReportPdf(ctx, { ...report, ...finished }, language);
    await inTransaction(ctx, async (tx) => {
      const [ready] = await tx.db
        .update(reports)
        .set({ ...finished, status: "ready", renderDueAt: null })
        .where(sameTry(report))
        .returning();
      if (ready) await tellBuyer(tx, ready, "reportReady");
    });
  } catch (err) {
    ctx.log.warn({ err, reportId: report.id }, "could not render a report");
  }
}

function returnToStaff(ctx: Context, report: ReportRow): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .update(reports)
      .set({ renderDueAt: null, provider: null, providerFileId: null })
      .where(sameTry(report));
    announce(tx, [report.userId, STAFF], "reports");
  });
}

export const finishReleasedReports: Sweep = {
  name: "finish-released-reports",
  everyMillis: 2 * SECOND,
  async run(ctx) {
    const due = await ctx.db
      .select()
      .from(reports)
      .where(lte(reports.renderDueAt, ctx.clock.now()))
      .orderBy(reports.renderDueAt)
      .limit(REPORTS_PER_SWEEP);
    for (const report of due) {
      if (ctx.server.stopping.aborted) return;
      if (report.renderTries >= MAX_TRIES) {
        await returnToStaff(ctx, report);
        continue;
      }
      const [claimed] = await ctx.db
        .update(reports)
        .set(nextTry(ctx, report.renderTries))
        .where(sameTry(report))
        .returning();
      if (claimed) await tryToFinish(ctx, claimed);
    }
  },
};
