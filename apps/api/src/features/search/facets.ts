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
  return tally.map((count, code) =>
    chosen[(first[code] as number) + 1] || chosen[(second[code] as number) + 1] ? count : 0,
  );
}

function sumByName(tally: Int32Array, { names, first, second }: Member): Int32Array {
  const sums = new Int32Array(names.length);
  for (let code = 0; code < tally.length; code++) {
    const count = tally[code] as number;
    if (count === 0) continue;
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
function tallies(
  groups: FacetGroup[],
  { open, base, byFacet }: Selection,
): Map<FacetGroup, Int32Array> {
  const byGroup = new Map<FacetGroup, Int32Array>();
  let listed: { filters: string; slots: Int32Array } | undefined;
  const isFiltered = (group: FacetGroup): number =>
    Number(group.facets.some((facet) => byFacet.has(facet)));

  // Groups with no filter of their own count the same lots, so they go together and share a listing.
  for (const group of [...groups].sort((a, b) => isFiltered(a) - isFiltered(b))) {
    const outside = [...byFacet].filter(([facet]) => !group.facets.includes(facet));
    const isUnfiltered = base === open.slots && outside.length === 0;
    let tally = isUnfiltered ? open.tallies.get(group) : undefined;
    if (!tally) {
      const filters = outside.map(([facet]) => facet).join();
      if (listed?.filters !== filters) {
        listed = {
          filters,
          slots: narrow(
            base,
            outside.map(([, { lots }]) => lots),
          ).slots(),
        };
      }
      tally = group.combinations.tally(listed.slots);
    }
    if (isUnfiltered) open.tallies.set(group, tally);
    byGroup.set(group, tally);
  }
  return byGroup;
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

  for (const [{ members }, tally] of tallies(groups, selection)) {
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
