import { useLocale } from "@car-auction/client";
import type { Money } from "@car-auction/contract/money";
import { Button, Card, Fact, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { RefundSheet } from "./refund-sheet";

export function DepositCard({ money }: { money: Money }): ReactNode {
  const { t, format } = useLocale();
  const [refunding, setRefunding] = useState(false);
  return (
    <Card>
      <View
        accessible
        role="group"
        aria-label={`${t("wallet.deposit")}: ${format.usd(money.balance)}`}
      >
        <Text variant="muted">{t("wallet.deposit")}</Text>
        <Text variant="figure" className="text-deep">
          {format.usd(money.balance)}
        </Text>
      </View>
      <View className="gap-1">
        <Fact label={t("wallet.buyingPower")} value={format.usd(money.buyingPower)} />
        {(["pendingTopUps", "pendingRefunds", "owed"] as const).map(
          (name) =>
            money[name] > 0 && (
              <Fact key={name} label={t(`wallet.${name}`)} value={format.usd(money[name])} />
            ),
        )}
      </View>
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          icon="add-outline"
          href="/top-up"
          label={t("wallet.topUp.title")}
        />
        {money.balance > 0 && (
          <Button
            className="grow"
            variant="secondary"
            label={t("wallet.refund.open")}
            onPress={() => setRefunding(true)}
          />
        )}
      </View>
      {refunding && <RefundSheet money={money} onClose={() => setRefunding(false)} />}
    </Card>
  );
}
