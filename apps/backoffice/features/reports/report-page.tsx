import { useLocale } from "@car-auction/client";
import type { StaffReport } from "@car-auction/contract/reports-staff";
import { historyWording } from "@car-auction/locales/history-wording";
import { findingBadge, statusBadge } from "@car-auction/locales/report-badges";
import { MINUTE } from "@car-auction/rules/time";
import { Badge, Button, Card, CopyFact, Fact, Loaded, Notice, Screen, Text } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { ReleaseForm } from "./release-form";

const RENEW_LINKS_EVERY = 5 * MINUTE;

function Order({ report }: { report: StaffReport }): ReactNode {
  const { t, format } = useLocale();
  const { buyer, saleAt, fileUrl, failure } = report;
  return (
    <Card>
      <Badge {...statusBadge(t, report.status)} />
      <CopyFact label={t("lot.field.vin")} value={report.vin} />
      <Fact label={t("staff.common.buyer")} value={buyer.name || buyer.email} />
      <Fact label={t("staff.reports.ordered")} value={format.dateTime(report.createdAt)} />
      <Fact
        label={t("lot.field.saleAt")}
        value={saleAt ? format.dayTime(saleAt) : t("staff.reports.noSale")}
      />
      {failure && (
        <Notice
          tone="danger"
          title={t("staff.common.reason")}
          text={[t(`staff.reports.fail.reasons.${failure.reason}`), failure.note]
            .filter(Boolean)
            .join("\n")}
        />
      )}
      {fileUrl && (
        <Button
          small
          icon="open-outline"
          className="self-start"
          label={t("reports.pdf.open")}
          onPress={() => window.open(fileUrl)}
        />
      )}
    </Card>
  );
}

function Findings({ report: { history, verdict } }: { report: StaffReport }): ReactNode {
  const { t, format } = useLocale();
  const words = historyWording({ t, format });
  const { title, hint } = words.verdict(verdict, history.findings.length);
  return (
    <Card>
      <Text variant="heading">{title}</Text>
      {history.findings.length === 0 && <Text variant="muted">{hint}</Text>}
      {history.findings.map((finding) => (
        <View key={finding.kind} className="gap-1">
          <Badge {...findingBadge(t, finding)} />
          <Text variant="muted">{finding.evidence.map(words.evidence).join("\n")}</Text>
        </View>
      ))}
    </Card>
  );
}

export function ReportPage(): ReactNode {
  const { t } = useLocale();
  const { id } = useLocalSearchParams<{ id: string }>();
  const query = useQuery(
    api.staff.reports.get.queryOptions({ input: { id }, refetchInterval: RENEW_LINKS_EVERY }),
  );
  return (
    <Screen wide back="/reports" title={query.data?.car ?? t("reports.one")}>
      <Loaded query={query}>
        {(report) => (
          <View className="flex-row flex-wrap items-start gap-4">
            <View className="min-w-[18rem] max-w-column flex-[2] gap-4">
              <Order report={report} />
              <Findings report={report} />
            </View>
            {report.status === "requested" && (
              <View className="min-w-[20rem] flex-[3] gap-4">
                {report.progress && (
                  <Notice
                    tone={report.progress === "rendering" ? "info" : "danger"}
                    text={t(`staff.reports.progress.${report.progress}`)}
                  />
                )}
                {report.progress !== "rendering" && <ReleaseForm key={report.id} report={report} />}
              </View>
            )}
          </View>
        )}
      </Loaded>
    </Screen>
  );
}
