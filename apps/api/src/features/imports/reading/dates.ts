import { after, DAY, HOUR, MINUTE, SECOND } from "@car-auction/rules/time";
import { isValid } from "date-fns/isValid";
import { parse } from "date-fns/parse";
import { plainDigits, Skip } from "./cells";

/** Which of the first two numbers of `01/02/2027` is the day. */
export type DateOrder = "dayFirst" | "monthFirst";

/** A date that reads both ways, in a file whose order is not known yet. */
export class AmbiguousDate {
  constructor(readonly value: string) {}
}

const HOURS_BY_ZONE = new Map(
  Object.entries({
    Z: 0,
    UTC: 0,
    GMT: 0,
    EDT: -4,
    EST: -5,
    CDT: -5,
    CST: -6,
    MDT: -6,
    MST: -7,
    PDT: -7,
    PST: -8,
    AKDT: -8,
    AKST: -9,
    HDT: -9,
    HST: -10,
  }),
);

const CLOCK =
  /(?:^|T|,?\s+)(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*([AP]M)?\s*([A-Z]{1,4}|[+-]\d\d(?::?\d\d)?)?$/i;
const EITHER_ORDER = /^(\d{1,2})[/-](\d{1,2})[/-](\d\d|\d{4})$/;
const SPREADSHEET_SERIAL = /^[3-6]\d{4}(?:[.,]\d+)?$/;
const SPREADSHEET_EPOCH = Date.UTC(1899, 11, 30);
// Every separator has become a space. Short years go first, as `yyyy` would read 27 as AD 27.
const DAY_FORMATS = [
  "yyyyMMdd",
  "d M yy",
  "d M yyyy",
  "yyyy M d",
  "d MMMM yy",
  "d MMMM yyyy",
  "MMMM d yyyy",
  "EEEE MMMM d yyyy",
];
const NO_DATE = /^(?:0|-|n\/a|null|tbd|future)?$|\b(?:1899|1900)\b/i;

/** The order that this date proves its file to have. */
export function orderShownBy(text: string): DateOrder | null {
  const [, first, second] = EITHER_ORDER.exec(text.replace(CLOCK, "")) ?? [];
  if (Number(first) > 12) return "dayFirst";
  return Number(second) > 12 ? "monthFirst" : null;
}

/** Midnight UTC of the day. */
function readDay(text: string, order: DateOrder | null): number | null | AmbiguousDate {
  let dayFirst = text;
  const [, first, second, year] = EITHER_ORDER.exec(text) ?? [];
  if (year && Number(first) !== Number(second)) {
    const known = orderShownBy(text) ?? order;
    if (!known) return new AmbiguousDate(text);
    if (known === "monthFirst") dayFirst = `${second} ${first} ${year}`;
  }
  const spaced = dayFirst.replace(/[\s.,/-]+/g, " ").trim();
  const day = DAY_FORMATS.map((format) => parse(spaced, format, new Date(2030, 0))).find(
    (date) => isValid(date) && date.getFullYear() >= 1990 && date.getFullYear() < 2100,
  );
  return day ? Date.UTC(day.getFullYear(), day.getMonth(), day.getDate()) : null;
}

function readClock(text: string): { millis: number; zone: string } | null {
  const [, hours, minutes, seconds = 0, half, zone = ""] = CLOCK.exec(text) ?? [];
  if (!(Number(hours) < (half ? 13 : 24) && Number(minutes) < 60)) return null;
  const hour = half ? (Number(hours) % 12) + (/p/i.test(half) ? 12 : 0) : Number(hours);
  return { millis: hour * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND, zone };
}

function readOffset(zone: string): number | null {
  const [, sign, hours, minutes = 0] = /^([+-])(\d\d):?(\d\d)?$/.exec(zone) ?? [];
  if (sign) return Number(`${sign}1`) * (Number(hours) * HOUR + Number(minutes) * MINUTE);
  const named = HOURS_BY_ZONE.get(zone.toUpperCase());
  return named === undefined ? null : named * HOUR;
}

function serialAsText(serial: string): string {
  const seconds = Math.round((Number(serial.replace(",", ".")) * DAY) / SECOND);
  const moment = after(SPREADSHEET_EPOCH, seconds * SECOND).toISOString();
  return moment.slice(0, /[.,]/.test(serial) ? 19 : 10);
}

/**
 * Reads one cell with date and time (UTC unless it says otherwise), or Copart's three cells, whose
 * time may be `700`. Null is unscheduled.
 */
export function readMoment(
  { date, time = "", zone = "" }: { date: string; time?: string; zone?: string },
  order: DateOrder | null,
): string | null | Skip | AmbiguousDate {
  const text = SPREADSHEET_SERIAL.test(date) ? serialAsText(date) : plainDigits(date);
  if (NO_DATE.test(text.replace(CLOCK, ""))) return null;
  const day = readDay(text.replace(CLOCK, ""), order);
  if (day === null) return new Skip("saleDate", date);
  if (day instanceof AmbiguousDate) return day;

  const ownTime = plainDigits(time).replace(/^\d{1,4}$/, (digits) =>
    digits.padStart(4, "0").replace(/^\d\d/, "$&:"),
  );
  const clock = readClock(ownTime || text);
  if (!clock) return new Skip("saleTime", time || date);
  const offset = readOffset(clock.zone || zone || (time ? "" : "UTC"));
  if (offset === null) return new Skip("timeZone", clock.zone || zone);
  return new Date(day + clock.millis - offset).toISOString();
}
