import type { Area } from "../platform/area";
import { api } from "../platform/rpc";
import { accountArea } from "./account";
import { bidsArea } from "./bids";
import { buyingPowerArea } from "./buying-power";
import { calculatorArea } from "./calculator";
import { carsArea } from "./cars";
import { claimsArea } from "./claims";
import { importsArea } from "./imports";
import { lotsArea } from "./lots";
import { mediaArea } from "./media";
import { notificationsArea } from "./notifications";
import { officeArea } from "./office";
import { reportsArea } from "./reports";
import { searchArea } from "./search";
import { settingsArea } from "./settings";
import { systemArea } from "./system";
import { walletArea } from "./wallet";
import { watchlistArea } from "./watchlist";

/** In the order in which they start and seed the demo: later areas may use earlier ones. */
export const areas: Area[] = [
  systemArea,
  accountArea,
  settingsArea,
  notificationsArea,
  mediaArea,
  calculatorArea,
  lotsArea,
  importsArea,
  searchArea,
  walletArea,
  bidsArea,
  buyingPowerArea,
  carsArea,
  reportsArea,
  watchlistArea,
  claimsArea,
  officeArea,
];

export const router = api.router({
  account: accountArea.routes,
  bids: bidsArea.routes,
  buyingPower: buyingPowerArea.routes,
  calculator: calculatorArea.routes,
  cars: carsArea.routes,
  claims: claimsArea.routes,
  imports: importsArea.routes,
  lots: lotsArea.routes,
  media: mediaArea.routes,
  notifications: notificationsArea.routes,
  office: officeArea.routes,
  reports: reportsArea.routes,
  search: searchArea.routes,
  settings: settingsArea.routes,
  wallet: walletArea.routes,
  watchlist: watchlistArea.routes,
  system: systemArea.routes,
  staff: {
    account: accountArea.staffRoutes,
    bids: bidsArea.staffRoutes,
    buyingPower: buyingPowerArea.staffRoutes,
    calculator: calculatorArea.staffRoutes,
    cars: carsArea.staffRoutes,
    claims: claimsArea.staffRoutes,
    imports: importsArea.staffRoutes,
    lots: lotsArea.staffRoutes,
    media: mediaArea.staffRoutes,
    notifications: notificationsArea.staffRoutes,
    office: officeArea.staffRoutes,
    reports: reportsArea.staffRoutes,
    search: searchArea.staffRoutes,
    settings: settingsArea.staffRoutes,
    wallet: walletArea.staffRoutes,
    watchlist: watchlistArea.staffRoutes,
  },
});
