import { useT } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import type { QuoteForm } from "@car-auction/contract/quote-form";
import type { RateVersion } from "@car-auction/contract/rates";
import { Card, IconButton, Notice, Screen } from "@car-auction/ui";
import type { ReactNode } from "react";
import { LotRow } from "@/features/lot/lot-row";
import { AmountFields } from "./amount-fields";
import { Breakdown } from "./breakdown";
import { CustomsCard } from "./customs-card";
import { QuoteActions } from "./quote-actions";
import { ShipmentFields } from "./shipment-fields";
import { TotalBar } from "./total-bar";
import { useCalculation } from "./use-calculation";

interface CalculatorProps {
  rates: RateVersion;
  prefilled: QuoteForm;
  lot: Lot | undefined;
  ownMax: number | null;
  /** Shown under the title. */
  children: ReactNode;
}

export function Calculator({
  rates,
  prefilled,
  lot,
  ownMax,
  children,
}: CalculatorProps): ReactNode {
  const t = useT();
  const calculation = useCalculation(rates, prefilled);
  return (
    <Screen
      title={t("calculator.title")}
      back={lot ? `/lots/${lot.id}` : "/more"}
      actions={
        <IconButton
          icon="bookmarks-outline"
          label={t("calculator.saved.title")}
          href="/calculator/saved"
        />
      }
      footer={<TotalBar calculation={calculation} lot={lot} />}
    >
      {children}
      <Card>
        {lot && <LotRow lot={lot} />}
        <AmountFields calculation={calculation} lot={lot} ownMax={ownMax} />
        <ShipmentFields calculation={calculation} lot={lot} />
      </Card>
      {calculation.quote.tooOld && (
        <Notice
          tone="warning"
          text={t("calculator.tooOld", { year: rates.customs.oldestRegistrableYear })}
        />
      )}
      <Breakdown calculation={calculation} />
      <CustomsCard calculation={calculation} />
      <QuoteActions calculation={calculation} lot={lot} />
    </Screen>
  );
}
