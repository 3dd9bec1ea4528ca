import { useOnline, useT } from "@car-auction/client";
import type { Bid } from "@car-auction/contract/bids";
import { Button, Countdown, Notice } from "@car-auction/ui";
import type { ReactNode } from "react";
import { View } from "react-native";
import { openCounterSheet } from "./bid-sheet-store";

/** The seller's offer, its countdown, Accept and Decline. */
export function CounterOffer({ bid }: { bid: Bid }): ReactNode {
  const t = useT();
  const online = useOnline();
  const { counterAmount: amount, counterDeadline: at } = bid;
  if (bid.status !== "counter_pending" || !at) return null;
  return (
    <Countdown to={at}>
      {(left) => (
        <>
          <Notice
            tone="warning"
            icon="time-outline"
            title={t("bids.counter.offer", { amount })}
            text={left ? t("bids.counter.left", { left, at }) : t("errors.COUNTER_EXPIRED")}
          />
          <View className="flex-row flex-wrap gap-2">
            {(["decline", "accept"] as const).map((answer) => (
              <Button
                key={answer}
                small
                variant={answer === "accept" ? "primary" : "secondary"}
                className="grow"
                label={t(`bids.counter.${answer}.button`)}
                disabled={!left || !online}
                onPress={() => openCounterSheet(bid, answer)}
              />
            ))}
          </View>
        </>
      )}
    </Countdown>
  );
}
