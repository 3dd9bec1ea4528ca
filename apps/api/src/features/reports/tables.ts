import type { Report, ReportStatus } from "@car-auction/contract/report";
import type { Headline, History, Provider } from "@car-auction/contract/vehicle-history";
import { sql } from "drizzle-orm";
import { boolean, index, integer, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { media } from "../media/tables";

export const reports = pgTable(
  "reports",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    vin: text().notNull(),
    status: text().$type<ReportStatus>().notNull(),
    /** As of the order, then as of the release. */
    headline: jsonb().$type<Headline>().notNull(),
    /** Set once the report is ready, and never changed after. */
    history: jsonb().$type<History>(),
    provider: jsonb().$type<Provider>(),
    providerFileId: uuid().references(() => media.id),
    failure: jsonb().$type<NonNullable<Report["failure"]>>(),
    /** Set from release until the PDF is stored: when to try again if the current try dies. */
    renderDueAt: instant(),
    renderTries: integer().notNull().default(0),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.createdAt),
    index().on(table.vin, table.userId),
    index().on(table.status, table.createdAt),
    index().on(table.createdAt),
    index("reports_rendering").on(table.renderDueAt).where(sql`${table.renderDueAt} is not null`),
  ],
);
export type ReportRow = typeof reports.$inferSelect;

/** One row, once staff have changed the default. */
export const reportSettings = pgTable("report_settings", {
  id: boolean().primaryKey().default(true),
  dailyLimit: integer().notNull(),
});
