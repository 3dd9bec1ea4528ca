export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** Georgia keeps UTC+4 all year. */
export const TBILISI_OFFSET_MINUTES = 240;

export type Moment = Date | string | number;

export function toMillis(moment: Moment): number {
  return new Date(moment).getTime();
}

export function after(moment: Moment, millis: number): Date {
  return new Date(toMillis(moment) + millis);
}

/** The calendar day (`2027-01-06`) that a moment falls on at a UTC offset. */
export function dayAt(moment: Moment, offsetMinutes = TBILISI_OFFSET_MINUTES): string {
  return after(moment, offsetMinutes * MINUTE)
    .toISOString()
    .slice(0, 10);
}
