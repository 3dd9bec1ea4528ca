import type { ClaimMessage, DelayEvidence } from "@car-auction/contract/claim";
import type { ClaimStatus, ClaimType, DamageArea, MissingItem } from "@car-auction/rules/claims";
import { sql } from "drizzle-orm";
import {
  boolean,
  index,
  integer,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { users } from "../account/tables";
import { cars } from "../cars/tables";

const user = () => uuid().references(() => users.id);

export const claims = pgTable(
  "claims",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: integer().generatedAlwaysAsIdentity({ startWith: 1001 }).unique(),
    userId: user().notNull(),
    carId: uuid()
      .notNull()
      .references(() => cars.id),
    carName: text().notNull(),
    clientId: uuid(),
    type: text().$type<ClaimType>().notNull(),
    status: text().$type<ClaimStatus>().notNull(),
    description: text().notNull(),
    areas: text().array().$type<DamageArea[]>().notNull(),
    missingItems: text().array().$type<MissingItem[]>().notNull(),
    delay: jsonb().$type<DelayEvidence>(),
    amount: integer(),
    /** What was added to the deposit. It is set once and survives a reopening. */
    credit: integer(),
    assigneeId: user(),
    // Both are set while the buyer is waiting for an answer.
    waitingSince: instant(),
    replyDueAt: instant(),
    // The thread's totals, kept under the claim's lock.
    messageCount: integer().notNull().default(0),
    photoCount: integer().notNull().default(0),
    readThrough: integer().notNull().default(0),
    unread: integer().notNull().default(0),
    reopened: boolean().notNull().default(false),
    closedAt: instant(),
    createdAt: instant().notNull(),
    updatedAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.updatedAt),
    index().on(table.carId),
    index().on(table.status, table.updatedAt),
    index().on(table.updatedAt),
    index("claims_active").on(table.waitingSince).where(sql`${table.closedAt} is null`),
  ],
);
export type ClaimRow = typeof claims.$inferSelect;

const claim = () =>
  uuid()
    .notNull()
    .references(() => claims.id);

export const claimMessages = pgTable(
  "claim_messages",
  {
    claimId: claim(),
    position: integer().notNull(),
    clientId: uuid(),
    from: text().$type<ClaimMessage["from"]>().notNull(),
    text: text().notNull(),
    photoIds: uuid().array().notNull(),
    status: text().$type<ClaimStatus>(),
    credit: integer(),
    at: instant().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.claimId, table.position] }),
    uniqueIndex().on(table.claimId, table.clientId),
  ],
);
export type ClaimMessageRow = typeof claimMessages.$inferSelect;

/** Apart from the thread, so that nothing written for a buyer can read them by mistake. */
export const claimNotes = pgTable(
  "claim_notes",
  {
    id: uuid().primaryKey().defaultRandom(),
    claimId: claim(),
    authorId: user().notNull(),
    text: text().notNull(),
    at: instant().notNull(),
  },
  (table) => [index().on(table.claimId, table.at)],
);
