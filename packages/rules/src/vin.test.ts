import { expect, test } from "vitest";
import { isVin, likelyVin, tidyTypedVin, tidyVin, vinCheckDigit, vinProblem } from "./vin";

test("case, spaces and dashes are ignored", () => {
  expect(tidyVin(" 1m8gdm9a-x kp042788\u200b\n")).toBe("1M8GDM9AXKP042788");
});

test("a VIN has 17 characters and no I, O or Q", () => {
  expect(isVin("1M8GDM9AXKP042788")).toBe(true);
  expect(isVin("1M8GDM9AXKP04278")).toBe(false);
  expect(isVin("1M8GDM9AXKPO42788")).toBe(false);
});

test("the check digit follows the federal formula", () => {
  expect(vinCheckDigit("1M8GDM9AXKP042788")).toBe("X");
  expect(vinCheckDigit("11111111111111111")).toBe("1");
});

test.each([
  "VIN: 1m8gdm9axkp042788",
  "vin#1M8GDM9AXKP042788.",
  "“1M8GDM9AXKP042788”",
  "1М8GDМ9АХКР042788",
])("%s is tidied to the VIN in it", (pasted) => {
  expect(tidyTypedVin(pasted)).toBe("1M8GDM9AXKP042788");
});

test.each([
  ["", "empty"],
  ["1M8GDM9AXKP04278", "length"],
  ["1M8GDM9AXKP0427888", "length"],
  ["1M8GDM9AXKP04278*", "characters"],
  ["1M8GDM9AXKPO42788", "lookAlike"],
  ["1M8GDM9A1KP042788", null],
])("the problem with %j is %s", (text, problem) => {
  expect(vinProblem(text)).toBe(problem);
});

test("I, O and Q are probably 1 and 0", () => {
  expect(likelyVin("IM8GDM9AXKPO42788")).toBe("1M8GDM9AXKP042788");
  expect(likelyVin("1M8GDM9AXKPQ42788")).toBe("1M8GDM9AXKP042788");
  expect(likelyVin("1M8GDM9AXKP042788")).toBeNull();
  expect(likelyVin("IOQ")).toBeNull();
});
