import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { Button, Card, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { FindingBadges } from "./parts";
import { useVinPreview } from "./queries";

const SHOWN = 3;

/** The worst of what our records say about a lot's car. With nothing to say, it shows nothing. */
export function LotFindings({ lot }: { lot: Pick<Lot, "vin"> }): ReactNode {
  const t = useT();
  const preview = useVinPreview(lot.vin).data;
  if (!preview || preview.findings.length === 0) return null;
  const { findings, existing, vin } = preview;
  return (
    <Card>
      <Text variant="heading">{t("reports.lot.title")}</Text>
      <FindingBadges findings={findings.slice(0, SHOWN)} />
      {findings.length > SHOWN && (
        <Text variant="muted">{t("reports.lot.more", { more: findings.length - SHOWN })}</Text>
      )}
      <Button
        small
        variant="secondary"
        className="self-start"
        label={t("reports.lot.evidence")}
        href={existing ? `/reports/${existing.id}` : `/reports/new?vin=${vin}`}
      />
    </Card>
  );
}
