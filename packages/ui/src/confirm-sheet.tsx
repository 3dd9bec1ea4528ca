import { useOnline } from "@car-auction/client";
import type { ReactNode } from "react";
import { Button } from "./button";
import { ActionError, OfflineNotice } from "./notice";
import { Sheet, type SheetProps } from "./sheet";

interface ConfirmSheetProps extends Omit<SheetProps, "footer"> {
  confirmLabel: string;
  danger?: boolean;
  disabled?: boolean;
  /** The write that confirming starts: its progress and error show here. */
  action: { isPending: boolean; error: unknown; reset(): void };
  onConfirm(): void;
}

/** A question or a short form that ends in one write. Close it in the action's `onSuccess`. */
export function ConfirmSheet({
  confirmLabel,
  danger,
  disabled,
  action,
  onConfirm,
  onClose,
  ...sheet
}: ConfirmSheetProps): ReactNode {
  const online = useOnline();
  const close = (): void => {
    if (!action.isPending) action.reset();
    onClose();
  };
  const footer = (
    <>
      <ActionError action={action} />
      <OfflineNotice />
      <Button
        variant={danger ? "danger" : "primary"}
        label={confirmLabel}
        busy={action.isPending}
        disabled={disabled || !online}
        onPress={() => onConfirm()}
      />
    </>
  );
  return <Sheet {...sheet} onClose={close} footer={footer} />;
}
