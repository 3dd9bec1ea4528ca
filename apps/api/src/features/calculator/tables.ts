import type { QuotedCarInput } from "@car-auction/contract/calculator";
import type { Rates } from "@car-auction/rules/rates";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { lots } from "../lots/tables";

/** Append-only: bids point at the version that they were placed under. The highest id is current. */
export const rateVersions = pgTable("rate_versions", {
  id: integer().primaryKey(),
  rates: jsonb().$type<Rates>().notNull(),
  isSample: boolean().notNull(),
  note: text().notNull(),
  /** Null for rates that came with the product. */
  publishedBy: uuid().references(() => users.id),
  publishedAt: instant().notNull(),
});
export type RateVersionRow = typeof rateVersions.$inferSelect;

export const savedQuotes = pgTable(
  "saved_quotes",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    lotId: text().references(() => lots.id),
    bid: integer().notNull(),
    car: jsonb().$type<QuotedCarInput>().notNull(),
    savedTotal: integer().notNull(),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId, table.createdAt)],
);
