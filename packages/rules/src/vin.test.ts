import { expect, test } from "vitest";
import { isVin, tidyVin, vinCheckDigit } from "./vin";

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
