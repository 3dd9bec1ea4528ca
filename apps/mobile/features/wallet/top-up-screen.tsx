import { useAction, useT } from "@car-auction/client";
import { buyingPowerOf } from "@car-auction/rules/buying-power";
import { Screen, toast } from "@car-auction/ui";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { TransferForm } from "./transfer-form";

export function TopUpScreen(): ReactNode {
  const t = useT();
  const { amount = "" } = useLocalSearchParams<{ amount?: string }>();
  const topUp = useAction(api.wallet.topUp, {
    refresh: ["buyingPower"],
    onSuccess() {
      toast(t("wallet.transfer.sent"));
      router.dismissTo("/wallet");
    },
  });
  const hintFor = (dollars: number | null): string =>
    dollars
      ? t("wallet.topUp.adds", { amount: buyingPowerOf(dollars, 0) })
      : t("wallet.topUp.hint");
  return (
    <Screen back="/wallet" title={t("wallet.topUp.title")} subtitle={t("wallet.topUp.subtitle")}>
      <TransferForm
        initialAmount={amount}
        hintFor={hintFor}
        action={topUp}
        onSubmit={topUp.mutate}
      />
    </Screen>
  );
}
