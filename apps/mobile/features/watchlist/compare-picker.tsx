import { useLocale, useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { WATCH_LIMITS } from "@car-auction/rules/watchlist";
import { Button, Card, Checkbox, Text, toast } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotPhoto } from "@/features/lot/lot-photo";

const { comparedMin: min, comparedMax: max } = WATCH_LIMITS;

interface CompareChoiceProps {
  lot: Lot;
  chosen: string[];
  onChange(chosen: string[]): void;
}

export function CompareChoice({ lot, chosen, onChange }: CompareChoiceProps): ReactNode {
  const { t, format } = useLocale();
  const choose = (checked: boolean): void => {
    if (!checked) onChange(chosen.filter((lotId) => lotId !== lot.id));
    else if (chosen.length < max) onChange([...chosen, lot.id]);
    else toast(t("watchlist.compare.full", { max }), { failed: true });
  };
  return (
    <Card className="flex-row flex-wrap items-center p-3">
      <View className="min-w-[6rem] flex-1">
        <Checkbox
          label={`${lotName(lot)}, ${format.usd(lot.currentBid)}`}
          checked={chosen.includes(lot.id)}
          onChange={choose}
        />
      </View>
      <LotPhoto lot={lot} size="thumb" className="h-[56px] w-[80px] rounded-2xl" />
    </Card>
  );
}

interface CompareFooterProps {
  chosen: string[];
  onCancel(): void;
}

export function CompareFooter({ chosen, onCancel }: CompareFooterProps): ReactNode {
  const t = useT();
  return (
    <>
      {chosen.length < min && (
        <Text variant="muted" className="text-center">
          {t("watchlist.compare.pick", { min, max })}
        </Text>
      )}
      <View className="flex-row flex-wrap gap-2">
        <Button
          className="grow"
          variant="secondary"
          label={t("common.cancel")}
          onPress={onCancel}
        />
        <Button
          className="grow"
          label={t("watchlist.compare.open", { chosen: chosen.length })}
          disabled={chosen.length < min}
          href={`/compare?lots=${chosen.map(encodeURIComponent).join(",")}`}
        />
      </View>
    </>
  );
}
