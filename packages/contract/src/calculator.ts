import { STEERINGS } from "@car-auction/rules/customs";
import { LINE_KEYS } from "@car-auction/rules/pricing";
import { FUELS, SOURCES, US_STATES, VEHICLE_TYPES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { day, dollars, done, id, listOf, moment, queryInt, route, text } from "./base";
import { lotIdSchema } from "./lot";
import { rateVersionSchema, versionId } from "./rates";

export { calculatorStaffContract } from "./calculator-staff";

export const MAX_SAVED_QUOTES = 50;

export const quoteName = text(80);
export const modelYear = z.int("modelYear").min(1900, "modelYear").max(2100, "modelYear");
export const engineSize = z.int("engineSize").min(50, "engineSize").max(20_000, "engineSize");

export const shipmentSchema = z.object({
  source: z.enum(SOURCES),
  vehicleType: z.enum(VEHICLE_TYPES),
  usState: z.enum(US_STATES),
});

const quotedCarSchema = shipmentSchema.extend({
  year: modelYear.nullable().default(null),
  engineCc: engineSize.nullable().default(null),
  fuel: z.enum(FUELS).nullable().default(null),
  steering: z.enum(STEERINGS).default("left"),
  passengerVan: z.boolean().default(false),
  saleAt: moment.nullable().default(null),
});
export type QuotedCarInput = z.infer<typeof quotedCarSchema>;

const quoteToSave = z.object({
  name: quoteName,
  lotId: lotIdSchema.nullable().default(null),
  bid: dollars,
  car: quotedCarSchema,
});

const savedQuoteSchema = quoteToSave.extend({
  id,
  /** The total on the day of saving. The app shows today's beside it. */
  savedTotal: z.int(),
  createdAt: moment,
});
export type SavedQuote = z.infer<typeof savedQuoteSchema>;

export const quoteLineSchema = z.object({ key: z.enum(LINE_KEYS), amount: z.int() });

const customsSchema = z.object({
  exciseGel: z.int(),
  dutyGel: z.int(),
  feesGel: z.int(),
  totalUsd: z.int(),
});

export const calculatorContract = {
  rates: route("GET", "/calculator/rates", "The current version of the rates", {
    public: true,
  }).output(rateVersionSchema),
  rateVersion: route("GET", "/calculator/rates/{id}", "The version that a bid was placed under")
    .input(z.object({ id: versionId }))
    .output(rateVersionSchema),
  quote: route("GET", "/calculator/quote", "The price delivered to Tbilisi", { public: true })
    .input(
      shipmentSchema.extend({
        bid: z.string().trim().min(1, "required").or(z.number()).transform(Number).pipe(dollars),
        year: queryInt.pipe(modelYear).optional(),
        engineCc: queryInt.pipe(engineSize.or(z.literal(0))).optional(),
        fuel: z.enum(FUELS).optional(),
        steering: z.enum(STEERINGS).optional(),
        passengerVan: z.stringbool().or(z.boolean()).optional(),
        arrival: day.optional(),
      }),
    )
    .output(
      z.object({
        lines: z.array(quoteLineSchema),
        total: z.int(),
        customs: customsSchema.nullable(),
        /** The figure on the other side of the age limit, for a car at its edge. */
        customsAtEdge: customsSchema.nullable(),
        tooOldToRegister: z.boolean(),
        rateVersionId: z.int(),
      }),
    ),
  saved: route("GET", "/calculator/saved", "Saved quotes, newest first").output(
    listOf(savedQuoteSchema),
  ),
  save: route("POST", "/calculator/saved", "Save a quote")
    .input(quoteToSave)
    .output(savedQuoteSchema),
  remove: route("DELETE", "/calculator/saved/{id}", "Remove a saved quote")
    .input(z.object({ id }))
    .output(done),
};

export const calculatorErrors = {
  NO_QUOTE: 422,
  TOO_MANY_QUOTES: 409,
  RATES_CHANGED: 409,
  RATES_INVALID: 400,
  RATES_OUTDATED: 409,
  RATES_UNCHANGED: 409,
  RATE_SHEET_REFUSED: 400,
} as const;
