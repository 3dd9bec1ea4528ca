import { CLAIM_STATUSES, CLAIM_TYPES } from "@car-auction/rules/claims";
import { LIMITS } from "@car-auction/rules/limits";
import { LANGUAGES } from "@car-auction/rules/vocabulary";
import { z } from "zod";
import { done, id, listOf, moment, pageOf, pageQuery, positiveDollars, route } from "./base";
import { ownerSchema } from "./cars-staff";
import {
  claimMessageSchema,
  claimSchema,
  claimSummarySchema,
  exportRequestSchema,
  messageText,
  newMessageSchema,
  optionalMessageText,
} from "./claim";
import { linkSchema } from "./media";

/** `active` is open or in review; `overdue` is past the time when a reply was due. */
export const CLAIM_VIEWS = ["active", "overdue", ...CLAIM_STATUSES, "all"] as const;
export type ClaimView = (typeof CLAIM_VIEWS)[number];

const queueQuery = pageQuery.extend({
  view: z.enum(CLAIM_VIEWS).default("active"),
  type: z.enum(CLAIM_TYPES).optional(),
  assignee: z.union([id, z.literal("none")]).optional(),
  buyerId: id.optional(),
  query: z.string().trim().max(LIMITS.queryLength, "tooLong").optional(),
});
export type ClaimQueueQuery = z.infer<typeof queueQuery>;

const handling = {
  buyer: ownerSchema.extend({ language: z.enum(LANGUAGES) }),
  assigneeId: id.nullable(),
  waitingSince: moment.nullable(),
  overdue: z.boolean(),
};

const queuedClaimSchema = claimSummarySchema.extend(handling);
export type QueuedClaim = z.infer<typeof queuedClaimSchema>;

const staffClaimSchema = claimSchema.extend({
  ...handling,
  notes: z.array(z.object({ id, author: z.string(), text: z.string(), at: moment })),
});
export type StaffClaim = z.infer<typeof staffClaimSchema>;

export const resolutionSchema = z.object({
  text: optionalMessageText,
  /** Dollars added to the buyer's deposit. Needs the finance role. */
  credit: positiveDollars.nullish(),
});

export const claimsStaffContract = {
  list: route("GET", "/staff/claims", "The queue, longest waiting first")
    .input(queueQuery)
    .output(pageOf(queuedClaimSchema)),
  assignees: route("GET", "/staff/claims/assignees", "Who can take a claim").output(
    listOf(ownerSchema),
  ),
  get: route("GET", "/staff/claims/{id}", "One claim, with its internal notes")
    .input(z.object({ id }))
    .output(staffClaimSchema),
  reply: route("POST", "/staff/claims/{id}/messages", "Answer the buyer")
    .input(newMessageSchema)
    .output(claimMessageSchema),
  review: route("POST", "/staff/claims/{id}/review", "Take an open claim into review")
    .input(z.object({ id }))
    .output(claimSummarySchema),
  resolve: route("POST", "/staff/claims/{id}/resolve", "Resolve, with or without a credit")
    .input(resolutionSchema.extend({ id }))
    .output(claimSummarySchema),
  reject: route("POST", "/staff/claims/{id}/reject", "Reject, with the reason")
    .input(z.object({ id, reason: messageText }))
    .output(claimSummarySchema),
  assign: route("PUT", "/staff/claims/{id}/assignee", "Assign to a member of staff, or to nobody")
    .input(z.object({ id, assigneeId: id.nullable() }))
    .output(done),
  addNote: route("POST", "/staff/claims/{id}/notes", "Add a note that the buyer never sees")
    .input(z.object({ id, text: messageText }))
    .output(done),
  exportLink: route("GET", "/staff/claims/{id}/export", "A short-lived URL of the claim as a PDF")
    .input(exportRequestSchema)
    .output(linkSchema),
};
