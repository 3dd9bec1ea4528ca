import { type Search, searchSchema } from "@car-auction/contract/search";
import { toLinkParams } from "@car-auction/rules/search";
import { useLocalSearchParams, useNavigation } from "expo-router";
import { useCallback, useMemo } from "react";

/** What every part of the search screen is given. */
export interface SearchControl {
  search: Search;
  onChange(search: Search): void;
}

const NO_PARAMS = Object.fromEntries(
  Object.keys(searchSchema.shape).map((name) => [name, undefined]),
);

/** A damaged link loses only the parameters that cannot be read. */
function readSearch(params: Record<string, unknown>): Search {
  const readable = Object.entries(params).filter(
    ([name, value]) => searchSchema.safeParse({ [name]: value }).success,
  );
  return searchSchema.parse(Object.fromEntries(readable));
}

/** The search lives in the route's parameters, which on the web are the address. */
export function useSearchInAddress(): SearchControl {
  const params = JSON.stringify(useLocalSearchParams());
  const navigation = useNavigation<{ setParams(params: object): void }>();
  const search = useMemo(() => readSearch(JSON.parse(params)), [params]);
  const onChange = useCallback(
    (next: Search) => navigation.setParams({ ...NO_PARAMS, ...toLinkParams(next) }),
    [navigation],
  );
  return { search, onChange };
}
