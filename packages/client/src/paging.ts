/** Spread into `infiniteOptions` for a route that answers `{items, hasMore}`. */
export const paged = {
  initialPageParam: 1,
  getNextPageParam: (
    last: { hasMore: boolean },
    _pages: unknown,
    page: number,
  ): number | undefined => (last.hasMore ? page + 1 : undefined),
};

/** All loaded items, each once: a new row pushes an old one onto the next page. */
export function itemsOf<Item extends { id: string | number }>(
  data: { pages: { items: Item[] }[] } | undefined,
): Item[] {
  const items = data?.pages.flatMap((page) => page.items) ?? [];
  return [...new Map(items.map((item) => [item.id, item])).values()];
}
