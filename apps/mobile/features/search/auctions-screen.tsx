import { useT } from "@car-auction/client";
import { StaleNotice } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useWindowDimensions, View } from "react-native";
import { useLaterParts } from "@/features/shell/later";
import { useSearchInAddress } from "./address";
import { AuctionsHeader } from "./auctions-header";
import { ActiveChips, panelFilters, QuickChips } from "./chips";
import { CountedButton } from "./counted-button";
import { FilterSheet, openFilterSheet } from "./filters/filter-sheet";
import { FilterSidebar } from "./filters/filter-sidebar";
import { useResults } from "./queries";
import { ResultList } from "./result-list";
import { ResultsBar, UnderstoodLine } from "./results-bar";
import { SearchBox } from "./search-box";

const GRID_FROM = 1024;
const THREE_COLUMNS_FROM = 1280;

export function AuctionsScreen(): ReactNode {
  const t = useT();
  const control = useSearchInAddress();
  const results = useResults(control.search);
  useLaterParts(!results.isPending);
  const firstPage = results.data?.pages[0];
  const { width } = useWindowDimensions();
  const isGrid = width >= GRID_FROM;

  const filterCount = panelFilters(control.search).length;
  const filterButton = !isGrid && (
    <CountedButton
      variant="primary"
      icon="options-outline"
      className="h-[48px] w-[48px]"
      count={filterCount}
      label={
        filterCount > 0
          ? t("search.filters.withCount", { total: filterCount })
          : t("search.filters.title")
      }
      onPress={() => openFilterSheet(control.search)}
    />
  );
  const header = (
    <>
      <View className="gap-3 pb-1">
        <AuctionsHeader />
        <SearchBox {...control}>{filterButton}</SearchBox>
      </View>
      <UnderstoodLine understood={firstPage?.understood ?? []} />
      <QuickChips {...control} wrap={isGrid} />
      <ActiveChips {...control} wrap={isGrid} />
      <StaleNotice query={results} />
      <ResultsBar {...control} results={results} />
    </>
  );

  return (
    <View className="flex-1 bg-page">
      <View className="w-full max-w-[1440px] flex-1 flex-row self-center">
        {isGrid && <FilterSidebar {...control} />}
        <ResultList
          {...control}
          results={results}
          columns={isGrid ? (width >= THREE_COLUMNS_FROM ? 3 : 2) : 1}
          header={header}
          shortcut={filterButton}
        />
      </View>
      <FilterSheet onApply={control.onChange} />
    </View>
  );
}
