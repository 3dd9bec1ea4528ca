import { useLocale } from "@car-auction/client";
import type { WayOut } from "@car-auction/contract/search";
import { activeFilters, withoutFilter } from "@car-auction/rules/search";
import { Button, Empty } from "@car-auction/ui";
import type { ReactNode } from "react";
import type { SearchControl } from "./address";
import { filterText } from "./wording";

export function NoResults({
  search,
  onChange,
  waysOut,
}: SearchControl & { waysOut: WayOut[] }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  if (activeFilters(search).length === 0) {
    return (
      <Empty
        icon="car-sport-outline"
        title={t("search.empty.noLots")}
        text={t("search.empty.comeBack")}
      />
    );
  }
  const labelOf = ({ drop, keep, total }: WayOut): string => {
    const lots = t("search.lots", { count: total });
    if (keep) return t("search.empty.only", { query: keep, lots });
    return t("search.empty.without", { filter: filterText(locale, search, drop), lots });
  };
  return (
    <Empty
      icon="search-outline"
      title={t("search.empty.title")}
      text={t(waysOut.length > 0 ? "search.empty.loosen" : "search.empty.tooNarrow")}
    >
      {waysOut.map((way, position) => (
        <Button
          key={way.drop}
          variant={position === 0 ? "primary" : "secondary"}
          label={labelOf(way)}
          onPress={() =>
            onChange(way.keep ? { ...search, query: way.keep } : withoutFilter(search, way.drop))
          }
        />
      ))}
      {waysOut.length === 0 && (
        <Button label={t("search.empty.startAgain")} onPress={() => onChange({})} />
      )}
      {waysOut.some(({ drop }) => drop === "maxBid") && (
        <Button variant="plain" label={t("search.empty.topUp")} href="/top-up" />
      )}
    </Empty>
  );
}
