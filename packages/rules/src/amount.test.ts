import fc from "fast-check";
import { expect, test } from "vitest";
import { readAmount } from "./amount";

test.each(["3000", "3,000", "3 000", "3\u00a0000", "$3000", " $ 3,000.00 ", "3000$", "3.000,00"])(
  "%j is three thousand dollars",
  (typed) => expect(readAmount(typed)).toEqual({ amount: 3000 }),
);

test.each([
  ["", "empty"],
  ["3.000", "ambiguous"],
  ["3000.50", "fraction"],
  ["30,5", "fraction"],
  ["3,00,000", "unreadable"],
  ["3,000,00", "unreadable"],
  ["-25", "unreadable"],
  ["1e3", "unreadable"],
  ["99999999999", "tooLarge"],
])("%j is refused as %s", (typed, problem) => expect(readAmount(typed)).toEqual({ problem }));

test("any grouping of any amount reads back as that amount", () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 0, max: 10_000_000 }),
      fc.constantFrom("", ",", " ", "\u202f", "'"),
      fc.constantFrom("", "$"),
      (amount, separator, sign) => {
        const typed = sign + amount.toLocaleString("en-US").replaceAll(",", separator);
        expect(readAmount(typed)).toEqual({ amount });
      },
    ),
    { seed: 20270106, numRuns: 500 },
  );
});
