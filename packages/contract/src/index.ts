import { accountStaffContract } from "./account";
import { bidsStaffContract } from "./bids-staff";
import { buyerContract } from "./buyer";
import { buyingPowerStaffContract } from "./buying-power";
import { calculatorStaffContract } from "./calculator";
import { carsStaffContract } from "./cars";
import { claimsStaffContract } from "./claims";
import { importsStaffContract } from "./imports";
import { lotsStaffContract } from "./lots";
import { mediaStaffContract } from "./media";
import { notificationsStaffContract } from "./notifications";
import { officeStaffContract } from "./office";
import { reportsStaffContract } from "./reports";
import { searchStaffContract } from "./search";
import { settingsStaffContract } from "./settings";
import { walletStaffContract } from "./wallet";
import { watchlistStaffContract } from "./watchlist";

const staffContract = {
  account: accountStaffContract,
  bids: bidsStaffContract,
  buyingPower: buyingPowerStaffContract,
  calculator: calculatorStaffContract,
  cars: carsStaffContract,
  claims: claimsStaffContract,
  imports: importsStaffContract,
  lots: lotsStaffContract,
  media: mediaStaffContract,
  notifications: notificationsStaffContract,
  office: officeStaffContract,
  reports: reportsStaffContract,
  search: searchStaffContract,
  settings: settingsStaffContract,
  wallet: walletStaffContract,
  watchlist: watchlistStaffContract,
};

export const contract = { ...buyerContract, staff: staffContract };
