import type { StaffRole } from "@car-auction/contract/base";
import type { Context } from "../../platform/context";
import { refusal } from "../../platform/errors";
import { oncePerKey } from "../../platform/idempotency";
import { api } from "../../platform/rpc";
import { readToken } from "./credentials";
import { findSession, type Session } from "./sessions";

export { isBackOffice } from "./credentials";
export { accountChanged } from "./sessions";

export interface Access {
  staff: boolean;
  role?: StaffRole;
}

/** The caller's session, if it may use a route. Plain HTTP routes call this themselves. */
export async function authorize(
  ctx: Context,
  headers: Headers,
  { staff, role }: Access,
): Promise<Session> {
  const token = readToken(headers, staff);
  const session = token ? await findSession(ctx, token) : null;
  if (!session) throw refusal("UNAUTHORIZED");
  const { staffRoles } = session.user;
  if (staff && staffRoles.length === 0) throw refusal("NOT_STAFF");
  if (role && !staffRoles.includes(role)) throw refusal("ROLE_REQUIRED", { role });
  return session;
}

/**
 * Implements every route that is not public. It enforces the contract's access rules, and runs a
 * write that carries `Idempotency-Key` once, with `ctx` as that transaction.
 */
export const signedIn = api.use(async ({ context, procedure, path, next }, input, output) => {
  const { meta, route } = procedure["~orpc"];
  const session = await authorize(context.ctx, context.headers, {
    staff: path[0] === "staff",
    role: meta.role,
  });
  const proceed = (ctx: Context) => next({ context: { ctx, session, user: session.user } });

  const key = context.headers.get("idempotency-key");
  if (!key || route.method === "GET" || meta.unwrapped) return proceed(context.ctx);

  const call = { userId: session.user.id, key, request: [path, input] };
  const answer = await oncePerKey(context.ctx, call, async (tx) => (await proceed(tx)).output);
  return output(answer) as ReturnType<typeof proceed>;
});
