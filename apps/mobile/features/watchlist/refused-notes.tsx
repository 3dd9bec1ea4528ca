import { useLocale } from "@car-auction/client";
import { lotName } from "@car-auction/rules/lot";
import { Button, Notice, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { discardRefused, queueStar, useOutbox } from "./outbox";

/** Notes and targets that the server turned down, shown until they are saved or discarded. */
export function RefusedNotes(): ReactNode {
  const { t, lookUp } = useLocale();
  const refused = useOutbox((outbox) => outbox.refused);
  return Object.values(refused).map(({ change: { item, edits }, code, data }) => (
    <Notice
      key={item.lotId}
      tone="danger"
      title={t("watchlist.refused.title", { lot: lotName(item.lot) })}
      text={lookUp(`errors.${code}`, data) ?? t("errors.INVALID_INPUT")}
    >
      {edits.targetPrice ? (
        <Text variant="label">{t("watchlist.row.target", { target: edits.targetPrice })}</Text>
      ) : null}
      {edits.note ? (
        <Text selectable className="max-w-full">
          {edits.note}
        </Text>
      ) : null}
      <View className="max-w-full flex-row flex-wrap gap-2">
        <Button
          small
          variant="raised"
          label={t("common.retry")}
          onPress={() => {
            discardRefused(item.lotId);
            queueStar(item, edits);
          }}
        />
        <Button
          small
          variant="danger"
          label={t("watchlist.refused.discard")}
          onPress={() => discardRefused(item.lotId)}
        />
      </View>
    </Notice>
  ));
}
