import type { Recall } from "@car-auction/contract/lots";
import { integer, jsonb, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";

export const cachedRecalls = pgTable(
  "cached_recalls",
  {
    make: text().notNull(),
    model: text().notNull(),
    year: integer().notNull(),
    recalls: jsonb().$type<Recall[]>().notNull(),
    checkedAt: instant().notNull(),
  },
  (table) => [primaryKey({ columns: [table.make, table.model, table.year] })],
);
