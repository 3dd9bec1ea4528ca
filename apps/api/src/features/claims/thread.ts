import type { NewMessage } from "@car-auction/contract/claim";
import { BUSINESS_DAYS_TO_REPLY, CLAIM_LIMITS, isClosed } from "@car-auction/rules/claims";
import { and, eq } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found, refusal } from "../../platform/errors";
import { attachUploads } from "../media/service";
import { businessDaysFromNow } from "../settings/service";
import { type ClaimMessageRow, type ClaimRow, claimMessages, claims } from "./tables";

const selectClaim = (ctx: Context, id: string, ownerId?: string) =>
  ctx.db
    .select()
    .from(claims)
    .where(and(eq(claims.id, id), ownerId ? eq(claims.userId, ownerId) : undefined));

/** With `ownerId`, someone else's claim is not found. */
export async function getClaim(ctx: Context, id: string, ownerId?: string): Promise<ClaimRow> {
  const [claim] = await selectClaim(ctx, id, ownerId);
  return found(claim);
}

export async function lockClaim(tx: Tx, id: string, ownerId?: string): Promise<ClaimRow> {
  const [claim] = await selectClaim(tx, id, ownerId).for("no key update");
  return found(claim);
}

export function listMessages(ctx: Context, claimId: string): Promise<ClaimMessageRow[]> {
  return ctx.db
    .select()
    .from(claimMessages)
    .where(eq(claimMessages.claimId, claimId))
    .orderBy(claimMessages.position);
}

/** The message that a retry repeats, if its first try arrived. */
export async function findSent(
  tx: Tx,
  { id, clientId }: NewMessage,
): Promise<ClaimMessageRow | undefined> {
  if (!clientId) return undefined;
  const [sent] = await tx.db
    .select()
    .from(claimMessages)
    .where(and(eq(claimMessages.claimId, id), eq(claimMessages.clientId, clientId)));
  return sent;
}

type Entry = Pick<ClaimMessageRow, "from"> &
  Partial<Pick<ClaimMessageRow, "text" | "photoIds" | "clientId" | "status" | "credit">>;

/** Checks a written message against its claim and attaches its photos. */
export async function acceptMessage(
  tx: Tx,
  claim: ClaimRow,
  authorId: string,
  { text, photos, clientId }: Omit<NewMessage, "id">,
): Promise<Omit<Entry, "from">> {
  const { photosPerMessage, photos: photosPerClaim, messages } = CLAIM_LIMITS;
  if (isClosed(claim.status)) throw refusal("CLAIM_CLOSED");
  if (text === "" && photos.length === 0) throw refusal("MESSAGE_EMPTY");
  if (photos.length > photosPerMessage)
    throw refusal("TOO_MANY_PHOTOS", { limit: photosPerMessage });
  if (claim.messageCount >= messages) throw refusal("CLAIM_THREAD_FULL", { limit: messages });
  if (claim.photoCount + photos.length > photosPerClaim) {
    throw refusal("CLAIM_PHOTOS_FULL", { limit: photosPerClaim });
  }
  const photoIds = await attachUploads(tx, authorId, photos, { ownerId: claim.userId });
  return { text, photoIds, clientId };
}

/** The wait starts with the buyer's first unanswered word. Only an answer or a decision ends it. */
async function waitAfter(tx: Tx, claim: ClaimRow, entry: Entry): Promise<Partial<ClaimRow>> {
  if (entry.from === "staff") {
    return entry.status === "in_review" ? {} : { waitingSince: null, replyDueAt: null };
  }
  if (claim.waitingSince) return {};
  const replyDueAt = await businessDaysFromNow(tx, BUSINESS_DAYS_TO_REPLY);
  return { waitingSince: tx.clock.now(), replyDueAt };
}

/** Adds an entry to a locked claim. Every change of status goes through here, so each is shown. */
export async function appendEntry(
  tx: Tx,
  before: ClaimRow,
  entry: Entry,
): Promise<{ claim: ClaimRow; message: ClaimMessageRow }> {
  const at = tx.clock.now();
  const position = before.messageCount + 1;
  const status = entry.status ?? before.status;
  const message = only(
    await tx.db
      .insert(claimMessages)
      .values({ text: "", photoIds: [], ...entry, claimId: before.id, position, at })
      .returning(),
  );
  const claim = only(
    await tx.db
      .update(claims)
      .set({
        ...(await waitAfter(tx, before, entry)),
        status,
        closedAt: isClosed(status) ? at : null,
        reopened: before.reopened || entry.status === "open",
        credit: entry.credit ?? before.credit,
        messageCount: position,
        photoCount: before.photoCount + message.photoIds.length,
        unread: before.unread + Number(entry.from === "staff"),
        updatedAt: at,
      })
      .where(eq(claims.id, before.id))
      .returning(),
  );
  announce(tx, [claim.userId, STAFF], "claims");
  return { claim, message };
}
