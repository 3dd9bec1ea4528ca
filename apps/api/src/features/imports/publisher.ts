import { existsSync } from "node:fs";
import { setTimeout as sleep } from "node:timers/promises";
import { after, MINUTE, SECOND } from "@car-auction/rules/time";
import { and, eq } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import { type Context, perServer } from "../../platform/context";
import { inTransaction, outsideTransaction } from "../../platform/database/transaction";
import { refusal, toRefusal } from "../../platform/errors";
import type { Sweep } from "../../platform/sweeps";
import { getImport } from "./history";
import { LEASE, PublishingPaused, publish } from "./publish";
import { dropStagedFile, stagedPath } from "./storage";
import { type ImportRow, lotImports } from "./tables";

const POLL_MILLIS = 250;
const LEFT_TO_ITS_SERVER = 15 * MINUTE;
const PASSING_TROUBLES = ["UNAVAILABLE", "STORAGE_FULL"];

/** Imports publish one at a time across all servers, oldest first. */
function claimNext(ctx: Context): Promise<ImportRow | null> {
  return inTransaction(ctx, async (tx) => {
    const now = tx.clock.now();
    const waiting = await tx.db
      .select()
      .from(lotImports)
      .where(eq(lotImports.status, "publishing"))
      .orderBy(lotImports.createdAt)
      .for("update");
    // An embedded database has one server, so another's lease died with it.
    const isAnothers = ({ leaseHolder, leaseUntil }: ImportRow): boolean =>
      Boolean(
        tx.config.DATABASE_URL &&
          leaseHolder &&
          leaseHolder !== tx.server.id &&
          leaseUntil &&
          leaseUntil > now,
      );
    const [next] = waiting;
    if (!next || waiting.some(isAnothers)) return null;
    // Only the server that received a file has it. If that one stays away, another fails the import.
    const isElsewhere = tx.config.DATABASE_URL && !existsSync(stagedPath(tx, next.id));
    if (isElsewhere && after(next.leaseUntil ?? next.createdAt, LEFT_TO_ITS_SERVER) > now)
      return null;
    await tx.db
      .update(lotImports)
      .set({ leaseHolder: tx.server.id, leaseUntil: after(now, LEASE) })
      .where(eq(lotImports.id, next.id));
    return next;
  });
}

function letGo(ctx: Context, importId: string, changes: Partial<ImportRow> = {}): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    await tx.db
      .update(lotImports)
      .set({ ...changes, leaseHolder: null })
      .where(and(eq(lotImports.id, importId), eq(lotImports.leaseHolder, tx.server.id)));
    announce(tx, STAFF, "imports");
  });
}

async function publishAll(ctx: Context): Promise<void> {
  while (!ctx.server.stopping.aborted) {
    const job = await claimNext(ctx);
    if (!job) return;
    try {
      await publish(ctx, job);
    } catch (err) {
      if (err instanceof PublishingPaused) return letGo(ctx, job.id);
      if (PASSING_TROUBLES.includes(toRefusal(err).code)) throw err;
      ctx.log.error({ err, importId: job.id }, "import failed while publishing");
      const problem = { code: "IMPORT_STOPPED", data: {} } as const;
      await letGo(ctx, job.id, { status: "failed", problem, finishedAt: ctx.clock.now() });
    }
    await dropStagedFile(ctx, job.id);
  }
}

const runOf = perServer((): { current: Promise<void> | null } => ({ current: null }));

/** Publishes whatever is waiting, or joins the run that is already doing so. It never rejects. */
export function publishWaiting(ctx: Context): Promise<void> {
  const run = runOf(ctx);
  run.current ??= publishAll(outsideTransaction(ctx))
    .catch((err) => ctx.log.warn({ err }, "publishing paused, and will resume"))
    .finally(() => {
      run.current = null;
    });
  return run.current;
}

export function finishBatchOnStop(ctx: Context): void {
  ctx.server.onStop(() => runOf(ctx).current);
}

export const resumeImports: Sweep = {
  name: "resume-imports",
  everyMillis: 5 * SECOND,
  run: publishWaiting,
};

/** The import once it has left `publishing`, whichever server does the work. */
export async function waitForImport(ctx: Context, importId: string): Promise<ImportRow> {
  for (;;) {
    await publishWaiting(ctx);
    const row = await getImport(ctx, importId);
    if (row.status !== "publishing") return row;
    if (ctx.server.stopping.aborted) throw refusal("IMPORT_INTERRUPTED");
    await sleep(POLL_MILLIS);
  }
}
