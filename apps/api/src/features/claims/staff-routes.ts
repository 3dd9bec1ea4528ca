import { eq } from "drizzle-orm";
import { inTransaction } from "../../platform/database/transaction";
import { signedIn } from "../account/guard";
import { getUser, listStaff } from "../account/service";
import { users } from "../account/tables";
import { claimPdfUrl } from "./export";
import {
  addNote,
  assignClaim,
  rejectClaim,
  replyToBuyer,
  resolveClaim,
  reviewClaim,
} from "./handling";
import { readQueue, toQueued } from "./queue";
import { claimNotes } from "./tables";
import { getClaim } from "./thread";
import { describeClaim, toMessage, toSummary } from "./views";

const staff = signedIn.staff.claims;

export const claimStaffRoutes = {
  list: staff.list.handler(({ context: { ctx }, input }) => readQueue(ctx, input)),

  assignees: staff.assignees.handler(async ({ context: { ctx } }) => ({
    items: await listStaff(ctx),
  })),

  get: staff.get.handler(async ({ context: { ctx }, input }) => {
    const claim = await getClaim(ctx, input.id);
    const notes = await ctx.db
      .select({ note: claimNotes, author: users })
      .from(claimNotes)
      .innerJoin(users, eq(users.id, claimNotes.authorId))
      .where(eq(claimNotes.claimId, claim.id))
      .orderBy(claimNotes.at);
    return {
      ...(await describeClaim(ctx, claim)),
      ...toQueued(ctx, claim, await getUser(ctx, claim.userId)),
      notes: notes.map(({ note, author }) => ({
        ...note,
        author: author.name || author.email,
        at: note.at.toISOString(),
      })),
    };
  }),

  reply: staff.reply.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toMessage(tx, await replyToBuyer(tx, user, input))),
  ),
  review: staff.review.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toSummary(await reviewClaim(tx, user, input.id))),
  ),
  resolve: staff.resolve.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toSummary(await resolveClaim(tx, user, input))),
  ),
  reject: staff.reject.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toSummary(await rejectClaim(tx, user, input))),
  ),

  assign: staff.assign.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => assignClaim(tx, user, input));
    return { ok: true };
  }),
  addNote: staff.addNote.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => addNote(tx, user, input));
    return { ok: true };
  }),

  exportLink: staff.exportLink.handler(async ({ context: { ctx }, input }) => ({
    url: claimPdfUrl(ctx, await getClaim(ctx, input.id), input.language),
  })),
};
