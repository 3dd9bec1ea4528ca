import { type MediaKind, mediaIdOf, mediaPath } from "@car-auction/rules/media";
import { and, eq, inArray, sql } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { signUrl } from "../../platform/signed-urls";
import type { PreparedFile } from "./prepare";
import { writeMediaFiles } from "./storage";
import { media } from "./tables";

export { preparePdf, preparePhoto } from "./prepare";
export { readMedia } from "./storage";

/** Records keep a file's id. Sign it only in an answer to its owner or to staff. */
export function mediaUrl(ctx: Context, mediaId: string): string {
  return signUrl(ctx, mediaPath(mediaId));
}

/** Keeps a file from `preparePhoto` or `preparePdf` for good, outside any quota. Returns its id. */
export async function keepFile(ctx: Context, ownerId: string, file: PreparedFile): Promise<string> {
  const stored = await writeMediaFiles(ctx, file);
  await ctx.db.insert(media).values({ ...stored, ownerId, uses: 1 });
  return stored.id;
}

interface Attachment {
  /** The buyer who will see the files, when staff attach their own uploads. */
  ownerId?: string;
  accept?: MediaKind | "any";
}

/**
 * Keeps these uploads for good and returns their ids, in order and without repeats. Refuses, with
 * its position from 1, any URL that is not this user's own upload.
 */
export async function attachUploads(
  tx: Tx,
  uploaderId: string,
  urls: string[],
  { ownerId = uploaderId, accept = "photo" }: Attachment = {},
): Promise<string[]> {
  if (urls.length === 0) return [];
  const named = urls.map(mediaIdOf);
  const ids = [...new Set(named.filter((id) => id !== null))];
  const rows = await tx.db
    .update(media)
    .set({ uses: sql`${media.uses} + 1`, ownerId })
    .where(
      and(
        inArray(media.id, ids),
        eq(media.uploaderId, uploaderId),
        inArray(media.ownerId, [uploaderId, ownerId]),
      ),
    )
    .returning({ id: media.id, kind: media.kind });

  for (const [index, id] of named.entries()) {
    const row = rows.find((candidate) => candidate.id === id);
    if (!row) throw refusal("UPLOAD_NOT_FOUND", { position: index + 1 });
    if (accept !== "any" && row.kind !== accept) {
      throw refusal(accept === "photo" ? "FILE_NOT_PHOTO" : "FILE_NOT_PDF");
    }
  }
  return ids;
}

/** The URLs that are none of the held files, nor the same bytes uploaded again. */
export async function withoutRepeatsOf(
  ctx: Context,
  heldIds: string[],
  urls: string[],
): Promise<string[]> {
  const rows = await ctx.db
    .select({ id: media.id, uploadHash: media.uploadHash })
    .from(media)
    .where(inArray(media.id, [...heldIds, ...urls.flatMap((url) => mediaIdOf(url) ?? [])]));
  const hashes = new Map(rows.map(({ id, uploadHash }) => [id, uploadHash ?? id]));
  const held = new Set(heldIds.map((id) => hashes.get(id)));
  return urls.filter((url) => !held.has(hashes.get(mediaIdOf(url) ?? "")));
}

/** Lets go of a file. With no use left it returns to its uploader, and is cleared in time. */
export async function releaseFile(tx: Tx, mediaId: string): Promise<void> {
  const nextOwner = sql`case when ${media.uses} = 1 then ${media.uploaderId} end`;
  await tx.db
    .update(media)
    .set({
      uses: sql`${media.uses} - 1`,
      ownerId: sql`coalesce(${nextOwner}, ${media.ownerId})`,
      storedAt: tx.clock.now(),
    })
    .where(eq(media.id, mediaId));
}
