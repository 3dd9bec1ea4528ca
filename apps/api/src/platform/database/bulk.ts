import { type Column, getTableColumns, getTableName, type SQL, sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import type { PgTable } from "drizzle-orm/pg-core";
import type { Context } from "../context";

/** Like `inArray`, but with one parameter however many values there are. */
export function anyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}

const quote = (field: string): string => `"${toSnakeCase(field)}"`;

function driverValues(rows: object[], field: string, column: Column): unknown[] {
  let last: unknown = null;
  let lastMapped: unknown = null;
  return rows.map((row) => {
    const value = (row as Record<string, unknown>)[field] ?? null;
    // A batch shares its timestamps, which are slow to write out.
    if (value !== last) lastMapped = value === null ? null : column.mapToDriverValue(value);
    last = value;
    return lastMapped;
  });
}

/** An array of arrays would be flattened, so those travel as text. */
function unnested(column: Column, at: number): string {
  const type = column.getSQLType();
  return type.endsWith("[]")
    ? `unnest($${at + 1}::text[])::${type}`
    : `unnest($${at + 1}::${type}[])`;
}

/** One array a column is far quicker to build and to plan than the ORM's parameter for every cell. */
async function insertColumns(
  ctx: Context,
  table: PgTable,
  rows: object[],
  onConflict: string,
): Promise<void> {
  if (rows.length === 0) return;
  const columns = Object.entries(getTableColumns(table));
  await ctx.connection.query(
    `INSERT INTO "${getTableName(table)}" (${columns.map(([field]) => quote(field))})
     SELECT ${columns.map(([, column], at) => unnested(column, at))}
     ${onConflict}`,
    columns.map(([field, column]) => driverValues(rows, field, column)),
  );
}

/** Inserts many whole rows that are known to be new. */
export function insertRows<Table extends PgTable>(
  ctx: Context,
  table: Table,
  rows: Table["$inferSelect"][],
): Promise<void> {
  return insertColumns(ctx, table, rows, "");
}

/** Inserts many whole rows, replacing those with the same key. */
export function upsertRows<Table extends PgTable>(
  ctx: Context,
  table: Table,
  key: (keyof Table["$inferSelect"] & string)[],
  rows: Table["$inferSelect"][],
): Promise<void> {
  const replaced = Object.keys(getTableColumns(table))
    .filter((field) => !key.includes(field))
    .map(quote);
  const assignments = replaced.map((name) => `${name} = excluded.${name}`);
  return insertColumns(
    ctx,
    table,
    rows,
    `ON CONFLICT (${key.map(quote)}) DO UPDATE SET ${assignments}`,
  );
}
