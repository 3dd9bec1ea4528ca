import { createHash, randomBytes } from "node:crypto";
import { after, DAY, HOUR, MINUTE } from "@car-auction/rules/time";
import { eq, lt } from "drizzle-orm";
import { LRUCache } from "lru-cache";
import { defineChannel, onMissedMessages } from "../../platform/channels";
import { type Context, perServer, type Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import type { Sweep } from "../../platform/sweeps";
import { providerAttempts, sessions, signInCodes, type UserRow, users } from "./tables";

export interface Session {
  tokenHash: string;
  expiresAt: Date;
  user: UserRow;
}

/** A user's profile, roles or sessions changed. */
export const accountChanged = defineChannel<{ userId: string }>("account");

const hashToken = (token: string): string => createHash("sha256").update(token).digest("base64url");

/** Spares each request a query. `changes` tells a lookup that it may have read stale data. */
const cacheOf = perServer((ctx) => {
  const cache = { known: new LRUCache<string, Session>({ max: 20_000, ttl: MINUTE }), changes: 0 };
  const forget = (userId?: string): void => {
    cache.changes++;
    for (const [tokenHash, { user }] of [...cache.known.entries()]) {
      if (!userId || user.id === userId) cache.known.delete(tokenHash);
    }
  };
  accountChanged.listen(ctx, ({ userId }) => forget(userId));
  onMissedMessages(ctx, () => forget());
  return cache;
});

const expiryFor = (ctx: Context, user: UserRow): Date =>
  after(ctx.clock.now(), (user.staffRoles.length > 0 ? 14 : 90) * DAY);

export async function openSession(
  ctx: Context,
  user: UserRow,
): Promise<{ token: string; expiresAt: Date }> {
  const token = randomBytes(32).toString("base64url");
  const expiresAt = expiryFor(ctx, user);
  await ctx.db.insert(sessions).values({ tokenHash: hashToken(token), userId: user.id, expiresAt });
  return { token, expiresAt };
}

export async function findSession(ctx: Context, token: string): Promise<Session | null> {
  const tokenHash = hashToken(token);
  const cache = cacheOf(ctx);
  let session = cache.known.get(tokenHash);
  if (!session) {
    const changesBefore = cache.changes;
    [session] = await ctx.db
      .select({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt, user: users })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(eq(sessions.tokenHash, tokenHash));
    if (session && cache.changes === changesBefore) cache.known.set(tokenHash, session);
  }
  return session && session.expiresAt > ctx.clock.now() ? session : null;
}

/**
 * Extends a buyer's session, at most once a day: its end would stop the phone's pushes and clear
 * its drafts without warning. Returns the new expiry, if any.
 */
export async function renewSession(ctx: Context, session: Session): Promise<Date | null> {
  const { user, tokenHash } = session;
  const expiresAt = expiryFor(ctx, user);
  if (user.staffRoles.length > 0 || expiresAt < after(session.expiresAt, DAY)) return null;
  await inTransaction(ctx, async (tx) => {
    await tx.db.update(sessions).set({ expiresAt }).where(eq(sessions.tokenHash, tokenHash));
    accountChanged.send(tx, { userId: user.id });
  });
  return expiresAt;
}

export async function endSession(tx: Tx, session: Session): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.tokenHash, session.tokenHash));
  accountChanged.send(tx, { userId: session.user.id });
}

export const dropExpiredSignIns: Sweep = {
  name: "drop-expired-sign-ins",
  everyMillis: HOUR,
  async run(ctx) {
    await ctx.db.delete(sessions).where(lt(sessions.expiresAt, ctx.clock.now()));
    await ctx.db.delete(providerAttempts).where(lt(providerAttempts.expiresAt, ctx.clock.now()));
    await ctx.db.delete(signInCodes).where(lt(signInCodes.expiresAt, ctx.clock.now()));
  },
};
