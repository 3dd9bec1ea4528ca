import { expect, test } from "vitest";
import { carIn, formFromLink, linkParamsFor } from "./quote-form";

test.each([
  ["2.5", 2500],
  ["2,5 L", 2500],
  ["2", 2000],
  ["2487", 2487],
  ["2 487 cm³", 2487],
  ["2,487", 2487],
  ["2.487", 2487],
  ["1,8 ლ", 1800],
  ["650cc", 650],
  ["", null],
  ["25", null],
  ["big", null],
  ["-2", null],
  ["99999", null],
])("an engine typed as %j is %j cm³", (engineCc, expected) => {
  expect(carIn({ ...formFromLink({}), engineCc }).engineCc).toBe(expected);
});

test("a shared link reopens the same car and bid", () => {
  const car = {
    source: "B",
    vehicleType: "van",
    usState: "TX",
    year: 2020,
    engineCc: 3456,
    fuel: "hybrid",
    steering: "right",
    passengerVan: true,
    saleAt: "2027-02-01T15:00:00.000Z",
  };
  const form = formFromLink(Object.fromEntries(new URLSearchParams(linkParamsFor(car, 4025))));
  expect(carIn(form)).toEqual(car);
  expect(form).toMatchObject({ bid: "4025", budget: "" });
});

test("a damaged link keeps what can be read", () => {
  const form = formFromLink({
    bid: "3000",
    usState: "ZZ",
    year: ["2020", "2021"],
    saleAt: "soon",
    source: "B",
  });
  expect(form).toMatchObject({ bid: "3000", source: "B", usState: "NJ", year: "", saleAt: "" });
});
