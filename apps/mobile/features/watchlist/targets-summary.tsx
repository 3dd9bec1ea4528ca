import { useT } from "@car-auction/client";
import type { WatchItem } from "@car-auction/contract/watchlist";
import { heldBy } from "@car-auction/rules/bid-states";
import { topUpNeeded } from "@car-auction/rules/buying-power";
import { totalTargets } from "@car-auction/rules/watchlist";
import { Button, Notice } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useBuyingPower } from "@/features/buying-power/queries";
import { useStanding } from "./queries";

/** Whether buying power covers bidding up to every target, and the top-up that would. */
export function TargetsSummary({ items, now }: { items: WatchItem[]; now: Date }): ReactNode {
  const t = useT();
  const power = useBuyingPower().data;
  const standing = useStanding();
  const { count, total, needed } = totalTargets(
    items.map(({ lot, targetPrice }) => ({
      lot,
      targetPrice,
      heldMax: heldBy(standing.of(lot).bid),
    })),
    now,
  );
  if (count === 0) return <Notice icon="pricetag-outline" text={t("watchlist.summary.hint")} />;
  if (!power || !standing.known) return null;

  const topUp = needed > 0 ? topUpNeeded(needed, power.buyingPower) : 0;
  const sentences = [
    needed < total && t("watchlist.summary.alreadyHeld", { held: total - needed }),
    topUp > 0
      ? t("watchlist.summary.short", { short: needed - power.buyingPower })
      : t("watchlist.summary.covered"),
  ];
  return (
    <Notice
      tone={topUp > 0 ? "warning" : "success"}
      title={t("watchlist.summary.targets", { count, total })}
      text={sentences.filter(Boolean).join(" ")}
    >
      {topUp > 0 && (
        <Button
          small
          variant="raised"
          label={t("watchlist.summary.topUp", { amount: topUp })}
          href={`/top-up?amount=${topUp}`}
        />
      )}
    </Notice>
  );
}
