import { MINUTE, SECOND } from "@car-auction/rules/time";
import type { MiddlewareHandler } from "hono";
import { LRUCache } from "lru-cache";
import { readToken } from "../features/account/credentials";
import { findSession } from "../features/account/sessions";
import { spendAllowance } from "../platform/allowances";
import type { Context } from "../platform/context";
import { refusal } from "../platform/errors";

const REPORTS_PER_LIMIT = 20;

/**
 * Limits each account's requests a minute across all servers. A server counts in memory and adds
 * to the shared count a twentieth of the limit at a time, so ordinary use costs no query.
 */
export function limitAccounts(ctx: Context): MiddlewareHandler {
  const limit = ctx.config.REQUESTS_PER_MINUTE;
  const uses = Math.ceil(limit / REPORTS_PER_LIMIT);
  const tallies = new LRUCache<string, { unreported: number; blockedUntil: number }>({
    max: 100_000,
    ttl: MINUTE,
  });

  return async (c, next) => {
    const token = readToken(c.req.raw.headers, false);
    const userId = token && (await findSession(ctx, token))?.user.id;
    if (!userId) return next();

    const tally = tallies.get(userId) ?? { unreported: 0, blockedUntil: 0 };
    tallies.set(userId, tally, { noUpdateTTL: true });
    const now = ctx.clock.now().getTime();
    if (tally.blockedUntil <= now && ++tally.unreported >= uses) {
      tally.unreported = 0;
      const allowance = { key: `requests ${userId}`, limit, windowMillis: MINUTE, uses };
      // Searches go on without the database, and so must this.
      const comeBackAt = await spendAllowance(ctx, allowance).catch(() => null);
      if (comeBackAt) tally.blockedUntil = comeBackAt.getTime();
    }
    if (tally.blockedUntil <= now) return next();

    const seconds = Math.ceil((tally.blockedUntil - now) / SECOND);
    return c.json(refusal("TOO_MANY_REQUESTS").toJSON(), 429, { "retry-after": String(seconds) });
  };
}
