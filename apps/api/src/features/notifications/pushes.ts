import type { PushPlatform } from "@car-auction/contract/notifications";
import { localeOf } from "@car-auction/locales/all";
import { and, eq, inArray } from "drizzle-orm";
import { createApns } from "../../outside/push/apns";
import { createFcm } from "../../outside/push/fcm";
import type { PushService } from "../../outside/push/push-service";
import { type Context, perServer, type Tx } from "../../platform/context";
import { enqueue, type Job } from "../../platform/jobs";
import { users } from "../account/tables";
import { devices, notifications, pendingPushes } from "./tables";

const NOTIFICATIONS_PER_JOB = 50;

export const pushServicesOf = perServer(
  (ctx): Record<PushPlatform, PushService | null> => ({
    ios: createApns(ctx),
    android: createFcm(ctx),
  }),
);

async function sendPending(ctx: Context, { ids }: { ids: string[] }): Promise<void> {
  const pending = await ctx.db
    .select({ notification: notifications, device: devices, language: users.language })
    .from(pendingPushes)
    .innerJoin(notifications, eq(notifications.id, pendingPushes.notificationId))
    .innerJoin(
      devices,
      and(eq(devices.token, pendingPushes.token), eq(devices.userId, notifications.userId)),
    )
    .innerJoin(users, eq(users.id, notifications.userId))
    .where(inArray(pendingPushes.notificationId, ids));

  const results = await Promise.allSettled(
    pending.map(async ({ notification: { id, type, notice, params, link }, device, language }) => {
      const { lookUp } = localeOf(language);
      const outcome = await pushServicesOf(ctx)[device.platform]?.(device.token, {
        id,
        title: lookUp(`notices.${notice}.title`, params) ?? "",
        // Staff's words can be long, and a push holds 4 KB.
        body: [...(lookUp(`notices.${notice}.body`, params) ?? "")].slice(0, 500).join(""),
        data: { id, type, link },
      });
      if (outcome === "refused") ctx.log.error({ notice }, "a push was refused");
      if (outcome === "dead-token")
        await ctx.db.delete(devices).where(eq(devices.token, device.token));
      await ctx.db
        .delete(pendingPushes)
        .where(and(eq(pendingPushes.notificationId, id), eq(pendingPushes.token, device.token)));
    }),
  );
  // The retry finds only the pushes that are still pending.
  const failure = results.find((result) => result.status === "rejected");
  if (failure) throw failure.reason;
}

/** Backs off from a minute, as FCM asks, and keeps trying for more than a week. */
export const sendPushes: Job<{ ids: string[] }> = {
  name: "send-pushes",
  run: sendPending,
  options: { retryDelay: 60, retryLimit: 14 },
};

/** Queues a push to each device of each user who has that type turned on. */
export async function queuePushes(tx: Tx, notificationIds: string[]): Promise<void> {
  const platforms = Object.entries(pushServicesOf(tx)).flatMap(([platform, service]) =>
    service ? [platform] : [],
  );
  if (platforms.length === 0 || notificationIds.length === 0) return;

  const { rows } = await tx.connection.query<{ id: string }>(
    `INSERT INTO pending_pushes (notification_id, token)
     SELECT n.id, d.token FROM notifications n
       JOIN devices d USING (user_id) LEFT JOIN notification_prefs p USING (user_id)
     WHERE n.id = ANY($1) AND d.platform = ANY($2) AND coalesce((p.toggles -> n.type)::boolean, true)
     RETURNING notification_id AS id`,
    [notificationIds, platforms],
  );
  const ids = [...new Set(rows.map(({ id }) => id))];
  for (let start = 0; start < ids.length; start += NOTIFICATIONS_PER_JOB) {
    await enqueue(tx, sendPushes, { ids: ids.slice(start, start + NOTIFICATIONS_PER_JOB) });
  }
}
