import type { DistanceUnit } from "@car-auction/rules/search";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { type QueryClient, useQueryClient } from "@tanstack/react-query";
import { createStore, type StoreApi, useStore } from "zustand";
import { createJSONStorage, persist } from "zustand/middleware";
import { accountKey } from "@/lib/account-storage";
import { useUser } from "@/lib/current-user";

const RECENT_KEPT = 6;

interface Preferences {
  layout: "cards" | "rows";
  unit: DistanceUnit;
  recent: string[];
  choose(changes: Partial<Pick<Preferences, "layout" | "unit" | "recent">>): void;
  remember(query: string): void;
}

function createPreferences(userId: string): StoreApi<Preferences> {
  return createStore<Preferences>()(
    persist(
      (set) => ({
        layout: "cards",
        unit: "mi",
        recent: [],
        choose: (changes) => set(changes),
        remember: (query) =>
          set(({ recent }) => {
            const others = recent.filter(
              (earlier) => earlier.toLowerCase() !== query.toLowerCase(),
            );
            return { recent: [query, ...others].slice(0, RECENT_KEPT) };
          }),
      }),
      { name: accountKey(userId, "search"), storage: createJSONStorage(() => AsyncStorage) },
    ),
  );
}

// A query client lasts as long as one sign-in, and so should these.
const stores = new WeakMap<QueryClient, StoreApi<Preferences>>();

export function usePreferences<Picked>(pick: (preferences: Preferences) => Picked): Picked {
  const signIn = useQueryClient();
  const { id } = useUser();
  const store = stores.get(signIn) ?? createPreferences(id);
  stores.set(signIn, store);
  return useStore(store, pick);
}
