import { useLocale } from "@car-auction/client";
import { DISTANCE_UNITS } from "@car-auction/rules/search";
import { DateField, Notice, Segments, Text, Toggle } from "@car-auction/ui";
import type { ComponentType, ReactNode } from "react";
import { View } from "react-native";
import type { SearchControl } from "../address";
import { usePreferences } from "../preferences";
import { filterTitle, type RangeName } from "../wording";
import { ENGINE_SIZE, type Notation, NumberField, WHOLE_NUMBER, YEAR } from "./number-field";

function Backwards<Value>({ from, to }: { from?: Value; to?: Value }): ReactNode {
  const { t } = useLocale();
  if (from === undefined || from === null || to === undefined || to === null || from <= to)
    return null;
  return <Notice tone="warning" text={t("search.filters.backwards")} />;
}

interface BetweenProps extends SearchControl {
  name: RangeName;
  params: "year" | "bid" | "delivered" | "engine";
  notation?: Notation;
  hint?: string;
}

function Between({
  name,
  params,
  notation = WHOLE_NUMBER,
  hint,
  search,
  onChange,
}: BetweenProps): ReactNode {
  const locale = useLocale();
  const ends = [
    { param: `${params}From`, label: locale.t("search.filters.from") },
    { param: `${params}To`, label: locale.t("search.filters.to") },
  ] as const;
  return (
    <>
      <View className="flex-row flex-wrap gap-2">
        {ends.map(({ param, label }) => (
          <NumberField
            key={param}
            label={label}
            spokenLabel={`${filterTitle(locale, name)}: ${label}`}
            notation={notation}
            value={search[param]}
            onChange={(value) => onChange({ ...search, [param]: value })}
          />
        ))}
      </View>
      <Backwards from={search[ends[0].param]} to={search[ends[1].param]} />
      {hint && <Text variant="muted">{hint}</Text>}
    </>
  );
}

function OdometerFilter({ search, onChange }: SearchControl): ReactNode {
  const { t } = useLocale();
  const preferred = usePreferences((preferences) => preferences.unit);
  const choose = usePreferences((preferences) => preferences.choose);
  const unit = search.odometerMax === undefined ? preferred : (search.odometerUnit ?? "mi");
  const change = (odometerMax: number | undefined, odometerUnit: typeof unit): void =>
    onChange({
      ...search,
      odometerMax,
      odometerUnit: odometerMax === undefined ? undefined : odometerUnit,
    });
  return (
    <>
      <Segments
        label={t("search.filters.unit")}
        options={DISTANCE_UNITS.map((value) => ({ value, label: t(`search.filters.${value}`) }))}
        value={unit}
        onChange={(chosen) => {
          choose({ unit: chosen });
          change(search.odometerMax, chosen);
        }}
      />
      <View className="flex-row">
        <NumberField
          label={t("search.filters.odometerMax")}
          spokenLabel={`${t("lot.field.odometer")}: ${t("search.filters.odometerMax")}`}
          notation={WHOLE_NUMBER}
          value={search.odometerMax}
          onChange={(most) => change(most, unit)}
        />
      </View>
      <Text variant="muted">{t("search.filters.odometerHint")}</Text>
    </>
  );
}

function SaleFilter({ search, onChange }: SearchControl): ReactNode {
  const { t } = useLocale();
  return (
    <>
      <DateField
        label={t("search.filters.firstDay")}
        value={search.saleFrom}
        onChange={(saleFrom) => onChange({ ...search, saleFrom })}
      />
      <DateField
        label={t("search.filters.lastDay")}
        value={search.saleTo}
        onChange={(saleTo) => onChange({ ...search, saleTo })}
      />
      <Backwards from={search.saleFrom} to={search.saleTo} />
      <Text variant="muted">{t("search.filters.daysHint")}</Text>
    </>
  );
}

function DeliveredFilter(control: SearchControl): ReactNode {
  const { t } = useLocale();
  const { search, onChange } = control;
  return (
    <>
      <Between
        {...control}
        name="delivered"
        params="delivered"
        hint={t("search.filters.deliveredHint")}
      />
      <Toggle
        label={t("search.filters.includeCustoms")}
        checked={Boolean(search.withCustoms)}
        onChange={(withCustoms) => onChange({ ...search, withCustoms })}
      />
    </>
  );
}

function EngineFilter(control: SearchControl): ReactNode {
  const hint = useLocale().t("search.filters.engineHint");
  return (
    <Between {...control} name="engineCc" params="engine" notation={ENGINE_SIZE} hint={hint} />
  );
}

export const RANGE_FILTERS: Record<RangeName, ComponentType<SearchControl>> = {
  year: (control) => <Between {...control} name="year" params="year" notation={YEAR} />,
  odometer: OdometerFilter,
  sale: SaleFilter,
  currentBid: (control) => <Between {...control} name="currentBid" params="bid" />,
  delivered: DeliveredFilter,
  engineCc: EngineFilter,
};
