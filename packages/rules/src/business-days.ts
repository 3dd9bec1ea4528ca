import { after, DAY, dayAt, MINUTE, type Moment, TBILISI_OFFSET_MINUTES, toMillis } from "./time";

const SUNDAY = 0;
const SATURDAY = 6;

/** Monday to Friday in Tbilisi, less the holidays, which are calendar days such as `2027-01-07`. */
export function isBusinessDay(moment: Moment, holidays: readonly string[]): boolean {
  const day = dayAt(moment);
  const weekday = new Date(day).getUTCDay();
  return weekday !== SATURDAY && weekday !== SUNDAY && !holidays.includes(day);
}

function lastMinuteOfDay(moment: Moment): Date {
  return after(dayAt(moment), DAY - MINUTE - TBILISI_OFFSET_MINUTES * MINUTE);
}

/**
 * The same time of day, `count` business days on. A count that starts on a day off runs to the end
 * of its last day, so that it holds as many banking hours as any other.
 */
export function addBusinessDays(start: Moment, count: number, holidays: readonly string[]): Date {
  let moment = isBusinessDay(start, holidays) ? toMillis(start) : toMillis(lastMinuteOfDay(start));
  for (let left = count; left > 0; ) {
    moment += DAY;
    if (isBusinessDay(moment, holidays)) left--;
  }
  return new Date(moment);
}
