import type { ListedBid } from "@car-auction/contract/bids";
import { and, inArray, isNull } from "drizzle-orm";
import { signedIn } from "../../features/account/guard";
import {
  type BidWithLot,
  countBids,
  latestBidOn,
  listBids,
  toBid,
} from "../../features/bids/service";
import { cars } from "../../features/cars/tables";
import type { Context } from "../../platform/context";
import { answerCounterOffer } from "./counter-offers";
import { placeBid } from "./place-bid";

async function withCars(ctx: Context, rows: BidWithLot[]): Promise<ListedBid[]> {
  const wonIds = rows.filter(({ bid }) => bid.status === "won").map(({ bid }) => bid.id);
  const won =
    wonIds.length === 0
      ? []
      : await ctx.db
          .select({ id: cars.id, bidId: cars.bidId })
          .from(cars)
          .where(and(inArray(cars.bidId, wonIds), isNull(cars.cancelledAt)));
  return rows.map((row) => ({
    ...toBid(row),
    carId: won.find(({ bidId }) => bidId === row.bid.id)?.id ?? null,
  }));
}

export const bidRoutes = {
  list: signedIn.bids.list.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await listBids(ctx, { ...input, userId: user.id });
    return { items: await withCars(ctx, items), hasMore };
  }),

  counts: signedIn.bids.counts.handler(({ context: { ctx, user } }) => countBids(ctx, user.id)),

  forLot: signedIn.bids.forLot.handler(async ({ context: { ctx, user }, input }) => {
    const [bid = null] = await withCars(ctx, await latestBidOn(ctx, user.id, input.lotId));
    return { bid };
  }),

  place: signedIn.bids.place.handler(async ({ context: { ctx, user }, input }) =>
    toBid(await placeBid(ctx, { ...input, userId: user.id })),
  ),

  answer: signedIn.bids.answer.handler(async ({ context: { ctx, user }, input }) =>
    toBid(await answerCounterOffer(ctx, user.id, input)),
  ),
};
