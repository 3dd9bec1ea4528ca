import { useT } from "@car-auction/client";
import type { BidStatus } from "@car-auction/rules/bid-states";
import { Badge, type IconName, type Tone } from "@car-auction/ui";
import type { ReactNode } from "react";

const LOOKS: Record<BidStatus, { tone: Tone; icon: IconName }> = {
  active_winning: { tone: "success", icon: "trending-up-outline" },
  outbid: { tone: "danger", icon: "trending-down-outline" },
  counter_pending: { tone: "warning", icon: "time-outline" },
  won: { tone: "success", icon: "trophy-outline" },
  lost: { tone: "neutral", icon: "close-circle-outline" },
  cancelled: { tone: "neutral", icon: "ban-outline" },
};

export function BidStatusBadge({ status }: { status: BidStatus }): ReactNode {
  return <Badge {...LOOKS[status]} text={useT()(`bids.status.${status}`)} />;
}
