import type { Report, ReportStatus, ReportSummary } from "@car-auction/contract/report";
import type { Headline } from "@car-auction/contract/vehicle-history";
import { tidyTypedVin } from "@car-auction/rules/vin";
import type { Language } from "@car-auction/rules/vocabulary";
import { and, eq, getTableColumns, or, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { reportFileUrl } from "./files";
import { gatherHistory } from "./history";
import { appearancesOf, assess } from "./records";
import { type ReportRow, reports } from "./tables";

const { history: _history, ...summaryColumns } = getTableColumns(reports);

/** A report without its history, which is by far its largest part. */
export { summaryColumns };
export type SummaryRow = Omit<ReportRow, "history">;

function toSummary(
  ctx: Context,
  row: SummaryRow,
  headline: Headline,
  language: Language,
): ReportSummary {
  const { id, userId, vin, status } = row;
  return {
    ...headline,
    id,
    userId,
    vin,
    status,
    fileUrl: status === "ready" ? reportFileUrl(ctx, row, language) : null,
    createdAt: row.createdAt.toISOString(),
  };
}

/** Reads what a page of reports needs in one query, and returns the function that sums one up. */
export async function summariser(
  ctx: Context,
  rows: SummaryRow[],
): Promise<(row: SummaryRow, language: Language) => ReportSummary> {
  const unfinished = rows.filter((row) => row.status !== "ready").map((row) => row.vin);
  const listed = await appearancesOf(ctx, unfinished);
  return (row, language) => {
    const { headline } =
      row.status === "ready" ? row : assess(ctx, row.vin, listed.get(row.vin), row.provider);
    return toSummary(ctx, row, headline, language);
  };
}

export async function toReport(ctx: Context, row: ReportRow, language: Language): Promise<Report> {
  const { headline, history } = row.history
    ? { headline: row.headline, history: row.history }
    : await gatherHistory(ctx, row, "instant");
  return { ...toSummary(ctx, row, headline, language), failure: row.failure, history };
}

/** Matches part of the VIN as it might be pasted, or every word against the car's name and VIN. */
export function matching({
  query = "",
  status,
}: {
  query?: string;
  status?: ReportStatus;
}): SQL | undefined {
  const searched = sql`upper(concat(${reports.headline}->>'car', ' ', ${reports.vin}))`;
  const has = (text: string): SQL => sql`strpos(${searched}, upper(${text})) > 0`;
  const words = query.split(/\s+/).filter(Boolean);
  return and(
    status && eq(reports.status, status),
    words.length > 0 ? or(and(...words.map(has)), has(tidyTypedVin(query) || query)) : undefined,
  );
}
