import {
  CHECK_STATES,
  CHECKED_SOURCES,
  FINDING_KINDS,
  SEVERITIES,
  TITLE_BRANDS,
  VERDICTS,
  VIN_COUNTRIES,
} from "@car-auction/rules/history";
import {
  DAMAGES,
  ODOMETER_BRANDS,
  SOURCES,
  TITLE_FLAGS,
  TITLE_TYPES,
} from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { day, moment } from "./base";
import { lotSchema } from "./lot";
import { recallSchema } from "./lots";

const factSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("odometer"), miles: z.int() }),
  z.object({ type: z.literal("odometerBrand"), brand: z.enum(ODOMETER_BRANDS) }),
  z.object({ type: z.literal("title"), title: z.enum(TITLE_TYPES) }),
  z.object({ type: z.literal("titleFlag"), flag: z.enum(TITLE_FLAGS) }),
  z.object({ type: z.literal("titleBrand"), brand: z.enum(TITLE_BRANDS) }),
  z.object({ type: z.literal("damage"), damages: z.array(z.enum(DAMAGES)) }),
  z.object({ type: z.literal("year"), year: z.int() }),
  z.object({ type: z.literal("make"), makes: z.array(z.string()) }),
  z.object({ type: z.literal("accidents"), count: z.int() }),
]);

export const findingLabelSchema = z.object({
  kind: z.enum(FINDING_KINDS),
  severity: z.enum(SEVERITIES),
});
export type FindingLabel = z.infer<typeof findingLabelSchema>;

const findingSchema = findingLabelSchema.extend({
  evidence: z.array(
    z.object({
      source: z.enum([...SOURCES, "provider", "vin"]),
      lotNumber: z.string().nullable(),
      at: z.union([moment, day]).nullable(),
      fact: factSchema,
    }),
  ),
});

const appearanceSchema = lotSchema
  .pick({
    source: true,
    lotNumber: true,
    year: true,
    make: true,
    model: true,
    saleAt: true,
    status: true,
    odometer: true,
    odometerBrand: true,
    damage: true,
    secondaryDamage: true,
    titleType: true,
    titleFlags: true,
    usState: true,
    photos: true,
    isSample: true,
  })
  .extend({
    lotId: z.string(),
    /** `saleAt`, or else when the listing was first seen. */
    at: moment,
    /** Null when no bid was ever seen. It is not a sale price. */
    lastBid: z.int().nullable(),
  });
export type Appearance = z.infer<typeof appearanceSchema>;

export const vinFactsSchema = z.object({
  makes: z.array(z.string()),
  country: z.enum(VIN_COUNTRIES).nullable(),
  modelYear: z.int().nullable(),
  checkDigitValid: z.boolean(),
});

export const providerSchema = z.object({
  name: z.string().nullable(),
  obtainedAt: moment,
  /** 0 when staff entered facts with no PDF. */
  pages: z.int(),
  facts: z
    .object({
      titleBrands: z.array(z.enum(TITLE_BRANDS)),
      accidents: z.int().nullable(),
      owners: z.int().nullable(),
      odometerReadings: z.array(z.object({ date: day, miles: z.int() })),
    })
    .nullable(),
});
export type Provider = z.infer<typeof providerSchema>;

export const headlineSchema = z.object({
  /** Such as `2019 Toyota RAV4`; only what the VIN says when it was never listed. */
  car: z.string().nullable(),
  photo: z.string().nullable(),
  verdict: z.enum(VERDICTS),
  worstFinding: findingLabelSchema.nullable(),
});
export type Headline = z.infer<typeof headlineSchema>;

export const historySchema = z.object({
  checkedAt: moment,
  /** Worst first. */
  findings: z.array(findingSchema),
  /** Oldest first. */
  appearances: z.array(appearanceSchema),
  vinFacts: vinFactsSchema,
  recalls: z.array(recallSchema),
  provider: providerSchema.nullable(),
  sources: z.array(
    z.object({
      source: z.enum(CHECKED_SOURCES),
      state: z.enum(CHECK_STATES),
      at: moment.nullable(),
    }),
  ),
});
export type History = z.infer<typeof historySchema>;
