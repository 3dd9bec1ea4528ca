import { useAction, useLocale } from "@car-auction/client";
import type { Bid, CounterAnswer } from "@car-auction/contract/bids";
import { topUpNeeded } from "@car-auction/rules/buying-power";
import { ConfirmSheet, Fact, Notice, Text, toast } from "@car-auction/ui";
import type { ReactNode } from "react";
import { useBuyingPower } from "@/features/buying-power/queries";
import { TopUpButton } from "@/features/buying-power/top-up-button";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import { useRateVersion } from "@/features/calculator/queries";
import { LotRow } from "@/features/lot/lot-row";
import { api } from "@/lib/api";
import { closeBidSheet } from "./bid-sheet-store";

export function CounterSheet({ bid, answer }: { bid: Bid; answer: CounterAnswer }): ReactNode {
  const { t, format } = useLocale();
  const power = useBuyingPower().data;
  const rates = useRateVersion(bid.rateVersionId).data;
  const action = useAction(api.bids.answer, {
    refresh: ["buyingPower", "wallet", "cars"],
    onSuccess() {
      closeBidSheet();
      toast(t(`bids.counter.${answer}.done`));
    },
  });
  const amount = bid.counterAmount ?? 0;
  const accepts = answer === "accept";
  const topUp = accepts && power ? topUpNeeded(amount, power.buyingPower, bid.maxAmount) : 0;

  return (
    <ConfirmSheet
      open
      title={t(`bids.counter.${answer}.title`)}
      confirmLabel={t(`bids.counter.${answer}.confirm`, { amount })}
      danger={!accepts}
      disabled={topUp > 0}
      action={action}
      onConfirm={() => action.mutate({ id: bid.id, answer, amount })}
      onClose={closeBidSheet}
    >
      <LotRow lot={bid.lot} href={null} />
      <Fact label={t("bids.yourMax")} value={format.usd(bid.maxAmount)} />
      <Fact strong label={t("bids.counter.asks")} value={format.usd(amount)} />
      {topUp > 0 && (
        <Notice tone="danger" text={t("bids.counter.needsTopUp", { topUp })}>
          <TopUpButton amount={topUp} onLeave={closeBidSheet} />
        </Notice>
      )}
      <Text variant="muted">{t(`bids.counter.${answer}.means`)}</Text>
      {accepts && rates && (
        <DeliveredPrice lot={{ ...bid.lot, ...bid.quotedAs }} bid={amount} rates={rates} />
      )}
    </ConfirmSheet>
  );
}
