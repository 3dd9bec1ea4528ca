import type { Money } from "@car-auction/contract/money";
import { buyingPowerOf, shownBuyingPower } from "@car-auction/rules/buying-power";
import { refundableOf } from "@car-auction/rules/deposit";
import { readHeld } from "../../features/bids/service";
import { readStanding, type Standing } from "../../features/wallet/service";
import type { Context } from "../../platform/context";

/** To decide on it, hold the buyer's `lockDeposit` first. */
export async function readMoney(ctx: Context, userId: string): Promise<Money & Standing> {
  const standing = await readStanding(ctx, userId);
  const held = await readHeld(ctx, userId);
  return {
    ...standing,
    held,
    buyingPower: shownBuyingPower(buyingPowerOf(standing.balance, held)),
    refundable: refundableOf({ ...standing, held }),
  };
}
