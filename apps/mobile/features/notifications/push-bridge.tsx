import { useLocale } from "@car-auction/client";
import { toast } from "@car-auction/ui";
import { focusManager, onlineManager, useQuery, useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";
import { type ReactNode, useEffect, useRef } from "react";
import { Platform } from "react-native";
import { create } from "zustand";
import { api } from "@/lib/api";
import { createPushGateway, hasSystemPush } from "@/lib/push";
import { latestNotifications, notificationPrefs, wordingOf } from "./queries";

export const usePushState = create<{ state: "unknown" | "on" | "refused" }>(() => ({
  state: "unknown",
}));

/** Where the system shows no pushes, a new notification shows as a toast. */
function useArrivalToasts(enabled: boolean): void {
  const locale = useLocale();
  const latest = useQuery(latestNotifications());
  const prefs = useQuery(notificationPrefs()).data;
  const newest = latest.isFetchedAfterMount ? (latest.data?.items[0] ?? null) : undefined;
  const seenId = useRef<string | null>(undefined);
  useEffect(() => {
    if (newest === undefined) return;
    const isArrival = newest && seenId.current !== undefined && seenId.current !== newest.id;
    if (enabled && isArrival && !newest.read && prefs?.[newest.type])
      toast(wordingOf(newest, locale).title);
    seenId.current = newest?.id ?? null;
  }, [newest, enabled, prefs, locale]);
}

/** Registers this phone for pushes, and opens the screen that a tapped one is about. */
export function PushBridge(): ReactNode {
  const channelName = useLocale().t("account.menu.notifications");
  const queryClient = useQueryClient();
  useArrivalToasts(usePushState().state !== "on");

  useEffect(() => {
    const gateway = createPushGateway(channelName);
    const register = async (): Promise<void> => {
      if (!hasSystemPush || !focusManager.isFocused()) return;
      try {
        const pushToken = await gateway.register();
        usePushState.setState({ state: pushToken ? "on" : "refused" });
        await api.notifications.setPushToken.call({
          pushToken,
          platform: Platform.OS === "ios" ? "ios" : "android",
        });
      } catch {
        // Offline, most likely: it is tried again on reconnecting.
      }
    };
    void register();
    const stops = [
      // Permission may have been given in the system's settings meanwhile.
      focusManager.subscribe(register),
      onlineManager.subscribe(register),
      gateway.onReceive(({ id, link, tapped }) => {
        void queryClient.invalidateQueries();
        // After this render, so that the navigator is ready on a cold start.
        if (tapped) setTimeout(() => router.navigate(link));
        // Offline it stays unread, and opening it in the list marks it.
        if (tapped && id) api.notifications.markRead.call({ id }).catch(() => {});
      }),
    ];
    return () => {
      for (const stop of stops) stop();
    };
  }, [channelName, queryClient]);
  return null;
}
