import { LRUCache } from "lru-cache";

/** Lots share their times: a sale has hundreds of them, and an import thousands. */
const isoTimes = new LRUCache<number, string>({ max: 5000 });

export function isoTime(millis: number): string {
  const known = isoTimes.get(millis);
  if (known) return known;
  const written = new Date(millis).toISOString();
  isoTimes.set(millis, written);
  return written;
}
