import { useT } from "@car-auction/client";
import { Card, MenuRow, Screen } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useUnreadClaims } from "@/features/claims/queries";
import { useUnreadNotifications } from "@/features/notifications/queries";
import { useUser } from "@/lib/current-user";

export function MoreScreen(): ReactNode {
  const t = useT();
  const user = useUser();
  const badgeFor = (count: number): string | undefined =>
    count > 0 ? t("notifications.unread", { count }) : undefined;
  return (
    <Screen title={t("common.tabs.more")} subtitle={user.name}>
      <Card>
        <MenuRow icon="star-outline" label={t("account.menu.watchlist")} href="/watchlist" />
        <MenuRow
          icon="calculator-outline"
          label={t("account.menu.calculator")}
          href="/calculator"
        />
        <MenuRow icon="document-text-outline" label={t("account.menu.reports")} href="/reports" />
        <MenuRow
          icon="chatbubbles-outline"
          label={t("account.menu.claims")}
          href="/claims"
          badge={badgeFor(useUnreadClaims())}
        />
      </Card>
      <Card>
        <MenuRow
          icon="notifications-outline"
          label={t("account.menu.notifications")}
          href="/notifications"
          badge={badgeFor(useUnreadNotifications())}
        />
        <MenuRow icon="settings-outline" label={t("account.menu.settings")} href="/settings" />
        <MenuRow icon="information-circle-outline" label={t("account.menu.about")} href="/about" />
      </Card>
    </Screen>
  );
}
