import { itemsOf, paged, useT } from "@car-auction/client";
import { Empty, ListScreen } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { InvoiceCard } from "./invoice-card";

export function InvoicesScreen(): ReactNode {
  const t = useT();
  const query = useInfiniteQuery(
    api.wallet.invoices.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  return (
    <ListScreen
      title={t("wallet.allInvoices")}
      back="/wallet"
      query={query}
      items={itemsOf(query.data)}
      keyOf={(invoice) => invoice.id}
      renderItem={(invoice) => <InvoiceCard invoice={invoice} />}
      empty={
        <Empty
          icon="receipt-outline"
          title={t("wallet.noInvoices")}
          text={t("wallet.noInvoicesHint")}
        />
      }
    />
  );
}
