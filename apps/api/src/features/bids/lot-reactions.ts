import { isRunning } from "@car-auction/rules/bid-states";
import { and, inArray } from "drizzle-orm";
import type { Tx } from "../../platform/context";
import type { LotChange } from "../lots/service";
import { type Notice, notify } from "../notifications/service";
import { announceBids, endBid, saveBooks } from "./books";
import { bidNotice } from "./notices";
import { type BidRow, bidIsOpen, bids } from "./tables";
import { queuedAgain } from "./terms";

const saleMoved = ({ before, after }: LotChange): boolean =>
  before?.saleAt?.getTime() !== after.saleAt?.getTime();

function mattersToBids(change: LotChange): boolean {
  const { before, after } = change;
  if (!before) return false;
  return (
    before.currentBid !== after.currentBid || before.status !== after.status || saleMoved(change)
  );
}

function rescheduleNotices(change: LotChange, open: BidRow[]): Notice[] {
  const lot = change.after;
  if (!saleMoved(change) || lot.status === "withdrawn") return [];
  return open
    .filter(isRunning)
    .map((bid) =>
      lot.saleAt
        ? bidNotice({ bid, lot }, "bidSaleMoved", { saleAt: lot.saleAt.toISOString() })
        : bidNotice({ bid, lot }, "bidSalePostponed"),
    );
}

function changedBy(change: LotChange, open: BidRow[], now: Date): BidRow[] {
  if (change.after.status === "withdrawn") return open.map((bid) => endBid(bid, "withdrawn"));
  // What the desk placed for a sale that has been held does not carry over to the next one.
  const heldAt = change.before?.saleAt;
  if (!heldAt || heldAt > now || !saleMoved(change)) return [];
  const { saleAt } = change.after;
  if (saleAt && saleAt <= now) return [];
  return open.filter(isRunning).map((bid) => queuedAgain(bid, now));
}

/** Keeps open bids true to their lots, whether a file or the desk changed them. */
export async function reactToLots(tx: Tx, changes: LotChange[]): Promise<void> {
  const relevant = changes.filter(mattersToBids);
  if (relevant.length === 0) return;
  const lotIds = relevant.map(({ after }) => after.id);
  const open = await tx.db
    .select()
    .from(bids)
    .where(and(inArray(bids.lotId, lotIds), bidIsOpen));

  const touched = relevant
    .map((change) => ({ change, bids: open.filter(({ lotId }) => lotId === change.after.id) }))
    .filter(({ bids }) => bids.length > 0);
  await saveBooks(
    tx,
    touched.map(({ change, bids }) => ({
      lot: change.after,
      bids,
      changed: changedBy(change, bids, tx.clock.now()),
    })),
  );
  await notify(
    tx,
    touched.flatMap(({ change, bids }) => rescheduleNotices(change, bids)),
  );
  // Their rows show the lot's price and date, even where the bid itself stays as it was.
  announceBids(
    tx,
    open.map(({ userId }) => userId),
  );
}
