import { randomUUID } from "node:crypto";
import { existsSync } from "node:fs";
import { mkdir, readdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join, relative } from "node:path";
import type { Config } from "../platform/config";
import { perServer } from "../platform/context";
import { requireRoom } from "../platform/disk-space";
import { s3Store } from "./s3";

/** Files that must be kept. Keys are made by the server, such as `media/<id>.jpg`. */
export interface FileStore {
  /** Stores the whole file or nothing. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer<ArrayBuffer> | null>;
  remove(key: string): Promise<void>;
  list(): Promise<string[]>;
}

function folderStore(config: Config): FileStore {
  const folder = join(config.DATA_DIR, "files");
  return {
    async put(key, bytes) {
      const path = join(folder, key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
      requireRoom(config, bytes.length);
      try {
        await writeFile(partial, bytes, { flush: true });
        await rename(partial, path);
      } finally {
        await rm(partial, { force: true });
      }
    },
    get: (key) =>
      readFile(join(folder, key)).catch((error) => {
        if (error.code === "ENOENT") return null;
        throw error;
      }),
    remove: (key) => rm(join(folder, key), { force: true }),
    async list() {
      if (!existsSync(folder)) return [];
      return (await readdir(folder, { recursive: true, withFileTypes: true }))
        .filter(
          (entry) => entry.isFile() && /^\w/.test(entry.name) && !entry.name.endsWith(".partial"),
        )
        .map((entry) => relative(folder, join(entry.parentPath, entry.name)));
    },
  };
}

export function openFileStore(config: Config): FileStore {
  return config.S3_BUCKET_URL ? s3Store(config.S3_BUCKET_URL, config) : folderStore(config);
}

export const filesOf = perServer(({ config }) => openFileStore(config));
