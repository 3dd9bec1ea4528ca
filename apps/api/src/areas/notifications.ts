import { pushServicesOf, sendPushes } from "../features/notifications/pushes";
import { notificationRoutes } from "../features/notifications/routes";
import type { Area } from "../platform/area";

export const notificationsArea = {
  routes: notificationRoutes,
  staffRoutes: {},
  jobs: [sendPushes],
  start: pushServicesOf,
} satisfies Area;
