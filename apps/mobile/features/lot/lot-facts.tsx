import { useLocale } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import { isHardToExport } from "@car-auction/rules/lot";
import { Accordion, Badge, Card, CopyFact, Fact, Notice, Section, Text } from "@car-auction/ui";
import type { ReactNode } from "react";

const KILOMETRES_PER_MILE = 1.609344;

/** Title, damage and whether it runs, each with what the auction's word really means. */
export function LotCondition({ lot }: { lot: Lot }): ReactNode {
  const { t, lookUp } = useLocale();
  const damages = [lot.damage, ...(lot.secondaryDamage ? [lot.secondaryDamage] : [])];
  const cautions = new Set(
    damages.flatMap((damage) => lookUp(`lots.explain.damage.${damage.split("_")[0]}`) ?? []),
  );
  return (
    <Section title={t("lot.field.runCondition")}>
      {isHardToExport(lot.titleType) && <Notice tone="warning" text={t("lots.hardToExport")} />}
      <Card className="gap-0 py-2">
        <Accordion
          label={t("lot.field.titleType")}
          value={t(`lot.titleType.${lot.titleType}`)}
          startOpen={lot.titleFlags.length > 0}
        >
          {lot.titleFlags.map((flag) => (
            <Badge key={flag} tone="warning" text={t(`lot.titleFlag.${flag}`)} />
          ))}
          <Text variant="muted">{t(`lots.explain.title.${lot.titleType}`)}</Text>
        </Accordion>
        <Accordion
          label={t("lot.field.damage")}
          value={damages.map((damage) => t(`lot.damage.${damage}`)).join(", ")}
        >
          {[...cautions, t("lots.explain.anyDamage")].map((line) => (
            <Text key={line} variant="muted">
              {line}
            </Text>
          ))}
        </Accordion>
        <Accordion label={t("lots.doesItRun")} value={t(`lot.runCondition.${lot.runCondition}`)}>
          <Text variant="muted">{t(`lots.explain.run.${lot.runCondition}`)}</Text>
        </Accordion>
      </Card>
    </Section>
  );
}

export function LotSpecs({ lot }: { lot: Lot }): ReactNode {
  const { t, format } = useLocale();
  const { odometer, engineCc, fuel, drive, transmission, color, hasKeys } = lot;
  const unknown = t("common.unknown");
  const type = t(`lot.vehicleType.${lot.vehicleType}`);
  return (
    <Section title={t("lots.specs")}>
      <Card>
        {lot.vin ? (
          <CopyFact label={t("lot.field.vin")} value={lot.vin} />
        ) : (
          <Fact label={t("lot.field.vin")} value={unknown} />
        )}
        <Fact
          label={t("lot.field.odometer")}
          value={
            odometer === null
              ? unknown
              : `${format.miles(odometer)} · ${format.kilometres(odometer * KILOMETRES_PER_MILE)}`
          }
        />
        {odometer !== null && (
          <Fact
            label={t("lots.odometerReading")}
            value={t(`lot.odometerBrand.${lot.odometerBrand}`)}
          />
        )}
        <Fact
          label={t("lot.field.vehicleType")}
          value={lot.vehicleTypeGuessed ? t("lots.guessed", { value: type }) : type}
        />
        {fuel !== "electric" && (
          <Fact
            label={t("lot.field.engineCc")}
            value={engineCc ? format.litres(engineCc) : unknown}
          />
        )}
        <Fact label={t("lot.field.fuel")} value={fuel ? t(`lot.fuel.${fuel}`) : unknown} />
        {drive && <Fact label={t("lot.field.drive")} value={t(`lot.drive.${drive}`)} />}
        {transmission && (
          <Fact label={t("lot.field.transmission")} value={t(`lot.transmission.${transmission}`)} />
        )}
        {color && <Fact label={t("lot.field.color")} value={t(`lot.color.${color}`)} />}
        <Fact
          label={t("lot.field.hasKeys")}
          value={hasKeys === null ? unknown : t(hasKeys ? "common.yes" : "common.no")}
        />
        <Fact
          label={t("lots.location")}
          value={[lot.city, t(`lot.state.${lot.usState}`)].filter(Boolean).join(", ")}
        />
        {lot.saleTerms && (
          <Fact label={t("lots.saleTerms")} value={t(`lot.saleTerms.${lot.saleTerms}`)} />
        )}
      </Card>
    </Section>
  );
}
