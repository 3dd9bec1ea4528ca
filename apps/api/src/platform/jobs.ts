import { setTimeout as sleep } from "node:timers/promises";
import { SECOND } from "@car-auction/rules/time";
import type pg from "pg";
import PgBoss from "pg-boss";
import { type Context, perServer, type Tx } from "./context";
import { outsideTransaction } from "./database/transaction";
import { toRefusal } from "./errors";

/** Durable work that retries with backoff. It can run twice, so it must be safe to repeat. */
export interface Job<Data = never> {
  name: string;
  run(ctx: Context, data: Data): Promise<unknown>;
  options?: PgBoss.RetryOptions & PgBoss.ExpirationOptions;
}

const DEFAULT_OPTIONS = { retryLimit: 12, retryDelay: 5, retryBackoff: true, expireInSeconds: 300 };

const sqlRunner = ({ connection }: Pick<Context, "connection">): PgBoss.Db => ({
  executeSql: (text, values) => connection.query(text, values),
});

/** Waits out a database outage: pg-boss does not await a job's closing write, so its error would end the process. */
const patientSqlRunner = (ctx: Context): PgBoss.Db => ({
  async executeSql(text, values) {
    for (;;) {
      try {
        return await ctx.connection.query(text, values);
      } catch (error) {
        if (ctx.server.stopping.aborted || toRefusal(error).code !== "UNAVAILABLE") throw error;
        await sleep(SECOND);
      }
    }
  },
});

const queueOf = perServer((ctx) => ({
  boss: new PgBoss({
    db: patientSqlRunner(outsideTransaction(ctx)),
    schedule: false,
    maintenanceIntervalSeconds: 30,
  }),
  workerIds: new Map<string, string>(),
}));

function wake(ctx: Context, jobName: string): void {
  const { boss, workerIds } = queueOf(ctx);
  const workerId = workerIds.get(jobName);
  if (workerId) boss.notifyWorker(workerId);
}

/** Queues the job in this transaction, so that it exists exactly when its cause does. */
export async function enqueue<Data extends object>(
  tx: Tx,
  job: Job<Data>,
  data: Data,
  options: PgBoss.JobOptions = {},
): Promise<void> {
  await queueOf(tx).boss.send(job.name, data, {
    ...DEFAULT_OPTIONS,
    ...job.options,
    ...options,
    db: sqlRunner(tx),
  });
  tx.afterCommit(() => wake(tx, job.name));
}

export async function openQueues(ctx: Context, jobs: Job[]): Promise<void> {
  const { boss } = queueOf(ctx);
  boss.on("error", (err) => ctx.log.warn({ err }, "job queue error"));
  await boss.start();
  for (const job of jobs) await boss.createQueue(job.name);
  if (!ctx.config.DATABASE_URL) {
    // An embedded database has one server, so a job still marked active died with the last one.
    await ctx.connection.query("UPDATE pgboss.job SET state = 'retry' WHERE state = 'active'");
  }
}

export async function startJobWorkers(ctx: Context, jobs: Job[]): Promise<void> {
  const { boss, workerIds } = queueOf(ctx);
  for (const job of jobs) {
    const workerId = await boss.work<never>(
      job.name,
      { pollingIntervalSeconds: 3 },
      async (batch) => {
        try {
          for (const { data } of batch) await job.run(ctx, data);
        } catch (err) {
          ctx.log.warn({ err, job: job.name }, "job failed");
          throw err;
        } finally {
          // Otherwise the worker sleeps between the jobs of a backlog.
          wake(ctx, job.name);
        }
      },
    );
    workerIds.set(job.name, workerId);
  }
}

export function stopJobs(ctx: Context): Promise<void> {
  return queueOf(ctx).boss.stop({ graceful: true, wait: true, timeout: 10 * SECOND });
}

/** Wakes the workers and counts the jobs that are running or due. */
export async function countDueJobs(ctx: Context): Promise<number> {
  const { rows } = await ctx.connection.query<{ name: string }>(
    "SELECT name FROM pgboss.job WHERE state <= 'active' AND start_after <= now()",
  );
  for (const { name } of rows) wake(ctx, name);
  return rows.length;
}

/** Unfinished jobs, as a backup keeps them. */
export async function readWaitingJobs(connection: pg.PoolClient): Promise<PgBoss.JobInsert[]> {
  const { rows } = await connection.query(`
    SELECT id, name, data, start_after AS "startAfter", singleton_key AS "singletonKey",
      retry_limit AS "retryLimit", retry_delay AS "retryDelay", retry_backoff AS "retryBackoff",
      extract(epoch FROM expire_in)::int AS "expireInSeconds"
    FROM pgboss.job WHERE state <= 'active'`);
  return rows;
}

/** Creates the queues, which cannot be done in a transaction, and returns the step that fills them. */
export async function prepareToRestoreJobs(
  pool: pg.Pool,
  jobs: PgBoss.JobInsert[],
): Promise<(connection: pg.PoolClient) => Promise<unknown>> {
  const boss = new PgBoss({
    db: sqlRunner({ connection: pool }),
    schedule: false,
    supervise: false,
  });
  await boss.start();
  for (const name of new Set(jobs.map((job) => job.name))) await boss.createQueue(name);
  await boss.stop({ graceful: false });
  return (connection) => boss.insert(jobs, { db: sqlRunner({ connection }) });
}
