import { PAGE_SIZE } from "@car-auction/rules/limits";
import { drizzle, type NodePgDatabase } from "drizzle-orm/node-postgres";
import { timestamp } from "drizzle-orm/pg-core";
import type pg from "pg";

export function ormOn(connection: pg.Pool | pg.PoolClient): NodePgDatabase {
  return drizzle(connection, { casing: "snake_case" });
}

/** A time column. It has no default, because time comes from the injected clock. */
export function instant() {
  return timestamp({ withTimezone: true, precision: 3 });
}

/** The row of a statement that always returns one, such as an insert. */
export function only<Row>([row]: Row[]): Row {
  if (row === undefined) throw new Error("The statement returned no row");
  return row;
}

interface Pageable<Row> {
  limit(count: number): { offset(count: number): PromiseLike<Row[]> };
}

/** Runs an ordered query for one page, counted from 1. */
export async function readPage<Row>(
  query: Pageable<Row>,
  page: number,
): Promise<{ items: Row[]; hasMore: boolean }> {
  const rows = await query.limit(PAGE_SIZE + 1).offset((page - 1) * PAGE_SIZE);
  return { items: rows.slice(0, PAGE_SIZE), hasMore: rows.length > PAGE_SIZE };
}
