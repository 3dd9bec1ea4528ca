import { itemsOf, paged, useT } from "@car-auction/client";
import { HISTORY_FILTERS, type HistoryFilter } from "@car-auction/contract/wallet";
import { isUnpaid } from "@car-auction/rules/invoice";
import {
  Empty,
  IconButton,
  ListScreen,
  QueryFallback,
  Screen,
  Section,
  Segments,
  StaleNotice,
} from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { DepositCard } from "./deposit-card";
import { InvoiceCard } from "./invoice-card";
import { useWallet } from "./queries";
import { TransactionCard } from "./transaction-card";

export function WalletScreen(): ReactNode {
  const t = useT();
  const [filter, setFilter] = useState<HistoryFilter>("all");
  const wallet = useWallet();
  const history = useInfiniteQuery(
    api.wallet.history.infiniteOptions({
      input: (page: number) => ({ filter, page }),
      ...paged,
      ...keepOffline,
    }),
  );
  const title = t("common.tabs.wallet");
  if (!wallet.data) {
    return (
      <Screen title={title}>
        <QueryFallback query={wallet} />
      </Screen>
    );
  }

  const unpaid = wallet.data.invoices.filter(isUnpaid);
  const isNew = wallet.data.transactions.length === 0;
  return (
    <ListScreen
      title={title}
      actions={
        <IconButton icon="receipt-outline" href="/invoices" label={t("wallet.allInvoices")} />
      }
      query={{
        ...history,
        // The list's own notice would sit below the fold; the wallet's goes above the balance.
        dataUpdatedAt: 0,
        refetch: () => Promise.all([wallet.refetch(), history.refetch()]),
      }}
      items={itemsOf(history.data)}
      keyOf={(transaction) => transaction.id}
      renderItem={(transaction) => <TransactionCard transaction={transaction} />}
      empty={
        <Empty
          icon="wallet-outline"
          title={t("wallet.history.empty")}
          text={t(isNew ? "wallet.history.emptyHint" : "wallet.history.emptyFilterHint")}
        />
      }
    >
      <StaleNotice query={wallet} />
      <DepositCard money={wallet.data} />
      {unpaid.length > 0 && (
        <Section title={t("wallet.openInvoices")}>
          {unpaid.map((invoice) => (
            <InvoiceCard key={invoice.id} invoice={invoice} />
          ))}
        </Section>
      )}
      {!isNew && (
        <Section title={t("wallet.history.title")}>
          <Segments
            scroll
            label={t("wallet.history.title")}
            options={HISTORY_FILTERS.map((value) => ({
              value,
              label: t(`wallet.history.filter.${value}`),
            }))}
            value={filter}
            onChange={(value) => setFilter(value)}
          />
        </Section>
      )}
    </ListScreen>
  );
}
