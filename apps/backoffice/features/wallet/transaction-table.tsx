import { itemsOf, paged, useLocale } from "@car-auction/client";
import type { StaffTransaction, TransactionFilter } from "@car-auction/contract/wallet-staff";
import { transactionBadge, transactionKind } from "@car-auction/locales/money-wording";
import { Badge, Button, Loaded, Text } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { BuyerLink, TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { useHasRole } from "@/lib/roles";
import { type Column, MoreRows, Table } from "@/lib/table";
import { ConfirmRequestSheet, RejectRequestSheet } from "./decision-sheets";
import { FileLink, keepLinksFresh } from "./links";

function Details({ row }: { row: StaffTransaction }): ReactNode {
  const { t, format } = useLocale();
  const notes = [
    row.bankReference && `${t("staff.wallet.bankReference")}: ${row.bankReference}`,
    row.requestedAmount !== null &&
      row.requestedAmount !== row.amount &&
      t("staff.wallet.declared", { amount: row.requestedAmount }),
    row.entry && `${t("wallet.deposit")}: ${format.usd(row.entry.balanceAfter)}`,
    row.reason,
  ].filter(Boolean);
  return (
    <View className="max-w-[20rem]">
      {row.invoiceId ? (
        <TextLink href={`/invoices/${row.invoiceId}`} text={row.reference} />
      ) : (
        <Text variant="label">{row.reference}</Text>
      )}
      {notes.length > 0 && <Text variant="caption">{notes.join("\n")}</Text>}
      {row.receiptUrl && <FileLink url={row.receiptUrl} text={t("wallet.history.receipt")} />}
      {row.uncoveredBids > 0 && (
        <Badge
          tone="danger"
          text={t("staff.wallet.leftUncovered", { amount: row.uncoveredBids })}
        />
      )}
    </View>
  );
}

/** Transactions, with Confirm and Reject on the pending ones. */
export function TransactionTable({ filter }: { filter: TransactionFilter }): ReactNode {
  const { t, format } = useLocale();
  const mayDecide = useHasRole("finance");
  const [confirming, setConfirming] = useState<StaffTransaction>();
  const [rejecting, setRejecting] = useState<StaffTransaction>();
  const query = useInfiniteQuery(
    api.staff.wallet.transactions.infiniteOptions({
      input: (page: number) => ({ ...filter, page }),
      ...paged,
      ...keepLinksFresh,
    }),
  );

  const decisions = (row: StaffTransaction): ReactNode => (
    <View className="flex-row flex-wrap gap-2">
      <Button small label={t("common.confirm")} onPress={() => setConfirming(row)} />
      <Button
        small
        variant="danger"
        label={t("staff.wallet.reject")}
        onPress={() => setRejecting(row)}
      />
    </View>
  );
  const buyerColumn: Column<StaffTransaction> = {
    title: t("staff.common.buyer"),
    cell: (row) => <BuyerLink withEmail buyer={row.buyer} />,
  };
  const columns: Column<StaffTransaction>[] = [
    { title: t("staff.common.when"), cell: (row) => format.dateTime(row.createdAt) },
    ...(filter.buyerId || filter.invoiceId ? [] : [buyerColumn]),
    { title: t("staff.wallet.kind"), cell: (row) => transactionKind(t, row) },
    { title: t("staff.common.amount"), numeric: true, cell: (row) => format.usd(row.amount) },
    { title: t("staff.wallet.details"), cell: (row) => <Details row={row} /> },
    {
      title: t("staff.common.status"),
      cell: (row) =>
        row.status === "pending" && mayDecide ? (
          decisions(row)
        ) : (
          <View>
            <Badge {...transactionBadge(t, row)} />
          </View>
        ),
    },
  ];

  return (
    <>
      <Loaded query={query}>
        {(data) => (
          <Table
            label={t("staff.common.pages.payments")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={(row) => row.id}
            empty={t(
              filter.status === "pending" ? "staff.wallet.noneWaiting" : "staff.wallet.noPayments",
            )}
          />
        )}
      </Loaded>
      <MoreRows query={query} />
      {confirming && (
        <ConfirmRequestSheet request={confirming} onClose={() => setConfirming(undefined)} />
      )}
      {rejecting && (
        <RejectRequestSheet request={rejecting} onClose={() => setRejecting(undefined)} />
      )}
    </>
  );
}
