import type { Watchlist } from "@car-auction/contract/watchlist";
import { SECOND } from "@car-auction/rules/time";
import { WATCH_LIMITS } from "@car-auction/rules/watchlist";
import { onlineManager, type QueryClient } from "@tanstack/react-query";
import { api } from "@/lib/api";
import type { Changes } from "./changes";
import { keepRefused, settle, useOutbox } from "./outbox";
import { watchlistQuery } from "./queries";

const REFUSALS = [400, 404, 409, 413, 422];
const LONGEST_WAIT = 30 * SECOND;

interface Delivery {
  changes: Changes;
  send(): Promise<Watchlist>;
}

/** Removals go first and together, since they make room in a full list. Then one star at a time. */
function nextDelivery(changes: Changes): Delivery | null {
  const entries = Object.entries(changes);
  const removals = entries.filter(([, { kind }]) => kind === "unstar").slice(0, WATCH_LIMITS.lots);
  if (removals.length > 0) {
    return {
      changes: Object.fromEntries(removals),
      send: () => api.watchlist.unstarMany.call({ lotIds: removals.map(([lotId]) => lotId) }),
    };
  }
  const [, change] = entries[0] ?? [];
  if (change?.kind !== "star") return null;
  const { lotId, addedAt, bidWhenAdded } = change.item;
  return {
    changes: { [lotId]: change },
    send: () => api.watchlist.star.call({ lotId, addedAt, bidWhenAdded, ...change.edits }),
  };
}

/** Whether the server said no to the change itself. After any other failure it is sent again. */
function isFinal(error: unknown): boolean {
  return error instanceof Error && "status" in error && REFUSALS.includes(Number(error.status));
}

/**
 * Sends the outbox whenever there is a connection, one call at a time so that the last tap wins.
 * Returns the function that stops it.
 */
export function sendOutbox(
  queryClient: QueryClient,
  onRefused: (error: unknown) => void,
): () => void {
  let state: "idle" | "sending" | "stopped" = "idle";
  let failures = 0;
  let retry: ReturnType<typeof setTimeout> | undefined;
  const isStopped = (): boolean => state === "stopped";

  /** False when no answer came, so that the change has to go again. */
  async function deliver({ changes, send }: Delivery): Promise<boolean> {
    const { queryKey } = watchlistQuery;
    try {
      const list = await send();
      if (isStopped()) return false;
      queryClient.setQueryData(queryKey, list);
      // A read that began before this write would bring the old list back.
      if (queryClient.isFetching({ queryKey })) void queryClient.refetchQueries({ queryKey });
    } catch (error) {
      if (isStopped() || !isFinal(error)) return false;
      for (const change of Object.values(changes)) keepRefused(change, error);
      onRefused(error);
    }
    settle(changes);
    return true;
  }

  async function sendNext(): Promise<void> {
    const delivery = nextDelivery(useOutbox.getState().changes);
    if (state !== "idle" || !delivery || !onlineManager.isOnline()) return;
    clearTimeout(retry);
    state = "sending";
    const answered = await deliver(delivery);
    if (isStopped()) return;
    state = "idle";
    failures = answered ? 0 : failures + 1;
    if (answered) void sendNext();
    else retry = setTimeout(sendNext, Math.min(LONGEST_WAIT, 2 ** failures * 500));
  }

  const stops = [useOutbox.subscribe(sendNext), onlineManager.subscribe(sendNext)];
  return () => {
    state = "stopped";
    clearTimeout(retry);
    for (const stop of stops) stop();
  };
}
