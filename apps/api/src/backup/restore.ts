import { readFile } from "node:fs/promises";
import { join } from "node:path";
import type pg from "pg";
import { migrateUpTo, readSchemaVersion, refuseNewerSchema } from "../platform/database/migrations";
import { withConnection } from "../platform/database/transaction";
import { prepareToRestoreJobs } from "../platform/jobs";
import { StartupError } from "../platform/startup-error";
import type { Stores } from "./create";
import { checkBackup, FILES, JOBS, type Manifest, type OnProgress, tableFile } from "./manifest";
import { loadTable } from "./table-files";

/** The ledger refuses edits, so a restore never replaces data. One that failed may be run again. */
async function requireUnused(pool: pg.Pool, { schemaVersion }: Manifest): Promise<void> {
  const version = await readSchemaVersion(pool);
  if (version === 0) return;
  if (version <= schemaVersion && !(await pool.query("SELECT FROM installation")).rowCount) return;
  throw new StartupError(
    "This database is in use already. Restore into a new DATA_DIR or an empty PostgreSQL database.",
  );
}

/** Tables load in any order while their foreign keys are off. Putting those back checks every row. */
async function withoutForeignKeys(
  connection: pg.PoolClient,
  load: () => Promise<void>,
): Promise<void> {
  const { rows } = await connection.query<{ drop: string; add: string }>(`
    SELECT format('ALTER TABLE %s DROP CONSTRAINT %I', conrelid::regclass, conname) AS drop,
      format('ALTER TABLE %s ADD CONSTRAINT %I %s', conrelid::regclass, conname, pg_get_constraintdef(oid)) AS add
    FROM pg_constraint WHERE contype = 'f' AND connamespace = 'public'::regnamespace`);
  for (const { drop } of rows) await connection.query(drop);
  await load();
  for (const { add } of rows) await connection.query(add);
}

async function loadDatabase(
  connection: pg.PoolClient,
  folder: string,
  { rowCounts, sequences }: Manifest,
  onProgress: OnProgress,
): Promise<void> {
  const total = Object.values(rowCounts).reduce((sum, count) => sum + count, 0);
  let loaded = 0;
  await withoutForeignKeys(connection, async () => {
    for (const table of Object.keys(rowCounts)) {
      await loadTable(connection, table, join(folder, tableFile(table)), (count) => {
        loaded += count;
        onProgress("Restoring tables", loaded, total);
      });
    }
  });
  for (const [name, value] of Object.entries(sequences)) {
    await connection.query("SELECT setval(quote_ident($1), $2)", [name, value]);
  }
  await connection.query("ANALYZE");
}

/** Fills an unused database in one transaction. The next start migrates an older release's data. */
export async function restoreBackup(
  { pool, files }: Stores,
  folder: string,
  onProgress: OnProgress,
): Promise<Manifest> {
  const manifest = await checkBackup(folder, onProgress);
  refuseNewerSchema(manifest.schemaVersion);
  await requireUnused(pool, manifest);
  await migrateUpTo(pool, manifest.schemaVersion);

  const paths = Object.keys(manifest.sha256).filter((path) => path.startsWith(FILES));
  for (const [position, path] of paths.entries()) {
    await files.put(path.slice(FILES.length), await readFile(join(folder, path)));
    onProgress("Restoring files", position + 1, paths.length);
  }
  const jobs = JSON.parse(await readFile(join(folder, JOBS), "utf8"));
  const restoreJobs = await prepareToRestoreJobs(pool, jobs);
  await withConnection(pool, async (connection) => {
    await loadDatabase(connection, folder, manifest, onProgress);
    await restoreJobs(connection);
  });
  return manifest;
}
