import { useT } from "@car-auction/client";
import type { Report } from "@car-auction/contract/report";
import { statusBadge } from "@car-auction/locales/report-badges";
import { Badge, Button, Card, Loaded, Notice, Screen, Text } from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { ProviderFacts, Recalls, Sources, VinFacts } from "./background";
import { Findings } from "./findings";
import { Odometer } from "./odometer";
import { CarHeader } from "./parts";
import { PdfActions } from "./pdf-actions";
import { useReport } from "./queries";
import { Timeline } from "./timeline";

function Progress({ report: { status, failure, vin } }: { report: Report }): ReactNode {
  const t = useT();
  if (status === "requested") {
    return (
      <Notice
        icon="time-outline"
        title={t("reports.requested.title")}
        text={t("reports.requested.body")}
      />
    );
  }
  if (!failure) return null;
  const reason = failure.reason !== "other" && t(`reports.failure.${failure.reason}`);
  return (
    <Notice
      tone="danger"
      title={t("reports.failed.title")}
      text={[reason, failure.note].filter(Boolean).join("\n")}
    >
      <Button
        small
        variant="raised"
        label={t("reports.order.again")}
        href={`/reports/new?vin=${vin}`}
      />
    </Notice>
  );
}

export function ReportScreen(): ReactNode {
  const t = useT();
  const query = useReport(useLocalSearchParams<{ id: string }>().id);
  return (
    <Screen title={t("reports.one")} back="/reports" onRefresh={query.refetch}>
      <Loaded query={query}>
        {(report) => (
          <>
            <Card>
              <CarHeader {...report} />
              <View aria-live="polite" className="flex-row flex-wrap items-center gap-2">
                <Badge {...statusBadge(t, report.status)} />
                {report.history.appearances.some(({ isSample }) => isSample) && (
                  <Badge tone="neutral" text={t("lot.sample")} />
                )}
                <Text variant="muted" className="shrink">
                  {t("reports.orderedOn", { at: report.createdAt })}
                </Text>
              </View>
              {report.fileUrl ? (
                <PdfActions query={query} vin={report.vin} />
              ) : (
                <Progress report={report} />
              )}
            </Card>
            <Findings report={report} />
            <Odometer history={report.history} />
            <Timeline appearances={report.history.appearances} />
            <ProviderFacts history={report.history} />
            <VinFacts history={report.history} />
            <Recalls history={report.history} />
            <Sources history={report.history} />
          </>
        )}
      </Loaded>
    </Screen>
  );
}
