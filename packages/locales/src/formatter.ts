import { after, DAY, HOUR, MINUTE, type Moment, SECOND, toMillis } from "@car-auction/rules/time";
import type englishFormat from "./en/format";

/** Minutes east of UTC in the reader's zone at a moment. */
export type OffsetOf = (moment: Date) => number;

export type Formatter = ReturnType<typeof createFormatter>;

const CALENDAR_DAY = /^\d{4}-\d{2}-\d{2}$/;
const twoDigits = (value: number): string => String(value).padStart(2, "0");

/** Built on the language files, because browsers and phones lack Georgian dates and numbers. */
export function createFormatter(words: typeof englishFormat, offsetOf: OffsetOf) {
  const months = words.months.split(" ");
  const weekdays = words.weekdays.split(" ");

  const integer = (value: number): string =>
    (value < 0 ? "−" : "") +
    String(Math.abs(Math.round(value))).replace(/\B(?=(\d{3})+$)/g, words.groupSeparator);
  const usd = (amount: number): string => `${amount < 0 ? "−" : ""}$${integer(Math.abs(amount))}`;

  /** A date whose UTC fields read as the reader's wall clock. A bare day has no zone to shift. */
  const wallClock = (moment: Moment): Date =>
    typeof moment === "string" && CALENDAR_DAY.test(moment)
      ? new Date(moment)
      : after(moment, offsetOf(new Date(moment)) * MINUTE);

  const dayMonth = (moment: Moment): string => {
    const wall = wallClock(moment);
    return `${wall.getUTCDate()}\u00a0${months[wall.getUTCMonth()]}`;
  };
  const date = (moment: Moment): string =>
    `${dayMonth(moment)} ${wallClock(moment).getUTCFullYear()}`;
  const time = (moment: Moment): string => {
    const wall = wallClock(moment);
    return `${twoDigits(wall.getUTCHours())}:${twoDigits(wall.getUTCMinutes())}`;
  };
  const zone = (moment: Moment): string => {
    const offset = offsetOf(new Date(toMillis(moment)));
    const size = Math.abs(offset);
    const minutes = size % 60 ? `:${twoDigits(size % 60)}` : "";
    return offset === 0 ? "UTC" : `UTC${offset < 0 ? "−" : "+"}${Math.floor(size / 60)}${minutes}`;
  };

  return {
    integer,
    usd,
    signedUsd: (amount: number): string => (amount > 0 ? "+" : "") + usd(amount),
    gel: (amount: number): string => `${integer(amount)}\u00a0₾`,
    decimal: (value: number): string => String(value).replace(".", words.decimalSeparator),
    miles: (miles: number): string => `${integer(miles)}\u00a0${words.miles}`,
    kilometres: (kilometres: number): string => `${integer(kilometres)}\u00a0${words.kilometres}`,
    litres: (cc: number): string =>
      `${(cc / 1000).toFixed(1).replace(".", words.decimalSeparator)}\u00a0${words.litres}`,
    megabytes: (bytes: number): string => `${integer(bytes / 1024 ** 2)}\u00a0${words.megabytes}`,
    dayMonth,
    date,
    time,
    zone,
    dateTime: (moment: Moment): string => `${date(moment)}, ${time(moment)}\u00a0${zone(moment)}`,
    /** For moments within weeks, such as a sale: weekday in place of the year. */
    dayTime: (moment: Moment): string =>
      `${weekdays[wallClock(moment).getUTCDay()]}, ${dayMonth(moment)}, ${time(moment)}\u00a0${zone(moment)}`,
    /** The two largest units of a span in milliseconds. */
    duration: (millis: number): string => {
      const left = Math.max(0, millis);
      const parts = [
        `${Math.floor(left / DAY)}\u00a0${words.days}`,
        `${Math.floor((left % DAY) / HOUR)}\u00a0${words.hours}`,
        `${Math.floor((left % HOUR) / MINUTE)}\u00a0${words.minutes}`,
        `${Math.floor((left % MINUTE) / SECOND)}\u00a0${words.seconds}`,
      ];
      const first = left >= DAY ? 0 : left >= HOUR ? 1 : 2;
      return parts.slice(first, first + 2).join(" ");
    },
  };
}
