import { SECOND } from "@car-auction/rules/time";
import { migrate } from "drizzle-orm/node-postgres/migrator";
import pg from "pg";
import type { Config } from "../config";
import type { Logger } from "../log";
import { paths } from "../paths";
import { startEmbeddedDatabase } from "./embedded";
import { ormOn } from "./orm";

const MIGRATION_LOCK = 1;

export interface Database {
  pool: pg.Pool;
  close(): Promise<void>;
}

export async function openDatabase(
  config: Config,
  log: Logger,
  inMemory: boolean,
): Promise<Database> {
  const embedded = config.DATABASE_URL
    ? null
    : await startEmbeddedDatabase(config.DATA_DIR, inMemory);
  const pool = new pg.Pool({
    ...(embedded?.connectTo ?? { connectionString: config.DATABASE_URL, max: 16 }),
    connectionTimeoutMillis: 20 * SECOND,
  });
  // A lost connection fails its query. Without listeners it would also end the process.
  const noteLoss = (err: Error): void => log.warn({ err }, "database connection lost");
  pool.on("error", noteLoss);
  pool.on("connect", (connection) => connection.on("error", noteLoss));

  return {
    pool,
    async close() {
      await pool.end();
      await embedded?.close();
    },
  };
}

/** Several servers may start at once, so one migrates while the others wait. */
export async function migrateDatabase(pool: pg.Pool): Promise<void> {
  const connection = await pool.connect();
  try {
    await connection.query("SELECT pg_advisory_lock($1)", [MIGRATION_LOCK]);
    await migrate(ormOn(connection), { migrationsFolder: paths.migrations });
  } finally {
    await connection.query("SELECT pg_advisory_unlock($1)", [MIGRATION_LOCK]);
    connection.release();
  }
}
