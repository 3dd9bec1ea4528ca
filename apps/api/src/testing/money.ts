import { addTransaction, appendEntry } from "../features/wallet/deposits";
import type { Context } from "../platform/context";
import { inTransaction } from "../platform/database/transaction";

/** Adds a top-up that is already confirmed, with no notification. */
export function fundDeposit(ctx: Context, userId: string, amount: number): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const topUp = await addTransaction(tx, {
      userId,
      amount,
      type: "topup",
      method: "bank",
      status: "confirmed",
    });
    await appendEntry(tx, topUp, amount);
  });
}
