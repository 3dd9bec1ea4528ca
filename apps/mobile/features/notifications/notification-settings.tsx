import { useAction, useOnline, useT } from "@car-auction/client";
import { NOTIFICATION_TYPES } from "@car-auction/contract/notifications";
import { ActionError, Button, Card, Loaded, Notice, Section, Toggle } from "@car-auction/ui";
import { useQuery, useQueryClient } from "@tanstack/react-query";
import { openSettings } from "expo-linking";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { hasSystemPush } from "@/lib/push";
import { usePushState } from "./push-bridge";
import { notificationPrefs } from "./queries";

export function NotificationSettings(): ReactNode {
  const t = useT();
  const online = useOnline();
  const queryClient = useQueryClient();
  const prefs = useQuery(notificationPrefs());
  const save = useAction(api.notifications.setPrefs, {
    onSuccess: (saved) => queryClient.setQueryData(notificationPrefs().queryKey, saved),
  });
  const saving = save.isPending ? save.variables : {};

  return (
    <Section title={t("account.menu.notifications")}>
      {usePushState().state === "refused" && (
        <Notice tone="warning" icon="notifications-off-outline" text={t("notifications.refused")}>
          <Button
            small
            variant="raised"
            label={t("notifications.openSettings")}
            onPress={openSettings}
          />
        </Notice>
      )}
      {!hasSystemPush && <Notice text={t("notifications.phoneOnly")} />}
      <ActionError action={save} />
      <Loaded query={prefs}>
        {(saved) => (
          <Card className="gap-0">
            {NOTIFICATION_TYPES.map((type) => (
              <Toggle
                key={type}
                label={t(`notifications.types.${type}`)}
                checked={saving[type] ?? saved[type]}
                disabled={!online}
                onChange={(on) => save.mutate({ [type]: on })}
              />
            ))}
          </Card>
        )}
      </Loaded>
    </Section>
  );
}
