import { createHash } from "node:crypto";
import { createReadStream } from "node:fs";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { pipeline } from "node:stream/promises";
import { z } from "zod";
import { StartupError } from "../platform/startup-error";

export const MANIFEST = "manifest.json";
export const JOBS = "jobs.json";
export const FILES = "files/";

export const tableFile = (table: string): string => `tables/${table}.jsonl.gz`;

const manifestSchema = z.object({
  format: z.literal(1),
  takenAt: z.iso.datetime(),
  schemaVersion: z.int(),
  rowCounts: z.record(z.string().regex(/^\w+$/), z.int()),
  /** The last value of each sequence that has given one. */
  sequences: z.record(z.string(), z.string()),
  /** Every other file of the backup, by its path inside it. No path can lead outside. */
  sha256: z.record(z.string().regex(/^\w[\w.-]*(\/\w[\w.-]*)*$/), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

/** Reports that `done` of `total` steps of a stage are finished. */
export type OnProgress = (stage: string, done: number, total: number) => void;

export async function checksumOf(path: string): Promise<string> {
  const hash = createHash("sha256");
  await pipeline(createReadStream(path), hash);
  return hash.digest("hex");
}

export function describeBackup({ rowCounts, sha256, takenAt }: Manifest): string {
  const rows = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  const files = Object.keys(sha256).filter((path) => path.startsWith(FILES)).length;
  return `${rows} rows and ${files} files, as of ${takenAt}`;
}

/** The manifest, once every file that it names is found unchanged. */
export async function checkBackup(folder: string, onProgress: OnProgress): Promise<Manifest> {
  const manifest = await readFile(join(folder, MANIFEST), "utf8")
    .then((text) => manifestSchema.parse(JSON.parse(text)))
    .catch(() => {
      throw new StartupError(`${folder} is not a backup: it has no readable ${MANIFEST}.`);
    });
  const entries = Object.entries(manifest.sha256);
  for (const [position, [path, expected]] of entries.entries()) {
    if ((await checksumOf(join(folder, path)).catch(() => null)) !== expected) {
      throw new StartupError(`The backup is damaged: ${path} is missing or has changed.`);
    }
    onProgress("Checking", position + 1, entries.length);
  }
  return manifest;
}
