import type {
  Damage,
  LotStatus,
  OdometerBrand,
  RunCondition,
  Source,
  TitleFlag,
  TitleType,
  UsState,
} from "@car-auction/rules/vocabulary";
import { sql } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { boolean, integer, pgTable, pgView, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";

const columns = () => ({
  vin: text().notNull(),
  lotId: text().notNull(),
  listedAt: instant().notNull(),
  source: text().$type<Source>().notNull(),
  lotNumber: text().notNull(),
  year: integer().notNull(),
  make: text().notNull(),
  model: text().notNull(),
  saleAt: instant(),
  /** The last price seen. Files carry no results, so it is a sale price only on a closed lot. */
  currentBid: integer().notNull(),
  status: text().$type<LotStatus>().notNull(),
  odometer: integer(),
  odometerBrand: text().$type<OdometerBrand>().notNull(),
  damage: text().$type<Damage>().notNull(),
  secondaryDamage: text().$type<Damage>(),
  titleType: text().$type<TitleType>().notNull(),
  titleFlags: text().array().$type<TitleFlag[]>().notNull(),
  runCondition: text().$type<RunCondition>().notNull(),
  usState: text().$type<UsState>().notNull(),
  city: text(),
  isSample: boolean().notNull(),
});

/** Listings as they last stood, before their lot was offered again or its number was reused. */
export const pastAppearances = pgTable("past_appearances", columns(), (table) => [
  primaryKey({ columns: [table.vin, table.lotId, table.listedAt] }),
]);
export type AppearanceRow = typeof pastAppearances.$inferSelect;

const names = Object.keys(columns()).map(toSnakeCase).join(", ");

/** One row for each time that a VIN was put up for sale. A lot's latest listing is its own row. */
export const appearances = pgView("appearances", columns()).as(
  sql.raw(`SELECT ${names} FROM past_appearances
    UNION ALL SELECT ${names.replace("lot_id", "id")} FROM lots WHERE vin IS NOT NULL`),
);
