import { useAction, useLocale, useOnline } from "@car-auction/client";
import { LEAD_MINUTES, NIGHT } from "@car-auction/rules/watchlist";
import {
  ActionError,
  Loaded,
  MenuRow,
  OfflineNotice,
  Segments,
  Sheet,
  Text,
} from "@car-auction/ui";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useWatchSettings } from "./queries";

function LeadTime(): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const queryClient = useQueryClient();
  const settings = useWatchSettings();
  const change = useAction(api.watchlist.changeSettings, {
    onSuccess: (saved) => queryClient.setQueryData(api.watchlist.settings.queryKey(), saved),
  });
  const options = LEAD_MINUTES.map((value) => ({
    value,
    label:
      value < 60
        ? t("watchlist.alerts.minutes", { minutes: value })
        : t("watchlist.alerts.hours", { hours: value / 60 }),
  }));
  return (
    <Loaded query={settings}>
      {({ leadMinutes }) => (
        <View className="gap-1">
          <Text variant="label">{t("watchlist.alerts.lead")}</Text>
          <Segments
            label={t("watchlist.alerts.lead")}
            options={options}
            value={change.isPending ? change.variables.leadMinutes : leadMinutes}
            onChange={(chosen) => online && change.mutate({ leadMinutes: chosen })}
          />
          <Text variant="muted">
            {t("watchlist.alerts.night", { ...NIGHT, zone: format.zone(Date.now()) })}
          </Text>
          <ActionError action={change} />
        </View>
      )}
    </Loaded>
  );
}

export function AlertsSheet({ onClose }: { onClose(): void }): ReactNode {
  const { t } = useLocale();
  return (
    <Sheet open title={t("watchlist.alerts.title")} onClose={onClose} footer={<OfflineNotice />}>
      <LeadTime />
      <MenuRow
        icon="options-outline"
        label={t("watchlist.alerts.choose")}
        detail={t("watchlist.alerts.kinds")}
        href="/settings"
        onPress={onClose}
      />
    </Sheet>
  );
}
