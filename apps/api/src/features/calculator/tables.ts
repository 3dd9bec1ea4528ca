import type { Rates } from "@car-auction/rules/rates";
import { boolean, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";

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
