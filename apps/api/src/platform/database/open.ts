import { SECOND } from "@car-auction/rules/time";
import pg from "pg";
import type { Config } from "../config";
import { rootCause } from "../errors";
import type { Logger } from "../log";
import { StartupError } from "../startup-error";
import { startEmbeddedDatabase } from "./embedded";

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

  const close = async (): Promise<void> => {
    await pool.end();
    await embedded?.close();
  };
  await pool.query("SELECT 1").catch(async (error) => {
    await close();
    const { message, code } = rootCause(error);
    throw new StartupError(`Cannot open the database (${message || code}). Check DATABASE_URL.`);
  });
  return { pool, close };
}
