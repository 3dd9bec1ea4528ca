import { type ReactNode, useEffect } from "react";
import { closeBidSheet, useBidSheet } from "./bid-sheet-store";
import { CounterSheet } from "./counter-sheet";
import { MaxSheet } from "./max-sheet";

/** Mounted once, so that any screen can start a bid or answer a counter-offer. */
export function BidSheet(): ReactNode {
  const { request } = useBidSheet();
  // The store outlives a sign-out.
  useEffect(() => closeBidSheet, []);
  if (!request) return null;
  return "lot" in request ? (
    <MaxSheet key={request.lot.id} {...request} />
  ) : (
    <CounterSheet {...request} />
  );
}
