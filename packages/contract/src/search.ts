import { LIMITS } from "@car-auction/rules/limits";
import {
  DISTANCE_UNITS,
  FACETS,
  FILTER_NAMES,
  MAIN_FACETS,
  SORTS,
} from "@car-auction/rules/search";
import {
  DAMAGES,
  DRIVES,
  FUELS,
  SOURCES,
  TITLE_TYPES,
  US_STATES,
  VEHICLE_TYPES,
} from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { day, done, id, listOf, moment, pageQuery, queryInt, route, text } from "./base";
import { lotIdSchema, lotSchema } from "./lot";

const MOST_VALUES = 100;

/** An empty parameter, as a form sends for a blank field, is one that was not given. */
function optional<Schema extends z.ZodType>(schema: Schema) {
  return z
    .preprocess((given: z.input<Schema>) => (given === "" ? undefined : given), schema.optional())
    .optional();
}

/** One value, or several: repeated (`make=Kia&make=BMW`) or joined (`make=Kia,BMW`). */
function several<Value extends z.ZodType>(value: Value, tidy = (typed: string): string => typed) {
  const split = (given: string | string[]): string[] =>
    String(given)
      .split(",")
      .map((typed) => tidy(typed.trim()))
      .filter(Boolean);
  return z
    .union([z.string(), z.array(z.string())])
    .transform((given): unknown => split(given))
    .pipe(z.array(value).max(MOST_VALUES, "tooLong"))
    .optional();
}

const upper = (typed: string): string => typed.toUpperCase();
const lower = (typed: string): string => typed.toLowerCase();
const upTo = (most: number) => optional(queryInt.min(0, "notNegative").max(most, "tooLarge"));
const flag = optional(z.union([z.boolean(), z.stringbool()]));
const dayOrMoment = optional(z.union([day, z.iso.datetime({ offset: true })], "date"));

const criteria = {
  query: z.string().max(LIMITS.queryLength, "queryTooLong").optional(),
  source: several(z.enum(SOURCES), upper),
  make: several(z.string().max(80)),
  model: several(z.string().max(80)),
  damage: several(z.enum(DAMAGES), lower),
  titleType: several(z.enum(TITLE_TYPES), lower),
  usState: several(z.enum(US_STATES), upper),
  vehicleType: several(z.enum(VEHICLE_TYPES), lower),
  fuel: several(z.enum(FUELS), lower),
  drive: several(z.enum(DRIVES), lower),
  yearFrom: upTo(9999),
  yearTo: upTo(9999),
  odometerMax: upTo(10_000_000),
  /** Of `odometerMax`; miles unless stated. */
  odometerUnit: optional(z.enum(DISTANCE_UNITS)),
  /** A day in `timeZone`, or an exact time. */
  saleFrom: dayOrMoment,
  saleTo: dayOrMoment,
  bidFrom: upTo(LIMITS.dollars),
  bidTo: upTo(LIMITS.dollars),
  deliveredFrom: upTo(LIMITS.dollars),
  deliveredTo: upTo(LIMITS.dollars),
  /** The delivered price's range includes customs. */
  withCustoms: flag,
  /** Cubic centimetres. */
  engineFrom: upTo(100_000),
  engineTo: upTo(100_000),
  runsAndDrives: flag,
  hasKeys: flag,
  lowExcise: flag,
  registrable: flag,
  exportable: flag,
};

/** An IANA name; Asia/Tbilisi unless stated. */
const timeZone = optional(z.string().max(64));

const filtersSchema = z.object({
  ...criteria,
  timeZone,
  /** Only lots on which a max bid of this amount is high enough to place. */
  maxBid: upTo(Number.MAX_SAFE_INTEGER),
});
export type LotFilters = z.infer<typeof filtersSchema>;

/** A search as the app keeps it: in its address, and when saved. */
export const searchSchema = z.object({
  ...criteria,
  withinMaxBid: flag,
  sort: optional(z.enum(SORTS)),
});
export type Search = z.infer<typeof searchSchema>;

export const pageRequestSchema = filtersSchema.extend({
  sort: optional(z.enum(SORTS)),
  page: optional(pageQuery.shape.page).transform((page) => page ?? 1),
  /** The last page's `nextCursor`, in place of `page`: it holds the order still as prices move. */
  cursor: optional(z.string().max(200)),
});
export type PageRequest = z.infer<typeof pageRequestSchema>;

const understoodSchema = z.object({
  kind: z.enum(["name", "year", "vin", "lotNumber", "fuel", "vehicleType", "unknown"]),
  /** A make, model or trim; `2019–2021`; a vocabulary's code; or the unknown word itself. */
  value: z.string(),
});
export type Understood = z.infer<typeof understoodSchema>;

const wayOutSchema = z.object({
  drop: z.enum(FILTER_NAMES),
  /** With `drop: "query"`: the part of the text to keep. */
  keep: z.string().optional(),
  total: z.int(),
});
export type WayOut = z.infer<typeof wayOutSchema>;

const foundLotSchema = lotSchema.extend({
  /** At the lowest allowed bid. Null without a shipping rate. */
  delivered: z.int().nullable(),
  withCustoms: z.int().nullable(),
});
export type FoundLot = z.infer<typeof foundLotSchema>;

/** Lots by value. Each facet's counts ignore its own filter. */
const counts = z.record(z.string(), z.int());
export type Counts = z.infer<typeof counts>;

const resultsSchema = z.object({
  items: z.array(foundLotSchema),
  total: z.int(),
  facets: z.record(z.enum(MAIN_FACETS), counts),
  nextCursor: z.string().nullable(),
  understood: z.array(understoodSchema),
  /** When nothing matches: the filters whose removal finds lots, the best first. */
  waysOut: z.array(wayOutSchema),
});
export type SearchResults = z.infer<typeof resultsSchema>;

const suggestionSchema = z.object({ query: z.string(), total: z.int() });
export type Suggestion = z.infer<typeof suggestionSchema>;

const savedSearchSchema = z.object({
  id,
  name: z.string(),
  search: searchSchema,
  alerts: z.boolean(),
  createdAt: moment,
});
export type SavedSearch = z.infer<typeof savedSearchSchema>;

export const SAVED_NAME_LENGTH = 80;
export const savedSearchForm = z.object({ name: text(SAVED_NAME_LENGTH) });

export const searchContract = {
  lots: route("GET", "/lots", "Search lots, 30 a page")
    .input(pageRequestSchema)
    .output(resultsSchema),
  counts: route("GET", "/search/counts", "How many lots match, by every facet")
    .input(filtersSchema)
    .output(z.object({ total: z.int(), facets: z.record(z.enum(FACETS), counts) })),
  suggestions: route("GET", "/search/suggestions", "Makes and models that complete a query")
    .input(filtersSchema)
    .output(listOf(suggestionSchema)),
  similar: route("GET", "/lots/{id}/similar", "Open lots that are most like one")
    .input(z.object({ id: lotIdSchema }))
    .output(listOf(foundLotSchema)),
  saved: route("GET", "/saved-searches", "Saved searches, newest first, with their matches").output(
    listOf(savedSearchSchema.extend({ total: z.int() })),
  ),
  save: route("POST", "/saved-searches", "Save a search; saving it again renames it")
    .input(savedSearchForm.extend({ search: searchSchema, timeZone }))
    .output(savedSearchSchema),
  setAlerts: route("PATCH", "/saved-searches/{id}", "Turn a saved search's alerts on or off")
    .input(z.object({ id, alerts: z.boolean() }))
    .output(savedSearchSchema),
  forget: route("DELETE", "/saved-searches/{id}", "Delete a saved search")
    .input(z.object({ id }))
    .output(done),
};

export const searchStaffContract = {};

export const searchErrors = {
  BAD_CURSOR: 400,
  SEARCH_IS_EMPTY: 400,
  TOO_MANY_SAVED_SEARCHES: 409,
} as const;
