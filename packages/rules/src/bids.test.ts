import fc from "fast-check";
import { describe, expect, test } from "vitest";
import { withStandings } from "./bid-states";
import {
  auctionAmountFor,
  bidBarOf,
  checkBidAmount,
  looksLikeSlippedDigit,
  lowestLeadingBid,
} from "./bids";
import { buyingPowerOf, pauseReasonOf, topUpNeeded } from "./buying-power";

const SEEDED = { seed: 20_270_106, numRuns: 2000 };
const lot = { status: "listed", saleAt: "2027-01-10T15:00:00Z", currentBid: 1000 };
const situation = (changes = {}) => ({
  lot,
  now: "2027-01-06T00:00:00Z",
  balance: 500,
  buyingPower: 5000,
  pause: null,
  existingMax: 0,
  ...changes,
});

describe("an amount", () => {
  test.each([
    [1025, {}, null],
    [5000, {}, null],
    [1000, {}, { code: "BID_TOO_LOW", nearest: 1025 }],
    [3010, {}, { code: "BID_NOT_IN_STEPS", nearest: 3000 }],
    [5100, {}, { code: "OVER_BUYING_POWER", available: 5000, topUp: 10, nearest: 5000 }],
    [5000, { existingMax: 3000, buyingPower: 2000 }, null],
    [2000, { existingMax: 3000, buyingPower: 2000 }, { code: "BID_NOT_RAISED", nearest: 3025 }],
    [3025, { existingMax: 3000, buyingPower: -500 }, { topUp: 53, nearest: null }],
  ])("of %d with %j gives %j", (amount, changes, expected) => {
    expect(checkBidAmount(amount, situation(changes))).toEqual(
      expected && expect.objectContaining(expected),
    );
  });

  const anyCase = fc.record({
    amount: fc.oneof(
      fc.nat(9000),
      fc.nat(360).map((steps) => steps * 25),
    ),
    currentBid: fc.nat(4000),
    buyingPower: fc.integer({ min: -2000, max: 8000 }),
    existingMax: fc.oneof(
      fc.constant(0),
      fc.nat(200).map((steps) => steps * 25),
    ),
  });

  test("passes exactly when it keeps every rule, and the nearest one offered passes too", () => {
    fc.assert(
      fc.property(anyCase, ({ amount, currentBid, ...facts }) => {
        const given = situation({ ...facts, lot: { ...lot, currentBid } });
        const problem = checkBidAmount(amount, given);
        expect(problem === null).toBe(
          amount % 25 === 0 &&
            amount >= currentBid + 25 &&
            amount > facts.existingMax &&
            amount <= facts.buyingPower + facts.existingMax,
        );
        if (problem?.nearest) expect(checkBidAmount(problem.nearest, given)).toBeNull();
      }),
      SEEDED,
    );
  });

  test("far above the lot's price looks like a slipped digit", () => {
    expect(looksLikeSlippedDigit(30_000, 2500)).toBe(true);
    expect(looksLikeSlippedDigit(12_000, 9000)).toBe(false);
    expect(looksLikeSlippedDigit(3000, 0)).toBe(false);
  });
});

test.each([
  [{ now: "2027-01-10T13:59:59.999Z" }, undefined],
  [{ now: "2027-01-10T14:00:00Z" }, "BIDDING_CLOSED"],
  [{ lot: { ...lot, saleAt: null } }, "LOT_NOT_SCHEDULED"],
  [{ lot: { ...lot, status: "withdrawn" } }, "LOT_WITHDRAWN"],
  [{ lot: { ...lot, status: "unlisted" } }, "LOT_UNLISTED"],
  [{ balance: 0 }, "NO_DEPOSIT"],
  [{ pause: "overdue" }, "BIDDING_PAUSED"],
])("bidding with %j is barred by %s", (changes, code) => {
  expect(bidBarOf(situation(changes))?.code).toBe(code);
});

test.each([
  ["A", 975, 975],
  ["A", 1025, 1000],
  ["A", 4975, 4950],
  ["A", 5075, 5000],
  ["A", 25_225, 25_000],
  ["B", 5075, 5075],
])("at auction %s a max of %d is entered as %d", (source, max, entered) => {
  expect(auctionAmountFor(source, max)).toBe(entered);
});

test("the lowest leading bid beats the current bid at the auction, and no allowed one below does", () => {
  fc.assert(
    fc.property(fc.constantFrom("A", "B"), fc.nat(30_000), (source, currentBid) => {
      const amount = lowestLeadingBid(source, currentBid);
      const leads = (max) => max >= currentBid + 25 && auctionAmountFor(source, max) > currentBid;
      expect([amount % 25, leads(amount), leads(amount - 25)]).toEqual([0, true, false]);
    }),
    SEEDED,
  );
});

test("the top-up named is the smallest that makes a bid fit", () => {
  fc.assert(
    fc.property(fc.nat(2000), fc.nat(30_000), fc.nat(30_000), (balance, held, amount) => {
      const topUp = topUpNeeded(amount, buyingPowerOf(balance, held));
      expect(buyingPowerOf(balance + topUp, held)).toBeGreaterThanOrEqual(amount);
      if (topUp > 0) expect(buyingPowerOf(balance + topUp - 1, held)).toBeLessThan(amount);
    }),
    SEEDED,
  );
});

test("bidding pauses when unpaid wins reach ten times the deposit", () => {
  const facts = { balance: 500, pausedByStaff: false, hasOverdueInvoice: false };
  expect(pauseReasonOf({ ...facts, unpaidWins: 4975 })).toBeNull();
  expect(pauseReasonOf({ ...facts, unpaidWins: 5000 })).toBe("unpaid_wins");
  expect(pauseReasonOf({ ...facts, balance: 0, unpaidWins: 0 })).toBeNull();
});

test("the higher max leads, a tie goes to the earlier, and a higher price beats both", () => {
  const bids = [
    { status: "active_winning", maxAmount: 3000, turn: 3 },
    { status: "outbid", maxAmount: 3000, turn: 2 },
    { status: "cancelled", maxAmount: 9000, turn: 1 },
  ];
  const statusesAt = (price) => withStandings(bids, price).map(({ status }) => status);
  expect(statusesAt(3000)).toEqual(["outbid", "active_winning", "cancelled"]);
  expect(statusesAt(3001)).toEqual(["outbid", "outbid", "cancelled"]);
});
