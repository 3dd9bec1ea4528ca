import { useAction, useLocale, useOnline } from "@car-auction/client";
import type { WatchItem } from "@car-auction/contract/watchlist";
import { lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { ActionError, Button, Notice, toast } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { useOutbox } from "./outbox";

export function RelistedNotice({ item: { lotId, relistedAs } }: { item: WatchItem }): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  // The server moves what it holds, so an unsent note has to get there first.
  const unsent = useOutbox((outbox) => lotId in outbox.changes);
  const move = useAction(api.watchlist.move, {
    onSuccess: () => toast(t("watchlist.relisted.moved")),
  });
  if (!relistedAs) return null;

  const where = t("watchlist.relisted.where", {
    lot: lotName(relistedAs),
    lotNumber: relistedAs.lotNumber,
    auction: SOURCE_NAMES[relistedAs.source],
  });
  const when = relistedAs.saleAt ? format.dayTime(relistedAs.saleAt) : t("lot.noSaleDate");
  return (
    <Notice icon="repeat-outline" title={t("watchlist.relisted.title")} text={`${where} · ${when}`}>
      <ActionError action={move} />
      <View className="max-w-full flex-row flex-wrap gap-x-1 pt-1">
        <Button
          small
          label={t("watchlist.relisted.move")}
          busy={move.isPending}
          disabled={!online || unsent}
          onPress={() => move.mutate({ lotId, toLotId: relistedAs.id })}
        />
        <Button
          small
          variant="plain"
          label={t("watchlist.relisted.open")}
          href={`/lots/${relistedAs.id}`}
        />
      </View>
    </Notice>
  );
}
