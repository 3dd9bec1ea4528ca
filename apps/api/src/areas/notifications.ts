import { notificationRoutes } from "../features/notifications/routes";
import type { Area } from "../platform/area";

export const notificationsArea = { routes: notificationRoutes, staffRoutes: {} } satisfies Area;
