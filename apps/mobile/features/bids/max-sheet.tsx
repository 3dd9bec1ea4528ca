import { errorCodeOf, useAction, useLocale, useOnline } from "@car-auction/client";
import { bidsErrors } from "@car-auction/contract/bids";
import type { Lot } from "@car-auction/contract/lot";
import { amountOrNull } from "@car-auction/rules/amount";
import { bidRangeOf, checkBidAmount, lowestLeadingBid } from "@car-auction/rules/bids";
import { ActionError, Button, OfflineNotice, QueryFallback, Sheet, toast } from "@car-auction/ui";
import { type ReactNode, useState } from "react";
import { Keyboard } from "react-native";
import { useRates } from "@/features/calculator/queries";
import { LotRow } from "@/features/lot/lot-row";
import { useLot } from "@/features/lot/queries";
import { api } from "@/lib/api";
import { AmountStep } from "./amount-step";
import { BarNotice, canBid } from "./bar-notice";
import { closeBidSheet, openBidSheet } from "./bid-sheet-store";
import { ConfirmStep } from "./confirm-step";
import { type KnownSituation, useBidding } from "./queries";

function suggestedAmount(situation: KnownSituation): number {
  const { lot, existingMax } = situation;
  const leading = lowestLeadingBid(lot.source, Math.max(lot.currentBid, existingMax));
  return Math.min(leading, bidRangeOf(situation).highest);
}

/** Sets or raises a max in two steps: the amount, then the confirmation. */
export function MaxSheet({ lot: opened, amount: given }: { lot: Lot; amount?: number }): ReactNode {
  const { t, format } = useLocale();
  const online = useOnline();
  const lotQuery = useLot(opened.id);
  const lot = lotQuery.data ?? opened;
  const { situation, awaited } = useBidding(lot);
  const rates = useRates();
  const [edited, setEdited] = useState(given === undefined ? null : format.usd(given));
  // Frozen, so that what the buyer is reading does not change under their thumb.
  const [confirming, setConfirming] = useState<{
    amount: number;
    situation: KnownSituation;
  } | null>(null);

  const place = useAction(api.bids.place, {
    refresh: ["buyingPower", "wallet", "watchlist"],
    onSuccess({ status, maxAmount }) {
      closeBidSheet();
      if (status === "active_winning") return toast(t("bids.sheet.placed", { amount: maxAmount }));
      const raise = { label: t("bids.raise"), onPress: () => openBidSheet(lot) };
      return toast(t("bids.sheet.placedButOutbid"), { action: raise });
    },
    onError(error) {
      if (errorCodeOf(error) === "RATES_CHANGED") void rates.refetch();
      // With no answer the confirmation stays, and its button repeats the same request.
      if (!(errorCodeOf(error) in bidsErrors)) return;
      setConfirming(null);
      void lotQuery.refetch();
    },
  });

  const typed = edited ?? (situation ? format.usd(suggestedAmount(situation)) : "");
  const amount = amountOrNull(typed);
  const ready =
    situation && amount !== null && canBid(situation) && !checkBidAmount(amount, situation);
  const type = (text: string): void => {
    place.reset();
    setEdited(text);
  };
  const review = (): void => {
    if (!ready || !online) return;
    Keyboard.dismiss();
    type(format.usd(amount));
    setConfirming({ amount, situation });
  };

  const footer = confirming ? (
    <>
      <ActionError action={place} />
      <OfflineNotice />
      <Button
        label={t("bids.sheet.confirm", { amount: confirming.amount })}
        busy={place.isPending}
        disabled={!online}
        onPress={() =>
          place.mutate({
            lotId: lot.id,
            maxAmount: confirming.amount,
            rateVersionId: rates.data?.id,
          })
        }
      />
      <Button
        small
        variant="plain"
        label={t("bids.sheet.change")}
        disabled={place.isPending}
        onPress={() => setConfirming(null)}
      />
    </>
  ) : (
    <>
      {ready && <ActionError action={place} />}
      <OfflineNotice />
      <Button label={t("common.continue")} disabled={!ready || !online} onPress={review} />
    </>
  );

  const body = (): ReactNode => {
    if (confirming) return <ConfirmStep {...confirming} />;
    if (!situation) return <QueryFallback query={awaited} />;
    if (!canBid(situation)) return <BarNotice situation={situation} />;
    return (
      <AmountStep
        situation={situation}
        typed={typed}
        onType={type}
        onPick={(picked) => type(format.usd(picked))}
        onSubmit={review}
      />
    );
  };
  const title = confirming
    ? "bids.sheet.confirmTitle"
    : situation?.existingMax
      ? "bids.raise"
      : "bids.setMax";

  return (
    <Sheet open title={t(title)} onClose={closeBidSheet} footer={footer}>
      <LotRow
        lot={lot}
        href={null}
        detail={t("bids.sheet.currentBid", { amount: lot.currentBid })}
      />
      {body()}
    </Sheet>
  );
}
