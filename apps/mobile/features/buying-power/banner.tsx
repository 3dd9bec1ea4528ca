import type { ReactNode } from "react";

export function BuyingPowerBanner(_props: { inSheet?: boolean }): ReactNode {
  return null;
}
