import { useT } from "@car-auction/client";
import type { RateVersion } from "@car-auction/contract/rates";
import { type LineKey, type QuoteLine, sumOf } from "@car-auction/rules/pricing";
import { Accordion, Badge, Card, cn, Fact, Notice, Section, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { LineDetail } from "./line-detail";
import type { Calculation } from "./use-calculation";
import { noQuoteReason, rateNotes } from "./wording";

const FILLS: Record<LineKey, string> = {
  bid: "bg-primary",
  auctionFee: "bg-warning",
  inland: "bg-success",
  ocean: "bg-deep",
  buffer: "bg-muted/50",
};

function CostBar({ lines }: { lines: QuoteLine[] }): ReactNode {
  const t = useT();
  const total = sumOf(lines);
  const shares = lines.map(({ key, amount }) =>
    t("calculator.share", {
      name: t(`calculator.line.${key}`),
      percent: Math.round((amount * 100) / total),
    }),
  );
  return (
    <View
      accessible
      role="img"
      aria-label={shares.join(", ")}
      className="h-[14px] flex-row gap-0.5 overflow-hidden rounded-full"
    >
      {lines.map(({ key, amount }) => (
        <View key={key} className={FILLS[key]} style={{ flexGrow: amount }} />
      ))}
    </View>
  );
}

export function RateNotes({ rates, inLari }: { rates: RateVersion; inLari: boolean }): ReactNode {
  const t = useT();
  return (
    <View className="flex-row flex-wrap items-center justify-between gap-2">
      <Text variant="caption" className="shrink">
        {rateNotes(t, rates, inLari).join(" · ")}
      </Text>
      {rates.isSample && <Badge tone="warning" text={t("calculator.sampleTariff")} />}
    </View>
  );
}

/** The five lines, their total, and customs apart from it. */
export function Breakdown({ calculation }: { calculation: Calculation }): ReactNode {
  const t = useT();
  const { rates, car, bid, quote, shown, currency, values } = calculation;
  const orElse = (amount: number | null, lacking: string): string =>
    amount === null ? lacking : currency.write(amount);

  return (
    <Section title={t("calculator.breakdown")}>
      <Card>
        {bid === null && !quote.missing && (
          <Text className="text-muted">
            {t(values.from === "bid" ? "calculator.enterBid" : "calculator.budget.enter")}
          </Text>
        )}
        {bid !== null && (
          <>
            {!quote.missing && <CostBar lines={shown.lines} />}
            <View role="group" aria-label={t("calculator.breakdown")}>
              {shown.lines.map(({ key, amount }) => (
                <Accordion
                  key={key}
                  label={t(`calculator.line.${key}`)}
                  value={currency.write(amount)}
                  leading={<View className={cn("h-[10px] w-[10px] rounded-full", FILLS[key])} />}
                >
                  <View className="gap-1 rounded-2xl bg-page p-3">
                    <LineDetail line={key} calculation={calculation} />
                  </View>
                </Accordion>
              ))}
            </View>
            <View className="gap-1 border-t border-line pt-3">
              <Fact
                strong
                label={t("calculator.total")}
                value={orElse(shown.total, t("calculator.noQuote"))}
              />
              {shown.withCustoms !== null && (
                <>
                  <Fact label={t("calculator.customs.line")} value={orElse(shown.customs, "")} />
                  <Fact
                    label={t("calculator.withCustoms")}
                    value={currency.write(shown.withCustoms)}
                  />
                </>
              )}
            </View>
          </>
        )}
        {quote.missing && (
          <Notice
            tone="warning"
            title={noQuoteReason(t, quote.missing, car)}
            text={t("calculator.missingNext")}
          />
        )}
        <RateNotes rates={rates} inLari={currency.lari !== null} />
      </Card>
    </Section>
  );
}
