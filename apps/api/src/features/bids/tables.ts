import type { QuotedAs } from "@car-auction/contract/bids";
import type { HoldCause } from "@car-auction/contract/buying-power";
import type { BidStatus, EndReason, SaleOutcome } from "@car-auction/rules/bid-states";
import type { LotStatus } from "@car-auction/rules/vocabulary";
import { sql } from "drizzle-orm";
import {
  bigint,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { lots } from "../lots/tables";

const lotReference = () =>
  text()
    .notNull()
    .references(() => lots.id);
const userReference = () =>
  uuid()
    .notNull()
    .references(() => users.id);

// Literals rather than parameters, so that the planner can match the partial indexes.
export const bidIsOpen = sql`(bids.status in ('active_winning', 'outbid', 'counter_pending'))`;
export const bidIsRunning = sql`(bids.status in ('active_winning', 'outbid'))`;

/** A lot that the auction runs again gets a new row. */
export const saleResults = pgTable(
  "sale_results",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    lotId: lotReference(),
    outcome: text().$type<SaleOutcome>().notNull(),
    amount: integer().notNull(),
    /** What a reversal puts back. */
    lotBefore: jsonb().$type<{ status: LotStatus; currentBid: number }>().notNull(),
    recordedAt: instant().notNull(),
    reversedAt: instant(),
  },
  (table) => [index().on(table.lotId, table.id)],
);
export type SaleResultRow = typeof saleResults.$inferSelect;

/** The part of a bid that a raise replaces and a rejection restores. */
export interface BidTerms {
  maxAmount: number;
  turn: number;
  rateVersionId: number;
  quotedAs: QuotedAs;
}

/** A bid changes only while its lot is locked. */
export const bids = pgTable(
  "bids",
  {
    id: uuid().primaryKey(),
    userId: userReference(),
    lotId: lotReference(),
    maxAmount: integer().notNull(),
    turn: integer().notNull(),
    /** The rates that the buyer saw, and that the invoice for a win uses. */
    rateVersionId: integer().notNull(),
    /** The lot's type and state as the buyer saw them priced, whatever a later file says. */
    quotedAs: jsonb().$type<QuotedAs>().notNull().default({}),
    status: text().$type<BidStatus>().notNull(),
    /** The terms that the desk last placed at the auction. */
    placed: jsonb().$type<BidTerms>(),
    /** Terms that a raise replaced before the desk had placed them, oldest first. */
    overtaken: jsonb().$type<BidTerms[]>().notNull().default([]),
    /** Since when the desk has had a max to place, or an answer to pass on to the seller. */
    queuedAt: instant(),
    /** The last max that the auction refused, until the buyer bids again. */
    rejectedAmount: integer(),
    counterAmount: integer(),
    counterDeadline: instant(),
    price: integer(),
    endReason: text().$type<EndReason>(),
    /** Staff's own words for a rejection, a cancellation or a default. */
    note: text(),
    resultId: bigint({ mode: "number" }).references(() => saleResults.id),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.status, table.updatedAt),
    index().on(table.userId, table.updatedAt),
    index().on(table.lotId),
    uniqueIndex("bids_one_open").on(table.userId, table.lotId).where(bidIsOpen),
    uniqueIndex("bids_one_winner").on(table.lotId).where(sql`status = 'won'`),
    index("bids_open_by_lot").on(table.lotId).where(bidIsOpen),
    index("bids_queued").on(table.queuedAt).where(sql`queued_at is not null`),
    index("bids_awaiting").on(table.counterDeadline).where(sql`status = 'counter_pending'`),
  ],
);
export type BidRow = typeof bids.$inferSelect;

/** Append-only. With the deposit's ledger, it explains every change in buying power. */
export const holdChanges = pgTable(
  "hold_changes",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: userReference(),
    lotId: lotReference(),
    cause: text().$type<HoldCause>().notNull(),
    /** Positive when a bid took more buying power. */
    amount: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.at, table.id)],
);

/** What staff were already mailed about. */
export const deskReminders = pgTable(
  "desk_reminders",
  { lotId: lotReference(), topic: text().notNull() },
  (table) => [primaryKey({ columns: [table.lotId, table.topic] })],
);
