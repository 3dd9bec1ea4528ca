import { useT } from "@car-auction/client";
import { IconButton, ScreenHeader } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useUnreadNotifications } from "@/features/notifications/queries";
import { CountedButton } from "./counted-button";

export function AuctionsHeader(): ReactNode {
  const t = useT();
  const unread = useUnreadNotifications();
  return (
    <ScreenHeader
      title={t("common.tabs.auctions")}
      actions={
        <>
          <IconButton icon="bookmarks-outline" label={t("search.saved.title")} href="/searches" />
          <IconButton icon="star-outline" label={t("watchlist.title")} href="/watchlist" />
          <CountedButton
            icon="notifications-outline"
            label={unread > 0 ? t("search.unread", { total: unread }) : t("search.notifications")}
            count={unread}
            href="/notifications"
          />
        </>
      }
    />
  );
}
