import type { Invoice, Transaction } from "@car-auction/contract/money";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import type { Locale, Translate } from "./index";

const TONES = {
  open: "warning",
  overdue: "danger",
  paid: "success",
  void: "neutral",
  pending: "warning",
  confirmed: "success",
  rejected: "danger",
} as const;

interface StatusBadge {
  text: string;
  tone: (typeof TONES)[keyof typeof TONES];
}

export function invoiceBadge(t: Translate, { status }: Invoice): StatusBadge {
  return { text: t(`wallet.invoiceStatus.${status}`), tone: TONES[status] };
}

export function transactionBadge(t: Translate, { status }: Transaction): StatusBadge {
  return { text: t(`wallet.status.${status}`), tone: TONES[status] };
}

export function transactionKind(t: Translate, { type, method }: Transaction): string {
  return t(`wallet.kind.${type === "invoice_payment" ? method : type}`);
}

interface SumRow {
  id: string;
  label: string;
  value: string;
  strong: boolean;
}

/** An invoice's costs and then its sums, as buyers and staff both read them. */
export function invoiceRows({ t, format }: Locale, invoice: Invoice): SumRow[] {
  const costs = invoice.items.map(({ key, note, amount }, position) => ({
    id: String(position),
    label: t(`wallet.lines.${key}`) + (note ? ` (${note})` : ""),
    value: format.usd(amount),
    strong: false,
  }));
  const sum = (id: "total" | "paid" | "left", amount: number): SumRow => ({
    id,
    label: t(`wallet.invoice.${id}`),
    value: format.usd(amount),
    strong: id !== "paid",
  });
  const partlyPaid = isUnpaid(invoice) && invoice.paidAmount > 0;
  return [
    ...costs,
    sum("total", invoice.total),
    ...(partlyPaid ? [sum("paid", invoice.paidAmount), sum("left", remainderOf(invoice))] : []),
  ];
}
