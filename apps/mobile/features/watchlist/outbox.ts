import { errorCodeOf, errorDataOf } from "@car-auction/client";
import type { WatchItem } from "@car-auction/contract/watchlist";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { create } from "zustand";
import { accountKey } from "@/lib/account-storage";
import { useSession } from "@/lib/session";
import type { Change, Changes, Edits, Starring } from "./changes";

/** A change that the server turned down, kept for the text that the buyer typed. */
export interface Refused {
  change: Starring;
  code: string;
  data: Record<string, unknown>;
}

interface Outbox {
  changes: Changes;
  refused: Record<string, Refused>;
  /** Stars taken off since the app opened, so that one put back has its note again. */
  removed: Record<string, WatchItem>;
}

export const useOutbox = create<Outbox>(() => ({ changes: {}, refused: {}, removed: {} }));

function without<Value>(record: Record<string, Value>, key: string): Record<string, Value> {
  const { [key]: _dropped, ...rest } = record;
  return rest;
}

export function queueStar(item: WatchItem, edits: Edits = {}): void {
  useOutbox.setState(({ changes }) => {
    const earlier = changes[item.lotId];
    const all = { ...(earlier?.kind === "star" && earlier.edits), ...edits };
    return { changes: { ...changes, [item.lotId]: { kind: "star", item, edits: all } } };
  });
}

export function queueUnstar(items: WatchItem[]): void {
  const { changes, removed } = useOutbox.getState();
  const next = { changes: { ...changes }, removed: { ...removed } };
  for (const item of items) {
    next.changes[item.lotId] = { kind: "unstar" };
    next.removed[item.lotId] = item;
  }
  useOutbox.setState(next);
}

/** Puts stars back as they were. */
export function queueRestore(items: WatchItem[]): void {
  const changes = { ...useOutbox.getState().changes };
  for (const item of items) {
    const { lotId, note, targetPrice } = item;
    changes[lotId] = { kind: "star", item, edits: { note, targetPrice } };
  }
  useOutbox.setState({ changes });
}

/** Drops changes that the server has answered. One that was replaced meanwhile is still to send. */
export function settle(answered: Changes): void {
  useOutbox.setState(({ changes }) => ({
    changes: Object.fromEntries(
      Object.entries(changes).filter(([lotId, change]) => answered[lotId] !== change),
    ),
  }));
}

export function keepRefused(change: Change, error: unknown): void {
  if (change.kind !== "star" || !(change.edits.note || change.edits.targetPrice)) return;
  const refusal = { change, code: errorCodeOf(error), data: errorDataOf(error) };
  useOutbox.setState(({ refused }) => ({ refused: { ...refused, [change.item.lotId]: refusal } }));
}

export function discardRefused(lotId: string): void {
  useOutbox.setState(({ refused }) => ({ refused: without(refused, lotId) }));
}

/** Loads the account's outbox and saves every change to it, until the returned function is called. */
export function keepOutboxOnDevice(userId: string): () => void {
  const key = accountKey(userId, "watchlist-outbox");
  let open = true;
  let stopSaving: (() => void) | undefined;

  const save = ({ changes, refused }: Outbox): void => {
    if (useSession.getState().user?.id !== userId) return;
    const isEmpty = Object.keys({ ...changes, ...refused }).length === 0;
    const saving = isEmpty
      ? AsyncStorage.removeItem(key)
      : AsyncStorage.setItem(key, JSON.stringify({ changes, refused }));
    // With the device's storage full, the changes are still sent while the app stays open.
    saving.catch(() => {});
  };

  void AsyncStorage.getItem(key)
    .then((json): Partial<Outbox> => JSON.parse(json ?? "{}"))
    .catch((): Partial<Outbox> => ({}))
    .then((stored) => {
      if (!open) return;
      stopSaving = useOutbox.subscribe(save);
      useOutbox.setState(({ changes, refused }) => ({
        changes: { ...stored.changes, ...changes },
        refused: { ...stored.refused, ...refused },
      }));
    });

  return () => {
    open = false;
    stopSaving?.();
    useOutbox.setState(useOutbox.getInitialState());
  };
}
