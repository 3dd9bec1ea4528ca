import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:http";
import Provider from "oidc-provider";

/** A real OpenID Connect issuer on loopback. Whoever `person` is at the time is signed in at once. */
export async function startIssuer(redirectUri: string) {
  const http = createServer();
  await once(http.listen(0, "127.0.0.1"), "listening");
  const url = `http://127.0.0.1:${http.address().port}`;
  const person = { sub: "", email: "", email_verified: true };

  const provider = new Provider(url, {
    clients: [{ client_id: "cars", client_secret: "secret", redirect_uris: [redirectUri] }],
    claims: { email: ["email", "email_verified"] },
    cookies: { keys: ["test"] },
    jwks: {
      keys: [
        generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey.export({ format: "jwk" }),
      ],
    },
    features: { devInteractions: { enabled: false } },
    pkce: { required: () => true },
    ttl: { AccessToken: 60, Grant: 60, IdToken: 60, Interaction: 60, Session: 60 },
    findAccount: (_, accountId) => ({ accountId, claims: () => ({ ...person }) }),
  });
  const handle = provider.callback();
  http.on("request", async (request, reply) => {
    if (!request.url.startsWith("/interaction/")) return handle(request, reply);
    const grant = new provider.Grant({ accountId: person.sub, clientId: "cars" });
    grant.addOIDCScope("openid email");
    await provider.interactionFinished(request, reply, {
      login: { accountId: person.sub },
      consent: { grantId: await grant.save() },
    });
  });

  return {
    env: { OIDC_ISSUER: url, OIDC_CLIENT_ID: "cars", OIDC_CLIENT_SECRET: "secret" },
    /** Follows the issuer's redirects as a browser would, and returns its answer's query string. */
    async authorize(authorizationUrl: string, who: Partial<typeof person>) {
      Object.assign(person, { email_verified: true }, who);
      const cookies = [];
      let next = new URL(authorizationUrl);
      while (next.origin === url) {
        const reply = await fetch(next, {
          redirect: "manual",
          headers: { cookie: cookies.join("; ") },
        });
        cookies.unshift(...reply.headers.getSetCookie().map((cookie) => cookie.split(";")[0]));
        if (!reply.headers.has("location")) throw new Error(await reply.text());
        next = new URL(reply.headers.get("location"), url);
      }
      return next.search.slice(1);
    },
    stop: () => http.close().closeAllConnections(),
  };
}
