import type { DeskBid, DeskLot } from "@car-auction/contract/bids-staff";
import type { ReactNode } from "react";
import { PriceSheet, SaleDateSheet, WithdrawSheet } from "./lot-sheets";
import { CancelSheet, RejectSheet, ReverseSheet } from "./reason-sheets";
import { ResultSheet } from "./result-sheet";

const LOT_SHEETS = {
  saleDate: SaleDateSheet,
  price: PriceSheet,
  result: ResultSheet,
  withdraw: WithdrawSheet,
  reverse: ReverseSheet,
};
const BID_SHEETS = { reject: RejectSheet, cancel: CancelSheet };

export type LotTaskKind = keyof typeof LOT_SHEETS;

/** Holds the lot and bid as staff saw them, so that a later change is refused rather than hidden. */
export type DeskTask =
  | { kind: LotTaskKind; entry: DeskLot }
  | { kind: keyof typeof BID_SHEETS; entry: DeskLot; bid: DeskBid };

export function TaskSheet({ task, onClose }: { task: DeskTask; onClose(): void }): ReactNode {
  if ("bid" in task) {
    const BidSheet = BID_SHEETS[task.kind];
    return <BidSheet entry={task.entry} bid={task.bid} onClose={onClose} />;
  }
  const LotSheet = LOT_SHEETS[task.kind];
  return <LotSheet entry={task.entry} onClose={onClose} />;
}
