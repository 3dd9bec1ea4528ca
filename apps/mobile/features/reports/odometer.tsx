import { useLocale } from "@car-auction/client";
import type { History } from "@car-auction/contract/vehicle-history";
import { odometerReadings, type Reading } from "@car-auction/rules/history";
import { type ChartPoint, layOutOdometer } from "@car-auction/rules/odometer-chart";
import { Card, cn, Section, Text } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View, type ViewStyle } from "react-native";
import { useHistoryWording } from "./queries";

const PLOT_HEIGHT = 132;
const DOT = 10;
const STROKE = 3;
// Larger labels would squeeze the plot away; the readings under it grow with the text size.
const AXIS_TEXT = {
  allowFontScaling: false,
  className: "shrink text-[12px] leading-[20px] text-muted",
};

const keyOf = ({ source, lotNumber, at, miles }: Reading): string =>
  `${source} ${lotNumber} ${at} ${miles}`;

/** A bar turned about its middle to join two points, which spares the app a drawing library. */
function barBetween(from: ChartPoint, to: ChartPoint): ViewStyle {
  const [across, down] = [to.x - from.x, to.y - from.y];
  const width = Math.hypot(across, down);
  return {
    width,
    height: STROKE,
    left: from.x + (across - width) / 2,
    top: from.y + (down - STROKE) / 2,
    transform: [{ rotate: `${Math.atan2(down, across)}rad` }],
  };
}

function Chart({
  readings,
  first,
  last,
}: {
  readings: Reading[];
  first: Reading;
  last: Reading;
}): ReactNode {
  const { t, format } = useLocale();
  const [width, setWidth] = useState(0);
  const { points, segments, gridLines } = layOutOdometer(readings, width, PLOT_HEIGHT);
  return (
    <View
      accessible
      role="img"
      aria-label={t("reports.odometer.chart", { first: first.miles, last: last.miles })}
      className="flex-row gap-[12px] pr-[5px]"
    >
      <View className="items-end justify-between" style={{ height: PLOT_HEIGHT + 20 }}>
        {gridLines.map(({ miles }) => (
          <Text key={miles} {...AXIS_TEXT}>
            {format.miles(miles)}
          </Text>
        ))}
      </View>
      <View className="flex-1 gap-2 pt-[10px]">
        <View
          style={{ height: PLOT_HEIGHT }}
          onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        >
          {gridLines.map(({ y, miles }) => (
            <View key={miles} className="absolute inset-x-0 h-px bg-line" style={{ top: y }} />
          ))}
          {segments.map(({ from, to, falls }) => (
            <View
              key={keyOf(to.reading)}
              className={cn("absolute", falls ? "bg-danger" : "bg-deep")}
              style={barBetween(from, to)}
            />
          ))}
          {points.map(({ x, y, reading }) => (
            <View
              key={keyOf(reading)}
              className={cn("absolute rounded-full", reading.below ? "bg-danger" : "bg-deep")}
              style={{ width: DOT, height: DOT, left: x - DOT / 2, top: y - DOT / 2 }}
            />
          ))}
        </View>
        <View className="flex-row justify-between gap-2">
          <Text {...AXIS_TEXT}>{format.date(first.at)}</Text>
          <Text {...AXIS_TEXT}>{format.date(last.at)}</Text>
        </View>
      </View>
    </View>
  );
}

/** The chart and, as its text equivalent, every reading. A single reading is in the timeline. */
export function Odometer({ history }: { history: History }): ReactNode {
  const { t } = useLocale();
  const words = useHistoryWording();
  const readings = odometerReadings(history.appearances, history.provider?.facts ?? null);
  const [first, last] = [readings[0], readings.at(-1)];
  if (!first || !last || (first === last && first.source !== "provider")) return null;
  return (
    <Section title={t("reports.odometer.title")}>
      <Card>
        {first !== last && <Chart readings={readings} first={first} last={last} />}
        {readings.map((reading) => {
          const warning = words.readingWarning(reading);
          return (
            <View accessible key={keyOf(reading)}>
              <Text variant="caption">{words.origin(reading)}</Text>
              <Text variant="label">{words.distance(reading.miles)}</Text>
              {warning ? (
                <Text variant="muted" className="text-danger">
                  {warning}
                </Text>
              ) : null}
            </View>
          );
        })}
      </Card>
    </Section>
  );
}
