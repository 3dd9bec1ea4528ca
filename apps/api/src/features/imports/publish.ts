import { after, SECOND } from "@car-auction/rules/time";
import type { Source } from "@car-auction/rules/vocabulary";
import { and, eq, sql } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import type { SkippedRow } from "./reading/stage";
import { readStagedFile, type StagedLot } from "./reading/staged-file";
import { reactToFinishedImport } from "./service";
import { countByCode, readSkipped, saveSkipped, stagedPath } from "./storage";
import { type ImportRow, listings, lotImports } from "./tables";
import { unlistLots, writeLots } from "./write-lots";

export const LEASE = 30 * SECOND;

// The embedded database has one connection, so a bid waits for the batch that is being written.
const BATCH_MILLIS = 75;
const SMALLEST_BATCH = 100;
const LARGEST_BATCH = 1000;
const FINGERPRINTS_PER_READ = 10_000;

/** This server is stopping, or another has taken the import over. */
export class PublishingPaused extends Error {}

type Progress = Partial<Pick<ImportRow, "added" | "updated" | "unlisted" | "checked">>;

/** Each listed lot's fingerprint by its number, read as a few long strings for speed. */
async function readFingerprints(ctx: Context, source: Source): Promise<Map<string, string>> {
  const fingerprints = new Map<string, string>();
  for (let from = ""; ; ) {
    const { rows } = await ctx.db.execute<{ pairs: string | null; last: string }>(sql`
      select string_agg(lot_number || ' ' || fingerprint, ',') as pairs, max(lot_number) as last
      from (
        select lot_number, fingerprint from ${listings}
        where source = ${source} and lot_number > ${from}
        order by lot_number limit ${FINGERPRINTS_PER_READ}
      ) page`);
    if (!rows[0]?.pairs) return fingerprints;
    for (const pair of rows[0].pairs.split(","))
      fingerprints.set(...(pair.split(" ") as [string, string]));
    from = rows[0].last;
  }
}

/** Counts a batch in its own transaction and renews the lease, or refuses if the lease is lost. */
async function recordProgress(tx: Tx, importId: string, progress: Progress): Promise<ImportRow> {
  const { added = 0, updated = 0, unlisted = 0, checked = 0 } = progress;
  const [row] = await tx.db
    .update(lotImports)
    .set({
      added: sql`${lotImports.added} + ${added}`,
      updated: sql`${lotImports.updated} + ${updated}`,
      unlisted: sql`${lotImports.unlisted} + ${unlisted}`,
      checked: sql`greatest(${lotImports.checked}, ${checked})`,
      leaseUntil: after(tx.clock.now(), LEASE),
    })
    .where(and(eq(lotImports.id, importId), eq(lotImports.leaseHolder, tx.server.id)))
    .returning();
  if (!row) throw new PublishingPaused();
  return row;
}

/** Runs batches, each in a transaction, and sizes the next by how long the last one took. */
class Batches {
  size = SMALLEST_BATCH;

  constructor(private readonly ctx: Context) {}

  async run<Result>(work: (tx: Tx) => Promise<Result>): Promise<Result> {
    if (this.ctx.server.stopping.aborted) throw new PublishingPaused();
    let started = 0;
    const result = await inTransaction(this.ctx, (tx) => {
      started = performance.now();
      return work(tx);
    });
    const fitting = (this.size * BATCH_MILLIS) / (performance.now() - started);
    this.size = Math.round(
      Math.min(LARGEST_BATCH, Math.max(SMALLEST_BATCH, (this.size + fitting) / 2)),
    );
    return result;
  }
}

async function finish(ctx: Context, job: ImportRow, refused: SkippedRow[]): Promise<void> {
  let { skippedByCode } = job;
  if (refused.length > 0) {
    const byLine = new Map(
      [...(await readSkipped(ctx, job.id)), ...refused].map((row) => [row.line, row]),
    );
    const skipped = [...byLine.values()].sort((a, b) => a.line - b.line);
    await saveSkipped(ctx, job.id, skipped);
    skippedByCode = countByCode(skipped);
  }
  await inTransaction(ctx, async (tx) => {
    const { id, source, lotCount } = job;
    const { added, updated, unlisted } = await recordProgress(tx, id, { checked: lotCount });
    const unchanged = lotCount - added - updated - refused.length;
    await tx.db
      .update(lotImports)
      .set({
        status: "done",
        unchanged,
        skippedByCode,
        finishedAt: tx.clock.now(),
        leaseHolder: null,
      })
      .where(eq(lotImports.id, id));
    await reactToFinishedImport(tx, {
      id,
      source,
      startedAt: job.createdAt,
      added,
      updated,
      unlisted,
    });
    announce(tx, STAFF, "imports");
  });
}

/**
 * Writes the lots of a staged file that differ from the last file's. After a crash it starts from
 * the top: the lots already written now match their fingerprints, and their counts were saved.
 */
export async function publish(ctx: Context, job: ImportRow): Promise<void> {
  const { id, source } = job;
  const unseen = await readFingerprints(ctx, source);
  const batches = new Batches(ctx);
  const refused: SkippedRow[] = [];
  let changed: StagedLot[] = [];
  let checked = 0;

  const writeChanged = async (): Promise<void> => {
    const { skipped } = await batches.run(async (tx) => {
      const now = tx.clock.now();
      const result = await writeLots(tx, changed, { source, asOf: job.asOf ?? now, now });
      await recordProgress(tx, id, { ...result, checked });
      return result;
    });
    refused.push(...skipped);
    changed = [];
  };

  for await (const entries of readStagedFile(stagedPath(ctx, id))) {
    for (const { lotNumber, fingerprint, read } of entries) {
      if (fingerprint) checked++;
      if (fingerprint && fingerprint !== unseen.get(lotNumber)) changed.push(read());
      unseen.delete(lotNumber);
      if (changed.length >= batches.size) await writeChanged();
    }
  }
  if (changed.length > 0) await writeChanged();

  const departed = job.full ? [...unseen.keys()] : [];
  while (departed.length > 0) {
    const lotNumbers = departed.splice(-batches.size);
    await batches.run(async (tx) =>
      recordProgress(tx, id, { unlisted: await unlistLots(tx, source, lotNumbers) }),
    );
  }
  await finish(ctx, job, refused);
}
