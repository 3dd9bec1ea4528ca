import { useLocale, useT } from "@car-auction/client";
import type { CarDetail } from "@car-auction/contract/car";
import { listingFacts } from "@car-auction/locales/claim-facts";
import {
  Badge,
  Button,
  Card,
  Loaded,
  MenuRow,
  Notice,
  Screen,
  Section,
  Text,
} from "@car-auction/ui";
import { Facts, PhotoGrid, PrivatePhoto, Timeline, useOpenMedia } from "@car-auction/ui/evidence";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { Fragment, type ReactNode } from "react";
import { ClaimCard } from "@/features/claims/claim-card";
import { mediaLinks } from "@/features/media/links";
import { InvoiceCard } from "@/features/wallet/invoice-card";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { Journey } from "./journey";
import { useCar } from "./queries";

function Documents({ car }: { car: CarDetail }): ReactNode {
  const t = useT();
  const openMedia = useOpenMedia(mediaLinks);
  return (
    <Section title={t("cars.documents")}>
      <Card>
        <Badge
          text={t(`cars.titleStatus.${car.titleStatus}`)}
          tone={car.titleStatus === "pending" ? "neutral" : "success"}
        />
        {car.documents.length === 0 && <Text variant="muted">{t("cars.noDocuments")}</Text>}
        {car.documents.map(({ id, name, kind, url }) => (
          <MenuRow
            key={id}
            icon="document-text-outline"
            label={name}
            detail={t(`cars.documentKind.${kind}`)}
            onPress={() => openMedia(url)}
          />
        ))}
      </Card>
    </Section>
  );
}

function Photos({ car }: { car: CarDetail }): ReactNode {
  const t = useT();
  if (car.photoGroups.length === 0) return null;
  return (
    <Section title={t("cars.photos")}>
      <Card>
        {car.photoGroups.map(({ group, photos }) => (
          <Fragment key={group}>
            <Text variant="label">{t(`cars.group.${group}`)}</Text>
            <PhotoGrid links={mediaLinks} label={t(`cars.photosAt.${group}`)} photos={photos} />
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

function CarInvoices({ carId }: { carId: string }): ReactNode {
  const { data } = useQuery(api.wallet.invoices.queryOptions({ input: { carId }, ...keepOffline }));
  return data?.items.map((invoice) => <InvoiceCard key={invoice.id} invoice={invoice} />);
}

function CarClaims({ carId }: { carId: string }): ReactNode {
  const t = useT();
  const { data } = useQuery(api.claims.list.queryOptions({ input: { carId }, ...keepOffline }));
  if (!data?.items.length) return null;
  return (
    <Section title={t("claims.title")}>
      {data.items.map((claim) => (
        <ClaimCard key={claim.id} claim={claim} />
      ))}
    </Section>
  );
}

function CarSections({ car }: { car: CarDetail }): ReactNode {
  const locale = useLocale();
  const { t } = locale;
  const [cover] = car.photos;
  return (
    <>
      {car.cancelledAt ? (
        <Notice tone="warning" text={t("cars.cancelled", { at: car.cancelledAt })} />
      ) : null}
      <Card>
        {cover ? (
          <PrivatePhoto
            links={mediaLinks}
            url={cover}
            size="full"
            className="aspect-[16/10] rounded-2xl"
          />
        ) : null}
        <Journey car={car} />
      </Card>
      <CarInvoices carId={car.id} />
      <Section title={t("cars.timeline")}>
        <Card>
          <Timeline label={t("cars.timeline")} events={car.events} />
        </Card>
      </Section>
      <Photos car={car} />
      <Documents car={car} />
      <CarClaims carId={car.id} />
      <Section title={t("cars.listing")}>
        <Card>
          <Facts facts={listingFacts(car, locale)} />
        </Card>
      </Section>
    </>
  );
}

export function CarScreen(): ReactNode {
  const t = useT();
  const { id } = useLocalSearchParams<{ id: string }>();
  const car = useCar(id);
  const canClaim = car.data?.cancelledAt === null;
  return (
    <Screen
      back="/cars"
      title={car.data?.name ?? t("cars.car")}
      subtitle={car.data?.vin ?? undefined}
      onRefresh={car.refetch}
      footer={
        canClaim && (
          <Button
            variant="secondary"
            icon="shield-outline"
            label={t("claims.file")}
            href={`/claims/new?carId=${id}`}
          />
        )
      }
    >
      <Loaded query={car}>{(data) => <CarSections car={data} />}</Loaded>
    </Screen>
  );
}
