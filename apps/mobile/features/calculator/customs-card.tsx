import { useLocale } from "@car-auction/client";
import type { Translate } from "@car-auction/locales";
import { type CustomsEstimate, exciseTerms, STEERINGS } from "@car-auction/rules/customs";
import { toDollars } from "@car-auction/rules/rates";
import { FUELS } from "@car-auction/rules/vocabulary";
import { Badge, Card, Checkbox, Fact, FormField, Notice, Section, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { Choice } from "./choice";
import type { Calculation } from "./use-calculation";
import { lariRateNote } from "./wording";

function CarFields({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useLocale();
  const { form, values, set } = calculation;
  return (
    <>
      <View className="flex-row flex-wrap gap-3">
        <FormField
          control={form.control}
          name="year"
          label={t("lot.field.year")}
          inputMode="numeric"
          maxLength={4}
          className="min-w-[6rem] flex-1"
        />
        {values.fuel !== "electric" && (
          <FormField
            control={form.control}
            name="engineCc"
            label={t("calculator.form.engine")}
            inputMode="decimal"
            maxLength={12}
            className="min-w-[10rem] flex-1"
          />
        )}
      </View>
      <Choice
        label={t("lot.field.fuel")}
        values={FUELS}
        nameOf={(fuel) => t(`lot.fuel.${fuel}`)}
        value={values.fuel}
        onChange={(fuel) => set("fuel", fuel)}
      />
      <Choice
        label={t("calculator.form.steering")}
        values={STEERINGS}
        nameOf={(side) => t(`calculator.form.${side}`)}
        value={values.steering}
        onChange={(side) => set("steering", side)}
      />
    </>
  );
}

function formulas(
  t: Translate,
  { rates: { customs }, car }: Calculation,
  age: number,
): { excise?: string; duty: string } {
  if (car.fuel === "electric") return { duty: t("calculator.customs.electric") };
  const perCc = (rate: number): string => t("calculator.customs.perCc", { cc: car.engineCc, rate });
  const terms = exciseTerms(customs, car, age);
  const base = perCc(terms.perCc);
  return {
    excise: terms.adjustment
      ? t(`calculator.customs.${terms.adjustment}`, {
          base,
          percent: customs.hybridDiscountPercent,
          times: customs.rightHandMultiplier,
        })
      : base,
    duty: t("calculator.customs.byAge", {
      base: perCc(customs.dutyPerCc),
      percent: customs.dutyPercentPerYear,
    }),
  };
}

function Estimate({
  calculation,
  estimate,
}: {
  calculation: Calculation;
  estimate: CustomsEstimate;
}): ReactNode {
  const { t, format } = useLocale();
  const { rates, car, quote } = calculation;
  const { lari } = rates;
  const { edge } = quote.customs;
  const inBoth = (amount: number): string =>
    lari ? `${format.gel(amount)} (${format.usd(toDollars(lari, amount))})` : format.gel(amount);
  const how = formulas(t, calculation, estimate.age);
  const items = [
    { name: t("calculator.customs.excise"), amount: estimate.exciseGel, formula: how.excise },
    { name: t("calculator.customs.duty"), amount: estimate.dutyGel, formula: how.duty },
    { name: t("calculator.customs.fees"), amount: estimate.feesGel },
  ];
  const notes = [
    car.year && t("calculator.customs.age", { arrival: quote.arrival, age: estimate.age }),
    t("calculator.customs.paidApart"),
  ];
  return (
    <View className="gap-2 border-t border-line pt-3">
      {items.map(({ name, amount, formula }) => (
        <View key={name}>
          <Fact label={name} value={inBoth(amount)} />
          {formula ? <Text variant="caption">{formula}</Text> : null}
        </View>
      ))}
      <Fact strong label={t("calculator.customs.sum")} value={inBoth(estimate.totalGel)} />
      {edge && (
        <Notice
          tone="warning"
          title={t("calculator.customs.edgeTitle")}
          text={t(`calculator.customs.edge.${edge.cause}`, {
            age: edge.estimate.age,
            atEdge: inBoth(edge.estimate.totalGel),
            expected: inBoth(estimate.totalGel),
          })}
        />
      )}
      <Text variant="caption">{notes.filter(Boolean).join(" ")}</Text>
      {lari && <Text variant="caption">{lariRateNote(t, lari)}</Text>}
    </View>
  );
}

export function CustomsCard({ calculation }: { calculation: Calculation }): ReactNode {
  const { t } = useLocale();
  const { car, set, quote } = calculation;
  const { estimate, obstacle } = quote.customs;
  return (
    <Section
      title={t("calculator.customs.title")}
      action={<Badge text={t("calculator.customs.indicative")} className="self-center" />}
    >
      <Card>
        {car.vehicleType === "van" && (
          <Checkbox
            label={t("calculator.form.passengerVan")}
            checked={car.passengerVan}
            onChange={(passenger) => set("van", passenger ? "passenger" : "cargo")}
          />
        )}
        {obstacle !== "otherRules" && <CarFields calculation={calculation} />}
        {estimate ? (
          <Estimate calculation={calculation} estimate={estimate} />
        ) : (
          <Notice text={t(`calculator.customs.obstacle.${obstacle}`)} />
        )}
      </Card>
    </Section>
  );
}
