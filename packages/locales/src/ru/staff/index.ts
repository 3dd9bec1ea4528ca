import account from "./account";
import bids from "./bids";
import buyingPower from "./buying-power";
import calculator from "./calculator";
import cars from "./cars";
import claims from "./claims";
import common from "./common";
import imports from "./imports";
import lots from "./lots";
import media from "./media";
import notifications from "./notifications";
import office from "./office";
import reports from "./reports";
import search from "./search";
import settings from "./settings";
import wallet from "./wallet";
import watchlist from "./watchlist";

export default {
  account,
  bids,
  buyingPower,
  calculator,
  cars,
  claims,
  common,
  imports,
  lots,
  media,
  notifications,
  office,
  reports,
  search,
  settings,
  wallet,
  watchlist,
};
