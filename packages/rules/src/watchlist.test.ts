import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { HOUR, MINUTE } from "./time";
import { LEAD_MINUTES, reminderTime, saleGroupOf, sortBySale, totalTargets } from "./watchlist";

const tbilisi = () => 240;
const newYork = (moment) =>
  moment >= new Date("2027-03-14T07:00Z") && moment < new Date("2027-11-07T06:00Z") ? -240 : -300;
const listed = (saleAt) => ({ status: "listed", saleAt });

describe("saleGroupOf", () => {
  const wednesdayEvening = "2027-01-06T22:00+04:00";

  test.each([
    ["2027-01-06T21:59+04:00", "ended"],
    ["2027-01-06T22:30+04:00", "today"],
    ["2027-01-06T23:59+04:00", "today"],
    ["2027-01-07T00:00+04:00", "tomorrow"],
    ["2027-01-08T00:00+04:00", "thisWeek"],
    ["2027-01-10T23:59+04:00", "thisWeek"],
    ["2027-01-11T00:00+04:00", "later"],
    [null, "noDate"],
  ])("puts a sale at %s under %s", (saleAt, group) => {
    expect(saleGroupOf(listed(saleAt), wednesdayEvening, tbilisi)).toBe(group);
  });

  test("follows the buyer's zone", () => {
    const sale = listed("2027-01-06T21:00Z");
    expect(saleGroupOf(sale, "2027-01-06T15:00Z", tbilisi)).toBe("tomorrow");
    expect(saleGroupOf(sale, "2027-01-06T15:00Z", newYork)).toBe("today");
  });

  test("on a Sunday, Monday is tomorrow and Tuesday is later", () => {
    const sunday = "2027-01-10T12:00+04:00";
    expect(saleGroupOf(listed("2027-01-11T20:00+04:00"), sunday, tbilisi)).toBe("tomorrow");
    expect(saleGroupOf(listed("2027-01-12T20:00+04:00"), sunday, tbilisi)).toBe("later");
  });

  test("a lot that left the auction has ended, whatever its date", () => {
    const lot = { status: "unlisted", saleAt: "2027-02-01T00:00Z" };
    expect(saleGroupOf(lot, wednesdayEvening, tbilisi)).toBe("ended");
  });
});

test("sortBySale puts the soonest first, and the most recently ended first among the ended", () => {
  const items = Object.entries({
    endedLongAgo: "2026-12-01T00:00Z",
    undated: null,
    later: "2027-02-01T00:00Z",
    justEnded: "2027-01-05T00:00Z",
    soon: "2027-01-07T00:00Z",
  }).map(([id, saleAt]) => ({ lot: { id, ...listed(saleAt) } }));
  expect(sortBySale(items, "2027-01-06T00:00Z").map(({ lot }) => lot.id)).toEqual([
    "soon",
    "later",
    "undated",
    "justEnded",
    "endedLongAgo",
  ]);
});

describe("reminderTime", () => {
  test.each([
    ["2027-01-06T19:00", "2027-01-06T17:00"],
    ["2027-01-07T00:59", "2027-01-06T22:59"],
    ["2027-01-07T01:00", "2027-01-06T21:00"],
    ["2027-01-07T05:00", "2027-01-06T21:00"],
    ["2027-01-07T09:59", "2027-01-06T21:00"],
    ["2027-01-07T10:00", "2027-01-07T08:00"],
  ])("an hour's notice of a sale at %s in Tbilisi comes at %s", (saleAt, expected) => {
    expect(reminderTime(`${saleAt}+04:00`, 60, tbilisi)).toEqual(new Date(`${expected}+04:00`));
  });

  test("the evening before a clock change keeps its own offset", () => {
    expect(reminderTime("2027-03-14T08:00-04:00", 60, newYork)).toEqual(
      new Date("2027-03-13T21:00-05:00"),
    );
    expect(reminderTime("2027-11-07T08:00-05:00", 60, newYork)).toEqual(
      new Date("2027-11-06T21:00-04:00"),
    );
  });

  test("never comes late, at night, or more than half a day early", () => {
    const in2027 = fc.date({ min: new Date("2027"), max: new Date("2028"), noInvalidDate: true });
    const zones = fc.constantFrom(tbilisi, newYork, () => 345);
    fc.assert(
      fc.property(in2027, fc.constantFrom(...LEAD_MINUTES), zones, (saleAt, lead, zone) => {
        const remindAt = reminderTime(saleAt, lead, zone);
        const early = saleAt - HOUR - lead * MINUTE - remindAt;
        const hour = new Date(+remindAt + zone(remindAt) * MINUTE).getUTCHours();
        return early >= 0 && early <= 12 * HOUR && hour >= 8 && hour < 23;
      }),
      { seed: 7, numRuns: 2000 },
    );
  });
});

test("totalTargets counts lots that can still be bought, less what open bids already hold", () => {
  const open = listed("2027-01-08T00:00Z");
  const items = [
    { lot: open, targetPrice: 5000, heldMax: 0 },
    { lot: open, targetPrice: 4000, heldMax: 3000 },
    { lot: open, targetPrice: 2000, heldMax: 2500 },
    { lot: listed(null), targetPrice: 1000, heldMax: 0 },
    { lot: open, targetPrice: null, heldMax: 9000 },
    { lot: listed("2027-01-06T00:30Z"), targetPrice: 7000, heldMax: 0 },
  ];
  expect(totalTargets(items, "2027-01-06T00:00Z")).toEqual({
    count: 4,
    total: 12000,
    needed: 7000,
  });
});
