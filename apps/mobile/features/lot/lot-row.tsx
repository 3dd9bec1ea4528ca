import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Tappable, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotPhoto } from "./lot-photo";

interface LotRowProps {
  lot: Pick<Lot, "id" | "year" | "make" | "model" | "source" | "lotNumber" | "photos">;
  /** Replaces the auction and lot number under the name. */
  detail?: string;
  /** Where a tap goes; the lot's page unless given. Null makes the row plain text. */
  href?: string | null;
  trailing?: ReactNode;
}

/** Names a car at the head of a card or sheet: thumbnail, name and one line. */
export function LotRow({
  lot,
  detail,
  href = `/lots/${lot.id}`,
  trailing,
}: LotRowProps): ReactNode {
  const line = detail ?? `${SOURCE_NAMES[lot.source]} · ${lot.lotNumber}`;
  const layout = "flex-1 flex-row flex-wrap items-center gap-3";
  const content = (
    <>
      <LotPhoto lot={lot} size="thumb" className="h-[64px] w-[92px] rounded-2xl" />
      <View className="min-w-[6rem] flex-1">
        <Text variant="strong">{lotName(lot)}</Text>
        <Text variant="muted">{line}</Text>
      </View>
    </>
  );
  return (
    <View className="flex-row items-center gap-2">
      {href ? (
        <Tappable label={`${lotName(lot)}, ${line}`} href={href} className={layout}>
          {content}
        </Tappable>
      ) : (
        <View className={layout}>{content}</View>
      )}
      {trailing}
    </View>
  );
}
