import type { Rates } from "@car-auction/rules/rates";
import type { LotRow } from "../features/lots/tables";
import { type IndexedLot, LotIndex } from "../features/search/lot-index/lot-index";

export function toIndexed(row: LotRow): IndexedLot {
  return {
    ...row,
    saleAt: row.saleAt?.getTime() ?? null,
    listedAt: row.listedAt.getTime(),
    cachedAt: row.cachedAt.getTime(),
  };
}

/** A search index with no database behind it. */
export function indexWith(rows: LotRow[], rates: Rates, now: Date): LotIndex {
  const index = new LotIndex();
  index.put(rows.map(toIndexed), rates, now.getTime());
  return index;
}
