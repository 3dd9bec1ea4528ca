import { bigint, index, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";

export const staffActions = pgTable(
  "staff_actions",
  {
    id: bigint({ mode: "number" }).primaryKey().generatedAlwaysAsIdentity(),
    staffId: uuid()
      .notNull()
      .references(() => users.id),
    action: text().notNull(),
    /** The id of the lot, invoice or other record that was acted on. */
    subjectId: text(),
    buyerId: uuid().references(() => users.id),
    details: jsonb().$type<Record<string, unknown>>().notNull().default({}),
    at: instant().notNull(),
  },
  (table) => [index().on(table.buyerId, table.id), index().on(table.staffId, table.id)],
);
