import { addBusinessDays } from "@car-auction/rules/business-days";
import { dayAt } from "@car-auction/rules/time";
import { gte } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { holidays } from "./tables";

const MAX_HOLIDAYS = 200;

export function listComingHolidays(ctx: Context): Promise<(typeof holidays.$inferSelect)[]> {
  return ctx.db
    .select()
    .from(holidays)
    .where(gte(holidays.day, dayAt(ctx.clock.now())))
    .orderBy(holidays.day)
    .limit(MAX_HOLIDAYS);
}

export async function businessDaysFromNow(ctx: Context, count: number): Promise<Date> {
  const daysOff = (await listComingHolidays(ctx)).map((holiday) => holiday.day);
  return addBusinessDays(ctx.clock.now(), count, daysOff);
}
