import { SALE_OUTCOMES } from "@car-auction/rules/bid-states";
import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import { dollars, id, moment, pageOf, pageQuery, positiveDollars, route, text } from "./base";
import { bareBidSchema } from "./bids";
import { lotIdSchema, lotSchema } from "./lot";

export const deskReason = text(500);
const typedMoment = z.iso.datetime({ offset: true, error: "date" });

const deskBidSchema = bareBidSchema.extend({
  buyer: z.object({ id, name: z.string(), email: z.string() }),
  /** What to enter at the auction: the max, rounded down to the auction's own step. */
  auctionAmount: z.int(),
  placedAmount: z.int().nullable(),
  /** The max that a rejection goes back to. Null for a first bid, which it cancels. */
  earlierMax: z.int().nullable(),
  /** True for the running bid that a win or a counter-offer goes to. */
  leads: z.boolean(),
  /** True until the desk has passed the buyer's answer on to the seller. */
  hasAnswerToRelay: z.boolean(),
});
export type DeskBid = z.infer<typeof deskBidSchema>;

const deskLotSchema = z.object({
  lot: lotSchema,
  bids: z.array(deskBidSchema),
  result: z
    .object({ outcome: z.enum(SALE_OUTCOMES), amount: z.int(), recordedAt: moment })
    .nullable(),
});
export type DeskLot = z.infer<typeof deskLotSchema>;

export const DESK_QUEUES = ["toPlace", "toRecord", "toRelay", "open", "recorded"] as const;
export type DeskQueue = (typeof DESK_QUEUES)[number];

const resultSchema = z.object({
  outcome: z.enum(SALE_OUTCOMES),
  /** The hammer price, or the seller's counter-offer. A lost lot may leave it out. */
  amount: dollars.optional(),
  deadline: typedMoment.optional(),
  /** The bid that won or got the offer, when it is not the leading one. */
  bidId: id.optional(),
});

export const REVERSALS = ["mistake", "default"] as const;
export type Reversal = (typeof REVERSALS)[number];

const onLot = z.object({ id: lotIdSchema });

export const bidsStaffContract = {
  desk: route("GET", "/staff/desk", "Lots in one of the desk's queues, soonest sale first")
    .input(
      pageQuery.extend({
        queue: z.enum(DESK_QUEUES).default("toPlace"),
        /** A VIN or a lot number. It finds any lot, whatever the queue. */
        query: z.string().max(LIMITS.queryLength).optional(),
        /** Every lot that this buyer bid on, latest change first, whatever the queue. */
        buyerId: id.optional(),
      }),
    )
    .output(pageOf(deskLotSchema)),
  deskCounts: route("GET", "/staff/desk/counts", "How many lots wait for the desk").output(
    z.object({ toPlace: z.int(), toRecord: z.int(), toRelay: z.int() }),
  ),

  markPlaced: route("POST", "/staff/bids/{id}/placed", "Record that a max is at the auction")
    .input(z.object({ id, maxAmount: positiveDollars }))
    .output(bareBidSchema),
  reject: route("POST", "/staff/bids/{id}/reject", "Record that the auction refused a max")
    .input(z.object({ id, maxAmount: positiveDollars, reason: deskReason }))
    .output(bareBidSchema),
  cancel: route("POST", "/staff/bids/{id}/cancel", "Cancel an open bid")
    .input(z.object({ id, reason: deskReason }))
    .output(bareBidSchema),
  markRelayed: route("POST", "/staff/bids/{id}/relayed", "Record that the seller has the answer")
    .input(z.object({ id }))
    .output(bareBidSchema),

  setSaleDate: route("POST", "/staff/lots/{id}/sale-date", "Schedule or move a lot's sale")
    .input(onLot.extend({ saleAt: typedMoment }))
    .output(lotSchema),
  recordPrice: route("POST", "/staff/lots/{id}/price", "Record the auction's current bid")
    .input(onLot.extend({ currentBid: dollars }))
    .output(lotSchema),
  recordResult: route("POST", "/staff/lots/{id}/result", "Record how the sale ended")
    .input(
      onLot
        .extend(resultSchema.shape)
        .refine(({ outcome, amount }) => outcome === "lost" || amount, {
          path: ["amount"],
          error: "positive",
        }),
    )
    .output(lotSchema),
  withdraw: route("POST", "/staff/lots/{id}/withdraw", "Record that the seller withdrew a lot")
    .input(onLot)
    .output(lotSchema),
  reverseResult: route(
    "POST",
    "/staff/lots/{id}/reverse",
    "Reverse a mistaken result or a defaulted purchase",
    { role: "finance" },
  )
    .input(onLot.extend({ kind: z.enum(REVERSALS), reason: deskReason }))
    .output(lotSchema),
};
