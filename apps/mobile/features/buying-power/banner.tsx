import { useOnline, useT } from "@car-auction/client";
import type { BuyingPower } from "@car-auction/contract/buying-power";
import type { Translate } from "@car-auction/locales";
import { DEPOSIT_MULTIPLE, shownBuyingPower } from "@car-auction/rules/buying-power";
import { announceToReader, cn, Icon, Pulse, Tappable, Text } from "@car-auction/ui";
import { type ReactNode, useEffect, useRef } from "react";
import { View } from "react-native";
import { useBuyingPower } from "./queries";

/** The banner is always on screen, so it must not crowd out the rest at the largest text size. */
const MAX_TEXT_SCALE = 1.5;

function remarkOn(power: BuyingPower, t: Translate): string {
  const { pause, balance, buyingPower, pendingTopUps } = power;
  if (pause) return t(`buyingPower.pause.${pause}.short`);
  if (buyingPower < 0) return t("buyingPower.uncoveredShort");
  return [
    balance === 0 && t("buyingPower.topUpToBid"),
    pendingTopUps > 0 &&
      t("buyingPower.pendingShort", { amount: pendingTopUps * DEPOSIT_MULTIPLE }),
  ]
    .filter(Boolean)
    .join(" · ");
}

function useBannerText(): { amount: number | undefined; headline: string; remark: string | null } {
  const t = useT();
  const online = useOnline();
  const { data, dataUpdatedAt, isError } = useBuyingPower();
  if (!data) {
    const remark = !online ? t("common.offline") : isError ? t("common.failed") : null;
    return { amount: undefined, headline: t("buyingPower.headlineUnknown"), remark };
  }
  const amount = shownBuyingPower(data.buyingPower);
  const lastRight = online ? "buyingPower.lastRight" : "buyingPower.offlineLastRight";
  return {
    amount,
    headline: t("buyingPower.headline", { amount }),
    remark: online && !isError ? remarkOn(data, t) : t(lastRight, { at: dataUpdatedAt }),
  };
}

function BannerText({ className }: { className: string }): ReactNode {
  const { amount, headline, remark } = useBannerText();
  const figure = (
    <Text variant="strong" maxFontSizeMultiplier={MAX_TEXT_SCALE} className={className}>
      {headline}
    </Text>
  );
  return (
    <View className="shrink items-start py-1.5">
      {amount === undefined ? figure : <Pulse on={amount}>{figure}</Pulse>}
      {remark ? (
        <Text
          variant="caption"
          maxFontSizeMultiplier={MAX_TEXT_SCALE}
          className={cn("max-w-full", className)}
        >
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

function PinnedBanner(): ReactNode {
  const t = useT();
  const power = useBuyingPower().data;
  const { amount, headline, remark } = useBannerText();
  const spoken = useRef(amount);
  useEffect(() => {
    if (spoken.current !== undefined && spoken.current !== amount) announceToReader(headline);
    spoken.current = amount;
  }, [amount, headline]);

  const hasNoSumYet =
    power?.balance === 0 && power.held + power.pendingTopUps === 0 && !power.pause;
  const icon = power?.pause ? "pause-circle-outline" : "chevron-forward-outline";
  return (
    <Tappable
      href={hasNoSumYet ? "/top-up" : "/max-bid"}
      label={[headline, remark].filter(Boolean).join(". ")}
      accessibilityHint={hasNoSumYet ? undefined : t("buyingPower.opensSum")}
      className="flex-row items-center justify-between gap-2 rounded-3xl bg-primary pl-4 pr-3"
    >
      <BannerText className="text-on-primary" />
      <Icon name={hasNoSumYet ? "add-circle-outline" : icon} size={24} color="on-primary" />
    </Tappable>
  );
}

export function BuyingPowerBanner({ inSheet }: { inSheet?: boolean }): ReactNode {
  if (!inSheet) return <PinnedBanner />;
  return (
    <View accessible className="rounded-2xl bg-tint px-3">
      <BannerText className="text-deep" />
    </View>
  );
}
