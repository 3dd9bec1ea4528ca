import type { ChargeLine } from "@car-auction/contract/wallet-staff";
import {
  BUSINESS_DAYS_TO_PAY,
  type InvoiceLine,
  MAX_INVOICE_LINES,
  remainderOf,
  statusAt,
  totalOf,
} from "@car-auction/rules/invoice";
import { LIMITS } from "@car-auction/rules/limits";
import { getCar } from "../../features/cars/service";
import { notify } from "../../features/notifications/service";
import { businessDaysFromNow } from "../../features/settings/service";
import { lockDeposit } from "../../features/wallet/deposits";
import {
  createInvoice,
  getInvoice,
  lockInvoice,
  voidInvoice,
} from "../../features/wallet/invoices";
import { invoiceNotice } from "../../features/wallet/notices";
import type { InvoiceRow } from "../../features/wallet/tables";
import { reviewShipping } from "../../features/wallet/unbilled-shipping";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { logInvoiceAction, requireUnpaid, reviseInvoice } from "./settle";

function withinLimits(items: InvoiceLine[]): { items: InvoiceLine[]; total: number } {
  const total = totalOf(items);
  if (items.length > MAX_INVOICE_LINES || total > LIMITS.dollars) {
    throw refusal("INVOICE_TOO_LARGE", { lines: MAX_INVOICE_LINES, limit: LIMITS.dollars });
  }
  return { items, total };
}

/** Bills costs that come after the purchase, such as storage. */
export async function recordInvoice(
  tx: Tx,
  staffId: string,
  { carId, items }: { carId: string; items: ChargeLine[] },
): Promise<InvoiceRow> {
  const { userId } = await getCar(tx, carId);
  await lockDeposit(tx, userId);
  // Read under the lock: the win may be being reversed.
  const car = await getCar(tx, carId);
  if (car.cancelledAt) throw refusal("NOT_FOUND");

  const invoice = await createInvoice(tx, {
    userId,
    carId,
    carName: car.name,
    winPrice: null,
    items: withinLimits(items).items,
  });
  await reviewShipping(tx, carId);
  await notify(tx, invoiceNotice(invoice, "invoiceIssued"));
  await logInvoiceAction(tx, staffId, "invoiceRecorded", invoice, { amount: invoice.total });
  return invoice;
}

/** The buyer gets the full time again to pay the higher total, unless it is already overdue. */
export async function addInvoiceLine(
  tx: Tx,
  staffId: string,
  { id, ...line }: ChargeLine & { id: string },
): Promise<InvoiceRow> {
  const invoice = requireUnpaid(await lockInvoice(tx, id));
  const isOpen = statusAt(invoice, tx.clock.now()) === "open";
  const extended = await businessDaysFromNow(tx, BUSINESS_DAYS_TO_PAY);
  const revised = await reviseInvoice(tx, invoice, {
    ...withinLimits([...invoice.items, line]),
    ...(isOpen && extended > invoice.dueAt && { dueAt: extended, reminded: false }),
  });
  await reviewShipping(tx, invoice.carId);
  await notify(tx, invoiceNotice(revised, "invoiceChanged", { amount: line.amount }));
  await logInvoiceAction(tx, staffId, "lineAdded", revised, line);
  return getInvoice(tx, id);
}

export async function discountInvoice(
  tx: Tx,
  staffId: string,
  { id, amount, reason }: { id: string; amount: number; reason: string },
): Promise<InvoiceRow> {
  const invoice = requireUnpaid(await lockInvoice(tx, id));
  const left = remainderOf(invoice);
  if (amount > left) throw refusal("DISCOUNT_TOO_LARGE", { left });
  const revised = await reviseInvoice(
    tx,
    invoice,
    withinLimits([...invoice.items, { key: "discount", amount: -amount, note: reason }]),
  );
  await notify(tx, invoiceNotice(revised, "invoiceChanged", { amount: -amount }));
  await logInvoiceAction(tx, staffId, "discounted", revised, { amount, reason });
  return revised;
}

/** The invoice for a purchase goes only with the purchase, when staff reverse the result. */
export async function cancelInvoice(
  tx: Tx,
  staffId: string,
  { id, reason }: { id: string; reason: string },
): Promise<InvoiceRow> {
  const invoice = await lockInvoice(tx, id);
  if (invoice.status === "void") return invoice;
  if (invoice.winPrice !== null) throw refusal("INVOICE_FOR_PURCHASE");
  const cancelled = await voidInvoice(tx, id, reason);
  await reviewShipping(tx, invoice.carId);
  await notify(tx, invoiceNotice(cancelled, "invoiceCancelled", { reason }));
  await logInvoiceAction(tx, staffId, "invoiceCancelled", cancelled, { reason });
  return cancelled;
}
