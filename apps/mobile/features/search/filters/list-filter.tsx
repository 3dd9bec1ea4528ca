import { useLocale } from "@car-auction/client";
import { type Facet, nameKey } from "@car-auction/rules/search";
import { Button, Checkbox, Field, Icon, QueryFallback, Text } from "@car-auction/ui";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import type { SearchControl } from "../address";
import { toggled } from "../edits";
import type { FacetCounts } from "../queries";
import { filterTitle, valueLabel } from "../wording";

const SHOWN_AT_FIRST = 6;
const SHOWN_PER_STEP = 25;

interface ListFilterProps extends SearchControl {
  facet: Facet;
  counts: UseQueryResult<FacetCounts>;
}

/** The commonest values first. One that is ticked stays in view, even with no lots left. */
export function ListFilter({ facet, counts, search, onChange }: ListFilterProps): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const [typed, setTyped] = useState("");
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  const tally = counts.data?.facets[facet];
  if (!tally) return <QueryFallback query={counts} />;

  const list = filterTitle(locale, facet);
  // A link may spell a make in its own way.
  const chosen = new Map(search[facet]?.map((value) => [nameKey(value), value]));
  const everyValue = [...chosen.values(), ...Object.keys(tally)];
  const options = [...new Map(everyValue.map((value) => [nameKey(value), value]))]
    .map(([key, value]) => ({
      key,
      value,
      label: valueLabel(locale, facet, value),
      count: tally[value] ?? 0,
    }))
    .sort((a, b) => b.count - a.count || a.label.localeCompare(b.label));
  const wanted = nameKey(typed);
  const matching = options.filter(
    ({ key, label }) => key === wanted || nameKey(label).includes(wanted),
  );
  const shown = matching.filter(({ key }, position) => position < limit || chosen.has(key));

  return (
    <View>
      {(options.length > SHOWN_AT_FIRST || typed !== "") && (
        <Field
          hideLabel
          className="pb-1"
          label={t("search.filters.find", { list })}
          placeholder={t("common.search")}
          autoCorrect={false}
          value={typed}
          onChangeText={setTyped}
          leading={<Icon name="search-outline" />}
        />
      )}
      {shown.map(({ key, value, label, count }) => (
        <Checkbox
          key={key}
          label={label}
          detail={format.integer(count)}
          checked={chosen.has(key)}
          onChange={() => onChange(toggled(search, facet, chosen.get(key) ?? value))}
        />
      ))}
      {shown.length === 0 && <Text variant="muted">{t("common.nothingFound")}</Text>}
      {shown.length < matching.length && (
        <Button
          small
          variant="plain"
          className="self-start px-0"
          label={t("search.filters.showMore", { list })}
          text={t("common.showMore")}
          onPress={() => setLimit(limit + SHOWN_PER_STEP)}
        />
      )}
    </View>
  );
}
