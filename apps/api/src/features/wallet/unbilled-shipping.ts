import { billsShipping } from "@car-auction/rules/invoice";
import { and, count, eq, isNotNull, min, ne } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { invoiceAwaitsShipping, invoices } from "./tables";

/** Marks a car's purchase for as long as none of its invoices has shipping. Needs the buyer's lock. */
export async function reviewShipping(tx: Tx, carId: string): Promise<void> {
  const standing = and(eq(invoices.carId, carId), ne(invoices.status, "void"));
  const billed = await tx.db.select({ items: invoices.items }).from(invoices).where(standing);
  await tx.db
    .update(invoices)
    .set({ awaitsShipping: !billed.some(({ items }) => billsShipping(items)) })
    .where(and(standing, isNotNull(invoices.winPrice)));
}

export async function countUnbilledShippingWaiting(
  ctx: Context,
): Promise<{ count: number; oldestAt: Date | null }> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(invoices.createdAt) })
      .from(invoices)
      .where(invoiceAwaitsShipping),
  );
}
