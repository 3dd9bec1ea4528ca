import { serverNow, useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import type { WatchItem } from "@car-auction/contract/watchlist";
import { lotName } from "@car-auction/rules/lot";
import { IconButton, tick, toast } from "@car-auction/ui";
import type { ReactNode } from "react";
import { queueRestore, queueStar, queueUnstar, useOutbox } from "./outbox";
import { useWatchItem } from "./queries";

function newItem(lot: Lot): WatchItem {
  return {
    lotId: lot.id,
    addedAt: serverNow().toISOString(),
    bidWhenAdded: lot.currentBid,
    note: "",
    targetPrice: null,
    lot,
    relistedAs: null,
  };
}

interface WatchStarProps {
  lot: Lot;
  /** `raised` stands out on a photo or the page; `plain` suits a card. */
  variant?: "raised" | "plain";
}

export function WatchStar({ lot, variant = "raised" }: WatchStarProps): ReactNode {
  const t = useT();
  const item = useWatchItem(lot.id);

  const toggle = (): void => {
    tick();
    if (item) {
      queueUnstar([item]);
      toast(t("watchlist.star.removed"), {
        action: { label: t("common.undo"), onPress: () => queueRestore([item]) },
      });
      return;
    }
    const earlier = useOutbox.getState().removed[lot.id];
    if (earlier) queueRestore([{ ...earlier, lot }]);
    else queueStar(newItem(lot));
  };

  return (
    <IconButton
      variant={variant}
      icon={item ? "star" : "star-outline"}
      label={t(item ? "watchlist.star.remove" : "watchlist.star.add", { lot: lotName(lot) })}
      onPress={toggle}
    />
  );
}
