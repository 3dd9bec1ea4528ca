import { useT } from "@car-auction/client";
import { Card, CopyFact, Loaded, Notice, Text } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";

const COPIED_FIELDS = ["iban", "beneficiary", "taxId", "bankName", "swift"] as const;

/** Where to send money. The reference is the buyer's personal one unless another is given. */
export function BankDetails({ reference }: { reference?: string }): ReactNode {
  const t = useT();
  const query = useQuery(api.wallet.transferDetails.queryOptions(keepOffline));
  return (
    <Loaded query={query}>
      {({ bank, reference: personal }) => (
        <Card>
          {!bank && <Notice tone="warning" text={t("wallet.bank.missing")} />}
          {bank?.isSample && <Notice tone="warning" text={t("wallet.bank.sample")} />}
          <View className="gap-1 rounded-2xl bg-tint p-3">
            <CopyFact label={t("wallet.bank.reference")} value={reference ?? personal} />
            <Text variant="muted">{t("wallet.bank.hint")}</Text>
          </View>
          {bank && (
            <View className="gap-2 pr-3">
              {COPIED_FIELDS.map((name) => (
                <CopyFact key={name} label={t(`wallet.bank.${name}`)} value={bank[name]} />
              ))}
            </View>
          )}
        </Card>
      )}
    </Loaded>
  );
}
