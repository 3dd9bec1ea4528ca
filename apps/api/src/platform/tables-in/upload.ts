import { refusal } from "../errors";
import type { TableLayout } from "./layout";
import { FileError } from "./problem";
import { readTable, type TableRow } from "./read-table";

/** Throws the error again, as an API error if it is about a file. */
export function asRefusal(error: unknown): never {
  throw error instanceof FileError ? refusal(error.problem.code, error.problem.data) : error;
}

/** Every row of a small uploaded table, or an API error that names what is wrong with the file. */
export async function readUploadedTable<Field extends string>(
  file: Blob,
  layout: TableLayout<Field>,
  maxRows: number,
): Promise<TableRow<Field>[]> {
  const rows: TableRow<Field>[] = [];
  try {
    for await (const row of readTable(Buffer.from(await file.arrayBuffer()), layout)) {
      if (row.isMalformed) throw refusal("TABLE_ROW_MALFORMED", { line: row.line });
      if (rows.push(row) > maxRows) throw refusal("TABLE_TOO_LONG", { limit: maxRows });
    }
  } catch (error) {
    asRefusal(error);
  }
  return rows;
}
