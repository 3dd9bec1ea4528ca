import * as Notifications from "expo-notifications";
import { Platform } from "react-native";
import type { PushEvent, PushGateway } from "./gateway";

function toEvent(notification: Notifications.Notification, tapped: boolean): PushEvent | null {
  const { id, type, link } = (notification.request.content.data ?? {}) as Partial<PushEvent>;
  return type && link && /^\/(?!\/)/.test(link) ? { id, type, link, tapped } : null;
}

export function createSystemGateway(channelName: string): PushGateway {
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: false,
      shouldSetBadge: false,
    }),
  });

  // Asked once: closing the system's dialog brings the app to the front, which registers again.
  let answer: Promise<Notifications.NotificationPermissionsStatus> | undefined;

  return {
    async register() {
      // Android asks for permission only once a channel exists.
      if (Platform.OS === "android") {
        await Notifications.setNotificationChannelAsync("default", {
          name: channelName,
          importance: Notifications.AndroidImportance.HIGH,
        });
      }
      const known = await Notifications.getPermissionsAsync();
      // Android 13 reports "denied", not "undetermined", before it has ever asked.
      const shouldAsk = !known.granted && known.canAskAgain;
      if (shouldAsk) answer ??= Notifications.requestPermissionsAsync();
      const { granted } = shouldAsk && answer ? await answer : known;
      return granted ? (await Notifications.getDevicePushTokenAsync()).data : null;
    },

    onReceive(callback) {
      const pass = (notification: Notifications.Notification, tapped: boolean): void => {
        if (tapped) Notifications.clearLastNotificationResponse();
        const event = toEvent(notification, tapped);
        if (event) callback(event);
      };
      // The tap that started the app came before any listener.
      const launchTap = Notifications.getLastNotificationResponse();
      if (launchTap) pass(launchTap.notification, true);

      const subscriptions = [
        Notifications.addNotificationReceivedListener((notification) => pass(notification, false)),
        Notifications.addNotificationResponseReceivedListener(({ notification }) =>
          pass(notification, true),
        ),
      ];
      return () => {
        for (const subscription of subscriptions) subscription.remove();
      };
    },
  };
}
