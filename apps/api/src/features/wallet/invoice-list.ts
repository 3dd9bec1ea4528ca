import type { Invoice, InvoiceDetail } from "@car-auction/contract/money";
import type { InvoiceFilter, StaffInvoice } from "@car-auction/contract/wallet-staff";
import { localeOf } from "@car-auction/locales/all";
import { statusAt } from "@car-auction/rules/invoice";
import type { Language } from "@car-auction/rules/vocabulary";
import { and, desc, eq, gt, lte, type SQL, sql } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { readPage } from "../../platform/database/orm";
import { signUrl } from "../../platform/signed-urls";
import { users } from "../account/tables";
import { invoiceNumber } from "./invoices";
import {
  type InvoiceRow,
  invoiceAwaitsShipping,
  invoiceIsUnpaid,
  invoices,
  transactions,
} from "./tables";
import { buyerColumns, listTransactions } from "./transaction-list";

export function toInvoice(ctx: Context, row: InvoiceRow, language: Language): Invoice {
  const { t } = localeOf(language);
  return {
    ...row,
    number: invoiceNumber(row),
    status: statusAt(row, ctx.clock.now()),
    items: row.items.map((line) => ({ ...line, label: t(`wallet.lines.${line.key}`) })),
    dueAt: row.dueAt.toISOString(),
    createdAt: row.createdAt.toISOString(),
  };
}

export function pdfUrlOf(ctx: Context, invoiceId: string): string {
  return signUrl(ctx, `/api/invoices/${invoiceId}/pdf`);
}

export async function toInvoiceDetail(
  ctx: Context,
  row: InvoiceRow,
  language: Language,
): Promise<InvoiceDetail> {
  return {
    ...toInvoice(ctx, row, language),
    payments: (await listTransactions(ctx, eq(transactions.invoiceId, row.id))).items,
    pdfUrl: pdfUrlOf(ctx, row.id),
  };
}

function statusIs(status: NonNullable<InvoiceFilter["status"]>, now: Date): SQL | undefined {
  if (status === "noShipping") return invoiceAwaitsShipping;
  if (status === "unpaid") return invoiceIsUnpaid;
  if (status === "open") return and(invoiceIsUnpaid, gt(invoices.dueAt, now));
  if (status === "overdue") return and(invoiceIsUnpaid, lte(invoices.dueAt, now));
  return eq(invoices.status, status);
}

function orderFor({ buyerId, carId, status }: InvoiceFilter): SQL[] {
  const newestFirst = desc(invoices.sequence);
  // Only a short list is worth sorting by an expression that no index holds.
  const isShort = buyerId || carId || (status && status !== "paid" && status !== "void");
  return isShort
    ? [sql`case when ${invoiceIsUnpaid} then ${invoices.dueAt} end`, newestFirst]
    : [newestFirst];
}

/** Unpaid invoices, soonest due first, then the others, newest first. */
export async function listInvoices(
  ctx: Context,
  filter: InvoiceFilter & { page: number },
  language: Language,
): Promise<{ items: StaffInvoice[]; hasMore: boolean }> {
  const { buyerId, carId, status, number } = filter;
  const sequence = Number(/^(?:INV-?)?(\d{1,9})$/.exec(number ?? "")?.[1] ?? 0);
  const { items, hasMore } = await readPage(
    ctx.db
      .select({ row: invoices, buyer: buyerColumns })
      .from(invoices)
      .innerJoin(users, eq(users.id, invoices.userId))
      .where(
        and(
          buyerId ? eq(invoices.userId, buyerId) : undefined,
          carId ? eq(invoices.carId, carId) : undefined,
          status && statusIs(status, ctx.clock.now()),
          number ? eq(invoices.sequence, sequence) : undefined,
        ),
      )
      .orderBy(...orderFor(filter)),
    filter.page,
  );
  return {
    hasMore,
    items: items.map(({ row, buyer }) => ({
      ...toInvoice(ctx, row, language),
      buyer,
      forPurchase: row.winPrice !== null,
    })),
  };
}
