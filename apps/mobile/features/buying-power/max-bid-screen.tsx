import { useT } from "@car-auction/client";
import type { BuyingPower } from "@car-auction/contract/buying-power";
import { DEPOSIT_MULTIPLE, shownBuyingPower, topUpNeeded } from "@car-auction/rules/buying-power";
import { Button, Loaded, Notice, Screen, Section } from "@car-auction/ui";
import { useQueryClient } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { HistoryCard } from "./history-card";
import { PauseNotice } from "./pause-notice";
import { useBuyingPower } from "./queries";
import { SumCard } from "./sum-card";
import { TopUpButton } from "./top-up-button";

function Explanation({ power }: { power: BuyingPower }): ReactNode {
  const t = useT();
  const { buyingPower, pendingTopUps } = power;
  const willAdd = pendingTopUps * DEPOSIT_MULTIPLE;
  return (
    <>
      <PauseNotice power={power} />
      {buyingPower < 0 && (
        <Notice tone="warning" text={t("buyingPower.uncovered", { amount: -buyingPower })}>
          <TopUpButton amount={topUpNeeded(0, buyingPower)} />
        </Notice>
      )}
      <SumCard power={power} />
      {pendingTopUps > 0 && (
        <Notice
          icon="time-outline"
          title={t("buyingPower.pendingTitle", { amount: pendingTopUps })}
          text={t("buyingPower.pending", {
            willAdd,
            total: shownBuyingPower(buyingPower + willAdd),
          })}
        />
      )}
      <Button icon="add-outline" href="/top-up" label={t("buyingPower.topUp")} />
      <Section title={t("buyingPower.history")}>
        <HistoryCard />
      </Section>
    </>
  );
}

export function MaxBidScreen(): ReactNode {
  const t = useT();
  const queryClient = useQueryClient();
  return (
    <Screen
      back="/"
      title={t("buyingPower.title")}
      subtitle={t("buyingPower.subtitle", { multiple: DEPOSIT_MULTIPLE })}
      onRefresh={() => queryClient.invalidateQueries({ queryKey: api.buyingPower.key() })}
    >
      <Loaded query={useBuyingPower()}>{(power) => <Explanation power={power} />}</Loaded>
    </Screen>
  );
}
