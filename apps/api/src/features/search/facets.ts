import type { Counts } from "@car-auction/contract/search";
import type { Facet } from "@car-auction/rules/search";
import type { LotIndex } from "./lot-index/lot-index";
import { narrow, type Selection } from "./select";
import type { Name } from "./text/catalogue";

/** Until a make is chosen there are thousands of models, and only the commonest are counted. */
const MODELS_ACROSS_MAKES = 50;

function countModels(index: LotIndex, slots: Int32Array, limit: number): Counts {
  const { models } = index.catalogue;
  const tally = models.tally(slots);
  const byName = new Map<Name, number>();
  for (let code = 0; code < tally.length; code++) {
    const count = tally[code];
    if (!count) continue;
    for (const name of models.values[code] ?? []) byName.set(name, (byName.get(name) ?? 0) + count);
  }
  const least = byName.size > limit ? (Int32Array.from(byName.values()).sort().at(-limit) ?? 0) : 0;
  const counts: Counts = {};
  let room = limit;
  for (const [name, count] of byName) {
    if (count > least) {
      counts[name.label] = count;
      room--;
    }
  }
  for (const [name, count] of byName) if (count === least && room-- > 0) counts[name.label] = count;
  return counts;
}

function countValues(index: LotIndex, facet: Exclude<Facet, "model">, slots: Int32Array): Counts {
  const column = facet === "make" ? index.catalogue.makes : index.sets[facet];
  const tally = column.tally(slots);
  const counts: Counts = {};
  for (let code = 0; code < tally.length; code++) {
    const value = column.values[code];
    const count = tally[code];
    if (value && count) counts[typeof value === "string" ? value : value.label] = count;
  }
  return counts;
}

/** Each facet is counted under every filter but its own, so its other values stay on offer. */
export function countFacets<Wanted extends Facet>(
  index: LotIndex,
  { open, base, byFacet, matches }: Selection,
  wanted: readonly Wanted[],
): Record<Wanted, Counts> {
  const modelLimit = byFacet.has("make") ? Number.POSITIVE_INFINITY : MODELS_ACROSS_MAKES;
  const count = (facet: Facet, slots: Int32Array): Counts =>
    facet === "model" ? countModels(index, slots, modelLimit) : countValues(index, facet, slots);
  const countOpen = (facet: Facet): Counts => {
    const counts = open.counts.get(facet) ?? count(facet, open.slots.slots());
    open.counts.set(facet, counts);
    return counts;
  };

  const facets = {} as Record<Wanted, Counts>;
  const matchSlots = matches === open.slots ? null : matches.slots();
  for (const facet of wanted.filter((name) => !byFacet.has(name))) {
    facets[facet] = matchSlots ? count(facet, matchSlots) : countOpen(facet);
  }
  for (const facet of wanted.filter((name) => byFacet.has(name))) {
    const others = [...byFacet].flatMap(([name, set]) => (name === facet ? [] : set));
    const lots = narrow(base, others);
    facets[facet] = lots === open.slots ? countOpen(facet) : count(facet, lots.slots());
  }
  return facets;
}
