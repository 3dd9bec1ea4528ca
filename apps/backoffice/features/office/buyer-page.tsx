import { useLocale } from "@car-auction/client";
import { LANGUAGE_NAMES } from "@car-auction/locales";
import { Button, Card, Fact, Loaded, Screen, Section } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BuyerMoney } from "@/features/wallet/buyer-money";
import { api } from "@/lib/api";
import { ActionLog } from "./action-log";

const RECORD_PAGES = ["desk", "payments", "invoices", "cars", "reports", "claims"] as const;

export function BuyerPage(): ReactNode {
  const { t, format } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const buyer = useQuery(api.staff.office.buyer.queryOptions({ input: { id } }));
  return (
    <Screen wide back="/buyers" title={buyer.data?.name || t("staff.common.buyer")}>
      <Loaded query={buyer}>
        {({ email, phone, language, createdAt }) => (
          <>
            <Card className="max-w-column">
              <Fact label={t("account.email")} value={email} />
              <Fact label={t("account.phone")} value={phone} />
              <Fact label={t("account.language")} value={LANGUAGE_NAMES[language]} />
              <Fact label={t("staff.office.joined")} value={format.date(createdAt)} />
            </Card>
            <View className="flex-row flex-wrap gap-2">
              {RECORD_PAGES.map((page) => (
                <Button
                  key={page}
                  small
                  variant="secondary"
                  label={t("staff.office.recordsOf", { page: t(`staff.common.pages.${page}`) })}
                  href={`/${page}?buyerId=${id}`}
                />
              ))}
            </View>
            <BuyerMoney buyerId={id} />
            <Section title={t("staff.common.pages.log")}>
              <ActionLog buyerId={id} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
