import { signedIn } from "../../features/account/guard";
import {
  forgetSearch,
  listSavedSearches,
  saveSearch,
  setAlerts,
  toSavedSearch,
} from "../../features/saved-searches/service";
import { lotCounter } from "../../features/search/service";
import { inTransaction } from "../../platform/database/transaction";
import { matchCounter } from "./matches";

export const savedSearchRoutes = {
  saved: signedIn.search.saved.handler(async ({ context: { ctx, user } }) => {
    const countMatches = matchCounter(ctx, await lotCounter(ctx));
    const items = [];
    for (const saved of await listSavedSearches(ctx, user.id)) {
      items.push({ ...toSavedSearch(saved), total: await countMatches(saved) });
    }
    return { items };
  }),

  save: signedIn.search.save.handler(async ({ context: { ctx, user }, input }) =>
    toSavedSearch(await inTransaction(ctx, (tx) => saveSearch(tx, user.id, input))),
  ),

  setAlerts: signedIn.search.setAlerts.handler(async ({ context: { ctx, user }, input }) =>
    toSavedSearch(await inTransaction(ctx, (tx) => setAlerts(tx, user.id, input.id, input.alerts))),
  ),

  forget: signedIn.search.forget.handler(async ({ context: { ctx, user }, input }) => {
    await inTransaction(ctx, (tx) => forgetSearch(tx, user.id, input.id));
    return { ok: true as const };
  }),
};
