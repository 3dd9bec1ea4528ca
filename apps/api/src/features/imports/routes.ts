import { PAGE_SIZE } from "@car-auction/rules/limits";
import { SOURCES } from "@car-auction/rules/vocabulary";
import { and, desc, eq } from "drizzle-orm";
import { readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { logStaffAction } from "../audit/service";
import { feedUrl } from "./feeds";
import { explainSkipped, getImport, toLotImport } from "./history";
import { decideHeldImport } from "./intake";
import { publishWaiting } from "./publisher";
import { readSkipped } from "./storage";
import { lotImports } from "./tables";

const { imports } = signedIn.staff;

export const importStaffRoutes = {
  // `serveLotUpload` answers this path first.
  upload: imports.upload.handler(() => {
    throw refusal("NOT_FOUND");
  }),

  list: imports.list.handler(async ({ context: { ctx }, input: { page, status, origin } }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select()
        .from(lotImports)
        .where(
          and(status && eq(lotImports.status, status), origin && eq(lotImports.origin, origin)),
        )
        .orderBy(desc(lotImports.createdAt)),
      page,
    );
    return { items: items.map(toLotImport), hasMore };
  }),

  get: imports.get.handler(async ({ context, input }) =>
    toLotImport(await getImport(context.ctx, input.id)),
  ),

  skipped: imports.skipped.handler(
    async ({ context: { ctx, user }, input: { id, code, page } }) => {
      await getImport(ctx, id);
      const rows = (await readSkipped(ctx, id)).filter((row) => !code || row.code === code);
      const end = page * PAGE_SIZE;
      return {
        items: explainSkipped(rows.slice(end - PAGE_SIZE, end), user.language),
        hasMore: rows.length > end,
      };
    },
  ),

  decide: imports.decide.handler(({ context: { ctx, user }, input: { id, decision } }) =>
    inTransaction(ctx, async (tx) => {
      await getImport(tx, id);
      const row = await decideHeldImport(tx, id, decision);
      await logStaffAction(tx, {
        staffId: user.id,
        action: `staff.imports.actions.${decision}`,
        subjectId: id,
        details: { lotCount: row.lotCount },
      });
      tx.afterCommit(() => void publishWaiting(tx));
      return toLotImport(row);
    }),
  ),

  feeds: imports.feeds.handler(({ context: { ctx } }) => ({
    sources: SOURCES.filter((source) => feedUrl(ctx, source)),
    everyMinutes: ctx.config.LOT_FEED_MINUTES,
  })),
};
