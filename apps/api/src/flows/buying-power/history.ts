import { type BuyingPowerChange, HISTORY_PAGES } from "@car-auction/contract/buying-power";
import { DEPOSIT_MULTIPLE } from "@car-auction/rules/buying-power";
import { PAGE_SIZE } from "@car-auction/rules/limits";
import { lotName } from "@car-auction/rules/lot";
import { desc, eq } from "drizzle-orm";
import { holdChanges } from "../../features/bids/tables";
import { lots } from "../../features/lots/tables";
import { lockDeposit } from "../../features/wallet/service";
import { ledgerEntries, transactions } from "../../features/wallet/tables";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { readBuyingPower } from "./service";

type Step = Omit<BuyingPowerChange, "buyingPower">;

async function bidSteps(ctx: Context, userId: string, limit: number): Promise<Step[]> {
  const rows = await ctx.db
    .select({ change: holdChanges, lot: { year: lots.year, make: lots.make, model: lots.model } })
    .from(holdChanges)
    .innerJoin(lots, eq(lots.id, holdChanges.lotId))
    .where(eq(holdChanges.userId, userId))
    .orderBy(desc(holdChanges.at), desc(holdChanges.id))
    .limit(limit);
  return rows.map(({ change, lot }) => ({
    id: `bid-${change.id}`,
    cause: change.cause,
    amount: -change.amount,
    lotName: lotName(lot),
    at: change.at.toISOString(),
  }));
}

async function depositSteps(ctx: Context, userId: string, limit: number): Promise<Step[]> {
  const rows = await ctx.db
    .select({ entry: ledgerEntries, cause: transactions.type })
    .from(ledgerEntries)
    .innerJoin(transactions, eq(transactions.id, ledgerEntries.transactionId))
    .where(eq(ledgerEntries.userId, userId))
    .orderBy(desc(ledgerEntries.at), desc(ledgerEntries.id))
    .limit(limit);
  return rows.map(({ entry, cause }) => ({
    id: `deposit-${entry.id}`,
    cause,
    amount: entry.amount * DEPOSIT_MULTIPLE,
    lotName: null,
    at: entry.at.toISOString(),
  }));
}

/** Merges the ledger with the bids' holds, and walks back from the value as it is now. */
export function readHistory(
  ctx: Context,
  userId: string,
  page: number,
): Promise<{ items: BuyingPowerChange[]; hasMore: boolean }> {
  const end = page * PAGE_SIZE;
  return inTransaction(ctx, async (tx) => {
    await lockDeposit(tx, userId);
    let { buyingPower } = await readBuyingPower(tx, userId);
    const steps = [
      ...(await bidSteps(tx, userId, end + 1)),
      ...(await depositSteps(tx, userId, end + 1)),
    ].sort((a, b) => Date.parse(b.at) - Date.parse(a.at));

    const changes = steps.slice(0, end).map((step) => {
      const change = { ...step, buyingPower };
      buyingPower -= step.amount;
      return change;
    });
    return {
      items: changes.slice(end - PAGE_SIZE),
      hasMore: steps.length > end && page < HISTORY_PAGES,
    };
  });
}
