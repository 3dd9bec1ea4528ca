export const IMPORT_ORIGINS = ["upload", "command", "feed"] as const;
export type ImportOrigin = (typeof IMPORT_ORIGINS)[number];

export const IMPORT_STATUSES = ["held", "publishing", "done", "failed", "discarded"] as const;
export type ImportStatus = (typeof IMPORT_STATUSES)[number];

/** Why a full listing waits for staff. */
export const HOLD_REASONS = ["smaller", "older"] as const;
export type HoldReason = (typeof HOLD_REASONS)[number];

export const SKIP_CODES = [
  "vehicleType",
  "country",
  "state",
  "malformed",
  "lotNumber",
  "duplicate",
  "otherSource",
  "year",
  "make",
  "saleDate",
  "saleTime",
  "timeZone",
  "price",
  "odometer",
  "outdated",
  "numberTaken",
] as const;
export type SkipCode = (typeof SKIP_CODES)[number];

export const importsContract = {};

export const importsStaffContract = {};

export const importsErrors = {
  TABLE_EMPTY: 400,
  TABLE_UNREADABLE: 400,
  TABLE_IS_WEB_PAGE: 400,
  TABLE_NO_HEADER: 400,
  TABLE_MISSING_COLUMNS: 400,
  TABLE_CUT_SHORT: 400,
  TABLE_ROW_MALFORMED: 400,
  TABLE_TOO_LONG: 413,
  IMPORT_NO_FILE: 400,
  IMPORT_NO_SOURCE: 400,
  IMPORT_WRONG_SOURCE: 400,
  IMPORT_AMBIGUOUS_DATE: 400,
  IMPORT_TOO_MANY_SKIPPED: 400,
  IMPORT_TRANSFER_BROKE: 400,
  IMPORT_TOO_LARGE: 413,
  IMPORT_FAR_SMALLER: 409,
  IMPORT_OLDER: 409,
  IMPORT_NOT_HELD: 409,
  IMPORT_FEED_REFUSED: 502,
  IMPORT_FEED_UNREACHABLE: 502,
  IMPORT_INTERRUPTED: 503,
  IMPORT_STOPPED: 500,
} as const;
