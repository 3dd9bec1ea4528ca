import type { Bid, CounterAnswer } from "@car-auction/contract/bids";
import type { Lot } from "@car-auction/contract/lot";
import { create } from "zustand";

type Request = { lot: Lot; amount?: number } | { bid: Bid; answer: CounterAnswer };

export const useBidSheet = create<{ request: Request | null }>(() => ({ request: null }));

export function openBidSheet(lot: Lot, amount?: number): void {
  useBidSheet.setState({ request: { lot, amount } });
}

export function openCounterSheet(bid: Bid, answer: CounterAnswer): void {
  useBidSheet.setState({ request: { bid, answer } });
}

export function closeBidSheet(): void {
  useBidSheet.setState({ request: null });
}
