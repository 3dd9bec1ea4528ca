import { itemsOf, paged, useT } from "@car-auction/client";
import { Button, Card, Empty, ListScreen, MenuRow } from "@car-auction/ui";
import { useInfiniteQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { ClaimCard } from "./claim-card";
import { useDrafts } from "./drafts";

const PREVIEW_LENGTH = 60;

export function ClaimsScreen(): ReactNode {
  const t = useT();
  const { drafts = [] } = useDrafts();
  const claims = useInfiniteQuery(
    api.claims.list.infiniteOptions({
      input: (page: number) => ({ page }),
      ...paged,
      ...keepOffline,
    }),
  );
  return (
    <ListScreen
      back="/more"
      title={t("claims.title")}
      query={claims}
      items={itemsOf(claims.data)}
      keyOf={(claim) => claim.id}
      renderItem={(claim) => <ClaimCard claim={claim} />}
      empty={
        <Empty icon="shield-outline" title={t("claims.emptyTitle")} text={t("claims.emptyBody")} />
      }
    >
      <Button icon="add-outline" label={t("claims.new")} href="/claims/new" />
      {drafts.map(({ clientId, description }) => (
        <Card key={clientId} className="py-2">
          <MenuRow
            icon="create-outline"
            label={t("claims.form.resume")}
            detail={description?.slice(0, PREVIEW_LENGTH)}
            href={`/claims/new?draft=${clientId}`}
          />
        </Card>
      ))}
    </ListScreen>
  );
}
