import { useLocale } from "@car-auction/client";
import type { DeskLot } from "@car-auction/contract/bids-staff";
import { lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Badge, Button, Card, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHasRole } from "@/lib/roles";
import { BidsTable } from "./bids-table";
import type { DeskTask, LotTaskKind } from "./task-sheet";

function tasksFor({ lot, bids, result }: DeskLot): LotTaskKind[] {
  if (bids.some(({ status }) => status === "won")) return ["reverse"];
  if (bids.some(({ status }) => status === "counter_pending")) return ["reverse", "withdraw"];
  if (result) return ["saleDate", "reverse"];
  if (lot.status === "withdrawn" || lot.status === "closed") return ["saleDate"];
  return ["saleDate", "price", "result", "withdraw"];
}

export function DeskLotCard({
  entry,
  onTask,
}: {
  entry: DeskLot;
  onTask(task: DeskTask): void;
}): ReactNode {
  const { t, format } = useLocale();
  const mayReverse = useHasRole("finance");
  const { lot, result } = entry;
  const identity = [`${SOURCE_NAMES[lot.source]} ${lot.lotNumber}`, lot.vin, lot.usState];
  return (
    <Card role="group" aria-label={lotName(lot)}>
      <View className="flex-row flex-wrap justify-between gap-x-6 gap-y-2">
        <View className="shrink gap-1">
          <View className="flex-row flex-wrap items-center gap-2">
            <Text variant="heading">{lotName(lot)}</Text>
            {lot.isSample && <Badge className="self-center" text={t("lot.sample")} />}
            {result ? (
              <Badge
                className="self-center"
                text={t(`staff.bids.recorded.${result.outcome}`, result)}
              />
            ) : (
              lot.status !== "listed" && (
                <Badge
                  className="self-center"
                  tone="warning"
                  text={t(`lot.status.${lot.status}`)}
                />
              )
            )}
          </View>
          <Text selectable variant="muted">
            {identity.filter(Boolean).join(" · ")}
          </Text>
        </View>
        <View className="shrink gap-1 md:items-end">
          <Text variant="strong">{t("bids.sheet.currentBid", { amount: lot.currentBid })}</Text>
          <Text variant="muted">
            {lot.saleAt ? format.dateTime(lot.saleAt) : t("lot.noSaleDate")}
          </Text>
        </View>
      </View>
      {entry.bids.length > 0 && <BidsTable entry={entry} onTask={onTask} />}
      <View className="flex-row flex-wrap gap-2">
        {tasksFor(entry).map((kind) => (
          <Button
            key={kind}
            small
            variant={kind === "withdraw" || kind === "reverse" ? "danger" : "secondary"}
            label={t(`staff.bids.task.${kind}`)}
            disabled={kind === "reverse" && !mayReverse}
            onPress={() => onTask({ kind, entry })}
          />
        ))}
      </View>
    </Card>
  );
}
