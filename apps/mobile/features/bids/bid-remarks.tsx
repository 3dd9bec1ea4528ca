import { useT } from "@car-auction/client";
import type { Bid } from "@car-auction/contract/bids";
import { Badge, Notice, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BidStatusBadge } from "./bid-status";

export function BidBadges({ bid }: { bid: Bid }): ReactNode {
  const t = useT();
  return (
    <View className="shrink flex-row flex-wrap gap-2">
      <BidStatusBadge status={bid.status} />
      {bid.isSending && <Badge icon="paper-plane-outline" text={t("bids.sending")} />}
    </View>
  );
}

/** Why a bid ended, or why its last raise did not stand. */
export function BidRemark({ bid }: { bid: Bid }): ReactNode {
  const t = useT();
  const { endReason, rejectedAmount: amount, note: reason } = bid;
  if (endReason) return <Text variant="muted">{t(`bids.ended.${endReason}`, { reason })}</Text>;
  return amount ? (
    <Notice tone="warning" text={t("bids.raiseRejected", { amount, reason })} />
  ) : null;
}
