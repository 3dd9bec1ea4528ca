import type { User } from "@car-auction/contract/account";
import { inTransaction } from "../../platform/database/transaction";
import { refusal } from "../../platform/errors";
import { api, type RequestContext } from "../../platform/rpc";
import { isBackOffice, readToken, writeCookie } from "./credentials";
import { redeemCode, sendCode } from "./email-codes";
import { signedIn } from "./guard";
import { beginProviderSignIn, finishProviderSignIn, providerOf } from "./provider-sign-in";
import { findOrCreateUser, toUser, updateUser } from "./service";
import { endSession, openSession, renewSession } from "./sessions";
import type { UserRow } from "./tables";

async function admit(
  request: RequestContext,
  user: UserRow,
): Promise<{ token: string; user: User }> {
  if (isBackOffice(request.headers) && user.staffRoles.length === 0) throw refusal("NOT_STAFF");
  const { token, expiresAt } = await openSession(request.ctx, user);
  writeCookie(request, token, expiresAt);
  return { token, user: toUser(user) };
}

export const accountRoutes = {
  requestCode: api.account.requestCode.handler(async ({ context, input }) => {
    await sendCode(context.ctx, input.email, input.language ?? "en", context.clientAddress);
    return { ok: true };
  }),

  verifyCode: api.account.verifyCode.handler(async ({ context, input }) => {
    await redeemCode(context.ctx, input.email, input.code);
    return admit(context, await findOrCreateUser(context.ctx, input.email, input.language ?? "en"));
  }),

  providers: api.account.providers.handler(({ context }) => ({
    available: providerOf(context.ctx) !== null,
  })),

  beginProvider: api.account.beginProvider.handler(({ context, input }) =>
    beginProviderSignIn(context, input.returnTo, input.language),
  ),

  provider: api.account.provider.handler(async ({ context, input }) =>
    admit(
      context,
      await finishProviderSignIn(context.ctx, input.answer, input.codeVerifier, input.language),
    ),
  ),

  signOut: signedIn.account.signOut.handler(async ({ context }) => {
    await inTransaction(context.ctx, (tx) => endSession(tx, context.session));
    writeCookie(context, "", new Date(0));
    return { ok: true };
  }),

  me: signedIn.account.me.handler(async ({ context }) => {
    const expiresAt = await renewSession(context.ctx, context.session);
    const token = readToken(context.headers, false);
    if (expiresAt && token) writeCookie(context, token, expiresAt);
    return toUser(context.user);
  }),

  update: signedIn.account.update.handler(({ context: { ctx, user }, input }) =>
    inTransaction(ctx, async (tx) => toUser(await updateUser(tx, user.id, input))),
  ),
};
