import { randomUUID } from "node:crypto";
import { createWriteStream } from "node:fs";
import { rm } from "node:fs/promises";
import { pipeline } from "node:stream/promises";
import type { HoldReason } from "@car-auction/contract/imports-staff";
import { LIMITS } from "@car-auction/rules/limits";
import { after, DAY } from "@car-auction/rules/time";
import { and, count, eq, max } from "drizzle-orm";
import { announce, STAFF } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { hasRoom, requireRoom } from "../../platform/disk-space";
import { refusal } from "../../platform/errors";
import { FileError, type FileProblem } from "../../platform/tables-in/problem";
import { logStaffAction } from "../audit/service";
import { stageInWorker } from "./reading/in-worker";
import { countByCode, dropStagedFile, receivingPath, saveSkipped, stagedPath } from "./storage";
import { type ImportRow, listings, lotImports } from "./tables";

/** A full listing with less than this share of the lots now listed waits for staff. */
const SMALLEST_SHARE = 0.7;
/** What a lot takes in the embedded database, with its indexes and log. */
const STORED_BYTES_PER_LOT = 2000;

export type ImportOrder = Pick<ImportRow, "source" | "origin" | "full"> &
  Partial<Pick<ImportRow, "staffId" | "fileName">> & {
    /** When the file was written, if its sender says. */
    writtenAt?: Date;
  };

export interface ReceivedFile {
  importId: string;
  path: string;
}

export function refuseIfTooLarge(bytes: number): void {
  if (bytes > LIMITS.lotFileBytes) {
    throw new FileError("IMPORT_TOO_LARGE", { limitMb: LIMITS.lotFileBytes / 2 ** 20 });
  }
}

async function* withinLimit(
  ctx: Context,
  chunks: AsyncIterable<Uint8Array>,
): AsyncGenerator<Uint8Array> {
  let bytes = 0;
  let fits = true;
  try {
    for await (const chunk of chunks) {
      bytes += chunk.length;
      refuseIfTooLarge(bytes);
      // The rest is read even so: a sender that is cut off would never see the refusal.
      fits &&= hasRoom(ctx.config, chunk.length);
      if (fits) yield chunk;
    }
  } catch (error) {
    throw error instanceof FileError ? error : new FileError("IMPORT_TRANSFER_BROKE");
  }
  if (!fits) throw refusal("STORAGE_FULL");
}

/** Streams an arriving file to disk, or leaves nothing behind. */
export async function receiveFile(
  ctx: Context,
  open: () => AsyncIterable<Uint8Array>,
): Promise<ReceivedFile> {
  const importId = randomUUID();
  const path = await receivingPath(ctx, importId);
  try {
    await pipeline(withinLimit(ctx, open()), createWriteStream(path));
  } catch (error) {
    await rm(path, { force: true });
    throw error;
  }
  return { importId, path };
}

async function record(
  tx: Tx,
  order: ImportOrder,
  outcome: Partial<ImportRow> & Pick<ImportRow, "id" | "status">,
): Promise<ImportRow> {
  const { source, origin, full, staffId, fileName } = order;
  const values = { source, origin, full, staffId, fileName, createdAt: tx.clock.now(), ...outcome };
  const row = only(await tx.db.insert(lotImports).values(values).returning());
  if (staffId) {
    const action = "staff.imports.actions.imported";
    await logStaffAction(tx, { staffId, action, subjectId: row.id, details: { fileName } });
  }
  announce(tx, STAFF, "imports");
  return row;
}

export function recordFailure(
  ctx: Context,
  order: ImportOrder,
  problem: FileProblem,
): Promise<ImportRow> {
  return inTransaction(ctx, (tx) =>
    record(tx, order, { id: randomUUID(), status: "failed", problem, finishedAt: tx.clock.now() }),
  );
}

/** A newer full listing replaces any that still waits, and may have to wait itself. */
async function weighFullListing(
  tx: Tx,
  { source }: ImportOrder,
  { lotCount, asOf }: { lotCount: number; asOf: Date },
): Promise<{ listedBefore: number; holdReason: HoldReason | null }> {
  const ofSource = (status: ImportRow["status"]) =>
    and(eq(lotImports.status, status), eq(lotImports.source, source));
  await tx.db
    .update(lotImports)
    .set({ status: "discarded", finishedAt: tx.clock.now() })
    .where(ofSource("held"));
  const { listedBefore } = only(
    await tx.db.select({ listedBefore: count() }).from(listings).where(eq(listings.source, source)),
  );
  const { newest } = only(
    await tx.db
      .select({ newest: max(lotImports.asOf) })
      .from(lotImports)
      .where(and(ofSource("done"), eq(lotImports.full, true))),
  );
  if (lotCount < listedBefore * SMALLEST_SHARE) return { listedBefore, holdReason: "smaller" };
  return { listedBefore, holdReason: newest && after(asOf, DAY) < newest ? "older" : null };
}

/** Checks the whole file, then queues it, holds it for staff, or records why it was refused. */
export async function acceptFile(
  ctx: Context,
  { importId: id, path }: ReceivedFile,
  order: ImportOrder,
): Promise<ImportRow> {
  const now = ctx.clock.now();
  try {
    const stageOrder = {
      filePath: path,
      stagedPath: stagedPath(ctx, id),
      source: order.source,
      now,
    };
    const { lotCount, skipped, newestRowAt } = await stageInWorker(ctx, stageOrder);
    if (!ctx.config.DATABASE_URL) requireRoom(ctx.config, lotCount * STORED_BYTES_PER_LOT);
    await saveSkipped(ctx, id, skipped);
    const contents = {
      lotCount,
      asOf: newestRowAt ? new Date(newestRowAt) : (order.writtenAt ?? now),
    };
    return await inTransaction(ctx, async (tx) => {
      const weight = order.full ? await weighFullListing(tx, order, contents) : null;
      const status = weight?.holdReason ? "held" : "publishing";
      return record(tx, order, {
        id,
        status,
        ...contents,
        ...weight,
        skippedByCode: countByCode(skipped),
      });
    });
  } catch (error) {
    await dropStagedFile(ctx, id);
    if (error instanceof FileError) return recordFailure(ctx, order, error.problem);
    throw ctx.server.stopping.aborted ? refusal("UNAVAILABLE") : error;
  } finally {
    await rm(path, { force: true });
  }
}

/** Publishes or discards a full listing that was held. */
export async function decideHeldImport(
  tx: Tx,
  importId: string,
  decision: "confirm" | "discard",
): Promise<ImportRow> {
  const [row] = await tx.db
    .update(lotImports)
    .set(
      decision === "confirm"
        ? { status: "publishing", leaseUntil: tx.clock.now() }
        : { status: "discarded", finishedAt: tx.clock.now() },
    )
    .where(and(eq(lotImports.id, importId), eq(lotImports.status, "held")))
    .returning();
  if (!row) throw refusal("IMPORT_NOT_HELD");
  announce(tx, STAFF, "imports");
  return row;
}
