import { pageRequestSchema } from "@car-auction/contract/search";
import type { Hono } from "hono";
import type { Context } from "../../platform/context";
import { authorize } from "../account/guard";
import { indexOf } from "./live-index";
import { searchLots } from "./results";

/**
 * A short cut for the busiest route, where checking and copying the answer on its way out costs
 * more than the search. Invalid input and `make[0]=` lists go on to the contract's own handler.
 */
export function serveSearch(app: Hono, ctx: Context): void {
  app.get("/lots", async (c, next) => {
    const params = Object.entries(c.req.queries());
    const request = pageRequestSchema.safeParse(
      Object.fromEntries(
        params.map(([name, values]) => [name, values.length > 1 ? values : values[0]]),
      ),
    );
    if (!request.success || params.some(([name]) => name.includes("["))) return next();

    await authorize(ctx, c.req.raw.headers, { staff: false });
    const results = searchLots(await indexOf(ctx), request.data, ctx.clock.now().getTime());
    return c.json(results, 200, { "cache-control": "no-store" });
  });
}
