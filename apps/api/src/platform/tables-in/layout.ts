import { FileError } from "./problem";

/** Headers match whatever their case, spacing and punctuation. */
export interface TableLayout<Field extends string> {
  /** Each field's headers. When a file has several of them, the earliest here wins. */
  columns: Record<Field, readonly string[]>;
  required: readonly NoInfer<Field>[];
}

export interface RawRow {
  /** As an editor or a spreadsheet numbers it. */
  line: number;
  cells: string[];
  /** Its cells do not line up with the header's. */
  isMalformed?: boolean;
}

export type HeaderTest = (cells: string[]) => boolean;

/** How far down a header may sit, under titles and notes. */
export const HEADER_SEARCH_LINES = 50;

export function headerKey(header: string): string {
  return header
    .normalize("NFKC")
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, "");
}

export function findColumns<Field extends string>(
  layout: TableLayout<Field>,
  header: string[],
): Map<Field, number> {
  const keys = header.map(headerKey);
  const positions = new Map<Field, number>();
  for (const field of Object.keys(layout.columns) as Field[]) {
    const key = layout.columns[field].map(headerKey).find((known) => keys.includes(known));
    if (key) positions.set(field, keys.indexOf(key));
  }
  return positions;
}

export function missingColumns<Field extends string>(
  layout: TableLayout<Field>,
  found: Map<Field, number>,
): FileError {
  const missing = layout.required.filter((field) => !found.has(field));
  const columns = missing.map((field) => layout.columns[field][0]).join(", ");
  return new FileError(found.size === 0 ? "TABLE_NO_HEADER" : "TABLE_MISSING_COLUMNS", { columns });
}
