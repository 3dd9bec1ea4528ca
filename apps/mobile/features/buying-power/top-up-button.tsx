import { useT } from "@car-auction/client";
import { Button } from "@car-auction/ui";
import type { ReactNode } from "react";

/** Opens Top up, filled in. */
export function TopUpButton({ amount, onLeave }: { amount: number; onLeave?(): void }): ReactNode {
  const t = useT();
  return (
    <Button
      small
      variant="raised"
      icon="add-outline"
      href={`/top-up?amount=${amount}`}
      label={t("buyingPower.topUpAmount", { amount })}
      onPress={onLeave}
    />
  );
}
