import { and, count, eq, lte, min } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import type { Waiting } from "../../platform/waiting";
import { invoiceIsUnpaid, invoices, transactions } from "./tables";

/** Top-ups, bank payments and refunds that staff have yet to confirm or reject. */
export async function countPaymentsWaiting(ctx: Context): Promise<Waiting> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(transactions.createdAt) })
      .from(transactions)
      .where(eq(transactions.status, "pending")),
  );
}

/** `oldestAt` is the earliest due time that has passed. */
export async function countOverdueInvoicesWaiting(ctx: Context): Promise<Waiting> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(invoices.dueAt) })
      .from(invoices)
      .where(and(invoiceIsUnpaid, lte(invoices.dueAt, ctx.clock.now()))),
  );
}
