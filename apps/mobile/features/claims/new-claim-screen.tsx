import { useT } from "@car-auction/client";
import { Button, Empty, Screen, Spinner } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { ClaimFormScreen } from "./claim-form";
import { blankDraft, type Draft, useDrafts } from "./drafts";

function FormWithDraft({ drafts }: { drafts: Draft[] }): ReactNode {
  const t = useT();
  const { carId, draft: draftId } = useLocalSearchParams<{ carId?: string; draft?: string }>();
  const cars = useQuery(api.cars.names.queryOptions(keepOffline));
  // With no car and no draft named, as after a reload, the last one edited carries on.
  const [draft, setDraft] = useState(
    () =>
      drafts.find((kept) =>
        draftId ? kept.clientId === draftId : !carId || kept.carId === carId,
      ) ?? blankDraft(carId),
  );

  if (cars.data?.items.length === 0 && !cars.isFetching) {
    return (
      <Screen back="/claims" title={t("claims.new")}>
        <Empty
          icon="car-sport-outline"
          title={t("claims.form.noCarsTitle")}
          text={t("claims.form.noCarsBody")}
        >
          <Button label={t("cars.findCar")} href="/" />
        </Empty>
      </Screen>
    );
  }
  return (
    <ClaimFormScreen
      key={draft.clientId}
      draft={draft}
      cars={cars}
      onDiscarded={() => setDraft(blankDraft(carId))}
    />
  );
}

export function NewClaimScreen(): ReactNode {
  const { drafts } = useDrafts();
  return drafts ? <FormWithDraft drafts={drafts} /> : <Spinner />;
}
