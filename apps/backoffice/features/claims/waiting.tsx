import { useLocale, useNow } from "@car-auction/client";
import type { QueuedClaim } from "@car-auction/contract/claims-staff";
import { toMillis } from "@car-auction/rules/time";
import { Badge, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";

/** How long the buyer has waited, and when the reply is due. */
export function Waiting({
  claim: { waitingSince, replyDueAt },
}: {
  claim: QueuedClaim;
}): ReactNode {
  const { t, format } = useLocale();
  const now = toMillis(useNow());
  if (!waitingSince || !replyDueAt)
    return <Text variant="muted">{t("staff.claims.answered")}</Text>;
  return (
    <View>
      <Text variant="label">{format.duration(now - toMillis(waitingSince))}</Text>
      {toMillis(replyDueAt) < now ? (
        <Badge tone="danger" icon="alarm-outline" text={t("staff.claims.overdue")} />
      ) : (
        <Text variant="caption">{t("staff.claims.dueBy", { at: replyDueAt })}</Text>
      )}
    </View>
  );
}
