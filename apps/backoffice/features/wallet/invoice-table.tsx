import { itemsOf, paged, useLocale } from "@car-auction/client";
import type { InvoiceFilter, StaffInvoice } from "@car-auction/contract/wallet-staff";
import { invoiceBadge } from "@car-auction/locales/money-wording";
import { remainderOf } from "@car-auction/rules/invoice";
import { Badge, Loaded } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BuyerLink, TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";

/** Flags a win whose state had no shipping rate, until staff add the lines. */
export function StaffInvoiceBadges({ invoice }: { invoice: StaffInvoice }): ReactNode {
  const { t } = useLocale();
  return (
    <View className="flex-row flex-wrap gap-1">
      <Badge {...invoiceBadge(t, invoice)} />
      {invoice.awaitsShipping && <Badge text={t("staff.wallet.invoice.noShipping")} />}
    </View>
  );
}

export function InvoiceTable({ filter }: { filter: InvoiceFilter }): ReactNode {
  const { t, format } = useLocale();
  const query = useInfiniteQuery(
    api.staff.wallet.invoices.infiniteOptions({
      input: (page: number) => ({ ...filter, page }),
      ...paged,
    }),
  );
  const columns: Column<StaffInvoice>[] = [
    {
      title: t("wallet.invoice.heading"),
      cell: (row) => <TextLink href={`/invoices/${row.id}`} text={row.number} />,
    },
    { title: t("staff.common.buyer"), cell: (row) => <BuyerLink withEmail buyer={row.buyer} /> },
    { title: t("wallet.invoice.car"), cell: (row) => row.carName },
    { title: t("wallet.invoice.total"), numeric: true, cell: (row) => format.usd(row.total) },
    { title: t("wallet.invoice.left"), numeric: true, cell: (row) => format.usd(remainderOf(row)) },
    { title: t("wallet.invoice.due"), cell: (row) => format.dateTime(row.dueAt) },
    { title: t("staff.common.status"), cell: (row) => <StaffInvoiceBadges invoice={row} /> },
  ];
  return (
    <>
      <Loaded query={query}>
        {(data) => (
          <Table
            label={t("staff.common.pages.invoices")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={(row) => row.id}
            empty={t("staff.wallet.invoice.none")}
          />
        )}
      </Loaded>
      <MoreRows query={query} />
    </>
  );
}
