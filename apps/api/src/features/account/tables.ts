import type { Theme } from "@car-auction/contract/account";
import type { StaffRole } from "@car-auction/contract/base";
import type { Language } from "@car-auction/rules/vocabulary";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";

export const users = pgTable(
  "users",
  {
    id: uuid().primaryKey().defaultRandom(),
    authSubject: text().notNull().unique(),
    email: text().notNull().unique(),
    name: text().notNull().default(""),
    phone: text().notNull().default(""),
    language: text().$type<Language>().notNull(),
    theme: text().$type<Theme>().notNull().default("system"),
    /** Empty for buyers. */
    staffRoles: text().array().$type<StaffRole[]>().notNull().default([]),
    createdAt: instant().notNull(),
    /** What staff search. Cyrillic is folded by hand, because `lower` follows the database's locale. */
    searchText: text().generatedAlwaysAs(
      sql`translate(lower(name), 'АБВГДЕЁЖЗИЙКЛМНОПРСТУФХЦЧШЩЪЫЬЭЮЯ', 'абвгдеёжзийклмнопрстуфхцчшщъыьэюя') || ' ' || email || ' ' || phone`,
    ),
  },
  (table) => [
    index().on(table.createdAt, table.id),
    index("users_staff").on(table.email).where(sql`cardinality(${table.staffRoles}) > 0`),
  ],
);
export type UserRow = typeof users.$inferSelect;

export const sessions = pgTable(
  "sessions",
  {
    tokenHash: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    expiresAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);

export const signInCodes = pgTable("sign_in_codes", {
  email: text().primaryKey(),
  codeHash: text().notNull(),
  tries: integer().notNull(),
  expiresAt: instant().notNull(),
});

/** A person at the sign-in provider, linked to an account by a verified email. */
export const identities = pgTable(
  "identities",
  {
    subject: text().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
  },
  (table) => [index().on(table.userId)],
);

export const providerAttempts = pgTable("provider_attempts", {
  state: text().primaryKey(),
  nonce: text().notNull(),
  codeChallenge: text().notNull(),
  redirectUri: text().notNull(),
  returnTo: text().notNull(),
  expiresAt: instant().notNull(),
});
