import { parse, serialize } from "hono/utils/cookie";
import type { RequestContext } from "../../platform/rpc";

const COOKIE_BY_CLIENT = new Map([
  ["website", "buyer_session"],
  ["back-office", "staff_session"],
]);

/** A cookie counts only with our `X-Client` header, which another site's form cannot send. */
function cookieNameFor(headers: Headers): string | undefined {
  return COOKIE_BY_CLIENT.get(headers.get("x-client") ?? "");
}

export function isBackOffice(headers: Headers): boolean {
  return headers.get("x-client") === "back-office";
}

export function readToken(headers: Headers, forStaffRoute: boolean): string | undefined {
  const bearer = /^Bearer +(\S+)$/i.exec(headers.get("authorization") ?? "")?.[1];
  if (bearer) return bearer;
  const name = cookieNameFor(headers);
  if (!name || (forStaffRoute && !isBackOffice(headers))) return undefined;
  return parse(headers.get("cookie") ?? "", name)[name];
}

/** Sets the browser's session cookie; an expiry in the past clears it. */
export function writeCookie(
  { ctx, headers, replyHeaders }: RequestContext,
  token: string,
  expiresAt: Date,
): void {
  const name = cookieNameFor(headers);
  if (!name) return;
  const cookie = serialize(name, token, {
    path: "/api",
    httpOnly: true,
    sameSite: "Strict",
    secure: ctx.config.PUBLIC_URL?.startsWith("https:"),
    maxAge: Math.max(0, (expiresAt.getTime() - ctx.clock.now().getTime()) / 1000),
  });
  replyHeaders.append("set-cookie", cookie);
}
