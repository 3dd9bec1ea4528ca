import { MAX_SAVED_QUOTES, type SavedQuote } from "@car-auction/contract/calculator";
import { and, desc, eq } from "drizzle-orm";
import { announce } from "../../platform/changes";
import type { Context } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { found, refusal } from "../../platform/errors";
import { users } from "../account/tables";
import { getLot } from "../lots/service";
import { latestRates, requireQuote } from "./service";
import { savedQuotes } from "./tables";

function toSavedQuote(row: typeof savedQuotes.$inferSelect): SavedQuote {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function listSavedQuotes(ctx: Context, userId: string): Promise<SavedQuote[]> {
  const rows = await ctx.db
    .select()
    .from(savedQuotes)
    .where(eq(savedQuotes.userId, userId))
    .orderBy(desc(savedQuotes.createdAt), savedQuotes.id)
    .limit(MAX_SAVED_QUOTES);
  return rows.map(toSavedQuote);
}

export function saveQuote(
  ctx: Context,
  userId: string,
  quote: Pick<SavedQuote, "name" | "lotId" | "bid" | "car">,
): Promise<SavedQuote> {
  return inTransaction(ctx, async (tx) => {
    if (quote.lotId !== null) await getLot(tx, quote.lotId);
    const { total } = requireQuote(await latestRates(tx), quote.car, quote.bid);
    // The lock makes saves that arrive together count each other.
    await tx.db
      .select({ id: users.id })
      .from(users)
      .where(eq(users.id, userId))
      .for("no key update");
    if ((await tx.db.$count(savedQuotes, eq(savedQuotes.userId, userId))) >= MAX_SAVED_QUOTES) {
      throw refusal("TOO_MANY_QUOTES", { limit: MAX_SAVED_QUOTES });
    }
    const saved = await tx.db
      .insert(savedQuotes)
      .values({ ...quote, userId, savedTotal: total, createdAt: tx.clock.now() })
      .returning();
    announce(tx, userId, "calculator");
    return toSavedQuote(only(saved));
  });
}

export function removeSavedQuote(ctx: Context, userId: string, id: string): Promise<void> {
  return inTransaction(ctx, async (tx) => {
    const [removed] = await tx.db
      .delete(savedQuotes)
      .where(and(eq(savedQuotes.id, id), eq(savedQuotes.userId, userId)))
      .returning({ id: savedQuotes.id });
    found(removed);
    announce(tx, userId, "calculator");
  });
}
