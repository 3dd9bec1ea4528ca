import { useT } from "@car-auction/client";
import { MAX_PROVIDER_READINGS } from "@car-auction/contract/reports-staff";
import { TITLE_BRANDS } from "@car-auction/rules/history";
import { Button, Chip, DateField, FormField, IconButton, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { type Control, Controller, useController, useFieldArray } from "react-hook-form";
import { View } from "react-native";
import type { CheckedProvider, TypedProvider } from "./forms";

interface FieldsProps {
  control: Control<TypedProvider, unknown, CheckedProvider>;
}

function TitleBrands({ control }: FieldsProps): ReactNode {
  const t = useT();
  const { value, onChange } = useController({ control, name: "titleBrands" }).field;
  return (
    <View role="group" aria-label={t("reports.provider.titleBrands")}>
      <Text variant="label" className="px-1">
        {t("reports.provider.titleBrands")}
      </Text>
      <View className="flex-row flex-wrap gap-x-2">
        {TITLE_BRANDS.map((brand) => (
          <Chip
            key={brand}
            label={t(`reports.titleBrand.${brand}`)}
            selected={value.includes(brand)}
            onPress={() =>
              onChange(
                value.includes(brand)
                  ? value.filter((other) => other !== brand)
                  : [...value, brand],
              )
            }
          />
        ))}
      </View>
    </View>
  );
}

function Readings({ control }: FieldsProps): ReactNode {
  const t = useT();
  const { fields, append, remove } = useFieldArray({ control, name: "odometerReadings" });
  return (
    <>
      {fields.map(({ id }, index) => {
        const position = index + 1;
        return (
          <View key={id} className="flex-row items-start gap-3">
            <Controller
              control={control}
              name={`odometerReadings.${index}.date`}
              render={({ field, fieldState }) => (
                <DateField
                  className="flex-1"
                  label={t("staff.reports.release.readingDate", { position })}
                  value={field.value}
                  onChange={(date) => field.onChange(date ?? "")}
                  error={fieldState.error && t("validation.date")}
                />
              )}
            />
            <FormField
              className="flex-1"
              control={control}
              name={`odometerReadings.${index}.miles`}
              inputMode="numeric"
              label={t("staff.reports.release.readingMiles", { position })}
            />
            <IconButton
              className="mt-[26px]"
              variant="plain"
              icon="trash-outline"
              label={t("staff.reports.release.removeReading", { position })}
              onPress={() => remove(index)}
            />
          </View>
        );
      })}
      <Button
        small
        variant="secondary"
        icon="add-outline"
        className="self-start"
        label={t("staff.reports.release.addReading")}
        disabled={fields.length >= MAX_PROVIDER_READINGS}
        onPress={() => append({ date: "", miles: "" }, { shouldFocus: false })}
      />
    </>
  );
}

/** The key facts that staff copy from a provider's report. */
export function ProviderFields({ control }: FieldsProps): ReactNode {
  const t = useT();
  return (
    <>
      <Text variant="muted">{t("staff.reports.release.factsHint")}</Text>
      <View className="flex-row flex-wrap gap-3">
        <FormField
          className="min-w-[10rem] flex-[2]"
          control={control}
          name="providerName"
          label={t("reports.provider.name")}
        />
        {(["accidents", "owners"] as const).map((name) => (
          <FormField
            key={name}
            className="min-w-[7rem] flex-1"
            control={control}
            name={name}
            inputMode="numeric"
            label={t(`reports.provider.${name}`)}
          />
        ))}
      </View>
      <TitleBrands control={control} />
      <Readings control={control} />
    </>
  );
}
