import type { BuyingPower } from "@car-auction/contract/buying-power";
import { buyingPowerOf, pauseReasonOf } from "@car-auction/rules/buying-power";
import { readHeld } from "../../features/bids/service";
import { readStanding } from "../../features/wallet/service";
import type { Context } from "../../platform/context";

/** To decide on it, hold the buyer's `lockDeposit` first. */
export async function readBuyingPower(ctx: Context, userId: string): Promise<BuyingPower> {
  const standing = await readStanding(ctx, userId);
  const held = await readHeld(ctx, userId);
  const { balance, unpaidWins, overdueInvoiceId, pendingTopUps } = standing;
  return {
    balance,
    held,
    buyingPower: buyingPowerOf(balance, held),
    pause: pauseReasonOf({
      balance,
      unpaidWins,
      pausedByStaff: standing.pauseReason !== null,
      hasOverdueInvoice: overdueInvoiceId !== null,
    }),
    pauseNote: standing.pauseReason,
    overdueInvoiceId,
    pendingTopUps,
  };
}
