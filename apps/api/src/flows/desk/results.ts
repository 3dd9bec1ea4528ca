import type { Reversal } from "@car-auction/contract/bids-staff";
import { isRunning, leaderOf, type SaleOutcome } from "@car-auction/rules/bid-states";
import { after, DAY } from "@car-auction/rules/time";
import { and, desc, eq, isNull } from "drizzle-orm";
import {
  type Book,
  endBid,
  isDecided,
  lockBook,
  saveBid,
  saveBook,
} from "../../features/bids/service";
import { type BidRow, type SaleResultRow, saleResults } from "../../features/bids/tables";
import type { LotRow } from "../../features/lots/tables";
import { lockDeposit } from "../../features/wallet/service";
import type { Tx } from "../../platform/context";
import { only } from "../../platform/database/orm";
import { refusal } from "../../platform/errors";
import { awardLot, undoPurchase } from "../win/award-lot";
import { editLot } from "./lot-edits";

const USUAL_TIME_TO_ANSWER = DAY;

export interface SaleResult {
  outcome: SaleOutcome;
  amount?: number;
  deadline?: Date;
  bidId?: string;
}

/** The lot as the flow leaves it, and the buyer that it concerned most. */
export interface DeskOutcome {
  lot: LotRow;
  buyerId?: string;
}

async function standingResult(tx: Tx, book: Book): Promise<SaleResultRow | undefined> {
  if (!isDecided(book)) return undefined;
  const [result] = await tx.db
    .select()
    .from(saleResults)
    .where(and(eq(saleResults.lotId, book.lot.id), isNull(saleResults.reversedAt)))
    .orderBy(desc(saleResults.id))
    .limit(1);
  return result;
}

function repeats(earlier: SaleResultRow, book: Book, given: SaleResult): boolean {
  const { outcome, amount, bidId, deadline } = given;
  if (earlier.outcome !== outcome || earlier.amount !== amount) return false;
  if (outcome === "lost") return true;
  const chosen = book.bids.find(
    (bid) => bid.resultId === earlier.id && (bid.price ?? bid.counterAmount) !== null,
  );
  if (bidId && bidId !== chosen?.id) return false;
  return (
    outcome === "won" || !deadline || deadline.getTime() === chosen?.counterDeadline?.getTime()
  );
}

function chooseBid(
  running: BidRow[],
  { outcome, bidId }: SaleResult,
  amount: number,
): BidRow | null {
  if (outcome === "lost") return null;
  const chosen = bidId ? running.find(({ id }) => id === bidId) : leaderOf(running);
  if (!chosen) throw refusal("NO_OPEN_BID");
  if (outcome === "won" && amount > chosen.maxAmount) {
    throw refusal("WIN_ABOVE_MAX", { maxAmount: chosen.maxAmount });
  }
  return chosen;
}

/** A bid that led but missed the sale through the desk's fault is not told that it lost. */
function missedTheSale(bid: BidRow, lot: LotRow, now: Date): boolean {
  return bid.status === "active_winning" && !bid.placed && lot.saleAt !== null && lot.saleAt <= now;
}

/** Ends every running bid on the lot. The same result again changes nothing. */
export async function recordResult(tx: Tx, lotId: string, given: SaleResult): Promise<DeskOutcome> {
  const book = await lockBook(tx, lotId);
  const { lot } = book;
  const now = tx.clock.now();
  const { outcome, amount = lot.currentBid, deadline = after(now, USUAL_TIME_TO_ANSWER) } = given;

  if (isDecided(book)) {
    const earlier = await standingResult(tx, book);
    if (earlier && repeats(earlier, book, { ...given, amount })) return { lot };
    throw refusal("RESULT_ALREADY_RECORDED");
  }
  if (lot.status === "withdrawn") throw refusal("LOT_WITHDRAWN");
  if (outcome === "counter" && deadline <= now) throw refusal("MOMENT_PASSED");
  const running = book.bids.filter(isRunning);
  const chosen = chooseBid(running, given, amount);

  const lotBefore = { status: lot.status, currentBid: lot.currentBid };
  const { id: resultId } = only(
    await tx.db
      .insert(saleResults)
      .values({ lotId: lot.id, outcome, amount, lotBefore, recordedAt: now })
      .returning(),
  );
  const others = running
    .filter((bid) => bid !== chosen)
    .map((bid) => ({
      ...endBid(bid, missedTheSale(bid, lot, now) ? "never_placed" : "not_won"),
      resultId,
    }));
  const ours = chosen && { ...chosen, resultId, queuedAt: null, rejectedAmount: null, note: null };
  // A counter-offer is what the seller asks, not a bid, so it leaves the price alone.
  const edit = { status: "closed" as const, ...(outcome !== "counter" && { currentBid: amount }) };

  if (!ours) await saveBook(tx, book, others);
  else if (outcome === "won")
    await awardLot(tx, { ...book, lot: { ...lot, ...edit } }, ours, amount, others);
  else {
    const offer = { counterAmount: amount, counterDeadline: deadline };
    await saveBook(tx, book, [...others, { ...ours, ...offer, status: "counter_pending" }]);
  }
  return { lot: await editLot(tx, lot, edit), buyerId: chosen?.userId };
}

function reopen(bid: BidRow, reason: string, now: Date): BidRow {
  return {
    ...bid,
    status: "active_winning",
    queuedAt: bid.placed?.maxAmount === bid.maxAmount ? null : now,
    counterAmount: null,
    counterDeadline: null,
    price: null,
    endReason: null,
    resultId: null,
    note: reason,
  };
}

async function reverseMistake(tx: Tx, book: Book, reason: string): Promise<DeskOutcome> {
  const result = await standingResult(tx, book);
  if (!result) throw refusal("NO_RESULT_TO_REVERSE");

  // What staff or a default cancelled after the result stays cancelled.
  const ended = book.bids.filter(
    (bid) =>
      bid.resultId === result.id &&
      (bid.status !== "cancelled" || bid.endReason === "never_placed"),
  );
  for (const userId of ended.map((bid) => bid.userId).sort()) await lockDeposit(tx, userId);
  const winner = ended.find(({ status }) => status === "won");
  if (winner) await undoPurchase(tx, winner, reason);

  const now = tx.clock.now();
  await tx.db.update(saleResults).set({ reversedAt: now }).where(eq(saleResults.id, result.id));
  await saveBook(
    tx,
    { ...book, lot: { ...book.lot, ...result.lotBefore } },
    ended.map((bid) => reopen(bid, reason, now)),
  );
  return { lot: await editLot(tx, book.lot, result.lotBefore), buyerId: winner?.userId };
}

async function reverseDefault(tx: Tx, book: Book, reason: string): Promise<DeskOutcome> {
  const winner = book.bids.find(({ status }) => status === "won");
  if (!winner) throw refusal("NO_RESULT_TO_REVERSE");
  await lockDeposit(tx, winner.userId);
  await undoPurchase(tx, winner, reason);
  await saveBid(tx, book, endBid(winner, "defaulted", reason));
  return { lot: book.lot, buyerId: winner.userId };
}

/** A mistake puts the lot and its bids back as they were. A default cancels the purchase. */
export async function reverseResult(
  tx: Tx,
  lotId: string,
  { kind, reason }: { kind: Reversal; reason: string },
): Promise<DeskOutcome> {
  const book = await lockBook(tx, lotId);
  return kind === "mistake" ? reverseMistake(tx, book, reason) : reverseDefault(tx, book, reason);
}
