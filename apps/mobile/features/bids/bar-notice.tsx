import { useT } from "@car-auction/client";
import { bidBarOf, bidRangeOf } from "@car-auction/rules/bids";
import { topUpNeeded } from "@car-auction/rules/buying-power";
import { Notice } from "@car-auction/ui";
import type { ReactNode } from "react";
import { PauseNotice } from "@/features/buying-power/pause-notice";
import { TopUpButton } from "@/features/buying-power/top-up-button";
import { closeBidSheet } from "./bid-sheet-store";
import type { KnownSituation } from "./queries";

export function canBid(situation: KnownSituation): boolean {
  const { lowest, highest } = bidRangeOf(situation);
  return bidBarOf(situation) === null && lowest <= highest;
}

/** Why no bid can be made on the lot, and the way out if there is one. */
export function BarNotice({ situation }: { situation: KnownSituation }): ReactNode {
  const t = useT();
  if (canBid(situation)) return null;
  const bar = bidBarOf(situation);
  if (bar?.code === "BIDDING_PAUSED")
    return <PauseNotice power={situation} onLeave={closeBidSheet} />;
  if (bar && bar.code !== "NO_DEPOSIT") return <Notice text={t(`errors.${bar.code}`)} />;

  const { lowest } = bidRangeOf(situation);
  const topUp = topUpNeeded(lowest, situation.buyingPower, situation.existingMax);
  return (
    <Notice icon="wallet-outline" text={t("bids.outOfReach", { lowest, topUp })}>
      <TopUpButton amount={topUp} onLeave={closeBidSheet} />
    </Notice>
  );
}
