import { accountErrors } from "./account";
import { commonErrors } from "./base";
import { bidsErrors } from "./bids";
import { buyingPowerErrors } from "./buying-power";
import { calculatorErrors } from "./calculator";
import { carsErrors } from "./cars";
import { claimsErrors } from "./claims";
import { importsErrors } from "./imports";
import { lotsErrors } from "./lots";
import { mediaErrors } from "./media";
import { notificationsErrors } from "./notifications";
import { officeErrors } from "./office";
import { reportsErrors } from "./reports";
import { searchErrors } from "./search";
import { settingsErrors } from "./settings";
import { walletErrors } from "./wallet";
import { watchlistErrors } from "./watchlist";

export const ERROR_STATUSES = {
  ...commonErrors,
  ...accountErrors,
  ...bidsErrors,
  ...buyingPowerErrors,
  ...calculatorErrors,
  ...carsErrors,
  ...claimsErrors,
  ...importsErrors,
  ...lotsErrors,
  ...mediaErrors,
  ...notificationsErrors,
  ...officeErrors,
  ...reportsErrors,
  ...searchErrors,
  ...settingsErrors,
  ...walletErrors,
  ...watchlistErrors,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUSES;
