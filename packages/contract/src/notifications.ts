import { z } from "zod";
import { done, id, moment, pageOf, pageQuery, route } from "./base";

/** Each type has its own toggle, which silences its pushes. The in-app list shows them all. */
export const NOTIFICATION_TYPES = [
  "outbid",
  "won",
  "payment",
  "reportReady",
  "counterOffer",
  "bidUpdate",
  "carUpdate",
  "claimReply",
  "savedSearch",
  "watchClosing",
  "watchSaleDate",
  "watchPrice",
  "watchUnlisted",
  "watchRelisted",
] as const;
export type NotificationType = (typeof NOTIFICATION_TYPES)[number];

const notificationSchema = z.object({
  id,
  type: z.enum(NOTIFICATION_TYPES),
  /** A key under `notices` in the language files, filled in from `params`. */
  notice: z.string(),
  params: z.record(z.string(), z.union([z.string(), z.number()])),
  /** The app route that a tap opens. */
  link: z.string(),
  read: z.boolean(),
  createdAt: moment,
});
export type Notification = z.infer<typeof notificationSchema>;

const prefsSchema = z.record(z.enum(NOTIFICATION_TYPES), z.boolean());
export type NotificationPrefs = z.infer<typeof prefsSchema>;

const pushPlatformSchema = z.enum(["ios", "android"]);
export type PushPlatform = z.infer<typeof pushPlatformSchema>;

export const notificationsContract = {
  setPushToken: route(
    "PATCH",
    "/me/push-token",
    "Register this device's own APNs or FCM token, or null",
  )
    .input(
      z.object({
        pushToken: z
          .string()
          .regex(/^[\w:.-]{1,2000}$/)
          .nullable(),
        platform: pushPlatformSchema.optional(),
      }),
    )
    .output(done),
  list: route("GET", "/notifications", "Notifications, newest first")
    .input(pageQuery)
    .output(pageOf(notificationSchema).extend({ unread: z.int() })),
  markRead: route("POST", "/notifications/read", "Mark one notification read, or all")
    .input(z.object({ id: id.optional() }).default({}))
    .output(done),
  prefs: route("GET", "/me/notification-prefs", "Which types are pushed").output(prefsSchema),
  setPrefs: route("PATCH", "/me/notification-prefs", "Turn types on or off")
    .input(z.partialRecord(z.enum(NOTIFICATION_TYPES), z.boolean()))
    .output(prefsSchema),
};

export const notificationsStaffContract = {};

export const notificationsErrors = {} as const;
