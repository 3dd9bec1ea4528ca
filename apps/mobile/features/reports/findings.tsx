import { useT } from "@car-auction/client";
import type { Report } from "@car-auction/contract/report";
import { findingBadge } from "@car-auction/locales/report-badges";
import type { Finding } from "@car-auction/rules/history";
import { Accordion, Card, cn, Icon, Section, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHistoryWording } from "./queries";

function FindingRow({ finding, first }: { finding: Finding; first: boolean }): ReactNode {
  const t = useT();
  const words = useHistoryWording();
  const { kind, severity, evidence } = finding;
  const { text, icon, tone } = findingBadge(t, finding);
  return (
    <View className={cn(!first && "border-t border-line pt-1")}>
      <Accordion
        label={`${t(`reports.severity.${severity}`)}: ${text}`}
        leading={<Icon name={icon} color={tone} size={22} />}
        startOpen={first}
      >
        <Text variant="muted" className="text-ink">
          {t(`reports.finding.${kind}.body`)}
        </Text>
        <View className="gap-2 rounded-2xl bg-page p-[12px]">
          <Text variant="label">{t("reports.evidence")}</Text>
          {evidence.map((one) => (
            <View accessible key={`${one.at} ${words.place(one)} ${words.fact(one.fact)}`}>
              <Text variant="caption">{words.origin(one)}</Text>
              <Text variant="label">{words.fact(one.fact)}</Text>
            </View>
          ))}
        </View>
      </Accordion>
    </View>
  );
}

export function Findings({ report }: { report: Report }): ReactNode {
  const { findings } = report.history;
  const { title, hint } = useHistoryWording().verdict(report.verdict, findings.length);
  return (
    <Section title={title}>
      {findings.length === 0 ? (
        <Card>
          <Text>{hint}</Text>
        </Card>
      ) : (
        <Card className="gap-1 py-2">
          {findings.map((finding, position) => (
            <FindingRow key={finding.kind} finding={finding} first={position === 0} />
          ))}
        </Card>
      )}
    </Section>
  );
}
