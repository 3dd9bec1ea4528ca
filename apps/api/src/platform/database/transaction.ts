import type pg from "pg";
import type { Context, Tx } from "../context";
import { requireRoomToCommit } from "../disk-space";
import { rootCause } from "../errors";
import { ormOn } from "./orm";

const DEADLOCK = "40P01";
const MAX_ATTEMPTS = 4;

function isTx(ctx: Context): ctx is Tx {
  return "afterCommit" in ctx;
}

/**
 * Runs `work` in one transaction, or in the caller's if there is one. Use only `tx` inside: the
 * embedded database has one connection, so the outer context would wait for this transaction.
 * Do no slow outside work in it, and none that must not repeat: a deadlock runs it again.
 */
export async function inTransaction<Result>(
  ctx: Context,
  work: (tx: Tx) => Promise<Result>,
): Promise<Result> {
  if (isTx(ctx)) return work(ctx);
  for (let attempt = 1; ; attempt++) {
    try {
      return await runOnce(ctx, work);
    } catch (error) {
      if (rootCause(error).code !== DEADLOCK || attempt === MAX_ATTEMPTS) throw error;
    }
  }
}

/** One transaction on the bare driver, for work that has no running server. */
export async function withConnection<Result>(
  pool: pg.Pool,
  work: (connection: pg.PoolClient) => Promise<Result>,
): Promise<Result> {
  const connection = await pool.connect();
  try {
    await connection.query("BEGIN");
    const result = await work(connection);
    // PostgreSQL answers COMMIT with ROLLBACK when a failed statement's error was swallowed.
    const { command } = await connection.query("COMMIT");
    if (command !== "COMMIT") throw new Error("The transaction had already failed");
    connection.release();
    return result;
  } catch (error) {
    await connection.query("ROLLBACK").then(
      () => connection.release(),
      (lost) => connection.release(lost),
    );
    throw error;
  }
}

async function runOnce<Result>(ctx: Context, work: (tx: Tx) => Promise<Result>): Promise<Result> {
  requireRoomToCommit(ctx.config);
  const lastSteps: (() => Promise<unknown>)[] = [];
  const laterSteps: (() => void)[] = [];
  const result = await withConnection(ctx.server.pool, async (connection) => {
    const answer = await work({
      ...ctx,
      connection,
      db: ormOn(connection),
      beforeCommit: (step) => lastSteps.push(step),
      afterCommit: (step) => laterSteps.push(step),
    });
    for (const step of lastSteps) await step();
    return answer;
  });
  for (const step of laterSteps) step();
  return result;
}

/** The context without its transaction, for work that outlives one. */
export function outsideTransaction({ config, clock, log, secret, server }: Context): Context {
  return { config, clock, log, secret, server, connection: server.pool, db: ormOn(server.pool) };
}
