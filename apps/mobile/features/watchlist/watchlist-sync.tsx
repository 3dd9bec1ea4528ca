import type { ReactNode } from "react";

export function WatchlistSync(): ReactNode {
  return null;
}
