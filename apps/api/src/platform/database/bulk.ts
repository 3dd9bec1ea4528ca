import { getTableColumns, getTableName } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";

/**
 * Inserts whole rows, replacing those with the same key. It sends one array a column, which is
 * several times quicker to build and to plan than the ORM's parameter for every cell.
 */
export async function upsertRows<Table extends PgTable>(
  ctx: Context,
  table: Table,
  key: (keyof Table["$inferSelect"] & string)[],
  rows: Table["$inferSelect"][],
): Promise<void> {
  if (rows.length === 0) return;
  const quote = (field: string): string => `"${toSnakeCase(field)}"`;
  const columns = Object.entries(getTableColumns(table));
  const names = columns.map(([field]) => quote(field));
  const replaced = names.filter((name) => !key.map(quote).includes(name));
  await ctx.connection.query(
    `INSERT INTO "${getTableName(table)}" (${names})
     SELECT ${columns.map(([, column], at) => `unnest($${at + 1}::text[])::${column.getSQLType()}`)}
     ON CONFLICT (${key.map(quote)}) DO UPDATE SET ${replaced.map((name) => `${name} = excluded.${name}`)}`,
    columns.map(([field, column]) =>
      rows.map((row) => {
        const value = (row as Record<string, unknown>)[field] ?? null;
        return value === null ? null : column.mapToDriverValue(value);
      }),
    ),
  );
}
