import type { LotImport, SkippedLine } from "@car-auction/contract/imports-staff";
import { localeOf } from "@car-auction/locales/all";
import type { Language } from "@car-auction/rules/vocabulary";
import { eq } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { found } from "../../platform/errors";
import type { FileProblem } from "../../platform/tables-in/problem";
import type { SkippedRow } from "./reading/stage";
import { type ImportRow, lotImports } from "./tables";

export async function getImport(ctx: Context, importId: string): Promise<ImportRow> {
  const [row] = await ctx.db.select().from(lotImports).where(eq(lotImports.id, importId));
  return found(row);
}

/** Why an import was refused, or why it waits. */
export function problemOf(row: ImportRow): FileProblem | null {
  if (row.status !== "held") return row.problem;
  const { id: importId, lotCount, listedBefore } = row;
  const code = row.holdReason === "older" ? "IMPORT_OLDER" : "IMPORT_FAR_SMALLER";
  return { code, data: { importId, lotCount, listedBefore } };
}

export function toLotImport(row: ImportRow): LotImport {
  return {
    id: row.id,
    source: row.source,
    origin: row.origin,
    fileName: row.fileName,
    full: row.full,
    status: row.status,
    lotCount: row.lotCount,
    checked: row.checked,
    added: row.added,
    updated: row.updated,
    unchanged: row.unchanged,
    unlisted: row.unlisted,
    skippedByCode: row.skippedByCode,
    skippedCount: Object.values(row.skippedByCode).reduce((sum, count) => sum + count, 0),
    problem: problemOf(row),
    createdAt: row.createdAt.toISOString(),
    finishedAt: row.finishedAt?.toISOString() ?? null,
  };
}

export function explainSkipped(rows: SkippedRow[], language: Language): SkippedLine[] {
  const { t } = localeOf(language);
  const reasons = new Map<string, string>();
  return rows.map((row) => {
    const key = `${row.code} ${row.value}`;
    const reason = reasons.get(key) ?? t(`staff.imports.skip.${row.code}`, { value: row.value });
    reasons.set(key, reason);
    return { ...row, reason };
  });
}
