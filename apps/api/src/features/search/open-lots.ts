import type { Bitset } from "./lot-index/bitset";
import type { FacetGroup } from "./lot-index/facet-group";
import type { LotIndex } from "./lot-index/lot-index";
import { UNKNOWN } from "./lot-index/number-column";
import { inOrder } from "./lot-index/order";

/** The lots that have not ended. It holds until the index changes or the next sale starts. */
export interface OpenLots {
  slots: Bitset;
  /** Facet counts with no filter, worked out when first asked for. */
  tallies: Map<FacetGroup, Int32Array>;
  stamp: number;
  from: number;
  until: number;
}

const latest = new WeakMap<LotIndex, OpenLots>();

export function openLots(index: LotIndex, now: number): OpenLots {
  const known = latest.get(index);
  if (known?.stamp === index.stamp && known.from <= now && now < known.until) return known;

  const listed = index.sets.status.anyOf(["listed"]);
  const past = index.numbers.saleAt.keepBetween(listed.copy(), undefined, now);
  const slots = listed.copy().drop(past);
  const until = inOrder(index, slots, "saleAt", { count: 1 })[0]?.key ?? UNKNOWN;
  const open = {
    slots,
    tallies: new Map(),
    stamp: index.stamp,
    from: now,
    until,
  };
  latest.set(index, open);
  return open;
}
