import { after, DAY, MINUTE } from "@car-auction/rules/time";
import { and, eq, gt, inArray, lte, type SQL, sql } from "drizzle-orm";
import type { Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { notify } from "../notifications/service";
import { announceMoney } from "./deposits";
import { invoiceNotice } from "./notices";
import { type InvoiceRow, invoices } from "./tables";

const BATCH = 500;

/** Changes a batch of open invoices. One that a payment has locked is left for the next run. */
function claimOpen(
  tx: Tx,
  where: SQL | undefined,
  changes: Partial<InvoiceRow>,
): Promise<InvoiceRow[]> {
  const batch = tx.db
    .select({ id: invoices.id })
    .from(invoices)
    .where(and(eq(invoices.status, "open"), where))
    .limit(BATCH)
    .for("no key update", { skipLocked: true });
  return tx.db.update(invoices).set(changes).where(inArray(invoices.id, batch)).returning();
}

/** Reminds buyers a day ahead, and marks invoices overdue at their due time. */
export const watchInvoiceDeadlines: Sweep = {
  name: "invoice-deadlines",
  everyMillis: MINUTE / 4,
  run: (ctx) =>
    inTransaction(ctx, async (tx) => {
      const now = tx.clock.now();
      const overdue = await claimOpen(tx, lte(invoices.dueAt, now), { status: "overdue" });
      const dueSoon = await claimOpen(
        tx,
        and(
          gt(invoices.dueAt, now),
          lte(invoices.dueAt, after(now, DAY)),
          sql`not ${invoices.reminded}`,
        ),
        { reminded: true },
      );
      await notify(tx, [
        ...overdue.map((invoice) => invoiceNotice(invoice, "invoiceOverdue")),
        ...dueSoon.map((invoice) => invoiceNotice(invoice, "invoiceDueSoon")),
      ]);
      if (overdue.length > 0) {
        announceMoney(
          tx,
          overdue.map((invoice) => invoice.userId),
        );
      }
    }),
};
