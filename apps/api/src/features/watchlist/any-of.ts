import { type Column, type SQL, sql } from "drizzle-orm";

/** Like `inArray`, but with one parameter however many values there are. */
export function anyOf(column: Column, values: string[]): SQL {
  return sql`${column} = any(${sql.param(values)})`;
}
