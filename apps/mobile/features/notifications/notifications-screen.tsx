import { itemsOf, paged, useAction, useLocale, useOnline } from "@car-auction/client";
import type { Notification } from "@car-auction/contract/notifications";
import {
  ActionError,
  Badge,
  Card,
  Empty,
  IconButton,
  ListScreen,
  Tappable,
  Text,
} from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { wordingOf } from "./queries";

function NotificationCard({
  notification,
  onOpen,
}: {
  notification: Notification;
  onOpen(): void;
}): ReactNode {
  const locale = useLocale();
  const { title, body } = wordingOf(notification, locale);
  const when = locale.format.dayTime(notification.createdAt);
  const unread = notification.read ? null : locale.t("notifications.new");
  return (
    <Tappable
      label={[unread, title, body, when].filter(Boolean).join(". ")}
      href={notification.link}
      onPress={onOpen}
    >
      <Card className="gap-1">
        <View className="flex-row flex-wrap items-start justify-between gap-x-2">
          <Text variant="strong" className="shrink">
            {title}
          </Text>
          {unread && <Badge text={unread} />}
        </View>
        <Text>{body}</Text>
        <Text variant="caption">{when}</Text>
      </Card>
    </Tappable>
  );
}

export function NotificationsScreen(): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const list = useInfiniteQuery(
    api.notifications.list.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  const markRead = useAction(api.notifications.markRead);
  const hasUnread = Boolean(list.data?.pages[0]?.unread);
  return (
    <ListScreen
      back="/more"
      title={t("account.menu.notifications")}
      actions={
        hasUnread && (
          <IconButton
            icon="checkmark-done-outline"
            label={t("notifications.markAllRead")}
            disabled={!online}
            onPress={() => markRead.mutate({})}
          />
        )
      }
      query={list}
      items={itemsOf(list.data)}
      keyOf={({ id }) => id}
      renderItem={(item) => (
        <NotificationCard
          notification={item}
          onOpen={() => online && !item.read && markRead.mutate({ id: item.id })}
        />
      )}
      empty={
        <Empty
          icon="notifications-outline"
          title={t("notifications.empty")}
          text={t("notifications.emptyText")}
        />
      }
    >
      <ActionError action={markRead} />
    </ListScreen>
  );
}
