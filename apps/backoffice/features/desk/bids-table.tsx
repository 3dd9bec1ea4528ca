import { useAction, useLocale, useOnline } from "@car-auction/client";
import type { DeskBid, DeskLot } from "@car-auction/contract/bids-staff";
import { isOpen, isRunning } from "@car-auction/rules/bid-states";
import { ActionError, Button, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BuyerLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { type Column, Table } from "@/lib/table";
import type { DeskTask } from "./task-sheet";

function StatusCell({ bid }: { bid: DeskBid }): ReactNode {
  const { t } = useLocale();
  const { counterAmount: amount, counterDeadline: at, placedAmount } = bid;
  const remarks = [
    bid.isSending &&
      (placedAmount
        ? t("staff.bids.raisedFrom", { amount: placedAmount })
        : t("staff.bids.unplaced")),
    bid.isSending && !bid.leads && t("staff.bids.behindOurOwn"),
    isRunning(bid) && !bid.isSending && t("staff.bids.placed"),
    bid.status === "counter_pending" && t("staff.bids.offerUntil", { amount, at }),
    bid.hasAnswerToRelay &&
      t(bid.status === "won" ? "staff.bids.relayAccept" : "staff.bids.relayDecline", { amount }),
    bid.endReason && t(`staff.bids.ended.${bid.endReason}`),
    bid.note,
  ];
  return (
    <View>
      <Text variant="label">{t(`staff.bids.status.${bid.status}`)}</Text>
      <Text variant="muted">{remarks.filter(Boolean).join(" · ")}</Text>
    </View>
  );
}

export function BidsTable({
  entry,
  onTask,
}: {
  entry: DeskLot;
  onTask(task: DeskTask): void;
}): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const markPlaced = useAction(api.staff.bids.markPlaced);
  const markRelayed = useAction(api.staff.bids.markRelayed);

  const actionsOf = (bid: DeskBid): ReactNode => (
    <View className="flex-row flex-wrap gap-2">
      {bid.isSending && (
        <>
          <Button
            small
            label={t("staff.bids.markPlaced")}
            disabled={!online || markPlaced.isPending}
            onPress={() => markPlaced.mutate({ id: bid.id, maxAmount: bid.maxAmount })}
          />
          <Button
            small
            variant="secondary"
            label={t("staff.bids.task.reject")}
            onPress={() => onTask({ kind: "reject", entry, bid })}
          />
        </>
      )}
      {bid.hasAnswerToRelay && (
        <Button
          small
          label={t("staff.bids.markRelayed")}
          disabled={!online || markRelayed.isPending}
          onPress={() => markRelayed.mutate({ id: bid.id })}
        />
      )}
      {isOpen(bid) && (
        <Button
          small
          variant="plain"
          label={t("staff.bids.task.cancel")}
          onPress={() => onTask({ kind: "cancel", entry, bid })}
        />
      )}
    </View>
  );

  const columns: Column<DeskBid>[] = [
    {
      title: t("staff.common.buyer"),
      cell: ({ buyer }) => <BuyerLink withEmail buyer={buyer} />,
    },
    { title: t("staff.bids.max"), numeric: true, cell: (bid) => format.usd(bid.maxAmount) },
    {
      title: t("staff.bids.toEnter"),
      numeric: true,
      cell: (bid) =>
        isRunning(bid) && <Text variant="strong">{format.usd(bid.auctionAmount)}</Text>,
    },
    { title: t("staff.common.status"), cell: (bid) => <StatusCell bid={bid} /> },
    { title: t("staff.common.act"), cell: actionsOf },
  ];

  return (
    <View className="-mx-4">
      <Table
        label={t("staff.bids.bidsOn", entry.lot)}
        columns={columns}
        rows={entry.bids}
        keyOf={({ id }) => id}
        empty=""
      />
      <ActionError action={{ error: markPlaced.error ?? markRelayed.error }} />
    </View>
  );
}
