import type { Lot } from "@car-auction/contract/lot";
import { getTableColumns } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { LRUCache } from "lru-cache";
import { type Context, perServer } from "../../platform/context";
import { toLot } from "../lots/service";
import { type LotRow, lots } from "../lots/tables";

const CACHED_LOTS = 20_000;

const LOT_COLUMNS = Object.keys(getTableColumns(lots))
  .map((field) => `${toSnakeCase(field)} AS "${field}"`)
  .join(", ");

const cacheOf = perServer(
  () => new LRUCache<string, { version: string; lot: Lot }>({ max: CACHED_LOTS }),
);

/**
 * Lots by id, reading only those whose version is not the cached one. A version is the row's
 * `xmin`, which PostgreSQL changes on every update, so no server has to be told of a change.
 */
export async function readLotsAt(
  ctx: Context,
  versions: Map<string, string>,
): Promise<Map<string, Lot>> {
  const cache = cacheOf(ctx);
  const lotsById = new Map<string, Lot>();
  const stale = new Map<string, string>();
  for (const [id, version] of versions) {
    const cached = cache.get(id);
    if (cached?.version === version) lotsById.set(id, cached.lot);
    else stale.set(id, version);
  }
  if (stale.size === 0) return lotsById;

  // Through the driver: for 1,000 lots, the ORM's row mapping takes longer than the query.
  const { rows } = await ctx.connection.query<LotRow>(
    `SELECT ${LOT_COLUMNS} FROM lots WHERE id = any($1)`,
    [[...stale.keys()]],
  );
  // A lot that changed again meanwhile is kept under its older version, and so is read once more.
  for (const row of rows) {
    const lot = toLot(row);
    cache.set(lot.id, { version: stale.get(lot.id) ?? "", lot });
    lotsById.set(lot.id, lot);
  }
  return lotsById;
}
