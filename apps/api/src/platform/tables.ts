import {
  boolean,
  index,
  integer,
  json,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import type { Mode } from "./config";
import { instant } from "./database/orm";

/** One row. */
export const installation = pgTable("installation", {
  id: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  secret: text().notNull(),
  /** How many areas have added their demo data. */
  seededAreas: integer().notNull().default(0),
});

export const idempotencyKeys = pgTable(
  "idempotency_keys",
  {
    userId: uuid().notNull(),
    key: text().notNull(),
    requestHash: text().notNull(),
    response: json(),
    createdAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.key] }), index().on(table.createdAt)],
);

export const allowances = pgTable("allowances", {
  key: text().primaryKey(),
  used: integer().notNull(),
  resetsAt: instant().notNull(),
});
