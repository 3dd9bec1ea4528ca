import type {
  HoldReason,
  ImportOrigin,
  ImportStatus,
  SkipCode,
} from "@car-auction/contract/imports-staff";
import type { Source } from "@car-auction/rules/vocabulary";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import type { FileProblem } from "../../platform/tables-in/problem";
import { users } from "../account/tables";

export const lotImports = pgTable(
  "lot_imports",
  {
    id: uuid().primaryKey(),
    source: text().$type<Source>().notNull(),
    origin: text().$type<ImportOrigin>().notNull(),
    staffId: uuid().references(() => users.id),
    /** Null for a feed, whose address is a secret. */
    fileName: text(),
    full: boolean().notNull(),
    status: text().$type<ImportStatus>().notNull(),
    holdReason: text().$type<HoldReason>(),
    problem: jsonb().$type<FileProblem>(),
    /** The newest moment that the file can speak for. */
    asOf: instant(),
    /** Lots in the file, and how many of them publishing has passed. */
    lotCount: integer().notNull().default(0),
    checked: integer().notNull().default(0),
    /** Lots in the source's listing when the file came. */
    listedBefore: integer().notNull().default(0),
    added: integer().notNull().default(0),
    updated: integer().notNull().default(0),
    unchanged: integer().notNull().default(0),
    unlisted: integer().notNull().default(0),
    skippedByCode: jsonb().$type<Partial<Record<SkipCode, number>>>().notNull().default({}),
    /** The server that is publishing it, and when another may take over. */
    leaseHolder: uuid(),
    leaseUntil: instant(),
    createdAt: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [index().on(table.createdAt), index().on(table.status, table.createdAt)],
);
export type ImportRow = typeof lotImports.$inferSelect;

/**
 * What the files last said of each lot that is still in them. Set beside the lot and a new file, it
 * tells a change at the auction from a change at the desk.
 */
export const listings = pgTable(
  "listings",
  {
    source: text().$type<Source>().notNull(),
    lotNumber: text().notNull(),
    fingerprint: text().notNull(),
    saleAt: instant(),
    currentBid: integer(),
    /** The row's own time, in files that have one. */
    updatedAt: instant(),
  },
  (table) => [primaryKey({ columns: [table.source, table.lotNumber] })],
);
export type ListingRow = typeof listings.$inferSelect;
