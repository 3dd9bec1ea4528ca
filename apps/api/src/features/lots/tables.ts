import type {
  Color,
  Damage,
  Drive,
  Fuel,
  LotStatus,
  OdometerBrand,
  RunCondition,
  SaleTerms,
  Source,
  TitleFlag,
  TitleType,
  Transmission,
  UsState,
  VehicleType,
} from "@car-auction/rules/vocabulary";
import { boolean, index, integer, jsonb, pgTable, text } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";

/** `listUrl` answers with the JSON list of all a Copart lot's photos. */
export type PhotoSource = { kind: "auction"; urls: string[]; listUrl?: string } | { kind: "drawn" };

/** Rows are never deleted: bids, stars and reports outlive a listing. */
export const lots = pgTable(
  "lots",
  {
    id: text().primaryKey(),
    source: text().$type<Source>().notNull(),
    lotNumber: text().notNull(),
    vin: text(),
    year: integer().notNull(),
    make: text().notNull(),
    model: text().notNull(),
    /** The model's family, such as `5 Series` for a `530`. */
    modelGroup: text(),
    trim: text(),
    odometer: integer(),
    odometerBrand: text().$type<OdometerBrand>().notNull(),
    damage: text().$type<Damage>().notNull(),
    secondaryDamage: text().$type<Damage>(),
    titleType: text().$type<TitleType>().notNull(),
    titleFlags: text().array().$type<TitleFlag[]>().notNull(),
    usState: text().$type<UsState>().notNull(),
    city: text(),
    saleAt: instant(),
    saleTerms: text().$type<SaleTerms>(),
    currentBid: integer().notNull(),
    /** When `currentBid` was known to be true. An older file never overrides it. */
    priceAt: instant().notNull(),
    status: text().$type<LotStatus>().notNull(),
    vehicleType: text().$type<VehicleType>().notNull(),
    vehicleTypeGuessed: boolean().notNull(),
    engineCc: integer(),
    fuel: text().$type<Fuel>(),
    drive: text().$type<Drive>(),
    transmission: text().$type<Transmission>(),
    color: text().$type<Color>(),
    runCondition: text().$type<RunCondition>().notNull(),
    hasKeys: boolean(),
    photoSource: jsonb().$type<PhotoSource>(),
    photoCount: integer().notNull(),
    isSample: boolean().notNull(),
    listedAt: instant().notNull(),
    cachedAt: instant().notNull(),
  },
  (table) => [index().on(table.vin)],
);
export type LotRow = typeof lots.$inferSelect;
