import type { Notification } from "@car-auction/contract/notifications";
import type { Locale } from "@car-auction/locales";
import { useQuery } from "@tanstack/react-query";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

export const latestNotifications = () =>
  api.notifications.list.queryOptions({ input: {}, ...keepOffline });
export const notificationPrefs = () => api.notifications.prefs.queryOptions(keepOffline);

export function useUnreadNotifications(): number {
  return useQuery(latestNotifications()).data?.unread ?? 0;
}

export function wordingOf(
  { notice, params, type }: Notification,
  { t, lookUp }: Locale,
): { title: string; body: string } {
  return {
    // A newer server may send a notice that this build has no words for.
    title: lookUp(`notices.${notice}.title`, params) ?? t(`notifications.types.${type}`),
    body: lookUp(`notices.${notice}.body`, params) ?? "",
  };
}
