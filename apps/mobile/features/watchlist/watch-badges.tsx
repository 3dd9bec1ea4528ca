import { useOnline, useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import type { ReportStatus } from "@car-auction/contract/report";
import { heldBy } from "@car-auction/rules/bid-states";
import { bidRangeOf } from "@car-auction/rules/bids";
import { biddingClosesAt, hasEnded } from "@car-auction/rules/lot";
import { HOUR } from "@car-auction/rules/time";
import { canStillBeBought } from "@car-auction/rules/watchlist";
import { Badge, Countdown, type Tone } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BidStatusBadge } from "@/features/bids/bid-status";
import { useBuyingPower } from "@/features/buying-power/queries";
import { useOutbox } from "./outbox";
import type { LotStanding } from "./queries";

const CLOSING_SOON = 3 * HOUR;

const REPORT_TONES: Record<ReportStatus | "none", Tone> = {
  none: "neutral",
  requested: "info",
  ready: "success",
  failed: "danger",
};

interface WatchBadgesProps {
  lot: Lot;
  standing: LotStanding;
  now: Date;
}

function ClosingBadge({ lot, now }: Omit<WatchBadgesProps, "standing">): ReactNode {
  const t = useT();
  if (hasEnded(lot, now)) {
    const status = lot.status === "listed" ? "closed" : lot.status;
    return <Badge tone="neutral" icon="flag-outline" text={t(`lot.status.${status}`)} />;
  }
  if (lot.saleAt === null) return null;
  return (
    <Countdown to={biddingClosesAt(lot.saleAt)}>
      {(left, millisLeft) => (
        <Badge
          icon="time-outline"
          tone={left === null ? "neutral" : millisLeft < CLOSING_SOON ? "warning" : "info"}
          text={left === null ? t("watchlist.row.closed") : t("watchlist.row.closesIn", { left })}
        />
      )}
    </Countdown>
  );
}

function ReachBadge({ lot, standing, now }: WatchBadgesProps): ReactNode {
  const t = useT();
  const power = useBuyingPower().data;
  // A bid that leads needs no raise, so there is nothing for the max bid to reach.
  if (!power || !canStillBeBought(lot, now) || standing.bid?.status === "active_winning") {
    return null;
  }
  const { lowest, highest } = bidRangeOf({ ...power, lot, now, existingMax: heldBy(standing.bid) });
  return lowest <= highest ? (
    <Badge tone="success" icon="checkmark-outline" text={t("watchlist.row.within")} />
  ) : (
    <Badge tone="warning" icon="wallet-outline" text={t("watchlist.row.beyond")} />
  );
}

export function WatchBadges({ lot, standing, now }: WatchBadgesProps): ReactNode {
  const t = useT();
  const online = useOnline();
  const unsent = useOutbox((outbox) => lot.id in outbox.changes);
  const report = standing.report === undefined ? null : (standing.report?.status ?? "none");
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <ClosingBadge lot={lot} now={now} />
      {standing.bid && <BidStatusBadge status={standing.bid.status} />}
      <ReachBadge lot={lot} standing={standing} now={now} />
      {report && (
        <Badge
          tone={REPORT_TONES[report]}
          icon="document-text-outline"
          text={t(`watchlist.report.${report}`)}
        />
      )}
      {unsent && !online && (
        <Badge tone="warning" icon="cloud-offline-outline" text={t("watchlist.row.unsent")} />
      )}
    </View>
  );
}
