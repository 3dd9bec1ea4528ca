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
import { boolean, integer, pgTable, primaryKey, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";

/**
 * One row for each time that a VIN was put up for sale, as that listing last stood. A lot that is
 * offered again gets a new `listedAt`, and so a new row.
 */
export const appearances = pgTable(
  "appearances",
  {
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
  },
  (table) => [primaryKey({ columns: [table.vin, table.lotId, table.listedAt] })],
);
export type AppearanceRow = typeof appearances.$inferSelect;
