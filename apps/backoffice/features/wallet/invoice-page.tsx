import { useLocale } from "@car-auction/client";
import { invoiceRows } from "@car-auction/locales/money-wording";
import { Card, Fact, Loaded, Notice, Screen, Section } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BuyerLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { InvoiceActions } from "./invoice-actions";
import { StaffInvoiceBadges } from "./invoice-table";
import { FileLink, keepLinksFresh } from "./links";
import { TransactionTable } from "./transaction-table";

export function InvoicePage(): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    api.staff.wallet.invoice.queryOptions({ input: { id }, ...keepLinksFresh }),
  );
  return (
    <Screen
      wide
      back="/invoices"
      title={query.data ? t("wallet.invoice.title", query.data) : t("wallet.invoice.heading")}
      subtitle={query.data?.carName}
    >
      <Loaded query={query}>
        {(invoice) => (
          <>
            {invoice.voidReason && (
              <Notice text={t("wallet.invoice.cancelled", { reason: invoice.voidReason })} />
            )}
            <View className="flex-row flex-wrap gap-4">
              <Card className="grow basis-72">
                <StaffInvoiceBadges invoice={invoice} />
                <BuyerLink withEmail buyer={invoice.buyer} />
                <Fact
                  label={t("wallet.invoice.issued")}
                  value={format.dateTime(invoice.createdAt)}
                />
                <Fact label={t("wallet.invoice.due")} value={format.dateTime(invoice.dueAt)} />
                <FileLink url={invoice.pdfUrl} text={t("wallet.invoice.pdf")} />
              </Card>
              <Card className="grow basis-72">
                {invoiceRows(locale, invoice).map(({ id: rowId, ...row }) => (
                  <Fact key={rowId} {...row} />
                ))}
              </Card>
            </View>
            <InvoiceActions invoice={invoice} />
            <Section title={t("wallet.invoice.payments")}>
              <TransactionTable filter={{ invoiceId: id }} />
            </Section>
          </>
        )}
      </Loaded>
    </Screen>
  );
}
