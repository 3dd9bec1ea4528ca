import type { Search } from "@car-auction/contract/search";
import { boolean, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";

export const savedSearches = pgTable(
  "saved_searches",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    name: text().notNull(),
    search: jsonb().$type<Search>().notNull(),
    /** The zone of the search's sale days. */
    timeZone: text().notNull(),
    alerts: boolean().notNull().default(true),
    createdAt: instant().notNull(),
  },
  (table) => [index().on(table.userId)],
);
export type SavedSearchRow = typeof savedSearches.$inferSelect;
