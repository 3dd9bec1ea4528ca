import type { BankDetails, Holiday } from "@car-auction/contract/settings";
import { addBusinessDays } from "@car-auction/rules/business-days";
import { dayAt } from "@car-auction/rules/time";
import { gte } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { bankDetails, holidays } from "./tables";

export const MAX_HOLIDAYS = 200;

/** Null until staff have entered them. */
export async function readBankDetails(ctx: Context): Promise<BankDetails | null> {
  const [bank] = await ctx.db.select().from(bankDetails);
  return bank ?? null;
}

export function listComingHolidays(ctx: Context): Promise<Holiday[]> {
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
