import AsyncStorage from "@react-native-async-storage/async-storage";
import { useCallback, useEffect } from "react";
import { create } from "zustand";
import { accountKey } from "@/lib/account-storage";
import { useUser } from "@/lib/current-user";
import { useSession } from "@/lib/session";

/** Null is a key with nothing stored; a missing key has not been read yet. */
const useKept = create<Record<string, unknown>>(() => ({}));
useSession.subscribe(({ user }) => user || useKept.setState({}, true));

async function load(key: string): Promise<void> {
  const value = await AsyncStorage.getItem(key)
    .then((json) => JSON.parse(json ?? "null"))
    .catch(() => null);
  useKept.setState((kept) => (key in kept ? kept : { [key]: value }));
}

export type Update<Value> = (change: (value: Value) => Value) => void;

/** The account's unsent work, saved on the device at every change. Undefined until it is read. */
export function useKeptValue<Value>(
  name: string,
  empty: Value,
): [Value | undefined, Update<Value>] {
  const userId = useUser().id;
  const key = accountKey(userId, name);
  const kept = useKept((values) => values[key]) as Value | null | undefined;
  useEffect(() => void load(key), [key]);

  const update: Update<Value> = useCallback(
    (change) => {
      if (useSession.getState().user?.id !== userId) return;
      const next = change((useKept.getState()[key] as Value | null) ?? empty);
      useKept.setState({ [key]: next });
      // With the device's storage full, the work still lasts while the app stays open.
      AsyncStorage.setItem(key, JSON.stringify(next)).catch(() => {});
    },
    [key, userId, empty],
  );
  return [kept === null ? empty : kept, update];
}
