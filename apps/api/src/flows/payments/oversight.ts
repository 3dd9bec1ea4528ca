import type { BuyerName } from "@car-auction/contract/wallet-staff";
import { DEPOSIT_MULTIPLE } from "@car-auction/rules/buying-power";
import { uncoveredAfter } from "@car-auction/rules/deposit";
import { desc, eq, sql } from "drizzle-orm";
import { getUser } from "../../features/account/service";
import { users } from "../../features/account/tables";
import { logStaffAction } from "../../features/audit/service";
import { bidIsOpen, bids } from "../../features/bids/tables";
import { notify } from "../../features/notifications/service";
import { lockDeposit, postToDeposit, setPause } from "../../features/wallet/deposits";
import { walletNotice } from "../../features/wallet/notices";
import { deposits, type TransactionRow } from "../../features/wallet/tables";
import { buyerColumns } from "../../features/wallet/transaction-list";
import type { Context, Tx } from "../../platform/context";
import { readMoney } from "./money";

const MAX_UNCOVERED_SHOWN = 100;

export async function adjustDeposit(
  tx: Tx,
  staffId: string,
  { buyerId, amount, reason }: { buyerId: string; amount: number; reason: string },
): Promise<TransactionRow> {
  const { id: userId } = await getUser(tx, buyerId);
  await lockDeposit(tx, userId);
  const uncoveredBids = uncoveredAfter(await readMoney(tx, userId), -amount);
  const adjustment = await postToDeposit(tx, { userId, amount, reason, uncoveredBids });
  await notify(tx, walletNotice(userId, "depositAdjusted", { amount, reason }));
  await logStaffAction(tx, {
    staffId,
    action: "staff.wallet.actions.adjusted",
    subjectId: adjustment.id,
    buyerId,
    details: { amount, reason },
  });
  return adjustment;
}

/** A null reason lifts the pause. */
export async function changePause(
  tx: Tx,
  staffId: string,
  buyerId: string,
  reason: string | null,
): Promise<void> {
  const { id: userId } = await getUser(tx, buyerId);
  if ((await lockDeposit(tx, userId)).pauseReason === reason) return;
  await setPause(tx, userId, reason);
  await notify(tx, {
    ...(reason
      ? walletNotice(userId, "pausedByStaff", { reason })
      : walletNotice(userId, "resumedByStaff", {})),
    type: "bidUpdate",
  });
  await logStaffAction(tx, {
    staffId,
    action: `staff.wallet.actions.${reason ? "paused" : "resumed"}`,
    buyerId,
    details: { reason },
  });
}

/** Buyers whose live bids are above ten times their deposit, the largest gap first. */
export function listUncoveredBuyers(
  ctx: Context,
): Promise<{ buyer: BuyerName; balance: number; held: number }[]> {
  const holds = ctx.db
    .select({ userId: bids.userId, held: sql`sum(${bids.maxAmount})`.mapWith(Number).as("held") })
    .from(bids)
    .where(bidIsOpen)
    .groupBy(bids.userId)
    .as("holds");
  const gap = sql`${holds.held} - ${deposits.balance} * ${DEPOSIT_MULTIPLE}`;
  return ctx.db
    .select({ buyer: buyerColumns, balance: deposits.balance, held: holds.held })
    .from(holds)
    .innerJoin(deposits, eq(deposits.userId, holds.userId))
    .innerJoin(users, eq(users.id, holds.userId))
    .where(sql`${gap} > 0`)
    .orderBy(desc(gap))
    .limit(MAX_UNCOVERED_SHOWN);
}
