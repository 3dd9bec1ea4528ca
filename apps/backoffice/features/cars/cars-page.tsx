import { itemsOf, paged, useLocale } from "@car-auction/client";
import type { StaffCar } from "@car-auction/contract/cars-staff";
import { CAR_STAGES, type CarStage } from "@car-auction/rules/cars";
import { LIMITS } from "@car-auction/rules/limits";
import { Chip, Field, Icon, Loaded, Screen, Segments, Text } from "@car-auction/ui";
import { StageBadge } from "@car-auction/ui/evidence";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { BuyerLink, TextLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";
import { AddEvent } from "./add-event";

export function CarsPage(): ReactNode {
  const { t, format } = useLocale();
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const [stage, setStage] = useState<CarStage | "all">("all");
  const [query, setQuery] = useState("");
  // Kept across searches, since a container's cars are found one VIN at a time.
  const [selected, setSelected] = useState<StaffCar[]>([]);
  const cars = useInfiniteQuery({
    ...api.staff.cars.list.infiniteOptions({
      input: (page: number) => ({ page, query, buyerId, ...(stage !== "all" && { stage }) }),
      ...paged,
    }),
    placeholderData: keepPreviousData,
  });
  const isSelected = (car: StaffCar): boolean => selected.some(({ id }) => id === car.id);
  const toggle = (car: StaffCar): void =>
    setSelected(isSelected(car) ? selected.filter(({ id }) => id !== car.id) : [...selected, car]);

  const columns: Column<StaffCar>[] = [
    {
      title: t("common.choose"),
      cell: (car) => (
        <label className="flex h-[44px] w-[44px] items-center justify-center">
          <input
            type="checkbox"
            className="h-[22px] w-[22px] accent-primary"
            aria-label={t("staff.cars.select", { car: `${car.name} ${car.vin ?? car.lotId}` })}
            checked={isSelected(car)}
            onChange={() => toggle(car)}
          />
        </label>
      ),
    },
    {
      title: t("cars.car"),
      cell: (car) => (
        <TextLink href={`/cars/${car.id}`} text={car.name} detail={car.vin ?? car.lotId} />
      ),
    },
    { title: t("staff.common.buyer"), cell: ({ buyer }) => <BuyerLink buyer={buyer} /> },
    {
      title: t("staff.cars.stage"),
      cell: (car) => (
        <View>
          <StageBadge stage={car.stage} />
        </View>
      ),
    },
    { title: t("cars.location"), cell: (car) => car.place },
    { title: t("staff.common.when"), cell: (car) => format.date(car.stageAt) },
    { title: t("staff.cars.titleStatus"), cell: (car) => t(`cars.titleStatus.${car.titleStatus}`) },
  ];

  return (
    <Screen
      wide
      title={t("staff.common.pages.cars")}
      footer={
        <View className="flex-row flex-wrap items-center gap-x-2">
          {selected.length === 0 && (
            <Text variant="muted" className="shrink">
              {t("staff.cars.selectHint")}
            </Text>
          )}
          {selected.map((car) => (
            <Chip
              key={car.id}
              label={`${t("common.remove")}: ${car.name}`}
              text={car.name}
              trailingIcon="close-outline"
              onPress={() => toggle(car)}
            />
          ))}
          <View className="ml-auto">
            <AddEvent cars={selected} onAdded={() => setSelected([])} />
          </View>
        </View>
      }
    >
      <Field
        hideLabel
        label={t("staff.cars.search")}
        placeholder={t("staff.cars.search")}
        value={query}
        onChangeText={setQuery}
        maxLength={LIMITS.queryLength}
        leading={<Icon name="search-outline" />}
      />
      <Segments<typeof stage>
        label={t("staff.cars.stage")}
        options={[
          { value: "all", label: t("common.all") },
          ...CAR_STAGES.map((value) => ({ value, label: t(`cars.stage.${value}`) })),
        ]}
        value={stage}
        onChange={setStage}
      />
      <Loaded query={cars}>
        {(data) => (
          <Table
            label={t("staff.common.pages.cars")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("staff.cars.empty")}
          />
        )}
      </Loaded>
      <MoreRows query={cars} />
    </Screen>
  );
}
