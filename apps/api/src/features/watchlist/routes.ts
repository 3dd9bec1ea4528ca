import type { Watchlist } from "@car-auction/contract/watchlist";
import type { Hono } from "hono";
import type { Context, Tx } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { authorize, signedIn } from "../account/guard";
import { getLot } from "../lots/service";
import { listWatched } from "./list";
import { moveStar, starLot, unstarLots } from "./service";
import { changeSettings, readSettings } from "./settings";
import { readStanding } from "./standing";

async function changeThenList(
  { ctx, user }: { ctx: Context; user: { id: string } },
  change: (tx: Tx, userId: string) => Promise<void>,
): Promise<Watchlist> {
  await inTransaction(ctx, (tx) => change(tx, user.id));
  return listWatched(ctx, user.id);
}

const routes = signedIn.watchlist;

export const watchlistRoutes = {
  list: routes.list.handler(({ context: { ctx, user } }) => listWatched(ctx, user.id)),

  standing: routes.standing.handler(({ context: { ctx, user } }) => readStanding(ctx, user.id)),

  star: routes.star.handler(({ context, input: { lotId, ...details } }) =>
    changeThenList(context, (tx, userId) => starLot(tx, userId, lotId, details)),
  ),

  unstar: routes.unstar.handler(({ context, input }) =>
    changeThenList(context, async (tx, userId) => {
      const lot = await getLot(tx, input.lotId);
      await unstarLots(tx, userId, [lot.id]);
    }),
  ),

  unstarMany: routes.unstarMany.handler(({ context, input }) =>
    changeThenList(context, (tx, userId) => unstarLots(tx, userId, input.lotIds)),
  ),

  move: routes.move.handler(({ context, input }) =>
    changeThenList(context, (tx, userId) => moveStar(tx, userId, input.lotId, input.toLotId)),
  ),

  settings: routes.settings.handler(({ context: { ctx, user } }) => readSettings(ctx, user.id)),

  changeSettings: routes.changeSettings.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, (tx) => changeSettings(tx, user.id, input)),
  ),
};

/**
 * Answers the contract's `list` ahead of oRPC, whose validation and serializer take longer on
 * 1,000 lots than reading them does.
 */
export function serveWatchlist(app: Hono, ctx: Context): void {
  app.get("/watchlist", async (c) => {
    const { user } = await authorize(ctx, c.req.raw.headers, { staff: false });
    return c.json(await listWatched(ctx, user.id), 200, { "cache-control": "no-store" });
  });
}
