import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";

/** Everything about a buyer's money that decides whether, and how high, they may bid. */
export interface Standing {
  balance: number;
  /** Staff's reason, while they have paused the buyer. */
  pauseReason: string | null;
  /** The longest overdue invoice, by the clock rather than by its stored status. */
  overdueInvoiceId: string | null;
  /** The winning prices of cars whose invoice is not yet paid in full. */
  unpaidWins: number;
  /** What is left to pay on all invoices. */
  owed: number;
  pendingTopUps: number;
  pendingRefunds: number;
}

/** One query. To decide on it, hold the buyer's `lockDeposit` first. */
export async function readStanding(ctx: Context, userId: string): Promise<Standing> {
  const { rows } = await ctx.connection.query<Standing>(
    `SELECT coalesce(deposits.balance, 0) AS balance, deposits.pause_reason AS "pauseReason",
            unpaid.*, pending.*
     FROM (SELECT (array_agg(id ORDER BY due_at)
                    FILTER (WHERE status = 'overdue' OR due_at <= $2))[1] AS "overdueInvoiceId",
                  coalesce(sum(win_price), 0)::float8 AS "unpaidWins",
                  coalesce(sum(total - paid_amount), 0)::float8 AS owed
           FROM invoices WHERE user_id = $1 AND status IN ('open', 'overdue')) unpaid
     CROSS JOIN (SELECT coalesce(sum(amount) FILTER (WHERE type = 'topup'), 0)::float8 AS "pendingTopUps",
                        coalesce(sum(amount) FILTER (WHERE type = 'refund'), 0)::float8 AS "pendingRefunds"
                 FROM transactions WHERE user_id = $1 AND status = 'pending') pending
     LEFT JOIN deposits ON deposits.user_id = $1`,
    [userId, ctx.clock.now()],
  );
  return only(rows);
}
