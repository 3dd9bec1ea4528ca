import { isDecided, lockBook } from "../../features/bids/service";
import { changeLot, reactToLotChanges } from "../../features/lots/service";
import type { LotRow } from "../../features/lots/tables";
import { announce, STAFF } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { refusal } from "../../platform/errors";

type LotEdit = Parameters<typeof changeLot>[2];

/** Changes a locked lot and lets bids, watchlists and records follow. */
export async function editLot(tx: Tx, lot: LotRow, edit: LotEdit): Promise<LotRow> {
  const change = await changeLot(tx, lot, edit);
  await reactToLotChanges(tx, [change]);
  announce(tx, STAFF, "bids");
  return change.after;
}

export async function recordPrice(tx: Tx, lotId: string, currentBid: number): Promise<LotRow> {
  const book = await lockBook(tx, lotId);
  if (isDecided(book)) throw refusal("RESULT_ALREADY_RECORDED");
  return editLot(tx, book.lot, { currentBid });
}

/** Also lists again a lot that was withdrawn or did not sell to us. */
export async function setSaleDate(tx: Tx, lotId: string, saleAt: Date): Promise<LotRow> {
  const { lot, bids } = await lockBook(tx, lotId);
  if (isDecided({ lot: { ...lot, status: "listed" }, bids }))
    throw refusal("RESULT_ALREADY_RECORDED");
  if (saleAt <= tx.clock.now()) throw refusal("MOMENT_PASSED");
  return editLot(tx, lot, { saleAt, status: "listed" });
}

export async function withdrawLot(tx: Tx, lotId: string): Promise<LotRow> {
  const { lot, bids } = await lockBook(tx, lotId);
  if (bids.some(({ status }) => status === "won")) throw refusal("RESULT_ALREADY_RECORDED");
  return editLot(tx, lot, { status: "withdrawn" });
}
