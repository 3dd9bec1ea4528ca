import { useT } from "@car-auction/client";
import type { DeskLot } from "@car-auction/contract/bids-staff";
import { lotName } from "@car-auction/rules/lot";
import { SOURCE_NAMES } from "@car-auction/rules/vocabulary";
import { ConfirmSheet, Text } from "@car-auction/ui";
import type { ComponentProps, ReactNode } from "react";

export interface LotSheetProps {
  entry: DeskLot;
  onClose(): void;
}

type DeskSheetProps = LotSheetProps &
  Omit<ComponentProps<typeof ConfirmSheet>, "open" | "confirmLabel"> & { confirmLabel?: string };

/** A confirmation that names its lot, as staff work on several at once. */
export function DeskSheet({
  entry: { lot },
  confirmLabel,
  children,
  ...sheet
}: DeskSheetProps): ReactNode {
  const t = useT();
  return (
    <ConfirmSheet open confirmLabel={confirmLabel ?? t("common.confirm")} {...sheet}>
      <Text
        variant="strong"
        className="px-1"
      >{`${lotName(lot)} · ${SOURCE_NAMES[lot.source]} ${lot.lotNumber}`}</Text>
      {children}
    </ConfirmSheet>
  );
}
