import { FEE_PARTS, type Rates } from "@car-auction/rules/rates";
import { SOURCES, US_STATES, VEHICLE_TYPES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { dollars, moment, queryInt } from "./base";

export const MAX_FEE_BANDS = 600;
export const MAX_SHIPPING_RATES = US_STATES.length * (VEHICLE_TYPES.length + 1);

const figure = (max: number) => z.number("invalid").min(0, "notNegative").max(max, "tooLarge");
const whole = (max: number) => figure(max).int("rates.wholeNumber");
const percent = figure(100);
const freight = dollars.pipe(z.int().min(1, "rates.zero")).nullable();

export const feeBandSchema = z.object({
  source: z.enum(SOURCES, "rates.source"),
  part: z.enum(FEE_PARTS, "rates.part"),
  bidFrom: dollars,
  bidTo: dollars.nullable(),
  auctionFee: dollars,
  percent,
});

export const shippingRateSchema = z.object({
  usState: z.enum(US_STATES, "rates.state"),
  vehicleType: z.enum(VEHICLE_TYPES, "rates.vehicleType").nullable(),
  port: z.string().trim().max(60, "tooLong"),
  inland: freight,
  ocean: freight,
});

export const ratesSchema = z.object({
  fees: z.array(feeBandSchema).max(MAX_FEE_BANDS),
  shipping: z.array(shippingRateSchema).max(MAX_SHIPPING_RATES),
  terms: z.object({
    bufferPercent: percent,
    fastestWeeks: whole(52),
    slowestWeeks: whole(52),
    oceanExtra: z.record(
      z.enum(VEHICLE_TYPES),
      z.int("wholeDollars").min(-100_000, "tooLarge").max(100_000, "tooLarge"),
    ),
  }),
  customs: z.object({
    lowerExcisePerCc: figure(100),
    higherExcisePerCc: figure(100),
    lowerExciseUpToAge: whole(100),
    hybridDiscountPercent: percent,
    rightHandMultiplier: figure(100),
    rightHandElectricExcise: whole(1_000_000),
    dutyPerCc: figure(100),
    dutyPercentPerYear: percent,
    fixedFees: whole(1_000_000),
    oldestRegistrableYear: whole(2100),
  }),
  lari: z
    .object({
      perDollar: z.number("invalid").min(0.5, "rates.lari").max(20, "rates.lari"),
      asOf: z.iso.date("rates.day"),
    })
    .nullable(),
}) satisfies z.ZodType<Rates>;

export const rateVersionSchema = ratesSchema.extend({
  id: z.int(),
  publishedAt: moment,
  /** The shipping tariff is the demo's, not the operator's. */
  isSample: z.boolean(),
});
export type RateVersion = z.infer<typeof rateVersionSchema>;

export const versionId = queryInt.min(1).max(1_000_000_000);
