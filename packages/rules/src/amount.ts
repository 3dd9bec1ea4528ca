import { LIMITS } from "./limits";

export type AmountProblem = "empty" | "ambiguous" | "fraction" | "tooLarge" | "unreadable";
export type AmountReading = { amount: number } | { problem: AmountProblem };

const CURRENCY = /^(?:us\$|\$|usd|₾|gel)|(?:\$|usd|₾|gel)$/gi;
const PLAIN_OR_GROUPED =
  /^(?<whole>\d+|[1-9]\d{0,2}(?<group>[,.' ’])\d{3}(?:\k<group>\d{3})*)(?:(?<point>[.,])(?<cents>\d{0,2}))?$/;

/** Reads whole dollars as people type them: `3,000`, `3 000`, `$3000`, `3000.00`. */
export function readAmount(typed: string): AmountReading {
  const text = typed.normalize("NFKC").trim().replace(CURRENCY, "").trim().replace(/\s+/g, " ");
  if (text === "") return { problem: "empty" };
  // Three thousand in Georgia, three dollars in the US.
  if (/^\d{1,3}\.\d{3}$/.test(text)) return { problem: "ambiguous" };

  const parts = PLAIN_OR_GROUPED.exec(text)?.groups;
  if (!parts?.whole || (parts.point && parts.point === parts.group)) {
    return { problem: "unreadable" };
  }
  if (Number(parts.cents ?? 0) > 0) return { problem: "fraction" };

  const amount = Number(parts.whole.replace(/\D/g, ""));
  return amount > LIMITS.dollars ? { problem: "tooLarge" } : { amount };
}

/** The typed amount, or null while it cannot be read. */
export function amountOrNull(typed: string): number | null {
  const reading = readAmount(typed);
  return "amount" in reading ? reading.amount : null;
}
