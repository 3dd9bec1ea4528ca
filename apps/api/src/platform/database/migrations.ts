import { cp, mkdtemp, readFile, rm, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { readMigrationFiles } from "drizzle-orm/migrator";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import type pg from "pg";
import { paths } from "../paths";
import { StartupError } from "../startup-error";
import { ormOn } from "./orm";

const MIGRATION_LOCK = 1;

/** The time stamp of the last migration applied, or 0 for a new database. */
export async function readSchemaVersion(connection: pg.Pool | pg.PoolClient): Promise<number> {
  const { rowCount } = await connection.query(
    "SELECT WHERE to_regclass('drizzle.__drizzle_migrations') IS NOT NULL",
  );
  if (!rowCount) return 0;
  const { rows } = await connection.query(
    "SELECT max(created_at) AS version FROM drizzle.__drizzle_migrations",
  );
  return Number(rows[0].version);
}

export function refuseNewerSchema(version: number): void {
  const known = readMigrationFiles({ migrationsFolder: paths.migrations });
  if (known.some(({ folderMillis }) => folderMillis >= version)) return;
  throw new StartupError(
    "This data was written by a newer release. Install that release, or restore an older backup.",
  );
}

/** Several servers may start at once, so one migrates while the others wait. */
export async function migrateDatabase(
  pool: pg.Pool,
  migrationsFolder: string = paths.migrations,
): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK]);
    refuseNewerSchema(await readSchemaVersion(connection));
    await migrate(ormOn(connection), { migrationsFolder });
  } finally {
    await connection.query("SELECT pg_advisory_unlock($1)", [MIGRATION_LOCK]);
    connection.release();
  }
}

/** Builds the schema of an earlier release. The migrator has no stop, so it gets a shorter journal. */
export async function migrateUpTo(pool: pg.Pool, version: number): Promise<void> {
  const folder = await mkdtemp(join(tmpdir(), "car-auction-"));
  try {
    await cp(paths.migrations, folder, { recursive: true });
    const journalPath = join(folder, "meta/_journal.json");
    const journal = JSON.parse(await readFile(journalPath, "utf8"));
    const entries = journal.entries.filter(({ when }: { when: number }) => when <= version);
    await writeFile(journalPath, JSON.stringify({ ...journal, entries }));
    await migrateDatabase(pool, folder);
  } finally {
    await rm(folder, { recursive: true });
  }
}
