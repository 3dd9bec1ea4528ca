import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { depositNumberOf, isIban, personalReference } from "./banking";
import { addBusinessDays, isBusinessDay } from "./business-days";
import { refundableOf, uncoveredAfter } from "./deposit";
import { splitPayment } from "./invoice";
import { after, DAY, dayAt, HOUR } from "./time";

const check = (property) => fc.assert(property, { seed: 2027 });
const dollars = fc.nat(200_000);

describe("three business days", () => {
  test.each([
    ["Monday", "2027-02-01T14:30+04:00", [], "2027-02-04T14:30+04:00"],
    ["Wednesday", "2027-02-03T14:30+04:00", [], "2027-02-08T14:30+04:00"],
    ["Monday in Tbilisi, Sunday in UTC", "2027-02-01T01:00+04:00", [], "2027-02-04T01:00+04:00"],
    ["Saturday in Tbilisi, Friday in UTC", "2027-02-06T01:00+04:00", [], "2027-02-10T23:59+04:00"],
    ["a holiday's eve", "2027-01-06T12:00+04:00", ["2027-01-07"], "2027-01-12T12:00+04:00"],
    ["a holiday", "2027-01-07T12:00+04:00", ["2027-01-07"], "2027-01-12T23:59+04:00"],
  ])("from %s", (_name, start, holidays, due) => {
    expect(addBusinessDays(start, 3, holidays)).toEqual(new Date(due));
  });

  test("always hold 72 hours of business days, and end on one", () => {
    const hoursIn = fc.nat(365 * 24);
    check(
      fc.property(hoursIn, fc.array(fc.nat(10), { maxLength: 6 }), (hours, offsets) => {
        const start = after("2027-01-01T00:00Z", hours * HOUR);
        const holidays = offsets.map((days) => dayAt(after(start, days * DAY)));
        const due = addBusinessDays(start, 3, holidays);
        let counted = 0;
        for (let hour = start; hour < due; hour = after(hour, HOUR)) {
          if (isBusinessDay(hour, holidays)) counted++;
        }
        expect([counted, isBusinessDay(due, holidays)]).toEqual([72, true]);
      }),
    );
  });
});

test("a personal reference with one wrong digit, or two swapped, names nobody", () => {
  const depositNumber = fc.integer({ min: 10_001, max: 9_999_999 });
  check(
    fc.property(depositNumber, fc.nat(), fc.nat(9), (number, place, digit) => {
      const reference = personalReference(number);
      const at = 2 + (place % (reference.length - 3));
      const mistyped = [...reference].with(at, String(digit)).join("");
      const swapped = [...reference].toSpliced(at, 2, reference[at + 1], reference[at]).join("");
      for (const typed of [reference, mistyped, swapped]) {
        expect(depositNumberOf(typed)).toBe(typed === reference ? number : null);
      }
    }),
  );
});

test.each([
  ["GE29NB0000000101904917", true],
  ["GB82WEST12345698765432", true],
  ["GE29NB0000000101904971", false],
  ["GE29NB000000010190491", false],
  ["", false],
])("IBAN %s is valid: %s", (iban, valid) => {
  expect(isIban(iban)).toBe(valid);
});

test("the refundable amount is the most that leaves bids and invoices backed", () => {
  const commitments = { balance: dollars, held: dollars, owed: fc.nat(9000) };
  check(
    fc.property(fc.record({ ...commitments, pendingRefunds: fc.nat(9000) }), (money) => {
      const refundable = refundableOf(money);
      const spoken = money.owed + money.pendingRefunds;
      if (refundable > 0) expect(uncoveredAfter(money, spoken + refundable)).toBe(0);
      expect(uncoveredAfter(money, spoken + refundable + 1)).toBeGreaterThan(0);
    }),
  );
});

test("a payment is split without loss, and never overpays", () => {
  check(
    fc.property(dollars, dollars, dollars, (paidAmount, left, amount) => {
      const invoice = { status: "open", paidAmount, total: paidAmount + left };
      const { applied, surplus } = splitPayment(invoice, amount);
      expect(applied + surplus).toBe(amount);
      expect(surplus).toBe(Math.max(0, amount - left));
      expect(splitPayment({ ...invoice, status: "void" }, amount).applied).toBe(0);
    }),
  );
});
