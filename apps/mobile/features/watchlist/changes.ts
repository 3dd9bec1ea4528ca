import type { WatchItem } from "@car-auction/contract/watchlist";

export type Edits = Partial<Pick<WatchItem, "note" | "targetPrice">>;

/** `item` stands in until the server has one. Only `edits` overwrite what the server holds. */
export interface Starring {
  kind: "star";
  item: WatchItem;
  edits: Edits;
}

/** The buyer's last intent for one lot, until the server has answered it. */
export type Change = Starring | { kind: "unstar" };
export type Changes = Record<string, Change>;

/** The list as the buyer left it: the server's items with the unsent changes on top. */
export function withChanges(items: WatchItem[], changes: Changes): WatchItem[] {
  const byLot = new Map(items.map((item) => [item.lotId, item]));
  for (const [lotId, change] of Object.entries(changes)) {
    if (change.kind === "unstar") byLot.delete(lotId);
    else byLot.set(lotId, { ...(byLot.get(lotId) ?? change.item), ...change.edits });
  }
  return [...byLot.values()];
}
