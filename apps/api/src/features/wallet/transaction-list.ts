import type { Transaction } from "@car-auction/contract/money";
import type { HistoryFilter } from "@car-auction/contract/wallet";
import type { StaffTransaction } from "@car-auction/contract/wallet-staff";
import { and, desc, eq, isNotNull, type SQL } from "drizzle-orm";
import type { Context } from "../../platform/context";
import { only, readPage } from "../../platform/database/orm";
import { users } from "../account/tables";
import { mediaUrl } from "../media/service";
import { ledgerEntries, transactions } from "./tables";

export const buyerColumns = { id: users.id, name: users.name, email: users.email };

const HISTORY_CONDITIONS: Record<HistoryFilter, SQL | undefined> = {
  all: undefined,
  deposit: isNotNull(ledgerEntries.id),
  topups: eq(transactions.type, "topup"),
  payments: eq(transactions.type, "invoice_payment"),
  refunds: eq(transactions.type, "refund"),
};

interface TransactionPage {
  items: StaffTransaction[];
  hasMore: boolean;
}

interface ListOptions {
  page?: number;
  oldestFirst?: boolean;
  userId?: string;
}

/** With the fields for staff, which a buyer's route drops through its output schema. */
export async function listTransactions(
  ctx: Context,
  where: SQL | undefined,
  { page = 1, oldestFirst = false, userId }: ListOptions = {},
): Promise<TransactionPage> {
  // One buyer's rows go by time: by sequence alone, the planner walks back through everyone's.
  const order = userId ? [transactions.createdAt, transactions.sequence] : [transactions.sequence];
  const { items, hasMore } = await readPage(
    ctx.db
      .select({
        row: transactions,
        entry: { amount: ledgerEntries.amount, balanceAfter: ledgerEntries.balanceAfter },
        buyer: buyerColumns,
      })
      .from(transactions)
      .innerJoin(users, eq(users.id, transactions.userId))
      .leftJoin(ledgerEntries, eq(ledgerEntries.transactionId, transactions.id))
      .where(and(userId ? eq(transactions.userId, userId) : undefined, where))
      .orderBy(...order.map((column) => (oldestFirst ? column : desc(column)))),
    page,
  );
  return {
    hasMore,
    items: items.map(({ row, entry, buyer }) => ({
      ...row,
      entry,
      buyer,
      receiptUrl: row.receiptId && mediaUrl(ctx, row.receiptId),
      createdAt: row.createdAt.toISOString(),
      decidedAt: row.decidedAt?.toISOString() ?? null,
    })),
  };
}

export function listHistory(
  ctx: Context,
  userId: string,
  { filter, page }: { filter: HistoryFilter; page: number },
): Promise<TransactionPage> {
  return listTransactions(ctx, HISTORY_CONDITIONS[filter], { page, userId });
}

export async function readTransaction(ctx: Context, id: string): Promise<Transaction> {
  return only((await listTransactions(ctx, eq(transactions.id, id))).items);
}
