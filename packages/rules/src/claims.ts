import { after, DAY, type Moment, toMillis } from "./time";

export const CLAIM_TYPES = ["damage", "missing_item", "delay", "other"] as const;
export type ClaimType = (typeof CLAIM_TYPES)[number];

export const CLAIM_STATUSES = ["open", "in_review", "resolved", "rejected"] as const;
export type ClaimStatus = (typeof CLAIM_STATUSES)[number];

export const DAMAGE_AREAS = [
  "front",
  "hood",
  "windshield",
  "roof",
  "trunk",
  "rear",
  "left_front",
  "left_rear",
  "right_front",
  "right_rear",
  "wheels",
  "underside",
  "interior",
] as const;
export type DamageArea = (typeof DAMAGE_AREAS)[number];

export const MISSING_ITEMS = [
  "keys",
  "catalytic_converter",
  "battery",
  "wheels",
  "spare_wheel",
  "multimedia",
  "charging_cable",
  "loose_parts",
  "papers",
  "other",
] as const;
export type MissingItem = (typeof MISSING_ITEMS)[number];

export const CLAIM_LIMITS = {
  photosPerMessage: 10,
  photos: 100,
  messages: 1000,
  notes: 200,
  perCar: 20,
} as const;
export const BUSINESS_DAYS_TO_REPLY = 2;
export const DAYS_TO_REOPEN = 14;

export function isClosed(status: ClaimStatus): boolean {
  return status === "resolved" || status === "rejected";
}

/** Null while the claim is not closed, and once it has been reopened. */
export function reopenDeadline(claim: { closedAt: Moment | null; reopened: boolean }): Date | null {
  return claim.closedAt && !claim.reopened ? after(claim.closedAt, DAYS_TO_REOPEN * DAY) : null;
}

export function wholeDaysBetween(from: Moment, to: Moment): number {
  return Math.max(0, Math.floor((toMillis(to) - toMillis(from)) / DAY));
}

export function claimNumber(sequence: number): string {
  return `CL-${sequence}`;
}
