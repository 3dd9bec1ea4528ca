import { useT } from "@car-auction/client";
import { LIMITS } from "@car-auction/rules/limits";
import { Button, Field, Icon, Screen, Segments } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { InvoiceTable } from "./invoice-table";
import { RecordInvoiceSheet } from "./line-sheets";

const VIEWS = ["unpaid", "overdue", "noShipping", "paid", "void"] as const;

export function InvoicesPage(): ReactNode {
  const t = useT();
  const params = useLocalSearchParams<{ buyerId?: string; status?: string }>();
  const { buyerId } = params;
  const [status, setStatus] = useState(VIEWS.find((view) => view === params.status) ?? "unpaid");
  const [typed, setTyped] = useState("");
  const [recording, setRecording] = useState(false);
  const number = typed.trim();
  const views = VIEWS.map((value) => ({
    value,
    label: t(
      value === "unpaid" || value === "noShipping"
        ? `staff.wallet.invoice.${value}`
        : `wallet.invoiceStatus.${value}`,
    ),
  }));
  const record = (
    <Button
      small
      variant="raised"
      icon="add-outline"
      label={t("staff.wallet.invoice.record")}
      onPress={() => setRecording(true)}
    />
  );

  return (
    <Screen wide title={t("staff.common.pages.invoices")} actions={record}>
      <Field
        hideLabel
        label={t("staff.wallet.invoice.number")}
        placeholder={t("staff.wallet.invoice.number")}
        value={typed}
        onChangeText={setTyped}
        maxLength={LIMITS.queryLength}
        leading={<Icon name="search-outline" />}
      />
      {!number && (
        <Segments
          label={t("staff.common.status")}
          options={views}
          value={status}
          onChange={(value) => setStatus(value)}
        />
      )}
      <InvoiceTable filter={number ? { number } : { status, buyerId }} />
      {recording && <RecordInvoiceSheet buyerId={buyerId} onClose={() => setRecording(false)} />}
    </Screen>
  );
}
