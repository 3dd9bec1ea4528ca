import { z } from "zod";
import { done, id, pageOf, pageQuery, route } from "./base";
import {
  claimMessageSchema,
  claimSchema,
  claimSummarySchema,
  exportRequestSchema,
  messageText,
  newClaimSchema,
  newMessageSchema,
} from "./claim";
import { linkSchema } from "./media";

export { claimsStaffContract } from "./claims-staff";

export const claimsContract = {
  list: route("GET", "/claims", "Claims, the latest activity first")
    .input(pageQuery.extend({ carId: id.optional() }))
    .output(pageOf(claimSummarySchema)),
  unread: route("GET", "/claims/unread", "How many entries from staff are unread").output(
    z.object({ count: z.int() }),
  ),
  create: route("POST", "/claims", "File a claim").input(newClaimSchema).output(claimSchema),
  get: route("GET", "/claims/{id}", "One claim, with its evidence and thread")
    .input(z.object({ id }))
    .output(claimSchema),
  send: route("POST", "/claims/{id}/messages", "Write to staff")
    .input(newMessageSchema)
    .output(claimMessageSchema),
  markRead: route("POST", "/claims/{id}/read", "Mark the thread read up to a position")
    .input(z.object({ id, position: z.int().min(0) }))
    .output(done),
  reopen: route("POST", "/claims/{id}/reopen", "Reopen a closed claim, once within 14 days")
    .input(z.object({ id, text: messageText }))
    .output(claimSummarySchema),
  exportLink: route("GET", "/claims/{id}/export", "A short-lived URL of the claim as a PDF")
    .input(exportRequestSchema)
    .output(linkSchema),
};

export const claimsErrors = {
  TOO_MANY_PHOTOS: 400,
  MESSAGE_EMPTY: 400,
  CLAIM_CLOSED: 409,
  CLAIM_NOT_CLOSED: 409,
  CLAIM_REOPENED_BEFORE: 409,
  CLAIM_REOPEN_TOO_LATE: 409,
  CLAIM_ALREADY_CREDITED: 409,
  CLAIM_THREAD_FULL: 409,
  CLAIM_PHOTOS_FULL: 409,
  CLAIM_NOTES_FULL: 409,
  CLAIM_ASSIGNEE_NOT_STAFF: 400,
  TOO_MANY_CLAIMS: 409,
} as const;
