import { useLocale } from "@car-auction/client";
import type { Facet } from "@car-auction/rules/search";
import { Accordion, Text, Toggle } from "@car-auction/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import type { SearchControl } from "../address";
import type { FacetCounts } from "../queries";
import { filterTitle, filterValue, isFacet, type RangeName } from "../wording";
import { ListFilter } from "./list-filter";
import { RANGE_FILTERS } from "./range-filters";

const SECTIONS: (Facet | RangeName)[] = [
  "make",
  "model",
  "year",
  "odometer",
  "delivered",
  "currentBid",
  "damage",
  "titleType",
  "sale",
  "source",
  "usState",
  "vehicleType",
  "fuel",
  "engineCc",
  "drive",
];
const SWITCHES = ["runsAndDrives", "hasKeys"] as const;

export function FilterPanel({
  counts,
  ...control
}: SearchControl & { counts: UseQueryResult<FacetCounts> }): ReactNode {
  const locale = useLocale();
  const { search, onChange } = control;

  const bodyOf = (name: Facet | RangeName): ReactNode => {
    if (!isFacet(name)) {
      const RangeFilter = RANGE_FILTERS[name];
      return <RangeFilter {...control} />;
    }
    if (name === "model" && !search.make?.length && !search.model?.length && !search.query) {
      return <Text variant="muted">{locale.t("search.filters.makeFirst")}</Text>;
    }
    return <ListFilter {...control} facet={name} counts={counts} />;
  };

  return (
    <View>
      {SECTIONS.map((name) => (
        <View
          key={name}
          role="group"
          aria-label={filterTitle(locale, name)}
          className="border-b border-line py-0.5"
        >
          <Accordion
            label={filterTitle(locale, name)}
            value={filterValue(locale, search, name)}
            startOpen={name === "make"}
          >
            {bodyOf(name)}
          </Accordion>
        </View>
      ))}
      {SWITCHES.map((name) => (
        <Toggle
          key={name}
          label={filterTitle(locale, name)}
          checked={Boolean(search[name])}
          onChange={(checked) => onChange({ ...search, [name]: checked })}
        />
      ))}
    </View>
  );
}
