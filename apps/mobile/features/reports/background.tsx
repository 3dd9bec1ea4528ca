import { useLocale, useT } from "@car-auction/client";
import type { History } from "@car-auction/contract/vehicle-history";
import type { SourceCheck } from "@car-auction/rules/history";
import { Accordion, Card, Icon, type IconName, Section, Text } from "@car-auction/ui";
import { Facts } from "@car-auction/ui/evidence";
import type { ReactNode } from "react";
import { View } from "react-native";
import { useHistoryWording } from "./queries";

const CHECK_ICONS: Partial<Record<SourceCheck["state"], IconName>> = {
  checked: "checkmark-circle-outline",
  no_records: "checkmark-circle-outline",
  pending: "time-outline",
};

export function ProviderFacts({ history: { provider } }: { history: History }): ReactNode {
  const t = useT();
  const words = useHistoryWording();
  if (!provider) return null;
  return (
    <Section title={t("reports.provider.title")}>
      <Card>
        <Facts facts={words.providerFacts(provider)} />
        {provider.pages > 0 && (
          <Text variant="muted">{t("reports.provider.inPdf", { pages: provider.pages })}</Text>
        )}
      </Card>
    </Section>
  );
}

export function VinFacts({ history }: { history: History }): ReactNode {
  return (
    <Section title={useT()("reports.vin.title")}>
      <Card>
        <Facts facts={useHistoryWording().vinFacts(history.vinFacts)} />
      </Card>
    </Section>
  );
}

export function Recalls({ history }: { history: History }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Section title={t("reports.recalls.title")}>
      <Card className="gap-1">
        <Text variant="muted">{useHistoryWording().recallsNote(history.sources)}</Text>
        {history.recalls.map(({ campaign, part, summary, reportedOn, isSample }) => (
          <Accordion key={campaign} label={t(`reports.recallPart.${part}`)}>
            <Text variant="caption">
              {[
                campaign,
                reportedOn && format.date(reportedOn),
                t(isSample ? "lot.sample" : "reports.recalls.original"),
              ]
                .filter(Boolean)
                .join(" · ")}
            </Text>
            <Text variant="muted" className="text-ink">
              {summary}
            </Text>
          </Accordion>
        ))}
      </Card>
    </Section>
  );
}

export function Sources({ history }: { history: History }): ReactNode {
  const t = useT();
  const words = useHistoryWording();
  return (
    <Section title={t("reports.sources.title")}>
      <Card>
        {history.sources.map((check) => {
          const [name, outcome] = words.sourceCheck(check);
          return (
            <View accessible key={check.source} className="flex-row gap-2">
              <Icon name={CHECK_ICONS[check.state] ?? "remove-circle-outline"} color="muted" />
              <View className="flex-1">
                <Text variant="label">{name}</Text>
                <Text variant="muted">{outcome}</Text>
              </View>
            </View>
          );
        })}
        <Text variant="caption">{t("reports.sources.limits")}</Text>
      </Card>
    </Section>
  );
}
