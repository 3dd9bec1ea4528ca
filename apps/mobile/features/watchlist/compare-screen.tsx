import { useLocale, useNow } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { WATCH_LIMITS } from "@car-auction/rules/watchlist";
import { Button, cn, Empty, QueryFallback, Screen, StaleNotice, Toggle } from "@car-auction/ui";
import { useQueries } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { useWindowDimensions, View } from "react-native";
import { useRates } from "@/features/calculator/queries";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { ComparedLots, CompareSection } from "./compare-table";
import { compareLots } from "./comparison";
import { useWatchlist } from "./queries";

const { comparedMin: min, comparedMax: max } = WATCH_LIMITS;

/** Wide enough that the language's longer words do not break. */
const NARROWEST_COLUMN = { en: "w-[5.5rem]", ka: "w-[7rem]", ru: "w-[7rem]" };

function Comparison({ lots }: { lots: Lot[] }): ReactNode {
  const locale = useLocale();
  const now = useNow();
  const rates = useRates().data;
  const { fontScale, width: windowWidth } = useWindowDimensions();
  const [width, setWidth] = useState(windowWidth);
  const [narrowestColumn, setNarrowestColumn] = useState(0);
  const [onlyDifferences, setOnlyDifferences] = useState(false);

  const vins = [...new Set(lots.flatMap(({ vin }) => vin ?? []))];
  const histories = useQueries({
    queries: vins.map((vin) =>
      api.reports.preview.queryOptions({ input: { vin }, ...keepOffline }),
    ),
  });
  const compared = lots.map((lot) => ({
    lot,
    history: histories[vins.indexOf(lot.vin ?? "")]?.data,
  }));
  const sections = compareLots(compared, rates, now, locale)
    .map(({ title, rows }) => ({
      title,
      rows: rows.filter((row) => row.differs || !onlyDifferences),
    }))
    .filter(({ rows }) => rows.length > 0);
  const layout = { lots, stacked: width / lots.length < narrowestColumn * fontScale };

  return (
    <View className="gap-3" onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
      {/* Measured in rem, because a browser's larger text does not show in `fontScale`. */}
      <View
        className={cn("absolute h-[1px]", NARROWEST_COLUMN[locale.language])}
        onLayout={(event) => setNarrowestColumn(event.nativeEvent.layout.width)}
      />
      <ComparedLots {...layout} />
      <View className="px-1">
        <Toggle
          label={locale.t("watchlist.compare.onlyDifferences")}
          checked={onlyDifferences}
          onChange={setOnlyDifferences}
        />
      </View>
      {sections.map((section) => (
        <CompareSection key={section.title} section={section} {...layout} />
      ))}
    </View>
  );
}

export function CompareScreen(): ReactNode {
  const { t } = useLocale();
  const { query, items } = useWatchlist();
  const ids = String(useLocalSearchParams().lots ?? "").split(",");
  const lots = [...new Set(ids)]
    .flatMap((id) => items.find(({ lotId }) => lotId === id)?.lot ?? [])
    .slice(0, max);
  return (
    <Screen title={t("watchlist.compare.title")} back="/watchlist">
      <StaleNotice query={query} />
      {lots.length >= min ? (
        <Comparison lots={lots} />
      ) : query.data === undefined ? (
        <QueryFallback query={query} />
      ) : (
        <Empty
          icon="git-compare-outline"
          title={t("watchlist.compare.pick", { min, max })}
          text={t("watchlist.compare.tooFew")}
        >
          <Button label={t("watchlist.title")} href="/watchlist" />
        </Empty>
      )}
    </Screen>
  );
}
