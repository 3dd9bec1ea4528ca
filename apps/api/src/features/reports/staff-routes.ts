import type { Report } from "@car-auction/contract/report";
import type { QueuedReport } from "@car-auction/contract/reports-staff";
import { and, desc, eq, gt, min, sql } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context } from "../../platform/context";
import { only, readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { signedIn } from "../account/guard";
import { getUser } from "../account/service";
import { users } from "../account/tables";
import { logStaffAction } from "../audit/service";
import { lots } from "../lots/tables";
import { mediaUrl } from "../media/service";
import { failReport, getReport, releaseReport } from "./decisions";
import { readDailyLimit } from "./orders";
import { heldPdfs } from "./provider";
import { type ReportRow, reportSettings, reports } from "./tables";
import { matching, type SummaryRow, summariser, summaryColumns, toReport } from "./views";

function nextSaleOf(ctx: Context) {
  const soonest = ctx.db
    .select({ saleAt: min(lots.saleAt) })
    .from(lots)
    .where(
      and(eq(lots.vin, reports.vin), eq(lots.status, "listed"), gt(lots.saleAt, ctx.clock.now())),
    );
  return sql`(${soonest})`.mapWith(lots.saleAt);
}

function selectQueue(ctx: Context) {
  const { id, name, email, language } = users;
  return ctx.db
    .select({
      report: summaryColumns,
      buyer: { id, name, email, language },
      saleAt: nextSaleOf(ctx),
    })
    .from(reports)
    .innerJoin(users, eq(users.id, reports.userId));
}

function queueFields(row: {
  report: SummaryRow;
  buyer: QueuedReport["buyer"];
  saleAt: Date | null;
}): Pick<QueuedReport, "buyer" | "saleAt" | "progress"> {
  const { status, renderDueAt, renderTries } = row.report;
  const stalled = status === "requested" && renderTries > 0;
  return {
    buyer: row.buyer,
    saleAt: row.saleAt?.toISOString() ?? null,
    progress: renderDueAt ? "rendering" : stalled ? "renderFailed" : null,
  };
}

async function asBuyerSees(ctx: Context, report: ReportRow): Promise<Report> {
  return toReport(ctx, report, (await getUser(ctx, report.userId)).language);
}

const staff = signedIn.staff.reports;

export const reportStaffRoutes = {
  list: staff.list.handler(async ({ context: { ctx }, input }) => {
    const order =
      input.status === "requested"
        ? [sql`${nextSaleOf(ctx)} nulls last`, reports.createdAt]
        : [desc(reports.createdAt)];
    const { items, hasMore } = await readPage(
      selectQueue(ctx)
        .where(and(input.buyerId ? eq(reports.userId, input.buyerId) : undefined, matching(input)))
        .orderBy(...order, reports.id),
      input.page,
    );
    const summarise = await summariser(
      ctx,
      items.map((row) => row.report),
    );
    return {
      items: items.map((row) => ({
        ...summarise(row.report, row.buyer.language),
        ...queueFields(row),
      })),
      hasMore,
    };
  }),

  get: staff.get.handler(async ({ context: { ctx }, input }) => {
    const report = await getReport(ctx, input.id);
    const row = only(await selectQueue(ctx).where(eq(reports.id, report.id)));
    const held = await heldPdfs(ctx, report.vin);
    return {
      ...(await toReport(ctx, report, row.buyer.language)),
      ...queueFields(row),
      held: held.map((pdf) => ({ ...pdf, url: mediaUrl(ctx, pdf.fileId) })),
    };
  }),

  release: staff.release.handler(async ({ context: { ctx, user }, input }) =>
    asBuyerSees(ctx, await releaseReport(ctx, user.id, input)),
  ),

  fail: staff.fail.handler(async ({ context: { ctx, user }, input }) =>
    asBuyerSees(ctx, await failReport(ctx, user.id, input)),
  ),

  settings: staff.settings.handler(async ({ context: { ctx } }) => ({
    dailyLimit: await readDailyLimit(ctx),
  })),

  saveSettings: staff.saveSettings.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      await tx.db
        .insert(reportSettings)
        .values(input)
        .onConflictDoUpdate({ target: reportSettings.id, set: input });
      await logStaffAction(tx, {
        staffId: user.id,
        action: "staff.reports.actions.limitChanged",
        details: input,
      });
      announce(tx, STAFF, "reports");
      return input;
    }),
  ),
};
