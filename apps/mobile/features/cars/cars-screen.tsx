import { itemsOf, paged, useT } from "@car-auction/client";
import type { Car } from "@car-auction/contract/car";
import { Button, Card, Empty, ListScreen, Tappable, Text } from "@car-auction/ui";
import { PrivatePhoto } from "@car-auction/ui/evidence";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { View } from "react-native";
import { mediaLinks } from "@/features/media/links";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { Journey } from "./journey";

function CarCard({ car }: { car: Car }): ReactNode {
  const t = useT();
  const [cover] = car.photos;
  return (
    <Tappable
      href={`/cars/${car.id}`}
      label={[car.name, t(`cars.stage.${car.stage}`), car.place].join(", ")}
    >
      <Card>
        <View className="flex-row flex-wrap items-center gap-3">
          {cover ? (
            <PrivatePhoto
              links={mediaLinks}
              url={cover}
              size="thumb"
              className="h-[76px] w-[112px] rounded-2xl"
            />
          ) : null}
          <View className="min-w-[5.5rem] flex-1">
            <Text variant="strong">{car.name}</Text>
            {car.vin ? <Text variant="muted">{car.vin}</Text> : null}
          </View>
        </View>
        <Journey car={car} />
      </Card>
    </Tappable>
  );
}

export function CarsScreen(): ReactNode {
  const t = useT();
  const cars = useInfiniteQuery(
    api.cars.list.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  return (
    <ListScreen
      title={t("common.tabs.cars")}
      subtitle={t("cars.subtitle")}
      query={cars}
      items={itemsOf(cars.data)}
      keyOf={(car) => car.id}
      renderItem={(car) => <CarCard car={car} />}
      empty={
        <Empty icon="car-sport-outline" title={t("cars.emptyTitle")} text={t("cars.emptyBody")}>
          <Button label={t("cars.findCar")} href="/" />
        </Empty>
      }
    />
  );
}
