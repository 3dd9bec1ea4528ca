import { isIban, normalizeBankCode } from "@car-auction/rules/banking";
import { z } from "zod";
import { day, done, listOf, route, text } from "./base";

const bankCode = z.string().max(100, "tooLong").overwrite(normalizeBankCode);

export const bankDetailsEntrySchema = z.object({
  beneficiary: text(140),
  taxId: text(40),
  address: text(200),
  bankName: text(140),
  swift: bankCode.regex(/^[A-Z]{6}[A-Z\d]{2}(?:[A-Z\d]{3})?$/, "swift"),
  iban: bankCode.refine(isIban, "iban"),
});

/** Samples come with the demo and belong to no bank. */
export const bankDetailsSchema = bankDetailsEntrySchema.extend({ isSample: z.boolean() });
export type BankDetails = z.infer<typeof bankDetailsSchema>;

export const MAX_HOLIDAY_NAME = 80;
const holidaySchema = z.object({ day, name: z.string().trim().max(MAX_HOLIDAY_NAME, "tooLong") });
export type Holiday = z.infer<typeof holidaySchema>;

export const settingsContract = {};

export const settingsStaffContract = {
  bank: route("GET", "/staff/settings/bank", "Where buyers send money").output(
    z.object({ bank: bankDetailsSchema.nullable() }),
  ),
  setBank: route("PUT", "/staff/settings/bank", "Change the bank details", { role: "finance" })
    .input(bankDetailsEntrySchema)
    .output(done),
  holidays: route("GET", "/staff/settings/holidays", "Holidays from today on").output(
    listOf(holidaySchema),
  ),
  addHoliday: route("PUT", "/staff/settings/holidays/{day}", "Add or rename a holiday")
    .input(holidaySchema)
    .output(done),
  removeHoliday: route("DELETE", "/staff/settings/holidays/{day}", "Remove a holiday")
    .input(z.object({ day }))
    .output(done),
};

export const settingsErrors = { HOLIDAY_IN_PAST: 400, TOO_MANY_HOLIDAYS: 409 } as const;
