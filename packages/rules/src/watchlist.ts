import { biddingClosesAt, hasEnded } from "./lot";
import { after, DAY, dayAt, HOUR, MINUTE, type Moment, toMillis } from "./time";
import type { LotStatus } from "./vocabulary";

export const WATCH_LIMITS = {
  lots: 1000,
  noteLength: 500,
  comparedMin: 2,
  comparedMax: 4,
} as const;

/** How long before bidding closes a buyer can ask to be reminded. */
export const LEAD_MINUTES = [15, 30, 60, 180, 360, 720, 1440] as const;
export type LeadMinutes = (typeof LEAD_MINUTES)[number];

/** Hours on the buyer's clock. A reminder that would fall in the night comes at `evening`. */
export const NIGHT = { starts: 23, ends: 8, evening: 21 } as const;

export const SALE_GROUPS = ["today", "tomorrow", "thisWeek", "later", "noDate", "ended"] as const;
export type SaleGroup = (typeof SALE_GROUPS)[number];

/** Minutes east of UTC in the buyer's zone at a moment. */
export type ZoneOffset = (moment: Date) => number;

interface Sale {
  status: LotStatus;
  saleAt: Moment | null;
}

/** Midnight UTC of the buyer's calendar day, so that days can be counted across a clock change. */
function calendarDay(moment: Moment, offsetOf: ZoneOffset): Date {
  return new Date(dayAt(moment, offsetOf(new Date(moment))));
}

/** Weeks run from Monday to Sunday. */
export function saleGroupOf(lot: Sale, now: Moment, offsetOf: ZoneOffset): SaleGroup {
  if (hasEnded(lot, now)) return "ended";
  if (lot.saleAt === null) return "noDate";
  const today = calendarDay(now, offsetOf);
  const daysAway = (calendarDay(lot.saleAt, offsetOf).getTime() - today.getTime()) / DAY;
  if (daysAway === 0) return "today";
  if (daysAway === 1) return "tomorrow";
  return daysAway <= (7 - today.getUTCDay()) % 7 ? "thisWeek" : "later";
}

/** Soonest sale first; then lots with no date; then ended lots, the latest sale first. */
export function sortBySale<Item extends { lot: Sale & { id: string } }>(
  items: Item[],
  now: Moment,
): Item[] {
  const keyed = items.map((item) => {
    const saleAt = toMillis(item.lot.saleAt ?? 0);
    if (hasEnded(item.lot, now)) return { item, rank: 2, time: -saleAt };
    return { item, rank: item.lot.saleAt === null ? 1 : 0, time: saleAt };
  });
  keyed.sort(
    (a, b) => a.rank - b.rank || a.time - b.time || (a.item.lot.id < b.item.lot.id ? -1 : 1),
  );
  return keyed.map(({ item }) => item);
}

/** Whether a bid can still come: bidding is open, or the lot is waiting for a sale date. */
export function canStillBeBought(lot: Sale, now: Moment): boolean {
  if (lot.status !== "listed") return false;
  return lot.saleAt === null || toMillis(now) < biddingClosesAt(lot.saleAt).getTime();
}

/** When to say that bidding closes soon. */
export function reminderTime(saleAt: Moment, leadMinutes: number, offsetOf: ZoneOffset): Date {
  const wanted = after(biddingClosesAt(saleAt), -leadMinutes * MINUTE);
  const offset = offsetOf(wanted);
  const hour = after(wanted, offset * MINUTE).getUTCHours();
  if (hour >= NIGHT.ends && hour < NIGHT.starts) return wanted;

  const eveningOnClock = after(
    calendarDay(wanted, offsetOf),
    NIGHT.evening * HOUR - (hour < NIGHT.ends ? DAY : 0),
  );
  // Clocks change in the night, so the evening can have another offset than `wanted`.
  return after(eveningOnClock, -offsetOf(after(eveningOnClock, -offset * MINUTE)) * MINUTE);
}

interface Targeted {
  lot: Sale;
  targetPrice: number | null;
  /** The buyer's open max on this lot, which buying power already allows for. */
  heldMax: number;
}

export interface TargetTotals {
  count: number;
  total: number;
  /** The buying power that bidding up to every target would take. */
  needed: number;
}

export function totalTargets(items: Targeted[], now: Moment): TargetTotals {
  const totals = { count: 0, total: 0, needed: 0 };
  for (const { lot, targetPrice, heldMax } of items) {
    if (targetPrice === null || !canStillBeBought(lot, now)) continue;
    totals.count += 1;
    totals.total += targetPrice;
    totals.needed += Math.max(0, targetPrice - heldMax);
  }
  return totals;
}
