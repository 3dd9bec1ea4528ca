import { normalizeBankCode } from "@car-auction/rules/banking";
import { INVOICE_LINE_KEYS, INVOICE_STATUSES, MAX_INVOICE_LINES } from "@car-auction/rules/invoice";
import { LIMITS } from "@car-auction/rules/limits";
import { z } from "zod";
import { done, id, listOf, pageOf, pageQuery, positiveDollars, route, text } from "./base";
import {
  invoiceDetailSchema,
  invoiceSchema,
  moneySchema,
  TRANSACTION_STATUSES,
  TRANSACTION_TYPES,
  transactionSchema,
} from "./money";

const FINANCE = { role: "finance" } as const;

const buyerSchema = z.object({ id, name: z.string(), email: z.string() });
export type BuyerName = z.infer<typeof buyerSchema>;

const staffTransactionSchema = transactionSchema.extend({
  buyer: buyerSchema,
  bankReference: z.string().nullable(),
  /** How much of the buyer's live bids this left without cover. */
  uncoveredBids: z.int(),
});
export type StaffTransaction = z.infer<typeof staffTransactionSchema>;

const staffInvoiceSchema = invoiceSchema.extend({ buyer: buyerSchema, forPurchase: z.boolean() });
export type StaffInvoice = z.infer<typeof staffInvoiceSchema>;

export const reasonSchema = z.object({ reason: text(500) });

/** A line of the bank's statement. */
export const statementLineSchema = z.object({
  amount: positiveDollars,
  bankReference: z.string("required").overwrite(normalizeBankCode).pipe(text(100)),
});
export type StatementLine = z.infer<typeof statementLineSchema>;

export const chargeLineFields = z.object({
  key: z.enum(INVOICE_LINE_KEYS).exclude(["bid", "discount"]),
  amount: positiveDollars,
  note: z.string().trim().max(200, "tooLong").optional(),
});
export const otherCostNeedsNote = z.refine<{ key: string; note?: string }>(
  (line) => line.key !== "other" || line.note,
  { path: ["note"], error: "required" },
);
const chargeLineSchema = chargeLineFields.check(otherCostNeedsNote);
export type ChargeLine = z.infer<typeof chargeLineSchema>;

const search = z.string().max(LIMITS.queryLength).overwrite(normalizeBankCode).optional();

const transactionFilterSchema = z.object({
  status: z.enum(TRANSACTION_STATUSES).optional(),
  type: z.enum(TRANSACTION_TYPES).optional(),
  buyerId: id.optional(),
  invoiceId: id.optional(),
  /** A personal reference, an invoice's number or the bank's reference. */
  reference: search,
});
export type TransactionFilter = z.infer<typeof transactionFilterSchema>;

const invoiceFilterSchema = z.object({
  status: z.enum([...INVOICE_STATUSES, "unpaid", "noShipping"]).optional(),
  buyerId: id.optional(),
  carId: id.optional(),
  /** `INV-1001`, or just its digits. */
  number: search,
});
export type InvoiceFilter = z.infer<typeof invoiceFilterSchema>;

const buyerMoneySchema = moneySchema.extend({
  reference: z.string(),
  pauseReason: z.string().nullable(),
});
export type BuyerMoney = z.infer<typeof buyerMoneySchema>;

export const walletStaffContract = {
  transactions: route("GET", "/staff/transactions", "Transactions; pending ones oldest first")
    .input(pageQuery.extend(transactionFilterSchema.shape))
    .output(pageOf(staffTransactionSchema)),
  confirmTopUp: route("POST", "/staff/topups/{id}/confirm", "Confirm a top-up", FINANCE)
    .input(statementLineSchema.extend({ id }))
    .output(transactionSchema),
  confirm: route("POST", "/staff/transactions/{id}/confirm", "Confirm any transfer", FINANCE)
    .input(statementLineSchema.extend({ id }))
    .output(transactionSchema),
  reject: route("POST", "/staff/transactions/{id}/reject", "Reject a request", FINANCE)
    .input(reasonSchema.extend({ id }))
    .output(transactionSchema),
  recordTopUp: route("POST", "/staff/topups", "Credit a transfer that nobody declared", FINANCE)
    .input(statementLineSchema.extend({ reference: text(40) }))
    .output(transactionSchema),

  money: route("GET", "/staff/buyers/{buyerId}/money", "A buyer's deposit and commitments")
    .input(z.object({ buyerId: id }))
    .output(buyerMoneySchema),
  adjust: route("POST", "/staff/buyers/{buyerId}/adjustments", "Correct a deposit", FINANCE)
    .input(
      reasonSchema.extend({
        buyerId: id,
        amount: z
          .int("wholeDollars")
          .refine((amount) => amount !== 0, "positive")
          .refine((amount) => Math.abs(amount) <= LIMITS.dollars, "tooLarge"),
      }),
    )
    .output(transactionSchema),
  pause: route("PUT", "/staff/buyers/{buyerId}/pause", "Pause a buyer's new bids and raises")
    .input(reasonSchema.extend({ buyerId: id }))
    .output(done),
  resume: route("DELETE", "/staff/buyers/{buyerId}/pause", "Lift the pause")
    .input(z.object({ buyerId: id }))
    .output(done),
  uncovered: route("GET", "/staff/uncovered-bids", "Buyers whose bids exceed their cover").output(
    listOf(z.object({ buyer: buyerSchema, balance: z.int(), held: z.int() })),
  ),

  invoices: route("GET", "/staff/invoices", "Invoices; unpaid ones soonest due first")
    .input(pageQuery.extend(invoiceFilterSchema.shape))
    .output(pageOf(staffInvoiceSchema)),
  invoice: route("GET", "/staff/invoices/{id}", "One invoice")
    .input(z.object({ id }))
    .output(staffInvoiceSchema.extend({ pdfUrl: invoiceDetailSchema.shape.pdfUrl })),
  recordInvoice: route("POST", "/staff/invoices", "Bill later costs for a car")
    .input(z.object({ carId: id, items: z.array(chargeLineSchema).min(1).max(MAX_INVOICE_LINES) }))
    .output(invoiceSchema),
  addLine: route("POST", "/staff/invoices/{id}/lines", "Add a cost to an unpaid invoice")
    .input(chargeLineSchema.safeExtend({ id }))
    .output(invoiceSchema),
  discount: route("POST", "/staff/invoices/{id}/discount", "Lower an unpaid invoice", FINANCE)
    .input(reasonSchema.extend({ id, amount: positiveDollars }))
    .output(invoiceSchema),
  recordPayment: route("POST", "/staff/invoices/{id}/payments", "Record a bank payment", FINANCE)
    .input(statementLineSchema.extend({ id }))
    .output(transactionSchema),
  charge: route("POST", "/staff/invoices/{id}/charge", "Charge it to the deposit", FINANCE)
    .input(z.object({ id }))
    .output(invoiceSchema),
  cancelInvoice: route("POST", "/staff/invoices/{id}/void", "Cancel a recorded invoice", FINANCE)
    .input(reasonSchema.extend({ id }))
    .output(invoiceSchema),
};
