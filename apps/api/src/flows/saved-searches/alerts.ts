import { searchLink } from "@car-auction/rules/search";
import type { Source } from "@car-auction/rules/vocabulary";
import { onImportFinished } from "../../features/imports/service";
import { type Notice, notify } from "../../features/notifications/service";
import { searchesWithAlerts } from "../../features/saved-searches/service";
import type { SavedSearchRow } from "../../features/saved-searches/tables";
import { newLotCounter } from "../../features/search/service";
import type { Context } from "../../platform/context";
import { inTransaction } from "../../platform/database/transaction";
import { enqueue, type Job } from "../../platform/jobs";
import { matchCounter } from "./matches";

function noticeOf(saved: SavedSearchRow, count: number, importId: string): Notice {
  return {
    userId: saved.userId,
    type: "savedSearch",
    notice: "newMatches",
    params: { name: saved.name, count },
    link: searchLink({ ...saved.search, sort: "-listedAt" }),
    onceKey: `search:${saved.id}:${importId}`,
  };
}

export const alertNewMatches: Job<{ importId: string; source: Source; since: string }> = {
  name: "alert-new-matches",
  async run(ctx, { importId, source, since }) {
    const countNew = matchCounter(ctx, await newLotCounter(ctx, source, new Date(since)));
    for await (const batch of searchesWithAlerts(ctx)) {
      const notices: Notice[] = [];
      for (const saved of batch) {
        const count = await countNew(saved);
        if (count > 0) notices.push(noticeOf(saved, count, importId));
      }
      if (notices.length > 0) await inTransaction(ctx, (tx) => notify(tx, notices));
    }
  },
};

export function alertAfterImports(ctx: Context): void {
  onImportFinished(ctx, async (tx, { id, source, startedAt, added, updated }) => {
    if (added + updated === 0) return;
    await enqueue(tx, alertNewMatches, { importId: id, source, since: startedAt.toISOString() });
  });
}
