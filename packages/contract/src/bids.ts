import { BID_SEGMENTS, BID_STATUSES, END_REASONS } from "@car-auction/rules/bid-states";
import { z } from "zod";
import { id, moment, pageOf, pageQuery, positiveDollars, route } from "./base";
import { lotIdSchema, lotSchema } from "./lot";

/** A bid without its lot. */
export const bareBidSchema = z.object({
  id,
  userId: id,
  lotId: z.string(),
  maxAmount: z.int(),
  status: z.enum(BID_STATUSES),
  /** True until the desk has placed this max at the auction. */
  isSending: z.boolean(),
  /** The last max that the auction refused, with its reason in `note`. */
  rejectedAmount: z.int().nullable(),
  counterAmount: z.int().nullable(),
  counterDeadline: moment.nullable(),
  /** What the car was won for. */
  price: z.int().nullable(),
  endReason: z.enum(END_REASONS).nullable(),
  note: z.string().nullable(),
  createdAt: moment,
  updatedAt: moment,
});
export type BareBid = z.infer<typeof bareBidSchema>;

const quotedAsSchema = lotSchema.pick({ vehicleType: true, usState: true }).partial();
export type QuotedAs = z.infer<typeof quotedAsSchema>;

const bidSchema = bareBidSchema.extend({
  lot: lotSchema,
  /** A win is invoiced under these rates, for the lot with `quotedAs` in place of its own facts. */
  rateVersionId: z.int(),
  quotedAs: quotedAsSchema,
});
export type Bid = z.infer<typeof bidSchema>;

const listedBidSchema = bidSchema.extend({ carId: id.nullable() });
export type ListedBid = z.infer<typeof listedBidSchema>;

export const COUNTER_ANSWERS = ["accept", "decline"] as const;
export type CounterAnswer = (typeof COUNTER_ANSWERS)[number];

export const bidsContract = {
  list: route("GET", "/bids", "The buyer's bids, latest change first")
    .input(pageQuery.extend({ segment: z.enum(BID_SEGMENTS).optional() }))
    .output(pageOf(listedBidSchema)),
  counts: route("GET", "/bids/counts", "How many bids each segment holds").output(
    z.record(z.enum(BID_SEGMENTS), z.int()),
  ),
  forLot: route("GET", "/lots/{lotId}/bid", "The buyer's latest bid on a lot, if any")
    .input(z.object({ lotId: lotIdSchema }))
    .output(z.object({ bid: listedBidSchema.nullable() })),
  place: route("PUT", "/bids/{lotId}", "Set or raise the max bid on a lot")
    .input(
      z.object({
        lotId: lotIdSchema,
        maxAmount: positiveDollars,
        /** The rates that the buyer saw. The bid is refused if newer ones have been published. */
        rateVersionId: z.int().optional(),
      }),
    )
    .output(bidSchema),
  answer: route("POST", "/bids/{id}/counter", "Accept or decline the seller's counter-offer")
    .input(
      z.object({
        id,
        answer: z.enum(COUNTER_ANSWERS),
        /** The offer that the buyer saw. Accepting is refused if it has changed since. */
        amount: positiveDollars.optional(),
      }),
    )
    .output(bidSchema),
};

export const bidsErrors = {
  LOT_WITHDRAWN: 409,
  LOT_UNLISTED: 409,
  LOT_NOT_SCHEDULED: 409,
  BIDDING_CLOSED: 409,
  BIDDING_PAUSED: 409,
  NO_DEPOSIT: 409,
  BID_NOT_IN_STEPS: 422,
  BID_TOO_LOW: 422,
  BID_NOT_RAISED: 422,
  OVER_BUYING_POWER: 422,
  NO_COUNTER_OFFER: 409,
  COUNTER_EXPIRED: 409,
  BID_CHANGED: 409,
  NO_OPEN_BID: 409,
  WIN_ABOVE_MAX: 422,
  RESULT_ALREADY_RECORDED: 409,
  NO_RESULT_TO_REVERSE: 409,
  MOMENT_PASSED: 422,
} as const;
