import { useLocale, useT } from "@car-auction/client";
import type { LocationEvent } from "@car-auction/contract/car";
import { placeName } from "@car-auction/locales/claim-facts";
import type { CarStage } from "@car-auction/rules/cars";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Badge } from "../badge";
import { cn } from "../class-names";
import { Icon, type IconName } from "../icon";
import { Text } from "../text";

const STAGE_ICONS: Record<CarStage, IconName> = {
  won: "trophy-outline",
  paid: "card-outline",
  picked_up: "car-outline",
  at_us_port: "cube-outline",
  on_vessel: "boat-outline",
  at_destination_port: "flag-outline",
  delivered: "checkmark-done-outline",
};

export function StageBadge({ stage }: { stage: CarStage }): ReactNode {
  const tone = stage === "delivered" ? "success" : "info";
  return <Badge text={useT()(`cars.stage.${stage}`)} icon={STAGE_ICONS[stage]} tone={tone} />;
}

interface TimelineProps {
  label: string;
  /** Newest first. */
  events: LocationEvent[];
  action?(event: LocationEvent): ReactNode;
}

export function Timeline({ label, events, action }: TimelineProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  return (
    <View role="list" aria-label={label}>
      {events.map((event, index) => {
        const [isNewest, isOldest] = [index === 0, index === events.length - 1];
        return (
          <View key={event.id} role="listitem" className="flex-row gap-3">
            <View className="items-center">
              <View
                className={cn(
                  "h-[32px] w-[32px] items-center justify-center rounded-full",
                  isNewest ? "bg-primary" : "bg-tint",
                )}
              >
                <Icon
                  name={STAGE_ICONS[event.stage]}
                  size={18}
                  color={isNewest ? "on-primary" : "deep"}
                />
              </View>
              {!isOldest && <View className="w-[2px] flex-1 bg-line" />}
            </View>
            <View accessible className={cn("flex-1 pt-1", !isOldest && "pb-4")}>
              <Text variant="strong">{t(`cars.stage.${event.stage}`)}</Text>
              {event.place ? <Text>{placeName(event.place, locale)}</Text> : null}
              {event.note ? <Text variant="muted">{event.note}</Text> : null}
              <Text variant="caption">{format.dateTime(event.at)}</Text>
            </View>
            {action?.(event)}
          </View>
        );
      })}
    </View>
  );
}
