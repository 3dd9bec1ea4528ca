import type { LotFilters } from "@car-auction/contract/search";
import { toMillis } from "@car-auction/rules/time";
import { TZDate } from "@date-fns/tz";
import { refusal } from "../../platform/errors";

const DEFAULT_ZONE = "Asia/Tbilisi";
const CALENDAR_DAY = /^(\d{4})-(\d\d)-(\d\d)$/;

/** Throws a refusal unless the zone has an IANA name. */
export function requireTimeZone(timeZone = DEFAULT_ZONE): string {
  try {
    return new Intl.DateTimeFormat("en", { timeZone }).resolvedOptions().timeZone;
  } catch {
    throw refusal("BAD_TIME_ZONE");
  }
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
  const zone = timeZone && timeZone !== DEFAULT_ZONE ? requireTimeZone(timeZone) : DEFAULT_ZONE;
  return [
    saleFrom ? boundOf(saleFrom, zone, "start") : undefined,
    saleTo ? boundOf(saleTo, zone, "end") : undefined,
  ];
}
