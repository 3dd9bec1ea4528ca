import { lotName } from "@car-auction/rules/lot";
import { and, eq, sql } from "drizzle-orm";
import { signedIn } from "../../features/account/guard";
import { bidIsOpen, bids } from "../../features/bids/tables";
import { lots } from "../../features/lots/tables";
import { readPage } from "../../platform/database/orm";
import { readHistory } from "./history";
import { readBuyingPower } from "./service";

export const buyingPowerRoutes = {
  get: signedIn.buyingPower.get.handler(({ context: { ctx, user } }) =>
    readBuyingPower(ctx, user.id),
  ),

  holds: signedIn.buyingPower.holds.handler(async ({ context: { ctx, user }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select({ bid: bids, lot: lots })
        .from(bids)
        .innerJoin(lots, eq(lots.id, bids.lotId))
        .where(and(eq(bids.userId, user.id), bidIsOpen))
        .orderBy(sql`coalesce(${bids.counterDeadline}, ${lots.saleAt})`, bids.id),
      input.page,
    );
    return {
      hasMore,
      items: items.map(({ bid, lot }) => ({
        id: bid.id,
        lotId: lot.id,
        lotName: lotName(lot),
        status: bid.status,
        amount: bid.maxAmount,
        until: (bid.counterDeadline ?? lot.saleAt)?.toISOString() ?? null,
      })),
    };
  }),

  history: signedIn.buyingPower.history.handler(({ context: { ctx, user }, input }) =>
    readHistory(ctx, user.id, input.page),
  ),
};
