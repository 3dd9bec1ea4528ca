import { useT } from "@car-auction/client";
import type { BuyingPower } from "@car-auction/contract/buying-power";
import { Button, Notice } from "@car-auction/ui";
import type { ReactNode } from "react";

interface PauseNoticeProps {
  power: BuyingPower;
  /** Runs before the way out opens another screen. */
  onLeave?(): void;
}

/** Why bidding is paused, and the way out. */
export function PauseNotice({ power, onLeave }: PauseNoticeProps): ReactNode {
  const t = useT();
  const { pause, pauseNote, overdueInvoiceId } = power;
  if (!pause) return null;
  return (
    <Notice
      tone="warning"
      icon="pause-circle-outline"
      title={t("buyingPower.paused")}
      text={t(`buyingPower.pause.${pause}.long`, { reason: pauseNote })}
    >
      {pause !== "staff" && (
        <Button
          small
          variant="raised"
          href={overdueInvoiceId ? `/invoices/${overdueInvoiceId}` : "/wallet"}
          label={t(overdueInvoiceId ? "buyingPower.openInvoice" : "buyingPower.openWallet")}
          onPress={onLeave}
        />
      )}
    </Notice>
  );
}
