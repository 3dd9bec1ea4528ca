import { useT } from "@car-auction/client";
import { Card, Fact, Screen, Text } from "@car-auction/ui";
import Constants from "expo-constants";
import type { ReactNode } from "react";

export function AboutScreen(): ReactNode {
  const t = useT();
  return (
    <Screen back="/more" title={t("account.menu.about")}>
      <Card>
        <Text variant="heading">{t("common.appName")}</Text>
        <Text>{t("account.about.what")}</Text>
        <Text variant="strong">{t("account.independent")}</Text>
        <Text variant="muted">{t("account.about.sources")}</Text>
        <Fact label={t("account.about.version")} value={Constants.expoConfig?.version ?? ""} />
      </Card>
    </Screen>
  );
}
