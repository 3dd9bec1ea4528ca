import { createHash, randomUUID } from "node:crypto";
import { mkdirSync, readdirSync, statSync } from "node:fs";
import { readFile, rename, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { LRUCache } from "lru-cache";
import { type Context, perServer } from "../../platform/context";

type Bytes = Buffer<ArrayBuffer>;

const cacheOf = perServer(({ config, log }) => {
  const folder = join(config.DATA_DIR, "photo-cache");
  const files = new LRUCache<string, true>({
    maxSize: config.PHOTO_CACHE_MB * 1024 ** 2,
    noDisposeOnSet: true,
    dispose: (_, name) =>
      rm(join(folder, name), { force: true }).catch((err) =>
        log.warn({ err }, "could not drop a cached photo"),
      ),
  });
  mkdirSync(folder, { recursive: true });
  for (const name of readdirSync(folder))
    files.set(name, true, { size: statSync(join(folder, name)).size || 1 });
  return { folder, files, making: new Map<string, Promise<Bytes>>() };
});

export function openPhotoCache(ctx: Context): void {
  cacheOf(ctx);
}

/** The cached bytes for `key`, made once if absent. The least recently used make room. */
export async function cachedPhoto(
  ctx: Context,
  key: string,
  make: () => Promise<Bytes>,
): Promise<Bytes> {
  const { folder, files, making } = cacheOf(ctx);
  const name = createHash("sha256").update(key).digest("hex");
  const path = join(folder, name);
  const cached = files.get(name) && (await readFile(path).catch(() => null));
  if (cached) return cached;

  const makeAndKeep = async (): Promise<Bytes> => {
    const bytes = await make();
    const partial = `${path}.${randomUUID()}`;
    try {
      await writeFile(partial, bytes);
      await rename(partial, path);
      files.set(name, true, { size: bytes.length });
    } catch (err) {
      ctx.log.warn({ err }, "could not cache a photo");
      await rm(partial, { force: true });
    }
    return bytes;
  };
  const made = making.get(name) ?? makeAndKeep().finally(() => making.delete(name));
  making.set(name, made);
  return made;
}
