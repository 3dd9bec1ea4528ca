import { z } from "zod";
import { id, pageOf, pageQuery, positiveDollars, route } from "./base";
import { invoiceDetailSchema, invoiceSchema, moneySchema, transactionSchema } from "./money";
import { bankDetailsSchema } from "./settings";

export { walletStaffContract } from "./wallet-staff";

/** `deposit` is whatever changed the balance. */
export const HISTORY_FILTERS = ["all", "deposit", "topups", "payments", "refunds"] as const;
export type HistoryFilter = (typeof HISTORY_FILTERS)[number];

const walletSchema = moneySchema.extend({
  /** Unpaid ones first, at most a page. */
  invoices: z.array(invoiceSchema),
  /** The first page of the history. */
  transactions: z.array(transactionSchema),
});
export type Wallet = z.infer<typeof walletSchema>;

const transferSchema = z.object({
  amount: positiveDollars,
  /** A `url` from `POST /media`. */
  receiptUrl: z.string().max(500).nullish(),
});

export const walletContract = {
  get: route("GET", "/wallet", "The deposit, invoices and latest transactions").output(
    walletSchema,
  ),
  history: route("GET", "/transactions", "Transactions, newest first")
    .input(pageQuery.extend({ filter: z.enum(HISTORY_FILTERS).default("all") }))
    .output(pageOf(transactionSchema)),
  transferDetails: route("GET", "/wallet/transfer-details", "Where to send money").output(
    z.object({ bank: bankDetailsSchema.nullable(), reference: z.string() }),
  ),
  topUp: route("POST", "/topups", "Declare a bank transfer to the deposit")
    .input(transferSchema)
    .output(transactionSchema),
  requestRefund: route("POST", "/refunds", "Ask for free deposit back")
    .input(z.object({ amount: positiveDollars }))
    .output(transactionSchema),
  invoices: route("GET", "/invoices", "Invoices, unpaid ones first")
    .input(pageQuery.extend({ carId: id.optional() }))
    .output(pageOf(invoiceSchema)),
  invoice: route("GET", "/invoices/{id}", "An invoice with its payments")
    .input(z.object({ id }))
    .output(invoiceDetailSchema),
  payFromDeposit: route("POST", "/invoices/{id}/pay", "Pay what is left from the deposit")
    .input(
      z.object({
        id,
        /** What the buyer agreed to. The payment is refused if the remainder is no longer this. */
        amount: positiveDollars.optional(),
      }),
    )
    .output(invoiceSchema),
  payByBank: route("POST", "/invoices/{id}/transfers", "Declare a bank transfer for an invoice")
    .input(transferSchema.extend({ id }))
    .output(transactionSchema),
};

export const walletErrors = {
  BALANCE_TOO_LOW: 409,
  BALANCE_TOO_HIGH: 409,
  DEPOSIT_EMPTY: 409,
  TOO_MANY_PENDING: 409,
  REFUND_TOO_LARGE: 409,
  REFUND_ABOVE_REQUEST: 409,
  INVOICE_CLOSED: 409,
  INVOICE_CHANGED: 409,
  INVOICE_NOT_OVERDUE: 409,
  INVOICE_TOO_LARGE: 409,
  INVOICE_FOR_PURCHASE: 409,
  DISCOUNT_TOO_LARGE: 409,
  PAYMENT_ALREADY_DECIDED: 409,
  BANK_REFERENCE_USED: 409,
  REFERENCE_UNKNOWN: 404,
} as const;
