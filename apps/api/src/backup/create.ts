import { existsSync } from "node:fs";
import { mkdir, mkdtemp, rename, rm, writeFile } from "node:fs/promises";
import { dirname, join } from "node:path";
import type pg from "pg";
import type { FileStore } from "../outside/files";
import { readSchemaVersion } from "../platform/database/migrations";
import { withConnection } from "../platform/database/transaction";
import { readWaitingJobs } from "../platform/jobs";
import { StartupError } from "../platform/startup-error";
import {
  checksumOf,
  FILES,
  JOBS,
  MANIFEST,
  type Manifest,
  type OnProgress,
  tableFile,
} from "./manifest";
import { dumpTable } from "./table-files";

export interface Stores {
  pool: pg.Pool;
  files: FileStore;
}

type Snapshot = Omit<Manifest, "sha256">;

async function dumpDatabase(
  connection: pg.PoolClient,
  folder: string,
  onProgress: OnProgress,
): Promise<Snapshot> {
  await connection.query("SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY");
  await connection.query("SET LOCAL DateStyle = ISO");
  const takenAt = new Date().toISOString();
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion === 0) throw new StartupError("This database holds nothing to back up.");

  const tables = await connection.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY 1",
  );
  const rowCounts: Record<string, number> = {};
  await mkdir(join(folder, "tables"));
  for (const [position, { name }] of tables.rows.entries()) {
    rowCounts[name] = await dumpTable(connection, name, join(folder, tableFile(name)));
    onProgress("Copying tables", position + 1, tables.rows.length);
  }
  const jobs = JSON.stringify(await readWaitingJobs(connection));
  await writeFile(join(folder, JOBS), jobs, { flush: true });
  const { rows } = await connection.query(
    "SELECT sequencename, last_value FROM pg_sequences WHERE schemaname = 'public' AND last_value IS NOT NULL",
  );
  const sequences = Object.fromEntries(rows.map((row) => [row.sequencename, row.last_value]));
  return { format: 1, takenAt, schemaVersion, rowCounts, sequences };
}

/** A file is stored before the row that names it, so those listed after a snapshot cover it. */
async function copyFiles(
  files: FileStore,
  folder: string,
  onProgress: OnProgress,
): Promise<string[]> {
  const keys = await files.list();
  const copied: string[] = [];
  for (const [position, key] of keys.entries()) {
    const bytes = await files.get(key);
    if (bytes) {
      await mkdir(dirname(join(folder, FILES, key)), { recursive: true });
      await writeFile(join(folder, FILES, key), bytes, { flush: true });
      copied.push(FILES + key);
    }
    onProgress("Copying files", position + 1, keys.length);
  }
  return copied;
}

/** Writes one moment of the database, and the stored files, to a new folder: whole or not at all. */
export async function createBackup(
  { pool, files }: Stores,
  folder: string,
  onProgress: OnProgress,
): Promise<Manifest> {
  if (existsSync(folder)) throw new StartupError(`${folder} exists already. Name a new folder.`);
  await mkdir(dirname(folder), { recursive: true });
  const partial = await mkdtemp(`${folder}.partial-`);
  try {
    const snapshot = await withConnection(pool, (connection) =>
      dumpDatabase(connection, partial, onProgress),
    );
    const copied = await copyFiles(files, partial, onProgress);
    const manifest: Manifest = { ...snapshot, sha256: {} };
    for (const path of [JOBS, ...Object.keys(snapshot.rowCounts).map(tableFile), ...copied]) {
      manifest.sha256[path] = await checksumOf(join(partial, path));
    }
    await writeFile(join(partial, MANIFEST), JSON.stringify(manifest, null, 1), { flush: true });
    await rename(partial, folder);
    return manifest;
  } finally {
    await rm(partial, { recursive: true, force: true });
  }
}
