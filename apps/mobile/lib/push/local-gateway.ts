import type { PushEvent, PushGateway } from "./gateway";

const SCRIPT: PushEvent[] = [
  { type: "outbid", link: "/bids?segment=outbid", tapped: false },
  { type: "won", link: "/bids?segment=won", tapped: false },
  { type: "payment", link: "/wallet", tapped: false },
  { type: "reportReady", link: "/reports", tapped: false },
];

const listeners = new Set<(event: PushEvent) => void>();

/** For where there is no push service: a browser, Expo Go and tests. Silent until played. */
export const localPushGateway: PushGateway & { play(events?: PushEvent[]): void } = {
  register: async () => null,
  onReceive(callback) {
    listeners.add(callback);
    return () => listeners.delete(callback);
  },
  play(events = SCRIPT) {
    for (const event of events) for (const listener of listeners) listener(event);
  },
};
