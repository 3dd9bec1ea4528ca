import { useLocale } from "@car-auction/client";
import type { Recall } from "@car-auction/contract/lots";
import { HOUR } from "@car-auction/rules/time";
import { Accordion, Card, Section, Text } from "@car-auction/ui";
import { useQuery } from "@tanstack/react-query";
import type { ReactNode } from "react";
import { api } from "@/lib/api";

export function RecallList({ recalls }: { recalls: Recall[] }): ReactNode {
  const { t, format } = useLocale();
  return (
    <Card className="gap-0">
      <Text variant="muted">{t("reports.recalls.note")}</Text>
      {recalls.map(({ campaign, part, summary, reportedOn, isSample }) => (
        <Accordion
          key={campaign}
          label={t(`reports.recallPart.${part}`)}
          value={isSample ? t("lot.sample") : reportedOn ? format.date(reportedOn) : campaign}
        >
          <Text variant="caption">{`${campaign} · ${t(isSample ? "lot.sample" : "reports.recalls.original")}`}</Text>
          <Text variant="muted" accessibilityLanguage="en" {...{ lang: "en" }}>
            {summary}
          </Text>
        </Accordion>
      ))}
    </Card>
  );
}

/** Hidden until known, and on any failure: silence must not read as "no recalls". */
export function LotRecalls({ lotId }: { lotId: string }): ReactNode {
  const { t } = useLocale();
  const recalls = useQuery(api.lots.recalls.queryOptions({ input: { id: lotId }, staleTime: HOUR }))
    .data?.items;
  if (!recalls?.length) return null;
  return (
    <Section title={t("reports.recalls.title")}>
      <RecallList recalls={recalls} />
    </Section>
  );
}
