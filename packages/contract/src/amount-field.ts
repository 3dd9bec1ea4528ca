import { readAmount } from "@car-auction/rules/amount";
import { z } from "zod";

/** A form field that holds dollars as typed and yields the number. Pipe it into the API's schema. */
export const typedAmount = z.string().transform((typed, context) => {
  const reading = readAmount(typed);
  if ("amount" in reading) return reading.amount;
  context.addIssue({ code: "custom", message: `amount.${reading.problem}` });
  return z.NEVER;
});
