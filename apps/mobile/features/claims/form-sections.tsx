import { useLocale, useNow, useT } from "@car-auction/client";
import type { Car, CarDetail } from "@car-auction/contract/car";
import { type Fact, keysAsListed, listedDamage } from "@car-auction/locales/claim-facts";
import {
  CLAIM_TYPES,
  type ClaimType,
  DAMAGE_AREAS,
  MISSING_ITEMS,
  wholeDaysBetween,
} from "@car-auction/rules/claims";
import {
  Card,
  Chip,
  Notice,
  QueryFallback,
  Section,
  Segments,
  Select,
  Text,
} from "@car-auction/ui";
import { CarOutline, Facts, Timeline } from "@car-auction/ui/evidence";
import type { UseQueryResult } from "@tanstack/react-query";
import { type ReactNode, useEffect } from "react";
import { type Control, useController, useWatch } from "react-hook-form";
import { View } from "react-native";
import { useCar } from "@/features/cars/queries";
import type { ClaimForm, ClaimFormValues } from "./drafts";

export type CarChoices = UseQueryResult<{ items: Pick<Car, "id" | "name" | "vin" | "lotId">[] }>;

interface SectionProps {
  control: Control<ClaimFormValues, unknown, ClaimForm>;
}

export function CarSection({ control, cars }: SectionProps & { cars: CarChoices }): ReactNode {
  const t = useT();
  const { field, fieldState } = useController({ control, name: "carId" });
  const chosen = useCar(field.value).data;
  // Offline, the car that the buyer came from may be the only one known.
  const choices = cars.data?.items ?? (chosen ? [chosen] : []);
  const onlyCarId = choices.length === 1 ? choices[0]?.id : undefined;
  useEffect(() => {
    if (onlyCarId && !field.value) field.onChange(onlyCarId);
  }, [onlyCarId, field]);

  if (choices.length === 0) return <QueryFallback query={cars} />;
  return (
    <Card>
      <Select
        label={t("claims.form.car")}
        options={choices.map(({ id, name, vin, lotId }) => ({
          value: id,
          label: `${name} · ${vin?.slice(-6) ?? lotId}`,
        }))}
        value={field.value}
        onChange={field.onChange}
        error={fieldState.error && t("validation.claimCar")}
      />
    </Card>
  );
}

const toggled = <Value,>(values: Value[], value: Value): Value[] =>
  values.includes(value) ? values.filter((other) => other !== value) : [...values, value];

interface ChoicesProps<Value> {
  label: string;
  all: readonly Value[];
  chosen: Value[];
  nameOf(value: Value): string;
  onChange(chosen: Value[]): void;
  children?: ReactNode;
}

function Choices<Value extends string>(props: ChoicesProps<Value>): ReactNode {
  const { label, all, chosen, nameOf, onChange, children } = props;
  return (
    <Section title={label}>
      <Card>
        {children}
        <View role="group" aria-label={label} className="flex-row flex-wrap gap-x-2">
          {all.map((value) => (
            <Chip
              key={value}
              label={nameOf(value)}
              selected={chosen.includes(value)}
              onPress={() => onChange(toggled(chosen, value))}
            />
          ))}
        </View>
      </Card>
    </Section>
  );
}

/** Shows the buyer the records that go with this type of claim. */
function Gathered({ type, car }: { type: ClaimType; car: CarDetail }): ReactNode {
  const locale = useLocale();
  const { t, format } = locale;
  const days = wholeDaysBetween(car.stageAt, useNow());
  const photos: Fact = [t("claims.form.earlierPhotos"), format.integer(car.photos.length)];
  const facts: Record<ClaimType, Fact[]> = {
    damage: [[t("claims.facts.listedDamage"), listedDamage(car, locale)], photos],
    missing_item: [[t("claims.facts.listedKeys"), keysAsListed(car, locale)], photos],
    delay: [
      [t("claims.facts.stage"), t(`cars.stage.${car.stage}`)],
      [t("claims.facts.timeInStage"), t("claims.days", { count: days })],
    ],
    other: [photos],
  };
  return (
    <Section title={t("claims.form.attached")}>
      <Card>
        <Facts facts={facts[type]} />
        {type === "delay" && <Timeline label={t("cars.timeline")} events={car.events} />}
      </Card>
    </Section>
  );
}

/** The type, then what that type asks for. */
export function TypeSections({ control }: SectionProps): ReactNode {
  const t = useT();
  const car = useCar(useWatch({ control, name: "carId" })).data;
  const { field: type, fieldState } = useController({ control, name: "type" });
  const { value: areas = [], onChange: setAreas } = useController({ control, name: "areas" }).field;
  const items = useController({ control, name: "missingItems" }).field;
  return (
    <>
      <Section title={t("claims.form.type")}>
        <Card>
          <Segments
            label={t("claims.form.type")}
            options={CLAIM_TYPES.map((value) => ({ value, label: t(`claims.type.${value}`) }))}
            value={type.value}
            onChange={type.onChange}
          />
          {fieldState.error && (
            <Text role="alert" variant="muted" className="text-danger">
              {t("validation.claimType")}
            </Text>
          )}
          {type.value && (
            <Notice
              icon="bulb-outline"
              title={t("claims.form.helps")}
              text={t(`claims.helps.${type.value}`)}
            />
          )}
        </Card>
      </Section>
      {type.value === "damage" && (
        <Choices
          label={t("claims.form.areas")}
          all={DAMAGE_AREAS}
          chosen={areas}
          nameOf={(area) => t(`claims.area.${area}`)}
          onChange={setAreas}
        >
          {car?.listing.vehicleType !== "motorcycle" && (
            <CarOutline marked={areas} onToggle={(area) => setAreas(toggled(areas, area))} />
          )}
        </Choices>
      )}
      {type.value === "missing_item" && (
        <Choices
          label={t("claims.form.items")}
          all={MISSING_ITEMS}
          chosen={items.value ?? []}
          nameOf={(item) => t(`claims.item.${item}`)}
          onChange={items.onChange}
        />
      )}
      {type.value && car && <Gathered type={type.value} car={car} />}
    </>
  );
}
