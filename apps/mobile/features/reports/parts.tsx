import { useT } from "@car-auction/client";
import type { FindingLabel, Headline } from "@car-auction/contract/vehicle-history";
import { findingBadge } from "@car-auction/locales/report-badges";
import { Badge, Icon, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LotPhoto } from "@/features/lot/lot-photo";

export function CarHeader({
  car,
  photo,
  vin,
}: Pick<Headline, "car" | "photo"> & { vin: string }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row flex-wrap items-center gap-3">
      {photo ? (
        <LotPhoto
          lot={{ photos: [photo] }}
          size="thumb"
          className="h-[64px] w-[92px] rounded-2xl"
        />
      ) : (
        <View className="h-[64px] w-[92px] items-center justify-center rounded-2xl bg-tint">
          <Icon name="car-outline" size={32} />
        </View>
      )}
      <View className="shrink grow basis-[9rem]">
        <Text variant="strong">{car ?? t("reports.unknownCar")}</Text>
        <Text variant="muted">{vin}</Text>
      </View>
    </View>
  );
}

export function FindingBadges({ findings }: { findings: FindingLabel[] }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row flex-wrap gap-2">
      {findings.map((finding) => (
        <Badge key={finding.kind} {...findingBadge(t, finding)} />
      ))}
    </View>
  );
}
