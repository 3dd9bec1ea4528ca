import { type Moment, toMillis } from "./time";

export const BUSINESS_DAYS_TO_PAY = 3;
export const MAX_INVOICE_LINES = 30;

export const INVOICE_STATUSES = ["open", "overdue", "paid", "void"] as const;
export type InvoiceStatus = (typeof INVOICE_STATUSES)[number];

/** The first five are the calculator's. A discount is the only line below zero. */
export const INVOICE_LINE_KEYS = [
  "bid",
  "auctionFee",
  "inland",
  "ocean",
  "buffer",
  "storage",
  "insurance",
  "customs",
  "lateFee",
  "other",
  "discount",
] as const;
export type InvoiceLineKey = (typeof INVOICE_LINE_KEYS)[number];

export interface InvoiceLine {
  key: InvoiceLineKey;
  amount: number;
  /** Staff's own words, shown under the line as typed. */
  note?: string;
}

interface Payable {
  status: InvoiceStatus;
  total: number;
  paidAmount: number;
}

export function totalOf(lines: readonly InvoiceLine[]): number {
  return lines.reduce((total, line) => total + line.amount, 0);
}

export function billsShipping(lines: readonly InvoiceLine[]): boolean {
  return lines.some(({ key }) => key === "ocean");
}

export function isUnpaid(invoice: { status: InvoiceStatus }): boolean {
  return invoice.status === "open" || invoice.status === "overdue";
}

export function remainderOf(invoice: Payable): number {
  return isUnpaid(invoice) ? invoice.total - invoice.paidAmount : 0;
}

/** Overdue from the due time on, whether or not the stored status has caught up. */
export function statusAt(
  invoice: { status: InvoiceStatus; dueAt: Moment },
  now: Moment,
): InvoiceStatus {
  return invoice.status === "open" && toMillis(invoice.dueAt) <= toMillis(now)
    ? "overdue"
    : invoice.status;
}

/** What of a payment settles the invoice, and what is left over for the deposit. */
export function splitPayment(
  invoice: Payable,
  amount: number,
): { applied: number; surplus: number } {
  const applied = Math.min(amount, remainderOf(invoice));
  return { applied, surplus: amount - applied };
}
