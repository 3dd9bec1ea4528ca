import type { LotFilters } from "@car-auction/contract/search";
import { toMillis } from "@car-auction/rules/time";
import { TZDate, tzOffset } from "@date-fns/tz";
import { refusal } from "../../platform/errors";

const DEFAULT_ZONE = "Asia/Tbilisi";
const CALENDAR_DAY = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Throws a refusal unless the zone has an IANA name. */
export function requireTimeZone(timeZone = DEFAULT_ZONE): string {
  if (Number.isNaN(tzOffset(timeZone, new Date(0))))
    throw refusal("UNKNOWN_TIME_ZONE", { timeZone });
  return timeZone;
}

function boundOf(given: string, zone: string, edge: "start" | "end"): number {
  const [year, month, day] = CALENDAR_DAY.exec(given)?.slice(1).map(Number) ?? [];
  if (year === undefined || !month || !day) return toMillis(given);
  if (edge === "start") return new TZDate(year, month - 1, day, zone).getTime();
  return new TZDate(year, month - 1, day + 1, zone).getTime() - 1;
}

/** The first and last millisecond of a sale date range, whose days are the buyer's own. */
export function saleWindow({ saleFrom, saleTo, timeZone }: LotFilters): [number?, number?] {
  if (!saleFrom && !saleTo) return [];
  const zone = requireTimeZone(timeZone);
  return [
    saleFrom ? boundOf(saleFrom, zone, "start") : undefined,
    saleTo ? boundOf(saleTo, zone, "end") : undefined,
  ];
}
