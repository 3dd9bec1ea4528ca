import { itemsOf, useOnline, useT } from "@car-auction/client";
import type { FoundLot } from "@car-auction/contract/search";
import { searchLink } from "@car-auction/rules/search";
import {
  Button,
  cn,
  IconButton,
  QueryFallback,
  Spinner,
  useBottomClearance,
} from "@car-auction/ui";
import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type ReactNode, useEffect, useMemo, useRef, useState } from "react";
import { View } from "react-native";
import type { SearchControl } from "./address";
import { useKeptPlace } from "./kept-place";
import { CompactLot, LotCard } from "./lot-card";
import { NoResults } from "./no-results";
import { usePreferences } from "./preferences";
import type { Results } from "./queries";

/** Past this the header is well out of sight, so its shortcuts float over the list. */
const FAR_DOWN = 700;

interface ResultListProps extends SearchControl {
  results: Results;
  /** Cards to a line. Rows, being wider, get one fewer. */
  columns: number;
  header: ReactElement;
  /** Floats over the list once the header has scrolled away. */
  shortcut?: ReactNode;
}

function ListEnd({ results }: { results: Results }): ReactNode {
  const t = useT();
  const online = useOnline();
  return (
    <View className="items-center" style={{ paddingBottom: useBottomClearance() }}>
      {results.isFetchingNextPage && <Spinner />}
      {results.isFetchNextPageError && !results.isFetching && online && (
        <Button
          variant="secondary"
          icon="refresh-outline"
          label={t("common.retry")}
          onPress={() => results.fetchNextPage()}
        />
      )}
    </View>
  );
}

export function ResultList({
  results,
  columns,
  header,
  shortcut,
  ...control
}: ResultListProps): ReactNode {
  const t = useT();
  const list = useRef<FlashListRef<FoundLot>>(null);
  const [isFarDown, setIsFarDown] = useState(false);
  const [isPulling, setIsPulling] = useState(false);
  // The lots in sight are drawn first, and those below them afterwards.
  const [drawDistance, setDrawDistance] = useState(0);
  const layout = usePreferences((preferences) => preferences.layout);
  const lots = useMemo(() => itemsOf(results.data), [results.data]);
  const Item = layout === "cards" ? LotCard : CompactLot;
  const perLine = layout === "cards" ? columns : Math.max(1, columns - 1);
  const column = cn("w-full self-center", columns === 1 ? "max-w-column px-4" : "px-2");
  const fullWidth = cn(column, "px-4");

  const address = searchLink(control.search);
  const notePlace = useKeptPlace(list, address);
  useEffect(() => {
    if (address) list.current?.scrollToOffset({ offset: 0, animated: false });
  }, [address]);

  const pull = (): void => {
    setIsPulling(true);
    void results.refetch().finally(() => setIsPulling(false));
  };
  const loadMore = (): void => {
    if (results.hasNextPage && !results.isFetching && !results.isPlaceholderData)
      void results.fetchNextPage();
  };
  const waysOut = results.isPlaceholderData ? undefined : results.data?.pages[0]?.waysOut;

  return (
    <View className="flex-1">
      <FlashList
        ref={list}
        data={lots}
        numColumns={perLine}
        extraData={layout}
        keyExtractor={(lot) => lot.id}
        getItemType={() => layout}
        renderItem={({ item }) => (
          <View className={cn(column, "grow", layout === "cards" ? "pb-4" : "pb-2")}>
            <Item lot={item} />
          </View>
        )}
        contentContainerStyle={columns === 1 ? undefined : { paddingHorizontal: 8 }}
        drawDistance={drawDistance}
        onLoad={() => setTimeout(() => setDrawDistance(800))}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isPulling}
        onRefresh={pull}
        onScroll={({ nativeEvent: { contentOffset } }) => {
          setIsFarDown(contentOffset.y > FAR_DOWN);
          notePlace(contentOffset.y);
        }}
        onEndReached={loadMore}
        onEndReachedThreshold={2}
        ListHeaderComponent={<View className={cn(column, "gap-1 pb-1")}>{header}</View>}
        ListEmptyComponent={
          <View className={fullWidth}>
            {waysOut ? (
              <NoResults {...control} waysOut={waysOut} />
            ) : (
              <QueryFallback query={results} />
            )}
          </View>
        }
        ListFooterComponent={<ListEnd results={results} />}
      />
      {isFarDown && (
        <View
          pointerEvents="box-none"
          className="absolute inset-x-0 top-2 flex-row justify-center gap-2"
        >
          <IconButton
            variant="secondary"
            icon="arrow-up-outline"
            label={t("search.toTop")}
            onPress={() => list.current?.scrollToOffset({ offset: 0, animated: false })}
          />
          {shortcut}
        </View>
      )}
    </View>
  );
}
