import type { User } from "@car-auction/contract/account";
import type { Language } from "@car-auction/rules/vocabulary";
import { eq, sql } from "drizzle-orm";
import { announce } from "../../platform/changes";
import type { Context, Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { found } from "../../platform/errors";
import { accountChanged } from "./sessions";
import { identities, sessions, type UserRow, users } from "./tables";

export function toUser({ searchText: _searchText, ...row }: UserRow): User {
  return { ...row, createdAt: row.createdAt.toISOString() };
}

export async function getUser(ctx: Context, userId: string): Promise<UserRow> {
  const [user] = await ctx.db.select().from(users).where(eq(users.id, userId));
  return found(user);
}

export async function findOrCreateUser(
  ctx: Context,
  email: string,
  language: Language,
): Promise<UserRow> {
  await ctx.db
    .insert(users)
    .values({ email, language, authSubject: `email|${email}`, createdAt: ctx.clock.now() })
    .onConflictDoNothing();
  return only(await ctx.db.select().from(users).where(eq(users.email, email)));
}

type UserChanges = Partial<Pick<UserRow, "name" | "phone" | "language" | "theme" | "staffRoles">>;

export async function updateUser(tx: Tx, userId: string, changes: UserChanges): Promise<UserRow> {
  // Setting the id keeps the statement valid when nothing else changes.
  const [user] = await tx.db
    .update(users)
    .set({ ...changes, id: userId })
    .where(eq(users.id, userId))
    .returning();
  accountChanged.send(tx, { userId });
  announce(tx, userId, "account");
  return found(user);
}

export function listStaff(ctx: Context): Promise<UserRow[]> {
  return ctx.db
    .select()
    .from(users)
    .where(sql`cardinality(${users.staffRoles}) > 0`)
    .orderBy(users.email);
}

/** Signs the user out everywhere and frees the address for a new account. */
export async function anonymizeUser(tx: Tx, userId: string): Promise<void> {
  await tx.db.delete(sessions).where(eq(sessions.userId, userId));
  await tx.db.delete(identities).where(eq(identities.userId, userId));
  await tx.db
    .update(users)
    .set({
      name: "",
      phone: "",
      email: `${userId}@deleted.invalid`,
      authSubject: `deleted|${userId}`,
    })
    .where(eq(users.id, userId));
  accountChanged.send(tx, { userId });
}
