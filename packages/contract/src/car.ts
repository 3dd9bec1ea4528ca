import { CAR_STAGES, DOCUMENT_KINDS, PHOTO_GROUPS, TITLE_STATUSES } from "@car-auction/rules/cars";
import { z } from "zod";
import { id, moment } from "./base";
import { lotSchema } from "./lot";

export const locationEventSchema = z.object({
  id,
  carId: id,
  stage: z.enum(CAR_STAGES),
  place: z.string(),
  at: moment,
  note: z.string().nullable(),
});
export type LocationEvent = z.infer<typeof locationEventSchema>;

export const carSchema = z.object({
  id,
  userId: id,
  lotId: z.string(),
  vin: z.string().nullable(),
  name: z.string(),
  purchasePrice: z.int(),
  titleStatus: z.enum(TITLE_STATUSES),
  stage: z.enum(CAR_STAGES),
  stageAt: moment,
  /** The current location. */
  place: z.string(),
  photos: z.array(z.string()),
  documents: z.array(
    z.object({ id, name: z.string(), url: z.string(), kind: z.enum(DOCUMENT_KINDS) }),
  ),
  wonAt: moment,
  cancelledAt: moment.nullable(),
});
export type Car = z.infer<typeof carSchema>;

export const carDetailSchema = carSchema.extend({
  /** The lot as it was listed when it was won. */
  listing: lotSchema,
  /** In the order of the journey. Groups with no photos are left out. */
  photoGroups: z.array(z.object({ group: z.enum(PHOTO_GROUPS), photos: z.array(z.string()) })),
  /** Newest first. */
  events: z.array(locationEventSchema),
});
export type CarDetail = z.infer<typeof carDetailSchema>;
