import { and, desc, eq } from "drizzle-orm";
import { readPage } from "../../platform/database/orm";
import { found } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { allowanceOf, orderReport, reportStatesFor, requireVin } from "./orders";
import { assessVin } from "./records";
import { reports } from "./tables";
import { matching, summariser, summaryColumns, toReport } from "./views";

export const reportRoutes = {
  preview: signedIn.reports.preview.handler(async ({ context: { ctx, user }, input }) => {
    const vin = requireVin(input.vin);
    const { headline, vinFacts, findings, appearances } = await assessVin(ctx, vin);
    return {
      ...headline,
      vin,
      vinFacts,
      findings,
      appearanceCount: appearances.length,
      existing: (await reportStatesFor(ctx, user.id, [vin])).get(vin) ?? null,
      allowance: await allowanceOf(ctx, user.id),
    };
  }),

  order: signedIn.reports.order.handler(async ({ context: { ctx, user }, input }) =>
    toReport(ctx, await orderReport(ctx, user.id, requireVin(input.vin)), user.language),
  ),

  list: signedIn.reports.list.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select(summaryColumns)
        .from(reports)
        .where(and(eq(reports.userId, user.id), matching(input)))
        .orderBy(desc(reports.createdAt), reports.id),
      input.page,
    );
    const summarise = await summariser(ctx, items);
    return { items: items.map((row) => summarise(row, user.language)), hasMore };
  }),

  get: signedIn.reports.get.handler(async ({ context: { ctx, user }, input }) => {
    const [report] = await ctx.db
      .select()
      .from(reports)
      .where(and(eq(reports.id, input.id), eq(reports.userId, user.id)));
    return toReport(ctx, found(report), user.language);
  }),
};
