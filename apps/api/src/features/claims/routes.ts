import { and, desc, eq, sql } from "drizzle-orm";
import { only, readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { signedIn } from "../account/guard";
import { claimPdfUrl } from "./export";
import { fileClaim, markRead, reopenClaim, writeToStaff } from "./filing";
import { claims } from "./tables";
import { getClaim } from "./thread";
import { describeClaim, toMessage, toSummary } from "./views";

export const claimRoutes = {
  list: signedIn.claims.list.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select()
        .from(claims)
        .where(
          and(eq(claims.userId, user.id), input.carId ? eq(claims.carId, input.carId) : undefined),
        )
        .orderBy(desc(claims.updatedAt), desc(claims.sequence)),
      input.page,
    );
    return { items: items.map(toSummary), hasMore };
  }),

  unread: signedIn.claims.unread.handler(async ({ context: { ctx, user } }) =>
    only(
      await ctx.db
        .select({ count: sql`coalesce(sum(${claims.unread}), 0)`.mapWith(Number) })
        .from(claims)
        .where(eq(claims.userId, user.id)),
    ),
  ),

  create: signedIn.claims.create.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => describeClaim(tx, await fileClaim(tx, user.id, input))),
  ),

  get: signedIn.claims.get.handler(async ({ context: { ctx, user }, input }) =>
    describeClaim(ctx, await getClaim(ctx, input.id, user.id)),
  ),

  send: signedIn.claims.send.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toMessage(tx, await writeToStaff(tx, user.id, input))),
  ),

  markRead: signedIn.claims.markRead.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => markRead(tx, user.id, input));
    return { ok: true };
  }),

  reopen: signedIn.claims.reopen.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toSummary(await reopenClaim(tx, user.id, input))),
  ),

  exportLink: signedIn.claims.exportLink.handler(async ({ context: { ctx, user }, input }) => ({
    url: claimPdfUrl(ctx, await getClaim(ctx, input.id, user.id), input.language),
  })),
};
