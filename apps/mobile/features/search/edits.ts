import type { Search } from "@car-auction/contract/search";
import type { Facet } from "@car-auction/rules/search";

/** Ticks or unticks one value of a list. Models follow makes, so they go when a make does. */
export function toggled(search: Search, facet: Facet, value: string): Search {
  const chosen: string[] = search[facet] ?? [];
  if (!chosen.includes(value)) return { ...search, [facet]: [...chosen, value] };
  return {
    ...search,
    [facet]: chosen.filter((other) => other !== value),
    ...(facet === "make" && { model: undefined }),
  };
}

export function withoutFilters({ query, sort }: Search): Search {
  return { query, sort };
}
