import { useLocale } from "@car-auction/client";
import { looksLikeSlippedDigit } from "@car-auction/rules/bids";
import { isHardToExport } from "@car-auction/rules/lot";
import { Notice, Text } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { DeliveredPrice } from "@/features/calculator/delivered-price";
import type { KnownSituation } from "./queries";

export function ConfirmStep({
  situation,
  amount,
}: {
  situation: KnownSituation;
  amount: number;
}): ReactNode {
  const { t, format } = useLocale();
  const { lot, existingMax } = situation;
  return (
    <>
      <View accessible className="items-center">
        <Text variant="muted">{t("bids.yourMax")}</Text>
        <Text variant="figure" className="text-deep">
          {format.usd(amount)}
        </Text>
      </View>
      {looksLikeSlippedDigit(amount, Math.max(lot.currentBid, existingMax)) && (
        <Notice
          tone="warning"
          text={t("bids.sheet.slipped", { amount, currentBid: lot.currentBid })}
        />
      )}
      {isHardToExport(lot.titleType) && (
        <Notice
          tone="warning"
          title={t(`lot.titleType.${lot.titleType}`)}
          text={t("bids.sheet.hardToExport")}
        />
      )}
      <Notice
        icon="lock-closed-outline"
        title={t("bids.sheet.bindsTitle")}
        text={t("bids.sheet.binds")}
      />
      <DeliveredPrice lot={lot} bid={amount} />
    </>
  );
}
