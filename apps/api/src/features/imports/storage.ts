import { mkdir, readdir, rm, stat } from "node:fs/promises";
import { join } from "node:path";
import type { SkipCode } from "@car-auction/contract/imports-staff";
import { after, DAY, HOUR } from "@car-auction/rules/time";
import { and, eq, inArray, lt, ne, or } from "drizzle-orm";
import { filesOf } from "../../outside/files";
import type { Context } from "../../platform/context";
import type { Sweep } from "../../platform/sweeps";
import type { SkippedRow } from "./reading/stage";
import { lotImports } from "./tables";

const FEED_RUNS_KEPT_FOR = 2 * DAY;
const IMPORTS_KEPT_FOR = 90 * DAY;

const stagingFolder = (ctx: Context): string => join(ctx.config.DATA_DIR, "staging");
const skippedKey = (importId: string): string => `imports/${importId}.json`;

export function stagedPath(ctx: Context, importId: string): string {
  return join(stagingFolder(ctx), `${importId}.lots`);
}

/** Where an arriving file waits to be read. */
export async function receivingPath(ctx: Context, importId: string): Promise<string> {
  await mkdir(stagingFolder(ctx), { recursive: true, mode: 0o700 });
  return join(stagingFolder(ctx), `${importId}.received`);
}

export function dropStagedFile(ctx: Context, importId: string): Promise<void> {
  return rm(stagedPath(ctx, importId), { force: true });
}

/** Tens of thousands of rows a file, read rarely: a file suits them better than a table. */
export function saveSkipped(ctx: Context, importId: string, rows: SkippedRow[]): Promise<void> {
  return filesOf(ctx).put(skippedKey(importId), Buffer.from(JSON.stringify(rows)));
}

export async function readSkipped(ctx: Context, importId: string): Promise<SkippedRow[]> {
  return JSON.parse((await filesOf(ctx).get(skippedKey(importId)))?.toString() ?? "[]");
}

export function countByCode(rows: SkippedRow[]): Partial<Record<SkipCode, number>> {
  const counts: Partial<Record<SkipCode, number>> = {};
  for (const { code } of rows) counts[code] = (counts[code] ?? 0) + 1;
  return counts;
}

async function dropOldHistory(ctx: Context): Promise<void> {
  const olderThan = (age: number) => lt(lotImports.createdAt, after(ctx.clock.now(), -age));
  const dropped = await ctx.db
    .delete(lotImports)
    .where(
      and(
        ne(lotImports.status, "publishing"),
        or(
          olderThan(IMPORTS_KEPT_FOR),
          and(eq(lotImports.origin, "feed"), olderThan(FEED_RUNS_KEPT_FOR)),
        ),
      ),
    )
    .returning({ id: lotImports.id });
  for (const { id } of dropped) await filesOf(ctx).remove(skippedKey(id));
}

/** Removes what a crash left in the staging folder. */
async function dropStrayFiles(ctx: Context): Promise<void> {
  await mkdir(stagingFolder(ctx), { recursive: true, mode: 0o700 });
  const waiting = await ctx.db
    .select({ id: lotImports.id })
    .from(lotImports)
    .where(inArray(lotImports.status, ["held", "publishing"]));
  const needed = new Set(waiting.map(({ id }) => stagedPath(ctx, id)));
  for (const name of await readdir(stagingFolder(ctx))) {
    const path = join(stagingFolder(ctx), name);
    const written = await stat(path).catch(() => null);
    const isStale = written && written.mtimeMs < ctx.clock.now().getTime() - HOUR;
    if (isStale && !needed.has(path)) await rm(path, { force: true });
  }
}

export const tidyImports: Sweep = {
  name: "tidy-imports",
  everyMillis: HOUR,
  async run(ctx) {
    await dropOldHistory(ctx);
    await dropStrayFiles(ctx);
  },
};
