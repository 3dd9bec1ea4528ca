import type { Headline, History } from "@car-auction/contract/vehicle-history";
import { LANGUAGES, type Language } from "@car-auction/rules/vocabulary";
import { eq } from "drizzle-orm";
import type { Hono } from "hono";
import { filesOf } from "../../outside/files";
import type { Context } from "../../platform/context";
import { found } from "../../platform/errors";
import { appendPdf } from "../../platform/pdf/documents";
import { requireSignedUrl, signUrl } from "../../platform/signed-urls";
import { readMedia } from "../media/service";
import { writeReportPages } from "./pdf/pages";
import { readReportPhotos } from "./pdf/photos";
import { type ReportRow, reports } from "./tables";

type FinishedReport = Pick<ReportRow, "id" | "vin" | "providerFileId"> & {
  headline: Headline;
  history: History;
};

const keyOf = (reportId: string, language: Language): string =>
  `reports/${reportId}.${language}.pdf`;

/** Ends in the VIN, because viewers name a saved file after its URL. */
export function reportFileUrl(
  ctx: Context,
  { id, vin }: Pick<ReportRow, "id" | "vin">,
  language: Language,
): string {
  return signUrl(ctx, `/api/reports/${id}/${language}/${vin}.pdf`);
}

/** Makes and keeps the PDF: our pages, then the provider's. */
export async function storeReportPdf(
  ctx: Context,
  report: FinishedReport,
  language: Language,
): Promise<Buffer<ArrayBuffer>> {
  const photos = await readReportPhotos(ctx, report.history.appearances);
  let pdf = await writeReportPages(report, photos, language);
  if (report.providerFileId) {
    const providerPdf = await readMedia(ctx, report.providerFileId);
    if (!providerPdf) throw new Error("The provider's PDF is missing from the file store");
    pdf = await appendPdf(pdf, providerPdf);
  }
  await filesOf(ctx).put(keyOf(report.id, language), pdf);
  return pdf;
}

/** A buyer who has since changed language gets the same report in the new one. */
async function readReportPdf(
  ctx: Context,
  reportId: string,
  language: Language,
): Promise<Buffer<ArrayBuffer>> {
  const stored = await filesOf(ctx).get(keyOf(reportId, language));
  if (stored) return stored;
  const report = found((await ctx.db.select().from(reports).where(eq(reports.id, reportId)))[0]);
  return storeReportPdf(ctx, { ...report, history: found(report.history) }, language);
}

export function serveReportFiles(app: Hono, ctx: Context): void {
  app.get("/reports/:id/:language/:name", async (c) => {
    requireSignedUrl(ctx, c.req.url);
    const language = found(LANGUAGES.find((known) => known === c.req.param("language")));
    return c.body(await readReportPdf(ctx, c.req.param("id"), language), 200, {
      "content-type": "application/pdf",
      "content-disposition": "inline",
      "cache-control": "private, no-store",
      "x-content-type-options": "nosniff",
    });
  });
}
