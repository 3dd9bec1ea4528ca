import type { NodePgDatabase } from "drizzle-orm/node-postgres";
import type pg from "pg";
import type { Clock } from "./clock";
import type { Config } from "./config";
import type { Logger } from "./log";

/** What every service function takes first. Inside a transaction, pass the `Tx` instead. */
export interface Context {
  config: Config;
  clock: Clock;
  log: Logger;
  db: NodePgDatabase;
  /** The driver under `db`, for libraries that bring their own SQL. */
  connection: pg.Pool | pg.PoolClient;
  /** Signs URLs and hashes sign-in codes. One per installation, kept in its database. */
  secret: string;
  server: ServerScope;
}

export interface ServerScope {
  id: string;
  pool: pg.Pool;
  /** Aborts when the server begins to stop. */
  stopping: AbortSignal;
  /** Runs at shutdown, in reverse order of registration. */
  onStop(cleanUp: () => unknown): void;
}

export interface Tx extends Context {
  /** Runs once the transaction has committed; never if it rolls back. */
  afterCommit(step: () => void): void;
  /** Runs as the transaction's last statements. */
  beforeCommit(step: () => Promise<unknown>): void;
}

/** A value made once per running server, such as a cache or a client of an outside service. */
export function perServer<Value>(create: (ctx: Context) => Value): (ctx: Context) => Value {
  const values = new WeakMap<ServerScope, Value>();
  return (ctx) => {
    if (!values.has(ctx.server)) values.set(ctx.server, create(ctx));
    return values.get(ctx.server) as Value;
  };
}
