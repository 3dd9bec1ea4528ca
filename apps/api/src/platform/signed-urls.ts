import { createHmac, timingSafeEqual } from "node:crypto";
import { MINUTE } from "@car-auction/rules/time";
import type { Context } from "./context";
import { refusal } from "./errors";

// Expiry moves in steps, so that a picture keeps its URL, and its place in caches, for a while.
const STEP = 10 * MINUTE;

export function keyedHash(ctx: Context, text: string): string {
  return createHmac("sha256", ctx.secret).update(text).digest("base64url");
}

export function hashesMatch(expected: string, given: string): boolean {
  const [left, right] = [Buffer.from(expected), Buffer.from(given)];
  return left.length === right.length && timingSafeEqual(left, right);
}

/** A URL for `path` that works without a session for 10 to 20 minutes. */
export function signUrl(ctx: Context, path: string): string {
  const expires = (Math.floor(ctx.clock.now().getTime() / STEP) + 2) * STEP;
  return `${path}?expires=${expires}&signature=${keyedHash(ctx, `url ${path} ${expires}`)}`;
}

/** Answers 404 unless the request's URL came from {@link signUrl} and has not expired. */
export function requireSignedUrl(ctx: Context, requestUrl: string): void {
  const { pathname, searchParams } = new URL(requestUrl);
  const expires = Number(searchParams.get("expires"));
  const genuine = hashesMatch(
    keyedHash(ctx, `url ${pathname} ${expires}`),
    searchParams.get("signature") ?? "",
  );
  if (!genuine || !(expires > ctx.clock.now().getTime())) throw refusal("NOT_FOUND");
}
