import { useAction, useLocale, useT } from "@car-auction/client";
import type { CarDetail } from "@car-auction/contract/car";
import { listingFacts } from "@car-auction/locales/claim-facts";
import { isShippingStage, TITLE_STATUSES, type TitleStatus } from "@car-auction/rules/cars";
import { ActionError, Card, Loaded, Notice, Screen, Section, Segments } from "@car-auction/ui";
import { Facts, Timeline } from "@car-auction/ui/evidence";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { BuyerLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { AddEvent } from "./add-event";
import { CarDocuments, CarPhotos } from "./car-files";
import { TakeBack } from "./take-back";

function Journey({ car }: { car: CarDetail }): ReactNode {
  const t = useT();
  const remove = useAction(api.staff.cars.removeEvent);
  return (
    <Section title={t("cars.timeline")} action={<AddEvent cars={car.cancelledAt ? [] : [car]} />}>
      <Card>
        <Timeline
          label={t("cars.timeline")}
          events={car.events}
          action={({ id, stage }) =>
            isShippingStage(stage) && (
              <TakeBack
                label={t("staff.cars.removeEvent", { stage: t(`cars.stage.${stage}`) })}
                action={remove}
                input={{ id: car.id, eventId: id }}
              />
            )
          }
        />
      </Card>
    </Section>
  );
}

function Papers({ car }: { car: CarDetail }): ReactNode {
  const t = useT();
  const setStatus = useAction(api.staff.cars.setTitleStatus);
  return (
    <Section title={t("cars.documents")}>
      <Card>
        <Segments<TitleStatus>
          label={t("staff.cars.titleStatus")}
          options={TITLE_STATUSES.map((value) => ({
            value,
            label: t(`cars.titleStatus.${value}`),
          }))}
          value={car.titleStatus}
          onChange={(titleStatus) => setStatus.mutate({ id: car.id, titleStatus })}
        />
        <ActionError action={setStatus} />
        <CarDocuments car={car} />
      </Card>
    </Section>
  );
}

export function CarPage(): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(api.staff.cars.get.queryOptions({ input: { id } }));
  return (
    <Screen
      wide
      back="/cars"
      title={query.data?.name ?? t("cars.car")}
      subtitle={query.data?.vin ?? undefined}
      actions={query.data && <BuyerLink buyer={query.data.buyer} />}
    >
      <Loaded query={query}>
        {(car) => (
          <View className="gap-4 lg:flex-row">
            <View className="gap-4 lg:flex-1">
              {car.cancelledAt ? (
                <Notice tone="warning" text={t("cars.cancelled", { at: car.cancelledAt })} />
              ) : null}
              <Journey car={car} />
              <Papers car={car} />
            </View>
            <View className="gap-4 lg:flex-1">
              <CarPhotos car={car} />
              <Section title={t("cars.listing")}>
                <Card>
                  <Facts facts={listingFacts(car, locale)} />
                </Card>
              </Section>
            </View>
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
