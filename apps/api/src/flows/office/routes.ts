import { depositNumberOf } from "@car-auction/rules/banking";
import { and, desc, eq, like, type SQL, sql } from "drizzle-orm";
import { alias } from "drizzle-orm/pg-core";
import { writeCookie } from "../../features/account/credentials";
import { signedIn } from "../../features/account/guard";
import {
  findOrCreateUser,
  getUser,
  listStaff,
  toUser,
  updateUser,
} from "../../features/account/service";
import { users } from "../../features/account/tables";
import { logStaffAction } from "../../features/audit/service";
import { staffActions } from "../../features/audit/tables";
import { deposits } from "../../features/wallet/tables";
import { announce, STAFF } from "../../platform/changes";
import { readPage } from "../../platform/database/orm";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { closeAccount } from "./close-account";
import { listWaiting } from "./waiting";

const TEAM_LOCK = 2;
const buyers = alias(users, "buyers");

function matching(query: string): SQL | undefined {
  if (query === "") return undefined;
  const depositNumber = depositNumberOf(query);
  if (depositNumber) return eq(deposits.number, depositNumber);
  const isPhone = /^[\d\s+()-]+$/.test(query);
  const words = (isPhone ? query.replace(/\D/g, "") : query.toLowerCase()).split(/\s+/);
  return and(
    ...words.map((word) => like(users.searchText, `%${word.replace(/[\\%_]/g, "\\$&")}%`)),
  );
}

export const officeRoutes = {
  closeAccount: signedIn.office.closeAccount.handler(async ({ context }) => {
    await inTransaction(context.ctx, (tx) => closeAccount(tx, context.user));
    writeCookie(context, "", new Date(0));
    return { ok: true };
  }),
};

const staff = signedIn.staff.office;

export const officeStaffRoutes = {
  waiting: staff.waiting.handler(async ({ context }) => ({
    items: await listWaiting(context.ctx),
  })),

  buyers: staff.buyers.handler(async ({ context: { ctx }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select({ user: users, balance: deposits.balance })
        .from(users)
        .leftJoin(deposits, eq(deposits.userId, users.id))
        .where(matching(input.query))
        .orderBy(desc(users.createdAt), desc(users.id)),
      input.page,
    );
    return {
      items: items.map(({ user, balance }) => ({ ...toUser(user), balance: balance ?? 0 })),
      hasMore,
    };
  }),

  buyer: staff.buyer.handler(async ({ context, input }) =>
    toUser(await getUser(context.ctx, input.id)),
  ),

  team: staff.team.handler(async ({ context }) => ({
    items: (await listStaff(context.ctx)).map(toUser),
  })),

  setRoles: staff.setRoles.handler(({ context: { ctx, user }, input: { email, roles } }) =>
    inTransaction(ctx, async (tx) => {
      // Two admins removing each other at once must not leave none.
      await tx.db.execute(sql`select pg_advisory_xact_lock(${TEAM_LOCK})`);
      const { id } = await findOrCreateUser(tx, email, user.language);
      const changed = await updateUser(tx, id, { staffRoles: [...new Set(roles)] });
      if (!(await listStaff(tx)).some(({ staffRoles }) => staffRoles.includes("admin")))
        throw refusal("LAST_ADMIN");
      await logStaffAction(tx, {
        staffId: user.id,
        action: roles.length > 0 ? "staff.office.actions.rolesSet" : "staff.office.actions.removed",
        details: { email, roles: roles.join(", ") },
      });
      announce(tx, STAFF, "office");
      return toUser(changed);
    }),
  ),

  log: staff.log.handler(async ({ context: { ctx }, input }) => {
    const { items, hasMore } = await readPage(
      ctx.db
        .select({ entry: staffActions, staffEmail: users.email, buyerEmail: buyers.email })
        .from(staffActions)
        .innerJoin(users, eq(users.id, staffActions.staffId))
        .leftJoin(buyers, eq(buyers.id, staffActions.buyerId))
        .where(input.buyerId ? eq(staffActions.buyerId, input.buyerId) : undefined)
        .orderBy(desc(staffActions.id)),
      input.page,
    );
    return {
      items: items.map(({ entry, ...emails }) => ({
        ...entry,
        ...emails,
        at: entry.at.toISOString(),
      })),
      hasMore,
    };
  }),
};
