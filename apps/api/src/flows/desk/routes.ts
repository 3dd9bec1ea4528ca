import type { BareBid } from "@car-auction/contract/bids";
import type { Lot } from "@car-auction/contract/lot";
import { lotName } from "@car-auction/rules/lot";
import { signedIn } from "../../features/account/guard";
import type { UserRow } from "../../features/account/tables";
import { logStaffAction, type StaffAction } from "../../features/audit/service";
import {
  type BidWithLot,
  countDeskWaiting,
  readDesk,
  toBareBid,
} from "../../features/bids/service";
import { toLot } from "../../features/lots/service";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { recordPrice, setSaleDate, withdrawLot } from "./lot-edits";
import { cancelBid, markPlaced, markRelayed, rejectBid } from "./placement";
import { type DeskOutcome, recordResult, reverseResult } from "./results";

interface Caller {
  ctx: Context;
  user: UserRow;
}
type Entry = Pick<StaffAction, "action" | "details">;

function logged<Outcome extends DeskOutcome>(
  { ctx, user }: Caller,
  { action, details }: Entry,
  work: (tx: Tx) => Promise<Outcome>,
): Promise<Outcome> {
  return inTransaction(ctx, async (tx) => {
    const outcome = await work(tx);
    const { lot, buyerId } = outcome;
    await logStaffAction(tx, {
      staffId: user.id,
      action,
      subjectId: lot.id,
      buyerId,
      details: { ...details, car: lotName(lot), lotId: lot.id },
    });
    return outcome;
  });
}

async function onLot(
  caller: Caller,
  entry: Entry,
  work: (tx: Tx) => Promise<DeskOutcome>,
): Promise<Lot> {
  return toLot((await logged(caller, entry, work)).lot);
}

async function onBid(
  caller: Caller,
  entry: Entry,
  work: (tx: Tx) => Promise<BidWithLot>,
): Promise<BareBid> {
  const { bid } = await logged(caller, entry, async (tx) => {
    const changed = await work(tx);
    return { ...changed, buyerId: changed.bid.userId };
  });
  return toBareBid(bid);
}

const desk = signedIn.staff.bids;

export const deskRoutes = {
  desk: desk.desk.handler(({ context, input }) => readDesk(context.ctx, input)),

  deskCounts: desk.deskCounts.handler(async ({ context }) => {
    const { toPlace, toRecord, toRelay } = await countDeskWaiting(context.ctx);
    return { toPlace: toPlace.count, toRecord: toRecord.count, toRelay: toRelay.count };
  }),

  markPlaced: desk.markPlaced.handler(({ context, input }) =>
    onBid(context, { action: "staff.bids.actions.placed", details: input }, (tx) =>
      markPlaced(tx, input.id, input.maxAmount),
    ),
  ),

  reject: desk.reject.handler(({ context, input }) =>
    onBid(context, { action: "staff.bids.actions.rejected", details: input }, (tx) =>
      rejectBid(tx, input),
    ),
  ),

  cancel: desk.cancel.handler(({ context, input }) =>
    onBid(context, { action: "staff.bids.actions.cancelled", details: input }, (tx) =>
      cancelBid(tx, input.id, input.reason),
    ),
  ),

  markRelayed: desk.markRelayed.handler(({ context, input }) =>
    onBid(context, { action: "staff.bids.actions.relayed", details: input }, (tx) =>
      markRelayed(tx, input.id),
    ),
  ),

  setSaleDate: desk.setSaleDate.handler(({ context, input }) =>
    onLot(context, { action: "staff.bids.actions.saleDate", details: input }, async (tx) => ({
      lot: await setSaleDate(tx, input.id, new Date(input.saleAt)),
    })),
  ),

  recordPrice: desk.recordPrice.handler(({ context, input }) =>
    onLot(context, { action: "staff.bids.actions.price", details: input }, async (tx) => ({
      lot: await recordPrice(tx, input.id, input.currentBid),
    })),
  ),

  withdraw: desk.withdraw.handler(({ context, input }) =>
    onLot(context, { action: "staff.bids.actions.withdrawn" }, async (tx) => ({
      lot: await withdrawLot(tx, input.id),
    })),
  ),

  recordResult: desk.recordResult.handler(({ context, input }) =>
    onLot(context, { action: `staff.bids.actions.${input.outcome}`, details: input }, (tx) =>
      recordResult(tx, input.id, {
        ...input,
        deadline: input.deadline ? new Date(input.deadline) : undefined,
      }),
    ),
  ),

  reverseResult: desk.reverseResult.handler(({ context, input }) =>
    onLot(context, { action: `staff.bids.actions.${input.kind}`, details: input }, (tx) =>
      reverseResult(tx, input.id, input),
    ),
  ),
};
