import { expect, test } from "vitest";
import { vinCheckDigit } from "./vin";
import { contradictsMake, decodeVin } from "./vin-facts";

const checked = (vin) => vin.slice(0, 8) + vinCheckDigit(vin) + vin.slice(9);

test.each([
  ["2T3A1RFV0KW000001", ["Toyota"], "CA", 2019],
  ["WBAJA5C50JW000001", ["BMW"], "DE", 2018],
  ["1G6DW5470MR000001", ["Cadillac"], "US", 1991],
  ["7SAYGDEE0PF000001", ["Tesla"], "US", 2023],
  ["KNDJ23AU0L7000001", ["Hyundai", "Kia"], "KR", 2020],
  ["2HNYD28807H000001", ["Acura"], "CA", 2007],
  ["XXXAAAAA0AA000001", [], null, 2010],
])("%s is a %j from %s, of %i", (vin, makes, country, modelYear) => {
  expect(decodeVin(checked(vin), 2027)).toEqual({
    makes,
    country,
    modelYear,
    checkDigitValid: true,
  });
});

test("the listed year settles the cycle for a motorcycle", () => {
  const vin = checked("JH2PC4000KK000001");
  expect(decodeVin(vin, 2027).modelYear).toBe(1989);
  expect(decodeVin(vin, 2027, 2019).modelYear).toBe(2019);
});

test("a VIN that fails its check digit says nothing of the year", () => {
  expect(decodeVin("WDD2120481A000001", 2027)).toMatchObject({
    makes: ["Mercedes-Benz"],
    modelYear: null,
    checkDigitValid: false,
  });
});

test.each([
  ["4T1", "Honda", true],
  ["4T1", "TOYOTA", false],
  ["SAL", "land rover", false],
  ["1D7", "Ram", false],
  ["JTK", "Scion", false],
  ["XXX", "Honda", false],
])("maker code %s against the make %s: %s", (code, make, contradicts) => {
  expect(contradictsMake(decodeVin(`${code}AAAAA0AA000001`, 2027), make)).toBe(contradicts);
});
