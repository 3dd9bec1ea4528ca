import type { NoticeName } from "@car-auction/locales";
import { remainderOf } from "@car-auction/rules/invoice";
import type { Notice } from "../notifications/service";
import { invoiceNumber } from "./invoices";
import type { InvoiceRow } from "./tables";

export function walletNotice(userId: string, notice: NoticeName, params: Notice["params"]): Notice {
  return { userId, type: "payment", notice, params, link: "/wallet" };
}

export function invoiceNotice(
  invoice: InvoiceRow,
  notice: NoticeName,
  params: Notice["params"] = {},
): Notice {
  return {
    ...walletNotice(invoice.userId, notice, {
      number: invoiceNumber(invoice),
      car: invoice.carName,
      left: remainderOf(invoice),
      dueAt: invoice.dueAt.toISOString(),
      ...params,
    }),
    link: `/invoices/${invoice.id}`,
  };
}
