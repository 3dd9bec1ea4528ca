import { depositNumberOf, personalReference } from "@car-auction/rules/banking";
import { eq } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { found, refusal } from "../../platform/errors";
import {
  type DepositRow,
  deposits,
  ledgerEntries,
  type TransactionRow,
  transactions,
} from "./tables";

// Leaves room for buying power, ten times the balance, in a 32-bit column.
const MAX_BALANCE = 200_000_000;

export function announceMoney(tx: Tx, userIds: string | string[]): void {
  announce(tx, [userIds, STAFF].flat(), "wallet", "buyingPower");
}

/**
 * Holds back every other change to this buyer's money and bids until the transaction ends. Take it
 * after a lot's lock and before any other; take several in order of user id.
 */
export async function lockDeposit(tx: Tx, userId: string): Promise<DepositRow> {
  const lock = (): Promise<DepositRow[]> =>
    tx.db.select().from(deposits).where(eq(deposits.userId, userId)).for("no key update");
  const [deposit] = await lock();
  if (deposit) return deposit;
  await tx.db.insert(deposits).values({ userId, updatedAt: tx.clock.now() }).onConflictDoNothing();
  return only(await lock());
}

export async function readBalance(ctx: Context, userId: string): Promise<number> {
  const [deposit] = await ctx.db.select().from(deposits).where(eq(deposits.userId, userId));
  return deposit?.balance ?? 0;
}

/** The only writer of a balance: moves it by `amount` and appends the entry that says why. */
export async function appendEntry(tx: Tx, cause: TransactionRow, amount: number): Promise<void> {
  const { userId } = cause;
  const { balance } = await lockDeposit(tx, userId);
  const balanceAfter = balance + amount;
  if (balanceAfter < 0) throw refusal("BALANCE_TOO_LOW", { balance, needed: -amount });
  if (balanceAfter > MAX_BALANCE) throw refusal("BALANCE_TOO_HIGH", { limit: MAX_BALANCE });

  const at = tx.clock.now();
  await tx.db
    .update(deposits)
    .set({ balance: balanceAfter, updatedAt: at })
    .where(eq(deposits.userId, userId));
  await tx.db
    .insert(ledgerEntries)
    .values({ userId, transactionId: cause.id, amount, balanceAfter, at });
  announceMoney(tx, userId);
}

type NewTransaction = Omit<
  typeof transactions.$inferInsert,
  "reference" | "createdAt" | "decidedAt"
> & { reference?: string };

/** Files a transaction without touching the balance. */
export async function addTransaction(tx: Tx, values: NewTransaction): Promise<TransactionRow> {
  const deposit = await lockDeposit(tx, values.userId);
  const now = tx.clock.now();
  announceMoney(tx, values.userId);
  return only(
    await tx.db
      .insert(transactions)
      .values({
        ...values,
        reference: values.reference ?? personalReference(deposit.number),
        createdAt: now,
        decidedAt: values.status === "pending" ? null : now,
      })
      .returning(),
  );
}

export interface Posting
  extends Pick<NewTransaction, "userId" | "invoiceId" | "reference" | "uncoveredBids"> {
  /** Below zero takes money out. */
  amount: number;
  reason: string;
}

/** Corrects a deposit with a new entry. Refuses to take it below zero. */
export async function postToDeposit(tx: Tx, posting: Posting): Promise<TransactionRow> {
  const adjustment = await addTransaction(tx, {
    ...posting,
    type: "adjustment",
    method: "deposit",
    status: "confirmed",
  });
  await appendEntry(tx, adjustment, posting.amount);
  return adjustment;
}

/** Pauses new bids and raises, or with null lets them resume. */
export async function setPause(tx: Tx, userId: string, pauseReason: string | null): Promise<void> {
  await lockDeposit(tx, userId);
  await tx.db.update(deposits).set({ pauseReason }).where(eq(deposits.userId, userId));
  announceMoney(tx, userId);
}

/** Opens the buyer's deposit if this is the first call for it. */
export async function readReference(ctx: Context, userId: string): Promise<string> {
  const { number } = await inTransaction(ctx, (tx) => lockDeposit(tx, userId));
  return personalReference(number);
}

export async function findOwnerOfReference(ctx: Context, typed: string): Promise<string> {
  const [deposit] = await ctx.db
    .select()
    .from(deposits)
    .where(eq(deposits.number, depositNumberOf(typed) ?? 0));
  return found(deposit, "REFERENCE_UNKNOWN").userId;
}
