import { streamXlsxRows } from "hucre/xlsx";
import { HEADER_SEARCH_LINES, type HeaderTest, type RawRow } from "./layout";
import { FileError } from "./problem";

/** A date cell has no zone, so it becomes `2026-07-22 16:30:00` as the sheet shows it, or a bare day. */
function cellText(value: unknown): string {
  if (!(value instanceof Date)) return String(value ?? "");
  const toTheSecond = new Date(Math.round(value.getTime() / 1000) * 1000);
  return toTheSecond.toISOString().slice(0, 19).replace("T00:00:00", "").replace("T", " ");
}

/** The header, then every row under it, from the workbook's first sheet. */
export async function* xlsxRows(
  workbook: Uint8Array,
  isHeader: HeaderTest,
): AsyncGenerator<RawRow> {
  let hasHeader = false;
  try {
    for await (const { index, values } of streamXlsxRows(workbook)) {
      const cells = Array.from(values, cellText);
      hasHeader ||= isHeader(cells);
      if (hasHeader) yield { line: index + 1, cells };
      else if (index >= HEADER_SEARCH_LINES) return;
    }
  } catch {
    throw new FileError("TABLE_UNREADABLE");
  }
}
