import type { LeadMinutes } from "@car-auction/rules/watchlist";
import { index, integer, pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { lots } from "../lots/tables";

export const watchItems = pgTable(
  "watch_items",
  {
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lotId: text()
      .notNull()
      .references(() => lots.id),
    addedAt: instant().notNull(),
    bidWhenAdded: integer().notNull(),
    note: text().notNull().default(""),
    targetPrice: integer(),
    /** The latest other lot that offered the same VIN. */
    relistedLotId: text().references(() => lots.id),
  },
  (table) => [primaryKey({ columns: [table.userId, table.lotId] }), index().on(table.lotId)],
);

/** Every buyer with a star has a row. Locking it puts that buyer's changes in order. */
export const watchSettings = pgTable("watch_settings", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  leadMinutes: integer().$type<LeadMinutes>().notNull(),
  timeZone: text().notNull(),
});

/** When a lot's watchers next need looking at. Per lot, so that a moved sale writes one row. */
export const reminderChecks = pgTable(
  "reminder_checks",
  {
    lotId: text().primaryKey(),
    checkAt: instant().notNull(),
  },
  (table) => [index().on(table.checkAt)],
);
