import { accountContract } from "./account";
import { bidsContract } from "./bids";
import { buyingPowerContract } from "./buying-power";
import { calculatorContract } from "./calculator";
import { carsContract } from "./cars";
import { claimsContract } from "./claims";
import { importsContract } from "./imports";
import { lotsContract } from "./lots";
import { mediaContract } from "./media";
import { notificationsContract } from "./notifications";
import { officeContract } from "./office";
import { reportsContract } from "./reports";
import { searchContract } from "./search";
import { settingsContract } from "./settings";
import { systemContract } from "./system";
import { walletContract } from "./wallet";
import { watchlistContract } from "./watchlist";

export const buyerContract = {
  account: accountContract,
  bids: bidsContract,
  buyingPower: buyingPowerContract,
  calculator: calculatorContract,
  cars: carsContract,
  claims: claimsContract,
  imports: importsContract,
  lots: lotsContract,
  media: mediaContract,
  notifications: notificationsContract,
  office: officeContract,
  reports: reportsContract,
  search: searchContract,
  settings: settingsContract,
  wallet: walletContract,
  watchlist: watchlistContract,
  system: systemContract,
};

/** A top-level part of the contract: the unit in which apps refresh their data. */
export type AreaName = keyof typeof buyerContract;
