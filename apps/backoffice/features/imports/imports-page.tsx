import { useT } from "@car-auction/client";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Screen } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";
import { HeldListing } from "./held-listing";
import { ImportHistory } from "./history";
import { UploadCard } from "./upload-card";

function useScheduleText(): string | undefined {
  const t = useT();
  const { data: feeds } = useQuery(api.staff.imports.feeds.queryOptions());
  if (!feeds) return undefined;
  if (feeds.sources.length === 0) return t("staff.imports.noFeeds");
  const auctions = feeds.sources.map((source) => SOURCE_NAMES[source]).join(", ");
  return t("staff.imports.feeds", { auctions, minutes: feeds.everyMinutes });
}

export function ImportsPage(): ReactNode {
  const t = useT();
  const held = useQuery(api.staff.imports.list.queryOptions({ input: { status: "held" } }));
  return (
    <Screen wide title={t("staff.common.pages.imports")} subtitle={useScheduleText()}>
      <UploadCard />
      {held.data?.items.map((lotImport) => (
        <HeldListing key={lotImport.id} lotImport={lotImport} />
      ))}
      <ImportHistory />
    </Screen>
  );
}
