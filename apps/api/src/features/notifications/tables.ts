import type {
  Notification,
  NotificationPrefs,
  NotificationType,
  PushPlatform,
} from "@car-auction/contract/notifications";
import { sql } from "drizzle-orm";
import {
  bigint,
  boolean,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core";
import { instant } from "../../platform/database/orm";
import { sessions, users } from "../account/tables";

export const notifications = pgTable(
  "notifications",
  {
    id: uuid().primaryKey().defaultRandom(),
    sequence: bigint({ mode: "number" }).generatedAlwaysAsIdentity(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    type: text().$type<NotificationType>().notNull(),
    notice: text().notNull(),
    params: jsonb().$type<Notification["params"]>().notNull(),
    link: text().notNull(),
    onceKey: text(),
    read: boolean().notNull().default(false),
    createdAt: instant().notNull(),
  },
  (table) => [
    index().on(table.userId, table.sequence),
    uniqueIndex().on(table.userId, table.onceKey),
    index("notifications_unread").on(table.userId).where(sql`not ${table.read}`),
  ],
);

/** Holds only what a user changed: every type starts on. */
export const notificationPrefs = pgTable("notification_prefs", {
  userId: uuid()
    .primaryKey()
    .references(() => users.id),
  toggles: jsonb().$type<Partial<NotificationPrefs>>().notNull(),
});

/** One per signed-in phone. Ending the session removes it. */
export const devices = pgTable(
  "devices",
  {
    token: text().primaryKey(),
    platform: text().$type<PushPlatform>().notNull(),
    userId: uuid()
      .notNull()
      .references(() => users.id),
    session: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: "cascade" }),
  },
  (table) => [index().on(table.userId), index().on(table.session)],
);

export const pendingPushes = pgTable(
  "pending_pushes",
  {
    notificationId: uuid()
      .notNull()
      .references(() => notifications.id, { onDelete: "cascade" }),
    token: text()
      .notNull()
      .references(() => devices.token, { onDelete: "cascade" }),
  },
  (table) => [
    primaryKey({ columns: [table.notificationId, table.token] }),
    index().on(table.token),
  ],
);
