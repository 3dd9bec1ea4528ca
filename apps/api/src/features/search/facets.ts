import type { Counts } from "@car-auction/contract/search";
import type { Facet } from "@car-auction/rules/search";
import type { Bitset } from "./lot-index/bitset";
import { type FacetGroup, type Member, NO_NAME } from "./lot-index/facet-group";
import type { LotIndex } from "./lot-index/lot-index";
import { narrow, type Selection } from "./select";

/** Until a make is chosen there are thousands of models, and only the commonest are counted. */
const MODELS_ACROSS_MAKES = 50;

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
  const present: number[] = [];
  for (let position = 0; position < sums.length; position++) {
    if (sums[position] !== 0) present.push(position);
  }
  if (present.length <= limit) return present;
  const least = sums.slice().sort().at(-limit) as number;
  const above = present.filter((position) => (sums[position] as number) > least);
  return above.concat(present.filter((position) => sums[position] === least)).slice(0, limit);
}

function countsOf(tally: Int32Array, member: Member, limit: number): Counts {
  const sums = sumByName(tally, member);
  // With no prototype it is a hash table from the start, and any name is a safe key.
  const counts: Counts = Object.create(null);
  for (const position of largest(sums, limit)) {
    counts[member.names[position]?.label ?? ""] = sums[position] as number;
  }
  return counts;
}

/** These lots by combination, for each group, from one listing of them. */
function talliesOf(groups: FacetGroup[], lots: Bitset, { open, reading }: Selection): Int32Array[] {
  const tally = (slots: Int32Array): Int32Array[] =>
    groups.map(({ combinations }) => combinations.tally(slots));
  if (reading.slots || lots.size() < open.slots.size() / 2) return tally(lots.slots());

  // Most open lots pass, so it is quicker to count the rest and take them away.
  const tallies = tally(open.slots.slots(open.slots, lots));
  for (const [position, group] of groups.entries()) {
    const everyOpen = open.tallies.get(group) ?? group.combinations.tally(open.slots.slots());
    open.tallies.set(group, everyOpen);
    const rest = tallies[position] as Int32Array;
    for (let code = 0; code < rest.length; code++)
      rest[code] = (everyOpen[code] as number) - (rest[code] as number);
  }
  return tallies;
}

/** Each facet is counted under every filter but its own, so its other values stay on offer. */
export function countFacets<Wanted extends Facet>(
  index: LotIndex,
  selection: Selection,
  wanted: readonly Wanted[],
): Record<Wanted, Counts> {
  const { base, byFacet, matches } = selection;
  const groups = index.facetGroups.filter(({ facets }) =>
    wanted.some((facet) => facets.includes(facet)),
  );
  const unfiltered = groups.filter(({ facets }) => facets.some((facet) => !byFacet.has(facet)));
  const ofMatches = talliesOf(unfiltered, matches, selection);

  const tallyFor = (group: FacetGroup, facet: Facet): Int32Array | undefined => {
    if (!byFacet.has(facet)) return ofMatches[unfiltered.indexOf(group)];
    const others = [...byFacet].filter(([other]) => other !== facet).map(([, lots]) => lots);
    return talliesOf([group], narrow(base, others), selection)[0];
  };
  const facets = {} as Record<Facet, Counts>;
  for (const group of groups) {
    for (const member of group.members) {
      const isCapped = member.facet === "model" && !byFacet.has("make");
      const limit = isCapped ? MODELS_ACROSS_MAKES : member.names.length;
      facets[member.facet] = countsOf(tallyFor(group, member.facet) as Int32Array, member, limit);
    }
  }
  return facets;
}
