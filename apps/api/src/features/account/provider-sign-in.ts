import { randomBytes } from "node:crypto";
import { emailSchema } from "@car-auction/contract/account";
import { after, HOUR, MINUTE } from "@car-auction/rules/time";
import type { Language } from "@car-auction/rules/vocabulary";
import { and, eq, gt } from "drizzle-orm";
import type { Hono } from "hono";
import { calculatePKCECodeChallenge } from "openid-client";
import { demoProvider, serveDemoProvider } from "../../outside/sign-in-provider/demo";
import { openIdProvider } from "../../outside/sign-in-provider/openid";
import type { Identity, SignInProvider } from "../../outside/sign-in-provider/provider";
import { spendAllowance } from "../../platform/allowances";
import { type Context, perServer } from "../../platform/context";
import { found, refusal } from "../../platform/errors";
import type { RequestContext } from "../../platform/rpc";
import { findOrCreateUser, getUser } from "./service";
import { identities, providerAttempts, type UserRow } from "./tables";

const RETURN_PATH = "/api/auth/provider/return";
const randomText = (): string => randomBytes(32).toString("base64url");

export const providerOf = perServer(({ config }): SignInProvider | null => {
  const { OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET, mode } = config;
  if (OIDC_ISSUER && OIDC_CLIENT_ID)
    return openIdProvider(new URL(OIDC_ISSUER), OIDC_CLIENT_ID, OIDC_CLIENT_SECRET);
  return mode === "demo" ? demoProvider : null;
});

/** Only our own website and app get the provider's answer; in the demo, Expo Go too. */
function isOurs(ctx: Context, returnTo: string): boolean {
  return (
    returnTo === "/" ||
    returnTo === "car-auction://" ||
    (ctx.config.mode === "demo" && returnTo.startsWith("exp://"))
  );
}

/** The verifier goes to the app and is not kept here, so only that app can finish the attempt. */
export async function beginProviderSignIn(
  { ctx, headers, clientAddress }: RequestContext,
  returnTo: string,
  language: Language,
): Promise<{ url: string; codeVerifier: string }> {
  const provider = found(providerOf(ctx));
  if (!isOurs(ctx, returnTo)) throw refusal("INVALID_INPUT");
  if (
    await spendAllowance(ctx, {
      key: `provider-from ${clientAddress}`,
      limit: 600,
      windowMillis: HOUR,
    })
  ) {
    throw refusal("TOO_MANY_REQUESTS");
  }

  const codeVerifier = randomText();
  const attempt = {
    state: randomText(),
    nonce: randomText(),
    codeChallenge: await calculatePKCECodeChallenge(codeVerifier),
    redirectUri: new URL(RETURN_PATH, ctx.config.PUBLIC_URL ?? `http://${headers.get("host")}`)
      .href,
  };
  const url = await provider.authorizationUrl(attempt).catch((err) => {
    ctx.log.error({ err }, "the sign-in provider cannot be reached");
    throw refusal("UNAVAILABLE");
  });
  await ctx.db
    .insert(providerAttempts)
    .values({ ...attempt, returnTo, expiresAt: after(ctx.clock.now(), 15 * MINUTE) });
  return { url: `${url}&ui_locales=${language}`, codeVerifier };
}

async function userFor(
  ctx: Context,
  { subject, verifiedEmail }: Identity,
  language: Language,
): Promise<UserRow> {
  const [known] = await ctx.db.select().from(identities).where(eq(identities.subject, subject));
  if (known) return getUser(ctx, known.userId);

  const email = emailSchema.safeParse(verifiedEmail).data;
  if (!email) throw refusal("PROVIDER_EMAIL_UNVERIFIED");
  const user = await findOrCreateUser(ctx, email, language);
  await ctx.db.insert(identities).values({ subject, userId: user.id }).onConflictDoNothing();
  return user;
}

export async function finishProviderSignIn(
  ctx: Context,
  answer: string,
  codeVerifier: string,
  language: Language,
): Promise<UserRow> {
  const provider = found(providerOf(ctx));
  // Deleting the attempt is what makes a replayed answer worthless.
  const [attempt] = await ctx.db
    .delete(providerAttempts)
    .where(
      and(
        eq(providerAttempts.state, new URLSearchParams(answer).get("state") ?? ""),
        eq(providerAttempts.codeChallenge, await calculatePKCECodeChallenge(codeVerifier)),
        gt(providerAttempts.expiresAt, ctx.clock.now()),
      ),
    )
    .returning();
  if (!attempt) throw refusal("PROVIDER_REFUSED");

  const returnUrl = new URL(`${attempt.redirectUri}?${answer}`);
  const identity = await provider.identify({ ...attempt, returnUrl, codeVerifier }).catch((err) => {
    ctx.log.warn({ err }, "the sign-in provider's answer was refused");
    throw refusal("PROVIDER_REFUSED");
  });
  return userFor(ctx, identity, language);
}

/** Providers return to one registered address, which passes the answer on to whoever asked. */
export function serveProviderReturn(app: Hono, ctx: Context): void {
  app.get("/auth/provider/return", async (c) => {
    const [attempt] = await ctx.db
      .select()
      .from(providerAttempts)
      .where(eq(providerAttempts.state, c.req.query("state") ?? ""));
    const answer = new URL(c.req.url).search.slice(1);
    return c.redirect(`${attempt?.returnTo ?? "/"}?${new URLSearchParams({ answer })}`);
  });
  if (providerOf(ctx) === demoProvider) serveDemoProvider(app);
}
