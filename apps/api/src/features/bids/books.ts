import type { HoldCause } from "@car-auction/contract/buying-power";
import { type EndReason, heldBy, isOpen, withStandings } from "@car-auction/rules/bid-states";
import { getTableColumns } from "drizzle-orm";
import { toSnakeCase } from "drizzle-orm/casing";
import { announce, STAFF } from "../../platform/changes";
import type { Tx } from "../../platform/context";
import { found } from "../../platform/errors";
import type { LotRow } from "../lots/tables";
import { notify } from "../notifications/service";
import { noticesFor } from "./notices";
import type { Book } from "./reading";
import { type BidRow, bids } from "./tables";

const COLUMNS = Object.keys(getTableColumns(bids)).map(
  (field) => [field, toSnakeCase(field)] as const,
);

// One statement with the rows as JSON: a parameter per value is slow when a change ends many bids.
const WRITE_MOVES = `
  WITH saved AS (
    INSERT INTO bids SELECT * FROM json_populate_recordset(NULL::bids, $1)
    ON CONFLICT (id) DO UPDATE SET ${COLUMNS.map(([, name]) => `${name} = excluded.${name}`).join(", ")})
  INSERT INTO hold_changes (user_id, lot_id, cause, amount, at)
  SELECT * FROM json_to_recordset($2)
    AS given("userId" uuid, "lotId" text, cause text, amount integer, at timestamptz)`;

export interface BidMove {
  lot: LotRow;
  before: BidRow | null;
  after: BidRow;
}

/** A locked book, and new versions of the bids that its flow changed or added. */
export interface BookChange extends Book {
  changed: BidRow[];
}

export function endBid(bid: BidRow, endReason: EndReason, note: string | null = null): BidRow {
  const status = ["not_won", "declined", "expired"].includes(endReason) ? "lost" : "cancelled";
  return { ...bid, status, endReason, note, queuedAt: null, rejectedAmount: null };
}

export function announceBids(tx: Tx, userIds: string[]): void {
  if (userIds.length === 0) return;
  announce(tx, userIds, "bids", "buyingPower", "wallet", "watchlist", "lots");
  announce(tx, STAFF, "bids", "wallet", "office");
}

function movesOf({ lot, bids, changed }: BookChange, now: Date): BidMove[] {
  const stored = new Map(bids.map((bid) => [bid.id, bid]));
  const merged = new Map([...stored, ...changed.map((bid) => [bid.id, bid] as const)]);
  return withStandings([...merged.values()], lot.currentBid)
    .filter((bid) => bid !== stored.get(bid.id))
    .map((bid) => ({ lot, before: stored.get(bid.id) ?? null, after: { ...bid, updatedAt: now } }));
}

function holdCauseOf({ before, after }: BidMove): HoldCause {
  if (after.status === "won" || after.status === "lost" || after.status === "cancelled") {
    return after.status;
  }
  if (!before) return "placed";
  if (!isOpen(before)) return "reopened";
  return after.maxAmount > before.maxAmount ? "raised" : "restored";
}

async function writeMoves(tx: Tx, moves: BidMove[]): Promise<void> {
  const rows = moves.map(({ after }) =>
    Object.fromEntries(COLUMNS.map(([field, name]) => [name, after[field as keyof BidRow]])),
  );
  const holds = moves
    .map((move) => ({
      userId: move.after.userId,
      lotId: move.lot.id,
      cause: holdCauseOf(move),
      amount: heldBy(move.after) - heldBy(move.before),
      at: move.after.updatedAt,
    }))
    .filter(({ amount }) => amount !== 0);
  await tx.connection.query(WRITE_MOVES, [JSON.stringify(rows), JSON.stringify(holds)]);
  await notify(tx, moves.flatMap(noticesFor));
}

/**
 * The only writer of bids. It works out who leads each lot, records what that does to buying power,
 * and tells the buyers.
 */
export async function saveBooks(tx: Tx, changes: BookChange[]): Promise<BidRow[]> {
  const now = tx.clock.now();
  const moves = changes.flatMap((change) => movesOf(change, now));
  if (moves.length > 0) await writeMoves(tx, moves);
  announceBids(
    tx,
    moves.map(({ after }) => after.userId),
  );
  return moves.map(({ after }) => after);
}

export function saveBook(tx: Tx, book: Book, changed: BidRow[]): Promise<BidRow[]> {
  return saveBooks(tx, [{ ...book, changed }]);
}

export async function saveBid(tx: Tx, book: Book, changed: BidRow): Promise<BidRow> {
  const saved = await saveBook(tx, book, [changed]);
  return found(saved.find(({ id }) => id === changed.id));
}
