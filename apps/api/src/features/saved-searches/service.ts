import type { SavedSearch, Search } from "@car-auction/contract/search";
import { activeFilters, SAVED_SEARCH_LIMIT, searchKey } from "@car-auction/rules/search";
import { and, desc, eq, gt, type SQL } from "drizzle-orm";
import { announce } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found, refusal } from "../../platform/errors";
import { users } from "../account/tables";
import { requireTimeZone } from "../search/service";
import { type SavedSearchRow, savedSearches } from "./tables";

const SEARCHES_PER_READ = 200;

export function toSavedSearch({
  id,
  name,
  search,
  alerts,
  createdAt,
}: SavedSearchRow): SavedSearch {
  return { id, name, search, alerts, createdAt: createdAt.toISOString() };
}

const owned = (userId: string, id: string): SQL | undefined =>
  and(eq(savedSearches.userId, userId), eq(savedSearches.id, id));

export function listSavedSearches(ctx: Context, userId: string): Promise<SavedSearchRow[]> {
  return ctx.db
    .select()
    .from(savedSearches)
    .where(eq(savedSearches.userId, userId))
    .orderBy(desc(savedSearches.createdAt));
}

export async function saveSearch(
  tx: Tx,
  userId: string,
  { name, search, timeZone }: { name: string; search: Search; timeZone?: string },
): Promise<SavedSearchRow> {
  if (activeFilters(search).length === 0) throw refusal("SEARCH_IS_EMPTY");
  const values = { name, search, timeZone: requireTimeZone(timeZone) };
  // Two saves at once would otherwise both pass the checks below.
  await tx.db.select({ id: users.id }).from(users).where(eq(users.id, userId)).for("no key update");
  const existing = await listSavedSearches(tx, userId);
  announce(tx, userId, "search");

  const same = existing.find((saved) => searchKey(saved.search) === searchKey(search));
  if (same) {
    return only(
      await tx.db.update(savedSearches).set(values).where(owned(userId, same.id)).returning(),
    );
  }
  if (existing.length >= SAVED_SEARCH_LIMIT) {
    throw refusal("TOO_MANY_SAVED_SEARCHES", { limit: SAVED_SEARCH_LIMIT });
  }
  const added = { ...values, userId, createdAt: tx.clock.now() };
  return only(await tx.db.insert(savedSearches).values(added).returning());
}

export async function setAlerts(
  tx: Tx,
  userId: string,
  id: string,
  alerts: boolean,
): Promise<SavedSearchRow> {
  const [saved] = await tx.db
    .update(savedSearches)
    .set({ alerts })
    .where(owned(userId, id))
    .returning();
  announce(tx, userId, "search");
  return found(saved);
}

export async function forgetSearch(tx: Tx, userId: string, id: string): Promise<void> {
  const [forgotten] = await tx.db.delete(savedSearches).where(owned(userId, id)).returning();
  found(forgotten);
  announce(tx, userId, "search");
}

/** Every buyer's searches that have alerts on, a batch at a time. */
export async function* searchesWithAlerts(ctx: Context): AsyncGenerator<SavedSearchRow[]> {
  let lastId: string | undefined;
  do {
    const batch = await ctx.db
      .select()
      .from(savedSearches)
      .where(and(eq(savedSearches.alerts, true), lastId ? gt(savedSearches.id, lastId) : undefined))
      .orderBy(savedSearches.id)
      .limit(SEARCHES_PER_READ);
    yield batch;
    lastId = batch[SEARCHES_PER_READ - 1]?.id;
  } while (lastId);
}
