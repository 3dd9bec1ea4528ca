import {
  BUSINESS_DAYS_TO_PAY,
  billsShipping,
  type InvoiceLine,
  totalOf,
} from "@car-auction/rules/invoice";
import { and, eq, ne } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found } from "../../platform/errors";
import { businessDaysFromNow } from "../settings/service";
import { announceMoney, lockDeposit, postToDeposit } from "./deposits";
import { type InvoiceRow, invoices } from "./tables";

export function invoiceNumber(invoice: Pick<InvoiceRow, "sequence">): string {
  return `INV-${invoice.sequence}`;
}

export interface NewInvoice {
  userId: string;
  carId: string;
  /** Such as `2019 Toyota RAV4`. */
  carName: string;
  /** The winning price if this invoice is for the purchase, else null. */
  winPrice: number | null;
  items: InvoiceLine[];
}

/** Issues an invoice that is due in three business days. The caller tells the buyer. */
export async function createInvoice(tx: Tx, invoice: NewInvoice): Promise<InvoiceRow> {
  await lockDeposit(tx, invoice.userId);
  announceMoney(tx, invoice.userId);
  return only(
    await tx.db
      .insert(invoices)
      .values({
        ...invoice,
        total: totalOf(invoice.items),
        status: "open",
        awaitsShipping: invoice.winPrice !== null && !billsShipping(invoice.items),
        dueAt: await businessDaysFromNow(tx, BUSINESS_DAYS_TO_PAY),
        createdAt: tx.clock.now(),
      })
      .returning(),
  );
}

/** With `ownerId`, someone else's invoice is not found. */
export async function getInvoice(ctx: Context, id: string, ownerId?: string): Promise<InvoiceRow> {
  const [invoice] = await ctx.db
    .select()
    .from(invoices)
    .where(and(eq(invoices.id, id), ownerId ? eq(invoices.userId, ownerId) : undefined));
  return found(invoice);
}

/** Locks its buyer's deposit, then the invoice. */
export async function lockInvoice(tx: Tx, id: string, ownerId?: string): Promise<InvoiceRow> {
  await lockDeposit(tx, (await getInvoice(tx, id, ownerId)).userId);
  return only(await tx.db.select().from(invoices).where(eq(invoices.id, id)).for("no key update"));
}

export async function updateInvoice(
  tx: Tx,
  invoice: InvoiceRow,
  changes: Partial<
    Pick<
      InvoiceRow,
      | "items"
      | "total"
      | "paidAmount"
      | "dueAt"
      | "status"
      | "voidReason"
      | "reminded"
      | "awaitsShipping"
    >
  >,
): Promise<InvoiceRow> {
  await tx.db.update(invoices).set(changes).where(eq(invoices.id, invoice.id));
  announceMoney(tx, invoice.userId);
  return { ...invoice, ...changes };
}

/** Cancels an invoice. Whatever was paid on it goes to the deposit, as a correcting entry. */
export async function voidInvoice(tx: Tx, id: string, reason: string): Promise<InvoiceRow> {
  const invoice = await lockInvoice(tx, id);
  if (invoice.status === "void") return invoice;
  if (invoice.paidAmount > 0) {
    await postToDeposit(tx, {
      userId: invoice.userId,
      amount: invoice.paidAmount,
      invoiceId: id,
      reference: invoiceNumber(invoice),
      reason,
    });
  }
  return updateInvoice(tx, invoice, {
    status: "void",
    voidReason: reason,
    paidAmount: 0,
    awaitsShipping: false,
  });
}

/** For reversing a purchase: cancels every invoice of the car. */
export async function voidInvoicesOfCar(tx: Tx, carId: string, reason: string): Promise<void> {
  const standing = await tx.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.carId, carId), ne(invoices.status, "void")));
  for (const { id } of standing) await voidInvoice(tx, id, reason);
}
