import { randomUUID } from "node:crypto";
import { filesOf } from "../../outside/files";
import type { Context } from "../../platform/context";
import type { PreparedFile } from "./prepare";
import type { MediaRow } from "./tables";

export type MediaSize = "full" | "thumb";

const keyOf = (mediaId: string, size: MediaSize): string =>
  `media/${mediaId.slice(0, 2)}/${mediaId}.${size}`;

/** Writes the bytes under a new id. They go ahead of their row, so no row names a missing file. */
export async function writeMediaFiles(
  ctx: Context,
  { kind, content, thumbnail }: PreparedFile,
): Promise<Pick<MediaRow, "id" | "kind" | "bytes" | "storedAt">> {
  const id = randomUUID();
  await Promise.all([
    filesOf(ctx).put(keyOf(id, "full"), content),
    thumbnail && filesOf(ctx).put(keyOf(id, "thumb"), thumbnail),
  ]);
  return { id, kind, bytes: content.length + (thumbnail?.length ?? 0), storedAt: ctx.clock.now() };
}

export function readMedia(
  ctx: Context,
  mediaId: string,
  size: MediaSize = "full",
): Promise<Buffer<ArrayBuffer> | null> {
  return filesOf(ctx).get(keyOf(mediaId, size));
}

export async function removeMediaFiles(ctx: Context, mediaId: string): Promise<void> {
  await filesOf(ctx).remove(keyOf(mediaId, "full"));
  await filesOf(ctx).remove(keyOf(mediaId, "thumb"));
}
