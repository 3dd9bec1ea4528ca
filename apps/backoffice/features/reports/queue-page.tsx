import { itemsOf, paged, useLocale } from "@car-auction/client";
import { REPORT_STATUSES, type ReportStatus } from "@car-auction/contract/report";
import type { QueuedReport } from "@car-auction/contract/reports-staff";
import { statusBadge, verdictBadge } from "@car-auction/locales/report-badges";
import { LIMITS } from "@car-auction/rules/limits";
import { Badge, Button, Field, Icon, Loaded, Screen, Segments, Text } from "@car-auction/ui";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { BuyerLink } from "@/features/shell/links";
import { api } from "@/lib/api";
import { type Column, MoreRows, Table } from "@/lib/table";
import { DailyLimit } from "./daily-limit";

function useColumns(): Column<QueuedReport>[] {
  const { t, format } = useLocale();
  return [
    {
      title: t("lot.field.saleAt"),
      cell: ({ saleAt }) => (saleAt ? format.dayTime(saleAt) : t("staff.reports.noSale")),
    },
    {
      title: t("staff.reports.car"),
      cell: ({ car, vin }) => (
        <View>
          <Text variant="label">{car ?? t("reports.unknownCar")}</Text>
          <Text variant="muted">{vin}</Text>
        </View>
      ),
    },
    {
      title: t("staff.reports.findings"),
      cell: (report) => <Badge {...verdictBadge(t, report)} />,
    },
    {
      title: t("staff.common.buyer"),
      cell: ({ buyer }) => <BuyerLink buyer={buyer} />,
    },
    { title: t("staff.reports.ordered"), cell: ({ createdAt }) => format.dateTime(createdAt) },
    {
      title: t("staff.common.status"),
      cell: ({ status, progress }) =>
        progress ? t(`staff.reports.progress.${progress}`) : <Badge {...statusBadge(t, status)} />,
    },
    {
      title: t("staff.common.act"),
      cell: ({ id, vin }) => (
        <Button
          small
          variant="secondary"
          label={`${t("staff.reports.open")} ${vin}`}
          text={t("staff.reports.open")}
          href={`/reports/${id}`}
        />
      ),
    },
  ];
}

export function ReportQueuePage(): ReactNode {
  const { t } = useLocale();
  const { buyerId } = useLocalSearchParams<{ buyerId?: string }>();
  const [shown, setShown] = useState<ReportStatus | "all">(buyerId ? "all" : "requested");
  const [typed, setTyped] = useState("");
  const filters = {
    buyerId,
    status: shown === "all" ? undefined : shown,
    query: typed.trim() || undefined,
  };
  const reports = useInfiniteQuery({
    ...api.staff.reports.list.infiniteOptions({
      input: (page: number) => ({ ...filters, page }),
      ...paged,
    }),
    placeholderData: keepPreviousData,
  });
  const columns = useColumns();

  return (
    <Screen
      wide
      title={t("staff.common.pages.reports")}
      subtitle={
        shown === "requested" ? t("staff.reports.queueHint") : t("staff.reports.newestFirst")
      }
    >
      <View className="flex-row flex-wrap items-center justify-between gap-3">
        <Segments
          label={t("staff.common.status")}
          value={shown}
          onChange={(value: typeof shown) => setShown(value)}
          options={[
            ...REPORT_STATUSES.map((value) => ({ value, label: t(`reports.status.${value}`) })),
            { value: "all", label: t("common.all") },
          ]}
        />
        <Field
          hideLabel
          className="w-[22rem] max-w-full"
          label={t("reports.list.search")}
          placeholder={t("reports.list.search")}
          value={typed}
          onChangeText={setTyped}
          maxLength={LIMITS.queryLength}
          leading={<Icon name="search-outline" />}
        />
      </View>
      <Loaded query={reports}>
        {(data) => (
          <Table
            label={t("staff.common.pages.reports")}
            columns={columns}
            rows={itemsOf(data)}
            keyOf={({ id }) => id}
            empty={t("staff.reports.empty")}
          />
        )}
      </Loaded>
      <MoreRows query={reports} />
      <DailyLimit />
    </Screen>
  );
}
