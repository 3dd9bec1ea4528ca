import type { Lot } from "@car-auction/contract/lot";
import type { CarStage, DocumentKind, PhotoGroup, TitleStatus } from "@car-auction/rules/cars";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { lots } from "../lots/tables";
import { media } from "../media/tables";

export const cars = pgTable(
  "cars",
  {
    id: uuid().primaryKey().defaultRandom(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    lotId: text()
      .notNull()
      .references(() => lots.id),
    bidId: uuid().notNull(),
    vin: text(),
    /** Year, make and model. */
    name: text().notNull(),
    purchasePrice: integer().notNull(),
    /** The lot as it was listed when it was won. Later files never change it. */
    listing: jsonb().$type<Lot>().notNull(),
    titleStatus: text().$type<TitleStatus>().notNull().default("pending"),
    // These three follow from the car's events.
    stage: text().$type<CarStage>().notNull(),
    stageAt: instant().notNull(),
    place: text().notNull(),
    /** Whether the auction's photos have been copied. */
    photosCopied: boolean().notNull().default(false),
    wonAt: instant().notNull(),
    /** Set when staff reverse the win. */
    cancelledAt: instant(),
  },
  (table) => [
    index().on(table.userId, table.wonAt),
    index().on(table.stage, table.wonAt),
    index().on(table.wonAt),
    uniqueIndex("cars_one_per_bid").on(table.bidId).where(sql`${table.cancelledAt} is null`),
  ],
);
export type CarRow = typeof cars.$inferSelect;

const partOfCar = () => ({
  id: uuid().primaryKey().defaultRandom(),
  sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
  carId: uuid()
    .notNull()
    .references(() => cars.id),
});
const storedFile = () =>
  uuid()
    .notNull()
    .references(() => media.id);

export const locationEvents = pgTable(
  "location_events",
  {
    ...partOfCar(),
    stage: text().$type<CarStage>().notNull(),
    /** Empty for a payment, which happens nowhere. */
    place: text().notNull(),
    note: text(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.carId)],
);
export type LocationEventRow = typeof locationEvents.$inferSelect;

export const carPhotos = pgTable(
  "car_photos",
  { ...partOfCar(), mediaId: storedFile(), group: text().$type<PhotoGroup>().notNull() },
  (table) => [uniqueIndex().on(table.carId, table.mediaId)],
);

export const carDocuments = pgTable(
  "car_documents",
  {
    ...partOfCar(),
    mediaId: storedFile(),
    name: text().notNull(),
    kind: text().$type<DocumentKind>().notNull(),
  },
  (table) => [uniqueIndex().on(table.carId, table.mediaId)],
);
