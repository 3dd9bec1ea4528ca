import { z } from "zod";
import { day, listOf, route } from "./base";
import { lotIdSchema, lotSchema } from "./lot";

export const RECALL_PARTS = [
  "airBags",
  "seatBelts",
  "brakes",
  "steering",
  "suspension",
  "engine",
  "fuelSystem",
  "powerTrain",
  "electrical",
  "lighting",
  "visibility",
  "camera",
  "seats",
  "tyres",
  "body",
  "driverAids",
  "other",
] as const;
export type RecallPart = (typeof RECALL_PARTS)[number];

export const recallSchema = z.object({
  campaign: z.string(),
  /** NHTSA's own words, in English, as is the summary. `part` is the translatable form. */
  component: z.string(),
  part: z.enum(RECALL_PARTS),
  summary: z.string(),
  reportedOn: day.nullable(),
  isSample: z.boolean(),
});
export type Recall = z.infer<typeof recallSchema>;

const oneLot = z.object({ id: lotIdSchema });

export const lotsContract = {
  get: route("GET", "/lots/{id}", "One lot").input(oneLot).output(lotSchema),
  photos: route("GET", "/lots/{id}/photos", "Paths of all the auction's photos")
    .input(oneLot)
    .output(listOf(z.string())),
  recalls: route(
    "GET",
    "/lots/{id}/recalls",
    "Known recalls for the model; empty does not mean none",
  )
    .input(oneLot)
    .output(listOf(recallSchema)),
};

export const lotsStaffContract = {};

export const lotsErrors = { LOT_NOT_FOUND: 404 } as const;
