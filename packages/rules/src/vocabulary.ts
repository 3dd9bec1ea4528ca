/** One vocabulary for both auctions, so one filter finds both. */

export const SOURCES = ["A", "B"] as const;
export type Source = (typeof SOURCES)[number];
export const SOURCE_NAMES: Record<Source, string> = { A: "Copart", B: "IAA" };

export const VEHICLE_TYPES = ["sedan", "suv", "pickup", "van", "motorcycle"] as const;
export type VehicleType = (typeof VEHICLE_TYPES)[number];

export const FUELS = ["petrol", "diesel", "hybrid", "electric", "other"] as const;
export type Fuel = (typeof FUELS)[number];

export const DRIVES = ["front", "rear", "all"] as const;
export type Drive = (typeof DRIVES)[number];

export const TRANSMISSIONS = ["automatic", "manual"] as const;
export type Transmission = (typeof TRANSMISSIONS)[number];

export const RUN_CONDITIONS = ["runs_and_drives", "starts", "unstated"] as const;
export type RunCondition = (typeof RUN_CONDITIONS)[number];

export const ODOMETER_BRANDS = ["actual", "not_actual", "exempt", "over_limit", "unknown"] as const;
export type OdometerBrand = (typeof ODOMETER_BRANDS)[number];

export const SALE_TERMS = ["pure", "minimum_bid", "approval"] as const;
export type SaleTerms = (typeof SALE_TERMS)[number];

/** `unlisted` left the auction's file, which does not mean sold; `closed` has a recorded result. */
export const LOT_STATUSES = ["listed", "unlisted", "withdrawn", "closed"] as const;
export type LotStatus = (typeof LOT_STATUSES)[number];

export const TITLE_TYPES = [
  "clean",
  "salvage",
  "rebuilt",
  "non_repairable",
  "bill_of_sale",
  "other",
] as const;
export type TitleType = (typeof TITLE_TYPES)[number];

export const TITLE_FLAGS = ["trade_only", "history", "flood", "fire"] as const;
export type TitleFlag = (typeof TITLE_FLAGS)[number];

export const DAMAGES = [
  "front",
  "rear",
  "front_and_rear",
  "side",
  "minor",
  "wear",
  "mechanical",
  "electrical",
  "hail",
  "storm",
  "all_over",
  "undercarriage",
  "flood",
  "rollover",
  "vandalism",
  "theft",
  "burn",
  "burn_engine",
  "burn_interior",
  "roof",
  "stripped",
  "frame",
  "biohazard",
  "damage_history",
  "partial_repair",
  "rejected_repair",
  "vin_altered",
  "vin_replaced",
  "repossession",
  "none",
  "unknown",
] as const;
export type Damage = (typeof DAMAGES)[number];

export const COLORS = [
  "white",
  "black",
  "silver",
  "gray",
  "blue",
  "red",
  "green",
  "brown",
  "beige",
  "gold",
  "orange",
  "yellow",
  "purple",
  "other",
] as const;
export type Color = (typeof COLORS)[number];

export const US_STATES = [
  "AK",
  "AL",
  "AR",
  "AZ",
  "CA",
  "CO",
  "CT",
  "DC",
  "DE",
  "FL",
  "GA",
  "HI",
  "IA",
  "ID",
  "IL",
  "IN",
  "KS",
  "KY",
  "LA",
  "MA",
  "MD",
  "ME",
  "MI",
  "MN",
  "MO",
  "MS",
  "MT",
  "NC",
  "ND",
  "NE",
  "NH",
  "NJ",
  "NM",
  "NV",
  "NY",
  "OH",
  "OK",
  "OR",
  "PA",
  "RI",
  "SC",
  "SD",
  "TN",
  "TX",
  "UT",
  "VA",
  "VT",
  "WA",
  "WI",
  "WV",
  "WY",
] as const;
export type UsState = (typeof US_STATES)[number];

export const LANGUAGES = ["ka", "en", "ru"] as const;
export type Language = (typeof LANGUAGES)[number];
