import { subtle } from "node:crypto";
import { UNATTACHED_KEPT_FOR, UPLOAD_QUOTA_BYTES } from "@car-auction/rules/media";
import { after, HOUR } from "@car-auction/rules/time";
import { and, eq, inArray, lt, sql, sum } from "drizzle-orm";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import type { Sweep } from "../../platform/sweeps";
import type { UserRow } from "../account/tables";
import { looksLikePdf, preparePdf, preparePhoto } from "./prepare";
import { removeMediaFiles, writeMediaFiles } from "./storage";
import { media } from "./tables";

const CLEARED_AT_ONCE = 200;
const unattached = sql`${media.uses} = 0`;

async function requireRoom(tx: Tx, userId: string, bytes: number): Promise<void> {
  // One at a time for each buyer, or parallel uploads would all fit in the same last gap.
  await tx.db.execute(sql`select pg_advisory_xact_lock(hashtext(${`uploads ${userId}`}))`);
  const { used } = only(
    await tx.db
      .select({ used: sum(media.bytes).mapWith(Number) })
      .from(media)
      .where(eq(media.uploaderId, userId)),
  );
  if (used + bytes > UPLOAD_QUOTA_BYTES) {
    throw refusal("UPLOAD_QUOTA_FULL", { limit: UPLOAD_QUOTA_BYTES });
  }
}

/** Returns the file's id. The same bytes sent again before they are attached get the same id. */
export async function storeUpload(ctx: Context, user: UserRow, bytes: Uint8Array): Promise<string> {
  const uploadHash = Buffer.from(await subtle.digest("SHA-256", bytes)).toString("base64url");
  const [earlier] = await ctx.db
    .update(media)
    .set({ storedAt: ctx.clock.now() })
    .where(and(eq(media.uploaderId, user.id), eq(media.uploadHash, uploadHash), unattached))
    .returning({ id: media.id });
  if (earlier) return earlier.id;

  const file = looksLikePdf(bytes) ? preparePdf(bytes) : await preparePhoto(bytes);
  const stored = await writeMediaFiles(ctx, file);
  try {
    await inTransaction(ctx, async (tx) => {
      if (user.staffRoles.length === 0) await requireRoom(tx, user.id, stored.bytes);
      await tx.db
        .insert(media)
        .values({ ...stored, ownerId: user.id, uploaderId: user.id, uploadHash, uses: 0 });
    });
  } catch (error) {
    await removeMediaFiles(ctx, stored.id);
    throw error;
  }
  return stored.id;
}

export const clearUnattachedUploads: Sweep = {
  name: "clear-unattached-uploads",
  everyMillis: HOUR,
  async run(ctx) {
    const abandoned = and(
      unattached,
      lt(media.storedAt, after(ctx.clock.now(), -UNATTACHED_KEPT_FOR)),
    );
    const batch = ctx.db
      .select({ id: media.id })
      .from(media)
      .where(abandoned)
      .limit(CLEARED_AT_ONCE);
    let cleared: { id: string }[];
    do {
      // Asked twice, because a file can be attached between the choice and the delete.
      cleared = await ctx.db
        .delete(media)
        .where(and(inArray(media.id, batch), abandoned))
        .returning({ id: media.id });
      for (const { id } of cleared) await removeMediaFiles(ctx, id);
    } while (cleared.length === CLEARED_AT_ONCE);
  },
};
