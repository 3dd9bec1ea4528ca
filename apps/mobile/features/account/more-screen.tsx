import { useT } from "@car-auction/client";
import { Card, MenuRow, Screen } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useUser } from "@/lib/current-user";

export function MoreScreen(): ReactNode {
  const t = useT();
  const user = useUser();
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
        <MenuRow icon="chatbubbles-outline" label={t("account.menu.claims")} href="/claims" />
      </Card>
      <Card>
        <MenuRow
          icon="notifications-outline"
          label={t("account.menu.notifications")}
          href="/notifications"
        />
        <MenuRow icon="settings-outline" label={t("account.menu.settings")} href="/settings" />
      </Card>
    </Screen>
  );
}
