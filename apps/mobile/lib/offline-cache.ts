import { DAY } from "@car-auction/rules/time";
import AsyncStorage from "@react-native-async-storage/async-storage";
import type { DehydratedState } from "@tanstack/react-query";
import type {
  PersistedClient,
  Persister,
  PersistQueryClientProviderProps,
} from "@tanstack/react-query-persist-client";
import Constants from "expo-constants";
import { accountKey, keysUnder } from "./account-storage";
import { useSession } from "./session";

const KEPT_FOR = 14 * DAY;
const SAVE_DELAY_MILLIS = 400;
const MAX_QUERIES = 150;
const PAGES_KEPT = 2;
// Android cannot read back a value over about 2 MB, and browsers give a site about 5 MB.
const MAX_QUERY_LENGTH = 1_600_000;
const MAX_TOTAL_LENGTH = 3_500_000;

/** Spread into a query's options to keep its answer on the device, for reading offline. */
export const keepOffline = { meta: { keepOffline: true }, gcTime: KEPT_FOR };

type StoredQuery = DehydratedState["queries"][number];

function withFirstPagesOnly(query: StoredQuery): StoredQuery {
  const { pages, pageParams } = query.state.data as { pages?: unknown[]; pageParams?: unknown[] };
  if (!pages || !pageParams) return query;
  const data = { pages: pages.slice(0, PAGES_KEPT), pageParams: pageParams.slice(0, PAGES_KEPT) };
  return { ...query, state: { ...query.state, data } };
}

/** Browsing piles these up by the dozen. */
const BROWSED = /^(lots|search)\.|^(reports\.preview|bids\.forLot)$/;

/** The latest first, with the buyer's own bids, cars, money and reports ahead of what was browsed. */
function rank({ queryKey: [path], state }: StoredQuery): number {
  return state.dataUpdatedAt + (BROWSED.test([path].flat().join(".")) ? 0 : KEPT_FOR);
}

/** One storage entry per query, rewritten only when its data changes. */
function createPersister(userId: string, version: string): Persister {
  const prefix = accountKey(userId, "query:");
  const keyOf = (query: StoredQuery): string => `${prefix}${version}:${query.queryHash}`;
  const written = new Map<string, { updatedAt: number; length: number }>();
  let unsaved: PersistedClient | undefined;

  async function save(queries: StoredQuery[]): Promise<void> {
    const kept = new Set<string>();
    const changed: [string, string][] = [];
    let total = 0;
    for (const query of [...queries].sort((a, b) => rank(b) - rank(a)).slice(0, MAX_QUERIES)) {
      const key = keyOf(query);
      const known = written.get(key);
      const state = {
        ...query.state,
        status: "success" as const,
        error: null,
        fetchFailureReason: null,
      };
      const json =
        known?.updatedAt === state.dataUpdatedAt
          ? null
          : JSON.stringify(withFirstPagesOnly({ ...query, state }));
      const length = json?.length ?? known?.length ?? 0;
      if (length > MAX_QUERY_LENGTH || total + length > MAX_TOTAL_LENGTH) continue;
      total += length;
      kept.add(key);
      written.set(key, { updatedAt: state.dataUpdatedAt, length });
      if (json) changed.push([key, json]);
    }
    for (const key of written.keys()) if (!kept.has(key)) written.delete(key);
    await AsyncStorage.multiRemove((await keysUnder(prefix)).filter((key) => !kept.has(key)));
    if (changed.length > 0 && useSession.getState().user?.id === userId)
      await AsyncStorage.multiSet(changed);
  }

  return {
    persistClient(client) {
      if (!unsaved) {
        setTimeout(() => {
          save(unsaved?.clientState.queries ?? []).catch(() => written.clear());
          unsaved = undefined;
        }, SAVE_DELAY_MILLIS);
      }
      unsaved = client;
    },
    // If this throws on a damaged entry, the library calls `removeClient` and starts empty.
    async restoreClient() {
      const entries = await AsyncStorage.multiGet(await keysUnder(`${prefix}${version}:`));
      const queries = entries
        .map(([, json]): StoredQuery => JSON.parse(json ?? ""))
        .filter(({ state }) => state.dataUpdatedAt > Date.now() - KEPT_FOR);
      return { timestamp: Date.now(), buster: "", clientState: { mutations: [], queries } };
    },
    removeClient: async () => AsyncStorage.multiRemove(await keysUnder(prefix)),
  };
}

export function offlineCacheOf(userId: string): PersistQueryClientProviderProps["persistOptions"] {
  return {
    // Answers saved by another version of the app may have another shape.
    persister: createPersister(userId, Constants.expoConfig?.version ?? ""),
    hydrateOptions: { defaultOptions: { queries: { gcTime: KEPT_FOR } } },
    dehydrateOptions: {
      shouldDehydrateQuery: ({ meta, state }) =>
        meta?.keepOffline === true && state.data !== undefined,
      shouldDehydrateMutation: () => false,
    },
  };
}
