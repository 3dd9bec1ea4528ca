import { randomUUID } from "node:crypto";
import { mkdir, readFile, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import { perServer } from "../platform/context";

/** Files that must be kept. Keys are made by the server, such as `media/<id>.jpg`. */
export interface FileStore {
  /** Stores the whole file or nothing. */
  put(key: string, bytes: Uint8Array): Promise<void>;
  get(key: string): Promise<Buffer<ArrayBuffer> | null>;
  remove(key: string): Promise<void>;
}

function folderStore(folder: string): FileStore {
  return {
    async put(key, bytes) {
      const path = join(folder, key);
      const partial = `${path}.${randomUUID()}.partial`;
      await mkdir(dirname(path), { recursive: true });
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
  };
}

export const filesOf = perServer(({ config }) => folderStore(join(config.DATA_DIR, "files")));
