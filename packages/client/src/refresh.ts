import type { Query, QueryClient, QueryKey } from "@tanstack/react-query";

/** oRPC's keys start with the procedure's path, such as `["staff", "bids", "desk"]`. */
export function areaOf([path]: QueryKey): string | undefined {
  return Array.isArray(path) ? path[path[0] === "staff" ? 1 : 0] : undefined;
}

/** Refetches the named areas, or everything. A query can follow more through `meta.alsoAreas`. */
export async function refreshAreas(
  queryClient: QueryClient,
  areas?: readonly (string | undefined)[],
): Promise<void> {
  const predicate = ({ queryKey, meta }: Query): boolean =>
    areas?.some(
      (area) =>
        area === areaOf(queryKey) || (meta?.alsoAreas as unknown[] | undefined)?.includes(area),
    ) ?? true;
  // Invalidating leaves a first load running, and its answer may predate the change.
  const loading = queryClient.getQueryCache().findAll({ predicate, fetchStatus: "fetching" });
  for (const query of loading.filter(({ state }) => state.data === undefined)) {
    query.promise?.then(
      () => queryClient.invalidateQueries({ queryKey: query.queryKey, exact: true }),
      () => {},
    );
  }
  await queryClient.invalidateQueries({ predicate });
}
