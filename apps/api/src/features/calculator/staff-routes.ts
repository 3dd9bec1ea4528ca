import { RATE_SHEET_BYTES } from "@car-auction/contract/calculator-staff";
import { desc, eq } from "drizzle-orm";
import { readPage } from "../../platform/database/orm";
import { refusal } from "../../platform/errors";
import { signedIn } from "../account/guard";
import { users } from "../account/tables";
import { publishRates } from "./publish";
import { readSheet } from "./read-sheet";
import { currentRates, getRateVersion } from "./service";
import { rateVersions } from "./tables";
import { writeSheet } from "./write-sheet";

const staff = signedIn.staff.calculator;

export const rateRoutes = {
  versions: staff.versions.handler(async ({ context: { ctx }, input }) => {
    const { id, publishedAt, note, isSample } = rateVersions;
    const { items, hasMore } = await readPage(
      ctx.db
        .select({ id, publishedAt, note, isSample, name: users.name, email: users.email })
        .from(rateVersions)
        .leftJoin(users, eq(users.id, rateVersions.publishedBy))
        .orderBy(desc(id)),
      input.page,
    );
    return {
      items: items.map(({ name, email, ...row }) => ({
        ...row,
        publishedBy: name || email,
        publishedAt: row.publishedAt.toISOString(),
      })),
      hasMore,
    };
  }),

  version: staff.version.handler(({ context: { ctx }, input }) => getRateVersion(ctx, input.id)),

  exportSheet: staff.exportSheet.handler(async ({ context: { ctx }, input }) =>
    writeSheet(await getRateVersion(ctx, input.id), input.table, input.format),
  ),

  readSheet: staff.readSheet.handler(async ({ context: { ctx }, input }) => {
    if (input.file.size > RATE_SHEET_BYTES) {
      throw refusal("BODY_TOO_LARGE", { limitKb: RATE_SHEET_BYTES / 1024 });
    }
    return readSheet(input, await currentRates(ctx));
  }),

  publish: staff.publish.handler(({ context: { ctx, user }, input }) =>
    publishRates(ctx, user.id, input),
  ),
};
