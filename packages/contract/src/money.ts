import { INVOICE_LINE_KEYS, INVOICE_STATUSES } from "@car-auction/rules/invoice";
import { z } from "zod";
import { id, moment } from "./base";

export const TRANSACTION_TYPES = ["topup", "invoice_payment", "refund", "adjustment"] as const;
export type TransactionType = (typeof TRANSACTION_TYPES)[number];

export const TRANSACTION_STATUSES = ["pending", "confirmed", "rejected"] as const;
export type TransactionStatus = (typeof TRANSACTION_STATUSES)[number];

/** How the money moved. `charge` is staff taking an overdue invoice from the deposit. */
export const PAYMENT_METHODS = ["bank", "deposit", "charge"] as const;
export type PaymentMethod = (typeof PAYMENT_METHODS)[number];

export const transactionSchema = z.object({
  id,
  userId: id,
  type: z.enum(TRANSACTION_TYPES),
  method: z.enum(PAYMENT_METHODS),
  /** Positive, except for an adjustment that lowers the deposit. Once confirmed, what arrived. */
  amount: z.int(),
  /** What the buyer declared or asked for. */
  requestedAmount: z.int().nullable(),
  status: z.enum(TRANSACTION_STATUSES),
  receiptUrl: z.string().nullable(),
  /** The invoice's number if there is an invoice, else the buyer's personal reference. */
  reference: z.string(),
  invoiceId: id.nullable(),
  /** Staff's reason for a rejection or an adjustment. */
  reason: z.string().nullable(),
  /** Null unless it changed the deposit. */
  entry: z.object({ amount: z.int(), balanceAfter: z.int() }).nullable(),
  createdAt: moment,
  decidedAt: moment.nullable(),
});
export type Transaction = z.infer<typeof transactionSchema>;

export const invoiceSchema = z.object({
  id,
  number: z.string(),
  userId: id,
  carId: id,
  carName: z.string(),
  items: z.array(
    z.object({
      key: z.enum(INVOICE_LINE_KEYS),
      /** The key's text in the caller's language. */
      label: z.string(),
      amount: z.int(),
      note: z.string().optional(),
    }),
  ),
  total: z.int(),
  paidAmount: z.int(),
  dueAt: moment,
  status: z.enum(INVOICE_STATUSES),
  /** True on a purchase whose shipping is still to be billed. */
  awaitsShipping: z.boolean(),
  voidReason: z.string().nullable(),
  createdAt: moment,
});
export type Invoice = z.infer<typeof invoiceSchema>;

export const invoiceDetailSchema = invoiceSchema.extend({
  /** The latest, at most a page. */
  payments: z.array(transactionSchema),
  /** Signed, and short-lived. */
  pdfUrl: z.string(),
});
export type InvoiceDetail = z.infer<typeof invoiceDetailSchema>;

export const moneySchema = z.object({
  balance: z.int(),
  /** Never below zero. */
  buyingPower: z.int(),
  /** The sum of the max bids that are still open. */
  held: z.int(),
  owed: z.int(),
  pendingTopUps: z.int(),
  pendingRefunds: z.int(),
  refundable: z.int(),
});
export type Money = z.infer<typeof moneySchema>;
