import { itemsOf, paged, useOnline, useT } from "@car-auction/client";
import type { ReportSummary } from "@car-auction/contract/report";
import { statusBadge, verdictBadge } from "@car-auction/locales/report-badges";
import { LIMITS } from "@car-auction/rules/limits";
import {
  Badge,
  Button,
  Card,
  Empty,
  Field,
  Icon,
  IconButton,
  ListScreen,
  Tappable,
  Text,
} from "@car-auction/ui";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { keepOffline } from "@/lib/offline-cache";
import { CarHeader } from "./parts";

function ReportCard({ report }: { report: ReportSummary }): ReactNode {
  const t = useT();
  const { id, car, vin, status } = report;
  const ordered = t("reports.orderedOn", { at: report.createdAt });
  const worst = verdictBadge(t, report);
  return (
    <Tappable
      href={`/reports/${id}`}
      label={[
        car ?? t("reports.unknownCar"),
        t(`reports.status.${status}`),
        worst.text,
        ordered,
        vin,
      ].join(", ")}
    >
      <Card>
        <CarHeader {...report} />
        <Badge {...worst} />
        <View className="flex-row flex-wrap items-center justify-between gap-2 border-t border-line pt-3">
          <Text variant="muted" className="shrink">
            {ordered}
          </Text>
          <Badge {...statusBadge(t, status)} />
        </View>
      </Card>
    </Tappable>
  );
}

/** Offline, the search runs over the reports that the device kept. */
function keptMatches(reports: ReportSummary[], search: string): ReportSummary[] {
  const words = search.toUpperCase().split(/\s+/);
  return reports.filter(({ car, vin }) =>
    words.every((word) => `${car ?? ""} ${vin}`.toUpperCase().includes(word)),
  );
}

export function ReportsScreen(): ReactNode {
  const t = useT();
  const online = useOnline();
  const [typed, setTyped] = useState("");
  const search = typed.trim();
  const query = (online && search) || undefined;
  const reports = useInfiniteQuery({
    ...api.reports.list.infiniteOptions({
      input: (page: number) => ({ page, query }),
      ...paged,
      ...(query ? null : keepOffline),
    }),
    placeholderData: keepPreviousData,
  });
  const loaded = itemsOf(reports.data);

  return (
    <ListScreen
      title={t("reports.title")}
      subtitle={t("reports.list.subtitle")}
      back="/more"
      query={reports}
      items={online ? loaded : keptMatches(loaded, search)}
      keyOf={(report) => report.id}
      renderItem={(report) => <ReportCard report={report} />}
      footer={<Button icon="add-outline" label={t("reports.order.title")} href="/reports/new" />}
      empty={
        search ? (
          <Empty
            icon="search-outline"
            title={t("common.nothingFound")}
            text={t("reports.list.noMatchHint")}
          />
        ) : (
          <Empty
            icon="document-text-outline"
            title={t("reports.list.empty")}
            text={t("reports.list.emptyHint")}
          />
        )
      }
    >
      {(loaded.length > 0 || typed !== "" || reports.isPlaceholderData) && (
        <Field
          hideLabel
          label={t("reports.list.search")}
          placeholder={t("reports.list.search")}
          value={typed}
          onChangeText={setTyped}
          maxLength={LIMITS.queryLength}
          autoCorrect={false}
          enterKeyHint="search"
          leading={<Icon name="search-outline" />}
          trailing={
            typed ? (
              <IconButton
                variant="plain"
                icon="close-outline"
                label={t("common.clear")}
                onPress={() => setTyped("")}
              />
            ) : null
          }
        />
      )}
    </ListScreen>
  );
}
