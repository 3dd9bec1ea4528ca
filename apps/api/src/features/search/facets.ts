import type { Counts } from "@car-auction/contract/search";
import type { Facet } from "@car-auction/rules/search";
import { type FacetGroup, type Member, NO_NAME } from "./lot-index/facet-group";
import type { LotIndex } from "./lot-index/lot-index";
import { narrow, type Selection } from "./select";

/** Until a make is chosen there are thousands of models, and only the commonest are counted. */
const MODELS_ACROSS_MAKES = 50;

/** The tally without the combinations that have none of these keys. */
function keepChosen(
  tally: Int32Array,
  { positions, names, first, second }: Member,
  keys: string[],
): Int32Array {
  // Shifted by one, so that `NO_NAME` has a place.
  const chosen = new Uint8Array(names.length + 1);
  for (const key of keys) if (positions.has(key)) chosen[(positions.get(key) as number) + 1] = 1;
  const kept = new Int32Array(tally.length);
  for (let code = 0; code < tally.length; code++) {
    const isChosen =
      (chosen[(first[code] as number) + 1] as number) |
      (chosen[(second[code] as number) + 1] as number);
    kept[code] = (tally[code] as number) * isChosen;
  }
  return kept;
}

function sumByName(tally: Int32Array, { names, first, second }: Member): Int32Array {
  const sums = new Int32Array(names.length);
  for (let code = 0; code < tally.length; code++) {
    const count = tally[code] as number;
    const own = first[code] as number;
    const family = second[code] as number;
    if (own !== NO_NAME) sums[own] = (sums[own] as number) + count;
    if (family !== NO_NAME) sums[family] = (sums[family] as number) + count;
  }
  return sums;
}

function largest(sums: Int32Array, limit: number): number[] {
  const least = sums.length > limit ? sums.slice().sort().at(-limit) || 1 : 1;
  const above: number[] = [];
  const level: number[] = [];
  for (let position = 0; position < sums.length; position++) {
    const sum = sums[position] as number;
    if (sum >= least) (sum > least ? above : level).push(position);
  }
  return above.concat(level).slice(0, limit);
}

/** Lots by combination, under every filter from outside the group. */
function tallyOf(group: FacetGroup, { open, base, byFacet, reading }: Selection): Int32Array {
  const outside = [...byFacet].flatMap(([facet, { lots }]) =>
    group.facets.includes(facet) ? [] : lots,
  );
  const lots = narrow(base, outside);
  const { combinations } = group;
  if (reading.slots || lots.size() < open.size / 2) return combinations.tally(lots);

  // Most open lots pass, so it is quicker to count the rest and take them away.
  const everyOpen = open.tallies.get(group) ?? combinations.tally(open.slots);
  open.tallies.set(group, everyOpen);
  if (lots === open.slots) return everyOpen;
  const tally = combinations.tally(open.slots.copy().drop(lots));
  for (let code = 0; code < tally.length; code++)
    tally[code] = (everyOpen[code] as number) - (tally[code] as number);
  return tally;
}

/** Each facet is counted under every filter but its own, so its other values stay on offer. */
export function countFacets<Wanted extends Facet>(
  index: LotIndex,
  selection: Selection,
  wanted: readonly Wanted[],
): Record<Wanted, Counts> {
  const { byFacet } = selection;
  const groups = index.facetGroups.filter(({ facets }) =>
    wanted.some((facet) => facets.includes(facet)),
  );
  const facets = {} as Record<Facet, Counts>;

  for (const group of groups) {
    const { members } = group;
    const tally = tallyOf(group, selection);
    for (const member of members) {
      const kept = members.reduce((rest, other) => {
        const keys = other === member ? undefined : byFacet.get(other.facet)?.keys;
        return keys ? keepChosen(rest, other, keys) : rest;
      }, tally);
      const sums = sumByName(kept, member);
      const isCapped = member.facet === "model" && !byFacet.has("make");
      const counts: Counts = {};
      for (const position of largest(sums, isCapped ? MODELS_ACROSS_MAKES : sums.length)) {
        counts[member.names[position]?.label ?? ""] = sums[position] as number;
      }
      facets[member.facet] = counts;
    }
  }
  return facets;
}
