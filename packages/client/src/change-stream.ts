import { SECOND } from "@car-auction/rules/time";
import {
  focusManager,
  onlineManager,
  type QueryClient,
  useQueryClient,
} from "@tanstack/react-query";
import { useEffect } from "react";
import { refreshAreas } from "./refresh";
import { noteServerTime } from "./server-clock";

interface EventsProcedure {
  call(
    input: undefined,
    options: { signal: AbortSignal },
  ): Promise<AsyncIterable<{ areas: string[]; now: string }>>;
}

/** The server sends a heartbeat every 20 s; a longer silence is a dead connection. */
const SILENCE_LIMIT = 50 * SECOND;
const LONGEST_WAIT = 15 * SECOND;

function followChanges(events: EventsProcedure, queryClient: QueryClient): () => void {
  let connection = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const disconnect = (): void => {
    connection.abort();
    clearTimeout(timer);
  };
  const reconnectIn = (millis: number): void => {
    clearTimeout(timer);
    timer = setTimeout(connect, millis);
  };
  async function connect(): Promise<void> {
    disconnect();
    if (!onlineManager.isOnline()) return;
    connection = new AbortController();
    const { signal } = connection;
    let caughtUp = false;
    try {
      for await (const { areas, now } of await events.call(undefined, { signal })) {
        if (signal.aborted) return;
        noteServerTime(now);
        reconnectIn(SILENCE_LIMIT);
        // The first event proves the stream is live: whatever changed before it was missed.
        if (!caughtUp || areas.length > 0)
          void refreshAreas(queryClient, caughtUp ? areas : undefined);
        caughtUp = true;
        failures = 0;
      }
    } catch {
      failures++;
    }
    if (!signal.aborted)
      reconnectIn(Math.min(LONGEST_WAIT, 2 ** failures * 250) * (0.5 + Math.random()));
  }

  void connect();
  const stops = [
    onlineManager.subscribe(connect),
    focusManager.subscribe((focused) => focused && connect()),
    disconnect,
  ];
  return () => {
    for (const stop of stops) stop();
  };
}

/** Keeps every query fresh from the server's event stream while mounted. */
export function useChangeStream(events: EventsProcedure): void {
  const queryClient = useQueryClient();
  // biome-ignore lint/correctness/useExhaustiveDependencies: oRPC makes a new proxy on each access
  useEffect(() => followChanges(events, queryClient), [queryClient]);
}
