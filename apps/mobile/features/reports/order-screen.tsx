import { useAction, useOnline, useT } from "@car-auction/client";
import type { VinPreview } from "@car-auction/contract/report";
import { hasValidCheckDigit, isVin, tidyTypedVin } from "@car-auction/rules/vin";
import {
  ActionError,
  Button,
  Card,
  Notice,
  OfflineNotice,
  QueryFallback,
  Screen,
  Section,
  Text,
} from "@car-auction/ui";
import { Facts } from "@car-auction/ui/evidence";
import { useQueryClient } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { CarHeader, FindingBadges } from "./parts";
import { useHistoryWording, useVinPreview } from "./queries";
import { VinField } from "./vin-field";

function CarToConfirm({ preview }: { preview: VinPreview }): ReactNode {
  const t = useT();
  const words = useHistoryWording();
  const { appearanceCount: count, findings, existing, allowance } = preview;
  return (
    <Section title={t("reports.order.isThisTheCar")}>
      <Card>
        <CarHeader {...preview} />
        <Text variant="muted">
          {count > 0 ? t("reports.timeline.count", { count }) : t("reports.order.fromVinOnly")}
        </Text>
        {count === 0 && <Facts facts={words.vinFacts(preview.vinFacts)} />}
        {findings.length > 0 && <FindingBadges findings={findings} />}
      </Card>
      {existing ? (
        <Notice text={t("reports.order.existing", { at: existing.createdAt })} />
      ) : allowance.left === 0 ? (
        <Notice tone="warning" text={t("errors.REPORT_LIMIT_REACHED", allowance)} />
      ) : (
        <Notice title={t("reports.order.left", allowance)} text={t("reports.order.whatYouGet")} />
      )}
    </Section>
  );
}

function OrderForm({ givenVin }: { givenVin: string }): ReactNode {
  const t = useT();
  const online = useOnline();
  const queryClient = useQueryClient();
  const [typed, setTyped] = useState(givenVin);
  const tidied = tidyTypedVin(typed);
  const vin = isVin(tidied) ? tidied : null;
  const preview = useVinPreview(vin);
  const order = useAction(api.reports.order, {
    onSuccess(report) {
      queryClient.setQueryData(api.reports.get.queryKey({ input: { id: report.id } }), report);
      router.replace(`/reports/${report.id}`);
    },
  });
  const existing = preview.data?.existing;
  const change = (text: string): void => {
    order.reset();
    setTyped(text);
  };

  const footer = existing ? (
    <Button
      label={t("reports.order.open")}
      onPress={() => router.replace(`/reports/${existing.id}`)}
    />
  ) : (
    <>
      <ActionError action={order} />
      <OfflineNotice />
      <Button
        label={t("reports.order.confirm")}
        busy={order.isPending}
        disabled={!online || !preview.data?.allowance.left}
        onPress={() => order.mutate({ vin: tidied })}
      />
    </>
  );
  return (
    <Screen title={t("reports.order.title")} back="/reports" footer={footer}>
      <VinField typed={typed} onChange={change} />
      {vin && !hasValidCheckDigit(vin) && (
        <Notice tone="warning" text={t("reports.order.checkDigit")} />
      )}
      {preview.data ? (
        <CarToConfirm preview={preview.data} />
      ) : (
        vin && online && <QueryFallback query={preview} />
      )}
    </Screen>
  );
}

export function OrderScreen(): ReactNode {
  const vin = tidyTypedVin(String(useLocalSearchParams().vin ?? ""));
  return <OrderForm key={vin} givenVin={vin} />;
}
