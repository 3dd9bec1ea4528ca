import { dailyLimit, providerFactsInput, providerName } from "@car-auction/contract/reports-staff";
import { amountOrNull } from "@car-auction/rules/amount";
import { z } from "zod";

const facts = providerFactsInput.shape;
const reading = facts.odometerReadings.unwrap().element.shape;

/** A whole number as typed, such as `98,000`. Blank is null. */
const typedNumber = z.string().transform((typed, context) => {
  const number = amountOrNull(typed);
  if (number !== null || typed.trim() === "") return number;
  context.addIssue({ code: "custom", message: "wholeNumber" });
  return z.NEVER;
});

export const providerForm = z.object({
  providerName,
  titleBrands: facts.titleBrands.unwrap(),
  accidents: typedNumber.pipe(facts.accidents.unwrap()),
  owners: typedNumber.pipe(facts.owners.unwrap()),
  odometerReadings: z.array(
    z.object({ date: reading.date, miles: typedNumber.pipe(reading.miles) }),
  ),
});
export type TypedProvider = z.input<typeof providerForm>;
export type CheckedProvider = z.output<typeof providerForm>;

export const limitForm = z.object({ dailyLimit: typedNumber.pipe(dailyLimit) });
