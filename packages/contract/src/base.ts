import { LIMITS, PAGE_SIZE } from "@car-auction/rules/limits";
import { oc } from "@orpc/contract";
import { z } from "zod";

// The pages' content policy forbids eval, and the minifier drops zod's own test for that.
if (typeof document !== "undefined") z.config({ jitless: true });

export const STAFF_ROLES = ["operator", "finance", "admin"] as const;
export type StaffRole = (typeof STAFF_ROLES)[number];

export interface RouteMeta {
  /** Open to the signed-out. Every other route needs a session, and `/staff` routes a staff one. */
  public?: boolean;
  /** The role that a `/staff` route needs beyond being staff. */
  role?: StaffRole;
  /** Runs its own transactions or slow work, so `Idempotency-Key` must not wrap it in one. */
  unwrapped?: boolean;
}

type Method = "GET" | "POST" | "PUT" | "PATCH" | "DELETE";

export function route(method: Method, path: `/${string}`, summary: string, meta: RouteMeta = {}) {
  return oc.$meta<RouteMeta>(meta).route({ method, path, summary });
}

// A schema's message is a key under `validation` in the language files.
export const id = z.uuid();
export const moment = z.iso.datetime();
export const day = z.iso.date("date");
export const dollars = z.int("wholeDollars").min(0, "notNegative").max(LIMITS.dollars, "tooLarge");
export const positiveDollars = dollars.min(1, "positive");
export const done = z.object({ ok: z.literal(true) });

export function text(maxLength: number) {
  return z.string("required").trim().min(1, "required").max(maxLength, "tooLong");
}

/** A whole number in a query string. */
export const queryInt = z.coerce.number<number>().int();

export const pageQuery = z.object({ page: queryInt.min(1).max(100_000).default(1) });

export function listOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item) });
}

/** One page of {@link PAGE_SIZE} items. */
export function pageOf<Item extends z.ZodType>(item: Item) {
  return z.object({ items: z.array(item).max(PAGE_SIZE), hasMore: z.boolean() });
}

/** Error codes and their HTTP statuses. The app shows `errors.<code>` from the language files. */
export const commonErrors = {
  INVALID_INPUT: 400,
  UNAUTHORIZED: 401,
  FORBIDDEN: 403,
  NOT_FOUND: 404,
  BODY_TOO_LARGE: 413,
  IDEMPOTENCY_KEY_REUSED: 422,
  TOO_MANY_REQUESTS: 429,
  INTERNAL: 500,
  UNAVAILABLE: 503,
  STORAGE_FULL: 507,
} as const;
