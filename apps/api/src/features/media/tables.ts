import type { MediaKind } from "@car-auction/rules/media";
import { sql } from "drizzle-orm";
import { index, integer, pgTable, text, uuid } from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";

export const media = pgTable(
  "media",
  {
    id: uuid().primaryKey(),
    /** Who may see the file, besides staff. */
    ownerId: uuid()
      .notNull()
      .references(() => users.id),
    /** Who sent it to `POST /media`, and so may attach it. Null for files that the server kept. */
    uploaderId: uuid().references(() => users.id),
    kind: text().$type<MediaKind>().notNull(),
    /** On disk, with the thumbnail. */
    bytes: integer().notNull(),
    /** Of the bytes as uploaded, so that a repeated upload is stored once. */
    uploadHash: text(),
    /** How many records hold it. At zero it is cleared 30 days after `storedAt`. */
    uses: integer().notNull(),
    storedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.uploaderId, table.uploadHash),
    index("media_unattached").on(table.storedAt).where(sql`${table.uses} = 0`),
  ],
);
export type MediaRow = typeof media.$inferSelect;
