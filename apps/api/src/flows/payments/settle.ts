import { uncoveredAfter } from "@car-auction/rules/deposit";
import { isUnpaid, remainderOf, statusAt } from "@car-auction/rules/invoice";
import { logStaffAction } from "../../features/audit/service";
import { markCarPaid } from "../../features/cars/service";
import { notify } from "../../features/notifications/service";
import { addTransaction, appendEntry, readBalance } from "../../features/wallet/deposits";
import { invoiceNumber, lockInvoice, updateInvoice } from "../../features/wallet/invoices";
import { invoiceNotice } from "../../features/wallet/notices";
import type { InvoiceRow } from "../../features/wallet/tables";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { readMoney } from "./money";

export function requireUnpaid(invoice: InvoiceRow): InvoiceRow {
  if (!isUnpaid(invoice)) throw refusal("INVOICE_CLOSED");
  return invoice;
}

/** Changes a locked, unpaid invoice. With nothing left to pay, it is paid, and so is its car. */
export async function reviseInvoice(
  tx: Tx,
  invoice: InvoiceRow,
  changes: Parameters<typeof updateInvoice>[2],
): Promise<InvoiceRow> {
  if (remainderOf({ ...invoice, ...changes }) > 0) return updateInvoice(tx, invoice, changes);
  if (invoice.winPrice !== null) await markCarPaid(tx, invoice.carId);
  return updateInvoice(tx, invoice, { ...changes, status: "paid" });
}

async function takeFromDeposit(
  tx: Tx,
  invoice: InvoiceRow,
  amount: number,
  method: "deposit" | "charge",
): Promise<InvoiceRow> {
  const payment = await addTransaction(tx, {
    userId: invoice.userId,
    type: "invoice_payment",
    method,
    amount,
    status: "confirmed",
    invoiceId: invoice.id,
    reference: invoiceNumber(invoice),
    uncoveredBids: uncoveredAfter(await readMoney(tx, invoice.userId), amount),
  });
  await appendEntry(tx, payment, -amount);
  return reviseInvoice(tx, invoice, { paidAmount: invoice.paidAmount + amount });
}

/** Pays all that is left, or nothing. Paying a paid invoice again moves no money. */
export async function payFromDeposit(
  tx: Tx,
  userId: string,
  invoiceId: string,
  agreedAmount?: number,
): Promise<InvoiceRow> {
  const invoice = await lockInvoice(tx, invoiceId, userId);
  if (invoice.status === "paid") return invoice;
  const amount = remainderOf(requireUnpaid(invoice));
  if (agreedAmount !== undefined && agreedAmount !== amount) {
    throw refusal("INVOICE_CHANGED", { left: amount });
  }
  const paid = await takeFromDeposit(tx, invoice, amount, "deposit");
  await notify(tx, invoiceNotice(paid, "invoicePaid", { amount }));
  return paid;
}

/** Takes as much of an overdue invoice as the deposit holds. */
export async function chargeToDeposit(
  tx: Tx,
  staffId: string,
  invoiceId: string,
): Promise<InvoiceRow> {
  const invoice = requireUnpaid(await lockInvoice(tx, invoiceId));
  if (statusAt(invoice, tx.clock.now()) !== "overdue") throw refusal("INVOICE_NOT_OVERDUE");
  const amount = Math.min(remainderOf(invoice), await readBalance(tx, invoice.userId));
  if (amount === 0) throw refusal("DEPOSIT_EMPTY");

  const charged = await takeFromDeposit(tx, invoice, amount, "charge");
  await notify(tx, invoiceNotice(charged, "invoiceCharged", { amount }));
  await logInvoiceAction(tx, staffId, "charged", charged, { amount });
  return charged;
}

export function logInvoiceAction(
  tx: Tx,
  staffId: string,
  action: "charged" | "invoiceRecorded" | "lineAdded" | "discounted" | "invoiceCancelled",
  invoice: InvoiceRow,
  details: Record<string, unknown>,
): Promise<void> {
  return logStaffAction(tx, {
    staffId,
    action: `staff.wallet.actions.${action}`,
    subjectId: invoice.id,
    buyerId: invoice.userId,
    details: { number: invoiceNumber(invoice), ...details },
  });
}
