import { useAction, useErrorText, useLocale, useNow, useOnline } from "@car-auction/client";
import type { SavedQuote } from "@car-auction/contract/calculator";
import type { RateVersion } from "@car-auction/contract/rates";
import { fullQuoteFor, showQuote } from "@car-auction/rules/full-quote";
import {
  Button,
  Card,
  Checkbox,
  Empty,
  IconButton,
  ListScreen,
  Tappable,
  Text,
  toast,
} from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { View } from "react-native";
import { api } from "@/lib/api";
import { CurrencySwitch, useCurrency } from "./currency";
import { useRates, useSavedQuotes } from "./queries";
import { quotePath } from "./sharing";
import { describeShipment } from "./wording";

export const MOST_COMPARED = 4;

function QuoteSummary({ saved, rates }: { saved: SavedQuote; rates: RateVersion }): ReactNode {
  const { t, format } = useLocale();
  const currency = useCurrency(rates);
  const quote = fullQuoteFor(rates, saved.car, saved.bid, useNow());
  const { total, withCustoms } = showQuote(quote, currency.lari);
  const figure = total === null ? t("calculator.noQuote") : currency.write(total);
  const facts = `${describeShipment(t, saved.car)} · ${t("calculator.line.bid")} ${format.usd(saved.bid)}`;
  return (
    <Tappable
      label={`${saved.name}, ${figure}, ${facts}`}
      href={quotePath(saved)}
      className="gap-1"
    >
      <Text variant="strong">{saved.name}</Text>
      <Text variant="muted">{facts}</Text>
      <View className="flex-row flex-wrap items-baseline gap-x-3">
        <Text variant="strong" className="text-2xl leading-8 text-deep">
          {figure}
        </Text>
        {withCustoms !== null && (
          <Text variant="muted" className="shrink">
            {t("calculator.withCustomsShort", { amount: currency.write(withCustoms) })}
          </Text>
        )}
      </View>
      {quote.total !== saved.savedTotal && (
        <Text variant="muted" className="text-warning">
          {t("calculator.saved.was", { total: saved.savedTotal, at: saved.createdAt })}
        </Text>
      )}
    </Tappable>
  );
}

function useRemoveQuote(): (quote: SavedQuote) => void {
  const { t } = useLocale();
  const errorText = useErrorText();
  const onError = (error: Error): void => toast(errorText(error), { failed: true });
  const restore = useAction(api.calculator.save, { onError });
  const remove = useAction(api.calculator.remove, { onError });
  return ({ id, name, lotId, bid, car }) => {
    const undo = {
      label: t("common.undo"),
      onPress: () => restore.mutate({ name, lotId, bid, car }),
    };
    remove.mutate(
      { id },
      { onSuccess: () => toast(t("calculator.saved.removed"), { action: undo }) },
    );
  };
}

export function SavedQuotesScreen(): ReactNode {
  const { t } = useLocale();
  const online = useOnline();
  const rates = useRates();
  const saved = useSavedQuotes();
  const remove = useRemoveQuote();
  const [ticked, setTicked] = useState<string[]>([]);
  const quotes = (rates.data && saved.data?.items) || [];
  const picked = ticked.filter((id) => quotes.some((quote) => quote.id === id));

  return (
    <ListScreen
      title={t("calculator.saved.title")}
      subtitle={t("calculator.saved.atToday")}
      back="/calculator"
      query={rates.data ? saved : rates}
      items={quotes}
      keyOf={(quote) => quote.id}
      renderItem={(quote) => (
        <Card className="gap-1 pb-2">
          {rates.data && <QuoteSummary saved={quote} rates={rates.data} />}
          <View className="flex-row items-center gap-2">
            <View role="group" aria-label={quote.name} className="flex-1">
              <Checkbox
                label={t("calculator.compare.pick")}
                checked={picked.includes(quote.id)}
                disabled={picked.length >= MOST_COMPARED && !picked.includes(quote.id)}
                onChange={(on) =>
                  setTicked(on ? [...picked, quote.id] : picked.filter((id) => id !== quote.id))
                }
              />
            </View>
            <IconButton
              variant="plain"
              icon="trash-outline"
              label={t("calculator.saved.remove", { name: quote.name })}
              disabled={!online}
              onPress={() => remove(quote)}
            />
          </View>
        </Card>
      )}
      empty={
        <Empty
          icon="bookmarks-outline"
          title={t("calculator.saved.emptyTitle")}
          text={t("calculator.saved.emptyText")}
        >
          <Button label={t("calculator.saved.openCalculator")} href="/calculator" />
        </Empty>
      }
      footer={
        picked.length > 1 && (
          <Button
            icon="git-compare-outline"
            label={t("calculator.compare.go", { count: picked.length })}
            href={`/calculator/compare?ids=${picked.join(",")}`}
          />
        )
      }
    >
      {rates.data && quotes.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-end gap-x-3">
          {quotes.length > 1 && (
            <Text variant="muted" className="min-w-[10rem] flex-1 px-1">
              {t("calculator.compare.hint", { most: MOST_COMPARED })}
            </Text>
          )}
          <CurrencySwitch rates={rates.data} />
        </View>
      )}
    </ListScreen>
  );
}
