import { boolean, date, pgTable, text } from "drizzle-orm/pg-core";

/** One row: where buyers send money. */
export const bankDetails = pgTable("bank_details", {
  id: boolean().primaryKey().default(true),
  beneficiary: text().notNull(),
  taxId: text().notNull(),
  address: text().notNull(),
  bankName: text().notNull(),
  swift: text().notNull(),
  iban: text().notNull(),
  isSample: boolean().notNull(),
});

export const holidays = pgTable("holidays", {
  day: date().primaryKey(),
  name: text().notNull(),
});
