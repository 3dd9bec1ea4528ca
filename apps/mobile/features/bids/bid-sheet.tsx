import type { ReactNode } from "react";

export function BidSheet(): ReactNode {
  return null;
}
