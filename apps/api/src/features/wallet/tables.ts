import type {
  PaymentMethod,
  TransactionStatus,
  TransactionType,
} from "@car-auction/contract/money";
import type { InvoiceLine, InvoiceStatus } from "@car-auction/rules/invoice";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  check,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { cars } from "../cars/tables";
import { media } from "../media/tables";

/** A buyer's row is also the lock on everything that depends on their money. */
export const deposits = pgTable(
  "deposits",
  {
    userId: uuid()
      .primaryKey()
      .references(() => users.id),
    /** The personal reference is made from it. */
    number: integer().generatedAlwaysAsIdentity({ startWith: 10_001 }).unique(),
    balance: integer().notNull().default(0),
    /** Staff's reason, while they have paused this buyer's bidding. */
    pauseReason: text(),
    updatedAt: instant().notNull(),
  },
  (table) => [check("deposit_not_negative", sql`${table.balance} >= 0`)],
);
export type DepositRow = typeof deposits.$inferSelect;

export const invoices = pgTable(
  "invoices",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: integer().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    carId: uuid()
      .notNull()
      .references(() => cars.id),
    /** As it was at issue: an invoice does not follow later changes to the lot. */
    carName: text().notNull(),
    /** The winning price on the invoice for a purchase; null on one for later costs. */
    winPrice: integer(),
    items: jsonb().$type<InvoiceLine[]>().notNull(),
    total: integer().notNull(),
    paidAmount: integer().notNull().default(0),
    dueAt: instant().notNull(),
    status: text().$type<InvoiceStatus>().notNull(),
    voidReason: text(),
    /** On a purchase won with no shipping rate, until staff bill its shipping, here or separately. */
    awaitsShipping: boolean().notNull().default(false),
    reminded: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    index().on(table.carId),
    index().on(table.status, table.dueAt),
    index("invoices_unpaid").on(table.userId).where(sql`${table.status} in ('open', 'overdue')`),
    index("invoices_awaiting_shipping").on(table.createdAt).where(sql`${table.awaitsShipping}`),
    check("invoice_not_overpaid", sql`${table.paidAmount} between 0 and ${table.total}`),
  ],
);
export type InvoiceRow = typeof invoices.$inferSelect;

// Literals rather than parameters, so that the planner can match the partial index.
export const invoiceIsUnpaid = sql`${invoices.status} in ('open', 'overdue')`;
export const invoiceAwaitsShipping = sql`${invoices.awaitsShipping}`;

export const transactions = pgTable(
  "transactions",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity().unique(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<TransactionType>().notNull(),
    method: text().$type<PaymentMethod>().notNull(),
    amount: integer().notNull(),
    requestedAmount: integer(),
    status: text().$type<TransactionStatus>().notNull(),
    receiptId: uuid().references(() => media.id),
    reference: text().notNull(),
    bankReference: text().unique(),
    invoiceId: uuid().references(() => invoices.id),
    reason: text(),
    /** How much of the buyer's live bids the deposit no longer covered after this. */
    uncoveredBids: integer().notNull().default(0),
    createdAt: instant().notNull(),
    decidedAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.sequence),
    index().on(table.userId, table.type, table.createdAt, table.sequence),
    index().on(table.status, table.type, table.sequence),
    index().on(table.invoiceId),
    index().on(table.reference),
    index("transactions_pending").on(table.userId).where(sql`${table.status} = 'pending'`),
  ],
);
export type TransactionRow = typeof transactions.$inferSelect;

/** One entry per change of a balance. A trigger refuses every update and delete. */
export const ledgerEntries = pgTable(
  "ledger_entries",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => deposits.userId),
    transactionId: uuid()
      .notNull()
      .unique()
      .references(() => transactions.id),
    amount: integer().notNull(),
    balanceAfter: integer().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.at, table.id)],
);
export type LedgerEntryRow = typeof ledgerEntries.$inferSelect;
