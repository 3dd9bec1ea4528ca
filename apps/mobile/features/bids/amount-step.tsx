import { useLocale } from "@car-auction/client";
import { amountOrNull, readAmount } from "@car-auction/rules/amount";
import {
  auctionAmountFor,
  bidRangeOf,
  checkBidAmount,
  lowestLeadingBid,
} from "@car-auction/rules/bids";
import { BID_STEP } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { Button, Chip, Fact, Field, IconButton, Notice, Text, tick } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { TopUpButton } from "@/features/buying-power/top-up-button";
import { closeBidSheet } from "./bid-sheet-store";
import type { KnownSituation } from "./queries";

interface AmountProps {
  situation: KnownSituation;
  typed: string;
  onPick(amount: number): void;
}

function UseAmount({
  amount,
  onPick,
}: {
  amount: number;
  onPick(amount: number): void;
}): ReactNode {
  const { t } = useLocale();
  return (
    <Button
      small
      variant="raised"
      label={t("bids.sheet.use", { amount })}
      onPress={() => onPick(amount)}
    />
  );
}

/** The one thing wrong with the amount, with the nearest good one a tap away. */
export function AmountAdvice({ situation, typed, onPick }: AmountProps): ReactNode {
  const { t } = useLocale();
  const reading = readAmount(typed);
  if ("problem" in reading) {
    if (reading.problem === "empty") return null;
    return (
      <Notice tone="danger" text={t(`validation.amount.${reading.problem}`)}>
        {reading.problem === "ambiguous" && (
          <UseAmount amount={Number(typed.replace(/\D/g, ""))} onPick={onPick} />
        )}
      </Notice>
    );
  }

  const problem = checkBidAmount(reading.amount, situation);
  if (problem) {
    return (
      <Notice tone="danger" text={t(`errors.${problem.code}`, problem)}>
        <View className="max-w-full flex-row flex-wrap gap-2">
          {problem.nearest !== null && <UseAmount amount={problem.nearest} onPick={onPick} />}
          {problem.code === "OVER_BUYING_POWER" && (
            <TopUpButton amount={problem.topUp} onLeave={closeBidSheet} />
          )}
        </View>
      </Notice>
    );
  }

  const { source, currentBid } = situation.lot;
  const entered = auctionAmountFor(source, reading.amount);
  if (entered === reading.amount) return null;
  const facts = { auction: SOURCE_NAMES[source], amount: entered };
  if (entered > currentBid)
    return (
      <Text variant="muted" className="px-1">
        {t("bids.sheet.enteredAs", facts)}
      </Text>
    );
  return (
    <Notice tone="warning" text={t("bids.sheet.wouldNotLead", facts)}>
      <UseAmount amount={lowestLeadingBid(source, currentBid)} onPick={onPick} />
    </Notice>
  );
}

export function AmountStep({
  onType,
  onSubmit,
  ...props
}: AmountProps & { onType(typed: string): void; onSubmit(): void }): ReactNode {
  const { situation, typed, onPick } = props;
  const { t, format } = useLocale();
  const { lowest, highest } = bidRangeOf(situation);
  const amount = amountOrNull(typed);
  const fits = amount !== null && checkBidAmount(amount, situation) === null;
  const step = (direction: 1 | -1): void => {
    const steps = (amount ?? 0) / BID_STEP;
    const next = ((direction > 0 ? Math.floor(steps) : Math.ceil(steps)) + direction) * BID_STEP;
    tick();
    onPick(Math.min(highest, Math.max(lowest, next)));
  };

  return (
    <>
      <Text variant="label" className="-mb-2 px-1">
        {t("bids.sheet.amount")}
      </Text>
      <View className="flex-row items-center gap-2">
        <IconButton
          variant="secondary"
          icon="remove-outline"
          label={t("bids.sheet.less", { step: BID_STEP })}
          disabled={amount !== null && amount <= lowest}
          onPress={() => step(-1)}
        />
        <Field
          hideLabel
          selectTextOnFocus
          label={t("bids.sheet.amount")}
          inputMode="numeric"
          maxLength={16}
          value={typed}
          aria-invalid={!fits}
          onChangeText={onType}
          onSubmitEditing={onSubmit}
          className="flex-1"
          inputClassName="text-center font-strong text-2xl"
        />
        <IconButton
          variant="secondary"
          icon="add-outline"
          label={t("bids.sheet.more", { step: BID_STEP })}
          disabled={amount !== null && amount >= highest}
          onPress={() => step(1)}
        />
      </View>
      <AmountAdvice {...props} />
      <View className="-my-1 flex-row flex-wrap justify-between gap-x-2">
        <Chip label={t("bids.sheet.lowest", { amount: lowest })} onPress={() => onPick(lowest)} />
        <Chip
          label={t("bids.sheet.highest", { amount: highest })}
          onPress={() => onPick(highest)}
        />
      </View>
      {situation.existingMax > 0 && (
        <Fact label={t("bids.sheet.existingMax")} value={format.usd(situation.existingMax)} />
      )}
      <Fact
        label={t("bids.sheet.leftAfter")}
        value={fits ? format.usd(situation.buyingPower + situation.existingMax - amount) : "—"}
      />
    </>
  );
}
