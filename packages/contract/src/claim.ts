import { CAR_STAGES } from "@car-auction/rules/cars";
import {
  CLAIM_LIMITS,
  CLAIM_STATUSES,
  CLAIM_TYPES,
  DAMAGE_AREAS,
  MISSING_ITEMS,
} from "@car-auction/rules/claims";
import { LIMITS } from "@car-auction/rules/limits";
import { LANGUAGES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { typedAmount } from "./amount-field";
import { id, moment, positiveDollars, text } from "./base";
import { carDetailSchema, locationEventSchema } from "./car";
import { uploadUrl } from "./media";

export const messageText = text(LIMITS.messageLength);
export const optionalMessageText = z
  .string()
  .trim()
  .max(LIMITS.messageLength, "tooLong")
  .default("");

// The limit of ten has an error code of its own, so the schema only bounds the list.
const attachedPhotos = z.array(uploadUrl).max(CLAIM_LIMITS.photos, "tooLarge").default([]);

export const newClaimSchema = z.object({
  carId: z.uuid("claimCar"),
  type: z.enum(CLAIM_TYPES, "claimType"),
  description: messageText,
  photos: attachedPhotos,
  /** For damage. */
  areas: z.array(z.enum(DAMAGE_AREAS)).max(DAMAGE_AREAS.length).default([]),
  /** For a missing item. */
  missingItems: z.array(z.enum(MISSING_ITEMS)).max(MISSING_ITEMS.length).default([]),
  amount: positiveDollars.nullish(),
  /** Made with the draft. Sent again for the same car, it answers with the claim already filed. */
  clientId: id.optional(),
});
export type NewClaim = z.infer<typeof newClaimSchema>;

/** An amount field that may stay empty. */
export const optionalTypedAmount = z
  .string()
  .transform((typed) => typed.trim() || null)
  .pipe(typedAmount.pipe(positiveDollars).nullable());

export const newMessageSchema = z.object({
  id,
  text: optionalMessageText,
  photos: attachedPhotos,
  /** Made by the sender. A second message with it in the same claim answers with the first. */
  clientId: id.optional(),
});
export type NewMessage = z.infer<typeof newMessageSchema>;

export const exportRequestSchema = z.object({ id, language: z.enum(LANGUAGES).default("en") });

export const claimMessageSchema = z.object({
  /** Its place in the thread, from 1. The first is the description. */
  position: z.int(),
  clientId: id.nullable(),
  from: z.enum(["user", "staff"]),
  text: z.string(),
  photos: z.array(z.string()),
  /** The status that the claim moved to with this entry. */
  status: z.enum(CLAIM_STATUSES).nullable(),
  credit: z.int().nullable(),
  at: moment,
});
export type ClaimMessage = z.infer<typeof claimMessageSchema>;

/** How the journey stood when a delay was claimed. */
const delayEvidenceSchema = z.object({
  stage: z.enum(CAR_STAGES),
  daysInStage: z.int(),
  events: z.array(locationEventSchema),
});
export type DelayEvidence = z.infer<typeof delayEvidenceSchema>;

export const claimSummarySchema = z.object({
  id,
  number: z.string(),
  userId: id,
  carId: id,
  carName: z.string(),
  type: z.enum(CLAIM_TYPES),
  status: z.enum(CLAIM_STATUSES),
  description: z.string(),
  amount: z.int().nullable(),
  credit: z.int().nullable(),
  /** Entries from staff that the buyer has not seen. */
  unread: z.int(),
  /** Set while the buyer is waiting for staff. */
  replyDueAt: moment.nullable(),
  reopenUntil: moment.nullable(),
  createdAt: moment,
  updatedAt: moment,
});
export type ClaimSummary = z.infer<typeof claimSummarySchema>;

export const claimSchema = claimSummarySchema.extend({
  photos: z.array(z.string()),
  areas: z.array(z.enum(DAMAGE_AREAS)),
  missingItems: z.array(z.enum(MISSING_ITEMS)),
  delay: delayEvidenceSchema.nullable(),
  car: carDetailSchema,
  /** The whole thread, oldest first. */
  messages: z.array(claimMessageSchema),
  /** The last position that the buyer has seen. */
  readThrough: z.int(),
});
export type Claim = z.infer<typeof claimSchema>;
