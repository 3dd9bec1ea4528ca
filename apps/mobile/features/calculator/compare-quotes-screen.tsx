import { useNow, useT } from "@car-auction/client";
import type { SavedQuote } from "@car-auction/contract/calculator";
import type { RateVersion } from "@car-auction/contract/rates";
import { fullQuoteFor, type ShownQuote, showQuote } from "@car-auction/rules/full-quote";
import { LINE_KEYS } from "@car-auction/rules/pricing";
import {
  Badge,
  Button,
  Card,
  cn,
  Empty,
  Loaded,
  QueryFallback,
  Screen,
  Tappable,
  Text,
} from "@car-auction/ui";
import { useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import { RateNotes } from "./breakdown";
import { CurrencySwitch, useCurrency } from "./currency";
import { useRates, useSavedQuotes } from "./queries";
import { MOST_COMPARED } from "./saved-quotes-screen";
import { quotePath } from "./sharing";
import { describeShipment } from "./wording";

const COLUMN = "w-[6.25rem] grow pr-2";

interface Row {
  name: string;
  amountIn(quote: ShownQuote): number | null;
  /** The figure on the other side of the customs age limit. */
  atEdgeIn?(quote: ShownQuote): number | null;
  lacking: string;
  isTotal?: boolean;
}

function Comparison({ quotes, rates }: { quotes: SavedQuote[]; rates: RateVersion }): ReactNode {
  const t = useT();
  const now = useNow();
  // On phones a rem does not follow the text size.
  const columnWidth = { minWidth: 100 * useWindowDimensions().fontScale };
  const currency = useCurrency(rates);
  const columns = quotes.map((saved) => {
    const quote = fullQuoteFor(rates, saved.car, saved.bid, now);
    return { saved, quote, shown: showQuote(quote, currency.lari) };
  });
  const [noQuote, notEstimated] = [t("calculator.noQuote"), t("calculator.customs.none")];
  const rows: Row[] = [
    ...LINE_KEYS.map(
      (key): Row => ({
        name: t(`calculator.line.${key}`),
        amountIn: ({ lines }) => lines.find((line) => line.key === key)?.amount ?? null,
        lacking: noQuote,
      }),
    ),
    {
      name: t("calculator.total"),
      amountIn: ({ total }) => total,
      lacking: noQuote,
      isTotal: true,
    },
    {
      name: t("calculator.customs.line"),
      amountIn: ({ customs }) => customs,
      atEdgeIn: ({ customsAtEdge }) => customsAtEdge,
      lacking: notEstimated,
    },
    {
      name: t("calculator.withCustoms"),
      amountIn: ({ withCustoms }) => withCustoms,
      lacking: notEstimated,
      isTotal: true,
    },
  ];

  const renderRow = ({ name, amountIn, atEdgeIn, lacking, isTotal }: Row): ReactNode => {
    const amounts = columns.flatMap(({ shown }) => amountIn(shown) ?? []);
    const lowest = isTotal && new Set(amounts).size > 1 ? Math.min(...amounts) : undefined;
    return (
      <View key={name} className={cn("border-t border-line py-2 pl-4", isTotal && "bg-tint")}>
        <Text variant={isTotal ? "label" : "muted"}>{name}</Text>
        <View className="flex-row">
          {columns.map(({ saved, quote, shown }) => {
            const amount = amountIn(shown);
            const figure = amount === null ? lacking : currency.write(amount);
            const [edge, atEdge] = [quote.customs.edge, atEdgeIn?.(shown)];
            const note =
              edge && atEdge
                ? t(`calculator.edgeShort.${edge.cause}`, {
                    amount: currency.write(atEdge),
                    age: edge.estimate.age,
                  })
                : null;
            const isLowest = amount === lowest;
            return (
              <View
                key={saved.id}
                accessible
                role="group"
                aria-label={[
                  saved.name,
                  name,
                  figure,
                  note,
                  isLowest && t("calculator.compare.lowest"),
                ]
                  .filter(Boolean)
                  .join(", ")}
                className={COLUMN}
                style={columnWidth}
              >
                <Text variant={amount === null ? "caption" : isTotal ? "strong" : "body"}>
                  {figure}
                </Text>
                {note && (
                  <Text variant="caption" className="text-warning">
                    {note}
                  </Text>
                )}
                {isLowest && <Badge tone="success" text={t("calculator.compare.lowest")} />}
              </View>
            );
          })}
        </View>
      </View>
    );
  };

  return (
    <>
      <Card className="overflow-hidden p-0">
        <ScrollView horizontal contentContainerClassName="grow">
          <View className="grow">
            <View className="flex-row py-3 pl-4">
              {columns.map(({ saved, quote }) => (
                <Tappable
                  key={saved.id}
                  label={t("calculator.saved.open", { name: saved.name })}
                  href={quotePath(saved)}
                  className={COLUMN}
                  style={columnWidth}
                >
                  <Text variant="label" className="text-deep">
                    {saved.name}
                  </Text>
                  <Text variant="caption">{describeShipment(t, saved.car)}</Text>
                  {quote.tooOld && (
                    <Badge
                      tone="warning"
                      text={t("calculator.compare.tooOld", {
                        year: rates.customs.oldestRegistrableYear,
                      })}
                    />
                  )}
                </Tappable>
              ))}
            </View>
            {rows.map(renderRow)}
          </View>
        </ScrollView>
      </Card>
      <View className="flex-row justify-end">
        <CurrencySwitch rates={rates} />
      </View>
      <RateNotes rates={rates} inLari={currency.lari !== null} />
    </>
  );
}

export function CompareQuotesScreen(): ReactNode {
  const t = useT();
  const ids = String(useLocalSearchParams().ids).split(",");
  const rates = useRates();
  const saved = useSavedQuotes();
  return (
    <Screen
      title={t("calculator.compare.title")}
      subtitle={t("calculator.saved.atToday")}
      back="/calculator/saved"
    >
      <Loaded query={saved}>
        {({ items }) => {
          const quotes = items.filter((quote) => ids.includes(quote.id)).slice(0, MOST_COMPARED);
          if (!rates.data) return <QueryFallback query={rates} />;
          return quotes.length > 0 ? (
            <Comparison quotes={quotes} rates={rates.data} />
          ) : (
            <Empty icon="bookmarks-outline" title={t("calculator.compare.gone")}>
              <Button label={t("calculator.saved.title")} href="/calculator/saved" />
            </Empty>
          );
        }}
      </Loaded>
    </Screen>
  );
}
