import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { Readable } from "node:stream";
import { buffer } from "node:stream/consumers";
import { csvRows } from "./csv";
import {
  findColumns,
  type HeaderTest,
  missingColumns,
  type RawRow,
  type TableLayout,
} from "./layout";
import { FileError } from "./problem";
import { xlsxRows } from "./xlsx";

/** A path, or the file's bytes. */
export type TableFile = string | Buffer;

export interface TableRow<Field extends string> {
  /** As an editor or a spreadsheet numbers it. */
  line: number;
  /** Trimmed text. Empty for a blank cell and for a column that the file lacks. */
  cells: Record<Field, string>;
  /** It has more cells than the header, or a quote that never closes: do not trust `cells`. */
  isMalformed: boolean;
}

const ZIP = "504b0304";
// The old .xls format and password-protected workbooks, PDF, gzip, PNG and JPEG.
const OTHER_FORMATS = /^(?:d0cf11e0|25504446|1f8b|89504e47|ffd8ff)/;

function plainText(cell: string): string {
  // Normalising is slow, and changes nothing in ASCII.
  return (/[^ -~]/.test(cell) ? cell.normalize("NFKC") : cell).trim();
}

async function rawRows(file: TableFile, isHeader: HeaderTest): Promise<AsyncGenerator<RawRow>> {
  const isPath = typeof file === "string";
  const start = isPath ? await buffer(createReadStream(file, { end: 3 })) : file;
  const signature = start.toString("hex", 0, 4);
  if (signature === "") throw new FileError("TABLE_EMPTY");
  if (OTHER_FORMATS.test(signature)) throw new FileError("TABLE_UNREADABLE");
  if (signature === ZIP) return xlsxRows(isPath ? await readFile(file) : file, isHeader);
  return csvRows(isPath ? createReadStream(file) : Readable.from(file), isHeader);
}

/**
 * Streams the rows of a CSV or xlsx table as people save them: any separator, a title above the
 * header, blank rows, columns in any order. Throws a {@link FileError} that names the cause.
 */
export async function* readTable<Field extends string>(
  file: TableFile,
  layout: TableLayout<Field>,
  /** Sees the header before the required columns are checked. */
  onHeader?: (header: string[]) => void,
): AsyncGenerator<TableRow<Field>> {
  const isHeader: HeaderTest = (cells) =>
    findColumns(layout, cells).size >= Math.max(2, layout.required.length / 2);
  const fields = Object.keys(layout.columns) as Field[];
  const blank = Object.fromEntries(fields.map((field) => [field, ""])) as Record<Field, string>;
  let header: string[] | undefined;
  let columns: [Field, number][] = [];
  let hasRows = false;

  for await (const row of await rawRows(file, isHeader)) {
    if (!header) {
      header = row.cells;
      onHeader?.(header);
      const found = findColumns(layout, header);
      if (layout.required.some((field) => !found.has(field))) throw missingColumns(layout, found);
      columns = [...found];
      continue;
    }
    const repeatsHeader = header.every((name, position) => name === row.cells[position]);
    if (repeatsHeader || !row.cells.some((cell) => cell.trim())) continue;

    const cells = { ...blank };
    for (const [field, position] of columns) cells[field] = plainText(row.cells[position] ?? "");
    hasRows = true;
    yield { line: row.line, cells, isMalformed: row.isMalformed ?? false };
  }
  if (!header) throw missingColumns(layout, new Map());
  if (!hasRows) throw new FileError("TABLE_EMPTY");
}
