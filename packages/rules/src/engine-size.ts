import { amountOrNull } from "./amount";

const UNIT = /\s*(?:l|л|ლ|cc|cm3|см3|სმ3)$/i;
const LITRES = /^1?\d(?:[.,]\d{1,3})?$/;

/** Reads cm³ from litres (`2.5`, `2,5 L`) or cm³ (`2487`, `2 487 cc`). `2.487` is the same either way. */
export function readEngineSize(typed: string): number | null {
  const text = typed.normalize("NFKC").trim().replace(UNIT, "");
  return LITRES.test(text) ? Math.round(Number(text.replace(",", ".")) * 1000) : amountOrNull(text);
}
