import { BID_STATUSES } from "@car-auction/rules/bid-states";
import { PAUSE_REASONS } from "@car-auction/rules/buying-power";
import { z } from "zod";
import { id, moment, pageOf, queryInt, route } from "./base";

export const HOLD_CAUSES = [
  "placed",
  "raised",
  "restored",
  "reopened",
  "won",
  "lost",
  "cancelled",
] as const;
export type HoldCause = (typeof HOLD_CAUSES)[number];

const buyingPowerSchema = z.object({
  balance: z.int(),
  /** The sum of the open bids' maxes. */
  held: z.int(),
  /** Below zero when the deposit no longer covers the open bids. Show it no lower than $0. */
  buyingPower: z.int(),
  pause: z.enum(PAUSE_REASONS).nullable(),
  /** Staff's own words, when it is they who paused the buyer. */
  pauseNote: z.string().nullable(),
  overdueInvoiceId: id.nullable(),
  /** The sum of the top-ups that staff have yet to confirm. */
  pendingTopUps: z.int(),
});
export type BuyingPower = z.infer<typeof buyingPowerSchema>;

const holdSchema = z.object({
  /** The bid's id. */
  id,
  lotId: z.string(),
  lotName: z.string(),
  status: z.enum(BID_STATUSES),
  amount: z.int(),
  /** The sale, or the counter-offer's deadline. Null while the lot has no sale date. */
  until: moment.nullable(),
});
export type Hold = z.infer<typeof holdSchema>;

const changeSchema = z.object({
  id: z.string(),
  cause: z.enum([...HOLD_CAUSES, "topup", "invoice_payment", "refund", "adjustment"]),
  /** The change in buying power, and its unclamped value afterwards. */
  amount: z.int(),
  buyingPower: z.int(),
  lotName: z.string().nullable(),
  at: moment,
});
export type BuyingPowerChange = z.infer<typeof changeSchema>;

export const HISTORY_PAGES = 20;
const pageUpTo = (last: number) => z.object({ page: queryInt.min(1).max(last).default(1) });

export const buyingPowerContract = {
  get: route("GET", "/buying-power", "The max bid, and the sum behind it").output(
    buyingPowerSchema,
  ),
  holds: route("GET", "/buying-power/holds", "The open bids that hold it, soonest release first")
    .input(pageUpTo(1000))
    .output(pageOf(holdSchema)),
  history: route("GET", "/buying-power/history", "Why it changed, newest first")
    .input(pageUpTo(HISTORY_PAGES))
    .output(pageOf(changeSchema)),
};

export const buyingPowerStaffContract = {};

export const buyingPowerErrors = {} as const;
