import { useLocale, useOnline, useT } from "@car-auction/client";
import { invoiceBadge, invoiceRows } from "@car-auction/locales/money-wording";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import { Badge, Card, Fact, Loaded, MenuRow, Notice, Screen, Section, Text } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openFile } from "@/lib/open-file";
import { useInvoiceDate } from "./invoice-card";
import { PayInvoice } from "./pay-invoice";
import { type KnownInvoice, useInvoice } from "./queries";
import { TransactionCard } from "./transaction-card";

function Summary({ invoice }: { invoice: KnownInvoice }): ReactNode {
  const { t, format } = useLocale();
  const unpaid = isUnpaid(invoice);
  const beingChecked = (invoice.payments ?? [])
    .filter((payment) => payment.status === "pending")
    .reduce((sum, payment) => sum + payment.amount, 0);
  return (
    <Card>
      <View>
        <View className="flex-row flex-wrap items-center justify-between gap-x-2">
          <Text variant="muted">{t(unpaid ? "wallet.invoice.left" : "wallet.invoice.total")}</Text>
          <Badge {...invoiceBadge(t, invoice)} />
        </View>
        <Text variant="figure" className="text-deep">
          {format.usd(unpaid ? remainderOf(invoice) : invoice.total)}
        </Text>
        <Text variant="label">{useInvoiceDate(invoice)}</Text>
      </View>
      {invoice.status === "overdue" && <Notice tone="danger" text={t("wallet.invoice.overdue")} />}
      {invoice.voidReason && (
        <Notice text={t("wallet.invoice.cancelled", { reason: invoice.voidReason })} />
      )}
      {invoice.awaitsShipping && (
        <Notice tone="warning" text={t("wallet.invoice.awaitsShipping")} />
      )}
      {beingChecked > 0 && (
        <Notice text={t("wallet.invoice.transferPending", { amount: beingChecked })} />
      )}
      {unpaid && <PayInvoice invoice={invoice} />}
    </Card>
  );
}

function InvoiceBody({ invoice }: { invoice: KnownInvoice }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const online = useOnline();
  const { pdfUrl, payments = [] } = invoice;
  return (
    <>
      <Summary invoice={invoice} />
      <Section title={t("wallet.invoice.lines")}>
        <Card className="gap-2">
          {invoiceRows(locale, invoice).map(({ id: rowId, ...row }) => (
            <Fact key={rowId} {...row} />
          ))}
        </Card>
      </Section>
      <Card className="gap-1 py-2">
        <MenuRow
          icon="document-text-outline"
          label={t("wallet.invoice.pdf")}
          disabled={!online || !pdfUrl}
          onPress={() => pdfUrl && openFile(pdfUrl)}
        />
        {invoice.status !== "void" && (
          <MenuRow
            icon="car-outline"
            label={t("wallet.invoice.openCar")}
            href={`/cars/${invoice.carId}`}
          />
        )}
      </Card>
      {payments.length > 0 && (
        <Section title={t("wallet.invoice.payments")}>
          {payments.map((payment) => (
            <TransactionCard key={payment.id} onInvoice transaction={payment} />
          ))}
        </Section>
      )}
    </>
  );
}

export function InvoiceScreen(): ReactNode {
  const t = useT();
  const query = useInvoice(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen
      back="/wallet"
      title={query.data ? t("wallet.invoice.title", query.data) : t("wallet.invoice.heading")}
      subtitle={query.data?.carName}
      onRefresh={query.refetch}
    >
      <Loaded query={query}>{(invoice) => <InvoiceBody invoice={invoice} />}</Loaded>
    </Screen>
  );
}
