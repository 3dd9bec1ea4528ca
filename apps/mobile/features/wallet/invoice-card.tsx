import { useLocale } from "@car-auction/client";
import type { Invoice } from "@car-auction/contract/money";
import { invoiceBadge } from "@car-auction/locales/money-wording";
import { isUnpaid, remainderOf } from "@car-auction/rules/invoice";
import { Badge, Card, Icon, Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useInvoice } from "./queries";

/** When an unpaid invoice is due; for any other, when it was issued. */
export function useInvoiceDate(invoice: Invoice): string {
  const { t, format } = useLocale();
  if (!isUnpaid(invoice)) return format.date(invoice.createdAt);
  const key = invoice.status === "open" ? "wallet.invoice.dueAt" : "wallet.invoice.wasDueAt";
  return t(key, { at: invoice.dueAt });
}

function LoadedCard({ invoice }: { invoice: Invoice }): ReactNode {
  const { t, format } = useLocale();
  const title = t("wallet.invoice.title", invoice);
  const amount = format.usd(isUnpaid(invoice) ? remainderOf(invoice) : invoice.total);
  const date = useInvoiceDate(invoice);
  const status = t(`wallet.invoiceStatus.${invoice.status}`);
  return (
    <Tappable
      href={`/invoices/${invoice.id}`}
      label={[title, status, invoice.carName, amount, date].join(", ")}
    >
      <Card className="flex-row items-center gap-2">
        <View className="flex-1 gap-1">
          <View className="flex-row flex-wrap items-center justify-between gap-x-2">
            <Text variant="muted" className="shrink">
              {title}
            </Text>
            <Badge {...invoiceBadge(t, invoice)} />
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text variant="strong" className="shrink">
              {invoice.carName}
            </Text>
            <Text variant="strong">{amount}</Text>
          </View>
          <Text variant="muted">{date}</Text>
        </View>
        <Icon name="chevron-forward-outline" size={18} color="muted" />
      </Card>
    </Tappable>
  );
}

function CardById({ invoiceId }: { invoiceId: string }): ReactNode {
  const { data } = useInvoice(invoiceId);
  return data && <LoadedCard invoice={data} />;
}

/** Given only an id, it shows nothing until the invoice has loaded. */
export function InvoiceCard(props: { invoice: Invoice } | { invoiceId: string }): ReactNode {
  return "invoice" in props ? <LoadedCard {...props} /> : <CardById {...props} />;
}
