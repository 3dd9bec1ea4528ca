import { useT } from "@car-auction/client";
import { TRANSACTION_STATUSES, type TransactionStatus } from "@car-auction/contract/money";
import { LIMITS } from "@car-auction/rules/limits";
import { Button, Field, Icon, Notice, Screen, Segments } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";
import { RecordTopUpSheet } from "./decision-sheets";
import { TransactionTable } from "./transaction-table";

function UncoveredBids(): ReactNode {
  const t = useT();
  const buyers = useQuery(api.staff.wallet.uncovered.queryOptions()).data?.items ?? [];
  if (buyers.length === 0) return null;
  return (
    <Notice
      tone="warning"
      title={t("staff.wallet.uncovered")}
      text={t("staff.wallet.uncoveredHint")}
    >
      {buyers.map(({ buyer, ...money }) => (
        <TextLink
          key={buyer.id}
          href={`/buyers/${buyer.id}`}
          text={t("staff.wallet.uncoveredBuyer", { name: buyer.name || buyer.email, ...money })}
        />
      ))}
    </Notice>
  );
}

export function PaymentsPage(): ReactNode {
  const t = useT();
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const isFinance = useHasRole("finance");
  const [status, setStatus] = useState<TransactionStatus>("pending");
  const [typed, setTyped] = useState("");
  const [recording, setRecording] = useState(false);
  const reference = typed.trim();

  return (
    <Screen
      wide
      title={t("staff.common.pages.payments")}
      actions={
        isFinance && (
          <Button
            small
            variant="raised"
            icon="add-outline"
            label={t("staff.wallet.recordTopUp")}
            onPress={() => setRecording(true)}
          />
        )
      }
    >
      {!isFinance && <Notice text={t("staff.wallet.financeOnly")} />}
      <UncoveredBids />
      <Field
        hideLabel
        label={t("staff.wallet.search")}
        placeholder={t("staff.wallet.search")}
        leading={<Icon name="search-outline" />}
        maxLength={LIMITS.queryLength}
        value={typed}
        onChangeText={setTyped}
      />
      {!reference && (
        <Segments
          label={t("staff.common.status")}
          options={TRANSACTION_STATUSES.map((value) => ({
            value,
            label: t(`wallet.status.${value}`),
          }))}
          value={status}
          onChange={(value) => setStatus(value)}
        />
      )}
      <TransactionTable filter={reference ? { reference } : { status, buyerId }} />
      {recording && <RecordTopUpSheet onClose={() => setRecording(false)} />}
    </Screen>
  );
}
