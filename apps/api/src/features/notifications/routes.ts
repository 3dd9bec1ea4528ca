import { NOTIFICATION_TYPES, type NotificationPrefs } from "@car-auction/contract/notifications";
import { and, desc, eq, ne, not, sql } from "drizzle-orm";
import { announce } from "../../platform/changes";
import { only, readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { signedIn } from "../account/guard";
import { devices, notificationPrefs, notifications } from "./tables";

function withDefaults(toggles: Partial<NotificationPrefs> = {}): NotificationPrefs {
  return Object.fromEntries(
    NOTIFICATION_TYPES.map((type) => [type, toggles[type] ?? true]),
  ) as NotificationPrefs;
}

const unreadOf = (userId: string) => and(eq(notifications.userId, userId), not(notifications.read));

export const notificationRoutes = {
  list: signedIn.notifications.list.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select()
        .from(notifications)
        .where(eq(notifications.userId, user.id))
        .orderBy(desc(notifications.sequence)),
      input.page,
    );
    return {
      items: items.map((row) => ({ ...row, createdAt: row.createdAt.toISOString() })),
      hasMore,
      unread: await ctx.db.$count(notifications, unreadOf(user.id)),
    };
  }),

  markRead: signedIn.notifications.markRead.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      await tx.db
        .update(notifications)
        .set({ read: true })
        .where(and(unreadOf(user.id), input.id ? eq(notifications.id, input.id) : undefined));
      announce(tx, user.id, "notifications");
      return { ok: true as const };
    }),
  ),

  setPushToken: signedIn.notifications.setPushToken.handler(
    ({ context: { ctx, session }, input }) =>
      inTransaction(ctx, async (tx) => {
        const { pushToken: token } = input;
        const stale = token ? ne(devices.token, token) : undefined;
        await tx.db.delete(devices).where(and(eq(devices.session, session.tokenHash), stale));
        if (token) {
          // APNs tokens are hexadecimal; FCM's are not.
          const platform = input.platform ?? (/^[\da-f]+$/i.test(token) ? "ios" : "android");
          const owner = { platform, userId: session.user.id, session: session.tokenHash };
          await tx.db
            .insert(devices)
            .values({ token, ...owner })
            .onConflictDoUpdate({ target: devices.token, set: owner });
        }
        return { ok: true as const };
      }),
  ),

  prefs: signedIn.notifications.prefs.handler(async ({ context: { ctx, user } }) => {
    const [row] = await ctx.db
      .select()
      .from(notificationPrefs)
      .where(eq(notificationPrefs.userId, user.id));
    return withDefaults(row?.toggles);
  }),

  setPrefs: signedIn.notifications.setPrefs.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => {
      const saved = await tx.db
        .insert(notificationPrefs)
        .values({ userId: user.id, toggles: input })
        .onConflictDoUpdate({
          target: notificationPrefs.userId,
          set: { toggles: sql`${notificationPrefs.toggles} || excluded.toggles` },
        })
        .returning();
      announce(tx, user.id, "notifications");
      return withDefaults(only(saved).toggles);
    }),
  ),
};
