import { useLocale } from "@car-auction/client";
import type { Car } from "@car-auction/contract/car";
import { placeName } from "@car-auction/locales/claim-facts";
import { CAR_STAGES } from "@car-auction/rules/cars";
import { cn, Icon, Text } from "@car-auction/ui";
import { StageBadge } from "@car-auction/ui/evidence";
import type { ReactNode } from "react";
import { View } from "react-native";

/** The stage, how far along it is, and the current location. */
export function Journey({ car }: { car: Car }): ReactNode {
  const locale = useLocale();
  const reached = CAR_STAGES.indexOf(car.stage);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <StageBadge stage={car.stage} />
        <Text variant="caption" className="shrink">
          {locale.t("cars.since", { at: car.stageAt })}
        </Text>
      </View>
      <View aria-hidden className="flex-row gap-1">
        {CAR_STAGES.map((stage, index) => (
          <View
            key={stage}
            className={cn(
              "h-[6px] flex-1 rounded-full",
              index <= reached ? "bg-primary" : "bg-line",
            )}
          />
        ))}
      </View>
      <View className="flex-row items-center gap-1.5">
        <Icon name="location-outline" size={18} />
        <Text className="flex-1">{placeName(car.place, locale)}</Text>
      </View>
    </View>
  );
}
