import type { Source } from "@car-auction/rules/vocabulary";
import { count, eq, min } from "drizzle-orm";
import { type Context, perServer, type Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import type { Waiting } from "../../platform/waiting";
import { lotImports } from "./tables";

export interface ImportSummary {
  id: string;
  source: Source;
  /** Every lot that this import added or listed again has a `listedAt` at or after this. */
  startedAt: Date;
  added: number;
  updated: number;
  unlisted: number;
}

type ImportReaction = (tx: Tx, summary: ImportSummary) => Promise<unknown>;
const reactionsOf = perServer((): ImportReaction[] => []);

/** Registers, at start, what must happen in the transaction that ends an import. */
export function onImportFinished(ctx: Context, reaction: ImportReaction): void {
  reactionsOf(ctx).push(reaction);
}

export async function reactToFinishedImport(tx: Tx, summary: ImportSummary): Promise<void> {
  for (const react of reactionsOf(tx)) await react(tx, summary);
}

/** Full listings that wait for staff to confirm them. */
export async function countImportsWaiting(ctx: Context): Promise<Waiting> {
  return only(
    await ctx.db
      .select({ count: count(), oldestAt: min(lotImports.createdAt) })
      .from(lotImports)
      .where(eq(lotImports.status, "held")),
  );
}
