import { useLocale } from "@car-auction/client";
import type { Lot } from "@car-auction/contract/lot";
import type { QuoteForm } from "@car-auction/contract/quote-form";
import { amountOrNull } from "@car-auction/rules/amount";
import { lowestAllowedBid } from "@car-auction/rules/lot";
import { type LariRate, toDollars, toLari } from "@car-auction/rules/rates";
import { Button, Checkbox, FormField, Notice, Segments, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { CurrencySwitch } from "./currency";
import type { Calculation } from "./use-calculation";

interface AmountFieldsProps {
  calculation: Calculation;
  lot: Lot | undefined;
  ownMax: number | null;
}

function BudgetResult({ calculation, lot }: Omit<AmountFieldsProps, "ownMax">): ReactNode {
  const { t, format } = useLocale();
  const { budget, currency, values, shown, quote } = calculation;
  if (!budget) return null;
  const { amount, answer } = budget;
  if ("obstacle" in answer) {
    if (answer.obstacle === "noQuote") return null;
    const text =
      answer.obstacle === "tooSmall"
        ? t("calculator.budget.tooSmall", { amount: currency.write(answer.needed) })
        : t("calculator.budget.noCustoms");
    return <Notice tone="warning" text={text} />;
  }

  const withCustoms = values.budgetFor === "withCustoms";
  const left = amount - ((withCustoms ? shown.withCustoms : shown.total) ?? 0);
  const atEdge = withCustoms ? (shown.withCustomsAtEdge ?? 0) : 0;
  const dollars = currency.lari ? toDollars(currency.lari, amount) : amount;
  return (
    <>
      <View accessible aria-live="polite" className="rounded-2xl bg-tint p-4">
        <Text variant="label" className="text-deep">
          {t("calculator.budget.highest")}
        </Text>
        <Text variant="figure" className="text-deep">
          {format.usd(answer.bid)}
        </Text>
        <Text variant="muted">{t("calculator.budget.left", { amount: currency.write(left) })}</Text>
      </View>
      {atEdge > amount && (
        <Notice
          tone="warning"
          text={t("calculator.budget.atEdge", {
            age: quote.customs.edge?.estimate.age,
            amount: currency.write(atEdge),
          })}
        />
      )}
      {!lot && (
        <Button
          small
          variant="secondary"
          icon="search-outline"
          label={t("calculator.findLots")}
          href={`/?deliveredTo=${dollars}${withCustoms ? "&withCustoms=true" : ""}`}
        />
      )}
    </>
  );
}

/** The bid, or the budget that it is worked out from. */
export function AmountFields({ calculation, lot, ownMax }: AmountFieldsProps): ReactNode {
  const { t } = useLocale();
  const { form, values, set, rates, currency, bid } = calculation;
  const lowest = lot ? lowestAllowedBid(lot.currentBid) : 0;
  const bidHint =
    bid !== null && bid === ownMax
      ? t("calculator.form.ownMax")
      : lot && bid === lowest
        ? t("calculator.form.lowest")
        : undefined;

  const startFrom = (from: QuoteForm["from"]): void => {
    if (from === "bid" && bid !== null) set("bid", String(bid));
    set("from", from);
  };
  const convertBudget = (intoLari: boolean, rate: LariRate): void => {
    const budget = amountOrNull(values.budget);
    if (budget !== null) set("budget", String((intoLari ? toLari : toDollars)(rate, budget)));
  };

  return (
    <>
      <View className="flex-row flex-wrap items-center justify-between gap-x-2">
        <View className="max-w-full">
          <Segments
            label={t("calculator.mode.label")}
            options={[
              { value: "bid", label: t("calculator.mode.bid") },
              { value: "budget", label: t("calculator.mode.budget") },
            ]}
            value={values.from}
            onChange={startFrom}
          />
        </View>
        <CurrencySwitch rates={rates} onSwitch={convertBudget} />
      </View>
      <FormField
        key={values.from}
        control={form.control}
        name={values.from}
        label={t(`calculator.form.${values.from}`, { sign: currency.sign })}
        hint={values.from === "bid" ? bidHint : undefined}
        inputMode="numeric"
        maxLength={16}
        inputClassName="font-strong text-xl"
      />
      {values.from === "budget" && (
        <Checkbox
          label={t("calculator.form.coversCustoms")}
          checked={values.budgetFor === "withCustoms"}
          onChange={(covers) => set("budgetFor", covers ? "withCustoms" : "total")}
        />
      )}
      <BudgetResult calculation={calculation} lot={lot} />
      {bid !== null && bid < lowest && bid !== ownMax && (
        <Notice text={t("calculator.belowLowest", { lowest })} />
      )}
    </>
  );
}
