import { FlashList } from "@shopify/flash-list";
import type { ReactNode } from "react";
import { View } from "react-native";
import { cn } from "./class-names";
import {
  columnStyle,
  ScreenFooter,
  ScreenHeader,
  type ScreenProps,
  useBottomClearance,
  usePullToRefresh,
} from "./screen";
import { QueryFallback, type QueryLike, Spinner, StaleNotice } from "./states";

interface ListScreenProps<Item> extends ScreenProps {
  /** A plain or an infinite query; the next page loads near the end. */
  query: QueryLike & {
    hasNextPage?: boolean;
    isFetchingNextPage?: boolean;
    fetchNextPage?(): unknown;
  };
  items: Item[];
  keyOf(item: Item): string;
  /** Rows are recycled: keep no per-item state in them, or key it by the item. */
  renderItem(item: Item): ReactNode;
  /** Names each kind of row in a mixed list, so that only like rows are recycled. */
  kindOf?(item: Item): string;
  empty: ReactNode;
  /** Shown between the title and the rows. */
  children?: ReactNode;
}

export function ListScreen<Item>({
  query,
  items,
  keyOf,
  renderItem,
  kindOf,
  empty,
  wide,
  footer,
  children,
  ...header
}: ListScreenProps<Item>): ReactNode {
  const column = columnStyle(wide);
  const clearance = useBottomClearance();
  return (
    <View className="flex-1 bg-page">
      <FlashList
        data={items}
        keyExtractor={keyOf}
        getItemType={kindOf}
        renderItem={({ item }) => <View className={cn(column, "pb-3")}>{renderItem(item)}</View>}
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        refreshControl={usePullToRefresh(query.refetch)}
        onEndReached={() =>
          query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage?.()
        }
        ListHeaderComponent={
          <View className={cn(column, "gap-3 pb-3")}>
            <ScreenHeader {...header} />
            {children}
            <StaleNotice query={query} />
          </View>
        }
        ListEmptyComponent={
          <View className={column}>
            {query.data === undefined ? <QueryFallback query={query} /> : empty}
          </View>
        }
        ListFooterComponent={
          <View style={{ paddingBottom: footer ? 0 : clearance }}>
            {query.isFetchingNextPage && <Spinner />}
          </View>
        }
      />
      {footer ? <ScreenFooter wide={wide}>{footer}</ScreenFooter> : null}
    </View>
  );
}
