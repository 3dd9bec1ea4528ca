import { useLocale } from "@car-auction/client";
import { activeFilters, type FilterName, withoutFilter } from "@car-auction/rules/search";
import { Button, Chip, type IconName, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { ScrollView, View } from "react-native";
import { useBuyingPower } from "@/features/buying-power/queries";
import { useRates } from "@/features/calculator/queries";
import type { SearchControl } from "./address";
import { toggled, withoutFilters } from "./edits";
import { filterText, isFacet, valueLabel } from "./wording";

const QUICK_FILTERS = [
  { name: "maxBid", param: "withinMaxBid", icon: "wallet-outline" },
  { name: "lowExcise", param: "lowExcise", icon: "trending-down-outline" },
  { name: "registrable", param: "registrable", icon: "checkmark-circle-outline" },
  { name: "exportable", param: "exportable", icon: "boat-outline" },
] as const satisfies { name: FilterName; param: string; icon: IconName }[];

/** The filters that the filter panel sets, as against the text and the one-tap chips. */
export function panelFilters(search: SearchControl["search"]): FilterName[] {
  return activeFilters(search).filter(
    (name) => name !== "query" && !QUICK_FILTERS.some((quick) => quick.name === name),
  );
}

/** On a phone a line scrolls sideways, which keeps the first lot in view. */
function ChipLine({ wrap, children }: { wrap?: boolean; children: ReactNode }): ReactNode {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-4 grow-0"
    >
      <View className="flex-row gap-2 px-4">{children}</View>
    </ScrollView>
  );
}

/** One tap each for what matters in Georgia. A chip that is on says what it means. */
export function QuickChips({
  search,
  onChange,
  wrap,
}: SearchControl & { wrap: boolean }): ReactNode {
  const { t } = useLocale();
  const customs = useRates().data?.customs;
  const meanings = {
    amount: Math.max(0, useBuyingPower().data?.buyingPower ?? 0),
    age: customs?.lowerExciseUpToAge,
    year: customs?.oldestRegistrableYear,
  };
  const chosen = QUICK_FILTERS.filter(({ param }) => search[param]);
  return (
    <View>
      <ChipLine wrap={wrap}>
        {QUICK_FILTERS.map(({ name, param, icon }) => (
          <Chip
            key={name}
            icon={icon}
            label={t(`search.quick.${name}`)}
            selected={Boolean(search[param])}
            onPress={() => onChange({ ...search, [param]: !search[param] })}
          />
        ))}
      </ChipLine>
      {customs && chosen.length > 0 && (
        <Text variant="caption" className="px-1">
          {chosen.map(({ name }) => t(`search.quickHint.${name}`, meanings)).join(" ")}
        </Text>
      )}
    </View>
  );
}

export function ActiveChips({
  search,
  onChange,
  wrap,
}: SearchControl & { wrap: boolean }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const chips = panelFilters(search).flatMap((name) =>
    isFacet(name)
      ? (search[name] ?? []).map((value) => ({
          key: `${name} ${value}`,
          text: valueLabel(locale, name, value),
          rest: toggled(search, name, value),
        }))
      : { key: name, text: filterText(locale, search, name), rest: withoutFilter(search, name) },
  );
  if (chips.length === 0) return null;
  return (
    <ChipLine wrap={wrap}>
      {chips.map(({ key, text, rest }) => (
        <Chip
          key={key}
          text={text}
          label={t("search.filters.remove", { filter: text })}
          trailingIcon="close-outline"
          onPress={() => onChange(rest)}
        />
      ))}
      {chips.length > 1 && (
        <Button
          small
          variant="plain"
          className="px-2"
          label={t("search.filters.clearAll")}
          onPress={() => onChange(withoutFilters(search))}
        />
      )}
    </ChipLine>
  );
}
