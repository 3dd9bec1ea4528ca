import type { SkipCode } from "@car-auction/contract/imports-staff";
import { readAmount } from "@car-auction/rules/amount";

const MAX_TEXT_LENGTH = 60;
const MAX_REMEMBERED = 20_000;

/** Why a row is left out. Not an `Error`: one row in eight is skipped, and stacks are slow. */
export class Skip {
  constructor(
    readonly code: SkipCode,
    readonly value: string,
  ) {}
}

/** Most columns repeat a few values over the whole file. */
export function remembered<Value>(read: (text: string) => Value): (text: string) => Value {
  const known = new Map<string, Value>();
  return (text) => {
    const earlier = known.get(text);
    if (earlier !== undefined) return earlier;
    if (known.size === MAX_REMEMBERED) known.clear();
    const value = read(text);
    known.set(text, value);
    return value;
  };
}

export function tidyText(text: string): string {
  const spaced = text.replace(/[\s\p{C}]+/gu, " ").trim();
  return spaced.length > MAX_TEXT_LENGTH ? [...spaced].slice(0, MAX_TEXT_LENGTH).join("") : spaced;
}

/** `30375.0`, `30,375` or `$1 500,50`, without its fraction. Null if unreadable or ambiguous. */
export function readWhole(text: string): number | null {
  if (/^\d{1,7}(?:\.0)?$/.test(text)) return Number(text);
  const reading = readAmount(text.replace(/(?<=\d[.,])\d{1,2}(?=\D*$)/, "00"));
  return "amount" in reading ? reading.amount : null;
}

/** Undoes a spreadsheet's treatment of digits as a quantity: `41,633,106` or `20260918.0`. */
export function plainDigits(text: string): string {
  const isQuantity = /^(?:\d+|\d{1,3}(?:[,.\s'’]\d{3})+)(?:[.,]0{1,2})?$/.test(text);
  return isQuantity ? text.replace(/[.,]0{1,2}$/, "").replace(/\D/g, "") : text;
}
