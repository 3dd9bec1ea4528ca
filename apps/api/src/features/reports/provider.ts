import { MAX_PROVIDER_PAGES, type Release } from "@car-auction/contract/reports-staff";
import type { Provider } from "@car-auction/contract/vehicle-history";
import type { ProviderFacts } from "@car-auction/rules/history";
import { dayAt } from "@car-auction/rules/time";
import { and, desc, eq, isNotNull } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { found, refusal } from "../../platform/errors";
import { inspectPdf } from "../../platform/pdf/documents";
import { keepFile, preparePdf } from "../media/service";
import { type ReportRow, reports } from "./tables";

const MAX_HELD = 5;

export type HeldPdf = Provider & { fileId: string };
export type Attachment = Pick<ReportRow, "provider" | "providerFileId">;

/** Provider PDFs already attached to reports on this VIN, newest first, with their latest facts. */
export async function heldPdfs(ctx: Context, vin: string): Promise<HeldPdf[]> {
  const rows = await ctx.db
    .selectDistinctOn([reports.providerFileId], {
      fileId: reports.providerFileId,
      provider: reports.provider,
    })
    .from(reports)
    .where(and(eq(reports.vin, vin), isNotNull(reports.providerFileId)))
    .orderBy(reports.providerFileId, desc(reports.createdAt));
  return rows
    .flatMap(({ fileId, provider }) => (fileId && provider ? { ...provider, fileId } : []))
    .sort((a, b) => b.obtainedAt.localeCompare(a.obtainedAt))
    .slice(0, MAX_HELD);
}

/** Null for a form left blank, which must not read as "no brands, no accidents". */
function checkedFacts(ctx: Context, facts: ProviderFacts): ProviderFacts | null {
  const { titleBrands, accidents, owners, odometerReadings } = facts;
  const future = odometerReadings.find(({ date }) => date > dayAt(ctx.clock.now()));
  if (future) throw refusal("READING_IN_FUTURE", { date: future.date });
  const blank =
    titleBrands.length + odometerReadings.length === 0 && accidents === null && owners === null;
  if (blank) return null;
  const distinct = new Map(odometerReadings.map((one) => [`${one.date} ${one.miles}`, one]));
  return {
    ...facts,
    titleBrands: [...new Set(titleBrands)],
    odometerReadings: [...distinct.values()],
  };
}

async function keepProviderPdf(
  ctx: Context,
  staffId: string,
  file: File,
): Promise<{ fileId: string; pages: number }> {
  const prepared = preparePdf(new Uint8Array(await file.arrayBuffer()));
  const inspection = await inspectPdf(prepared.content);
  if ("problem" in inspection) {
    throw refusal(inspection.problem === "encrypted" ? "PROVIDER_PDF_ENCRYPTED" : "FILE_DAMAGED");
  }
  const { pages } = inspection;
  if (pages > MAX_PROVIDER_PAGES)
    throw refusal("PROVIDER_PDF_TOO_LONG", { pages, limit: MAX_PROVIDER_PAGES });
  return { fileId: await keepFile(ctx, staffId, prepared), pages };
}

/** Checks and stores what staff gave with a release. */
export async function prepareAttachment(
  ctx: Context,
  staffId: string,
  vin: string,
  release: Release,
): Promise<Attachment> {
  const { file, reuseFileId, providerName, findings } = release;
  const held = reuseFileId
    ? found((await heldPdfs(ctx, vin)).find(({ fileId }) => fileId === reuseFileId))
    : null;
  const facts = findings ? checkedFacts(ctx, findings) : (held?.facts ?? null);
  const pdf = file ? await keepProviderPdf(ctx, staffId, file) : held;
  if (!pdf && !facts) return { provider: null, providerFileId: null };
  return {
    providerFileId: pdf?.fileId ?? null,
    provider: {
      name: (providerName ?? held?.name) || null,
      obtainedAt: held?.obtainedAt ?? ctx.clock.now().toISOString(),
      pages: pdf?.pages ?? 0,
      facts,
    },
  };
}
