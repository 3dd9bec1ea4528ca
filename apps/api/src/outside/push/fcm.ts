import { readFileSync } from "node:fs";
import { MINUTE, SECOND } from "@car-auction/rules/time";
import { importPKCS8, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import { z } from "zod";
import type { Context } from "../../platform/context";
import type { PushService } from "./push-service";

const serviceAccountSchema = z.object({
  project_id: z.string(),
  client_email: z.string(),
  private_key: z.string(),
  token_uri: z.url(),
});
type ServiceAccount = z.infer<typeof serviceAccountSchema>;

const errorReplySchema = z.object({
  error: z.object({
    details: z
      .array(
        z.object({
          errorCode: z.string().optional(),
          fieldViolations: z.array(z.object({ field: z.string() })).optional(),
        }),
      )
      .default([]),
  }),
});

async function fetchAccessToken(account: ServiceAccount): Promise<string> {
  const assertion = await new SignJWT({
    scope: "https://www.googleapis.com/auth/firebase.messaging",
  })
    .setProtectedHeader({ alg: "RS256", typ: "JWT" })
    .setIssuer(account.client_email)
    .setAudience(account.token_uri)
    .setIssuedAt()
    .setExpirationTime("1h")
    .sign(await importPKCS8(account.private_key, "RS256"));
  const reply = await fetch(account.token_uri, {
    method: "POST",
    body: new URLSearchParams({
      grant_type: "urn:ietf:params:oauth:grant-type:jwt-bearer",
      assertion,
    }),
    signal: AbortSignal.timeout(10 * SECOND),
  });
  if (!reply.ok) throw new Error(`Google's token endpoint answered ${reply.status}`);
  return z.object({ access_token: z.string() }).parse(await reply.json()).access_token;
}

/** Firebase Cloud Messaging's HTTP v1 API, with a service account. Null without one. */
export function createFcm({ config }: Context): PushService | null {
  if (!config.FCM_KEY_FILE) return null;
  const account = serviceAccountSchema.parse(JSON.parse(readFileSync(config.FCM_KEY_FILE, "utf8")));
  const accessTokens = new LRUCache<"current", string>({
    max: 1,
    ttl: 45 * MINUTE,
    fetchMethod: () => fetchAccessToken(account),
  });

  return async (token, { id, title, body, data }) => {
    // A data message in the shape that expo-notifications presents, so that a tap carries the data.
    const payload = {
      title,
      message: body,
      body: JSON.stringify(data),
      channelId: "default",
      tag: id,
    };
    const reply = await fetch(
      new URL(`/v1/projects/${account.project_id}/messages:send`, config.FCM_URL),
      {
        method: "POST",
        headers: {
          authorization: `Bearer ${await accessTokens.fetch("current")}`,
          "content-type": "application/json",
        },
        body: JSON.stringify({ message: { token, data: payload, android: { priority: "high" } } }),
        signal: AbortSignal.timeout(10 * SECOND),
      },
    );
    const answer: unknown = await reply.json().catch(() => null);
    if (reply.ok) return "sent";

    const details = errorReplySchema.safeParse(answer).data?.error.details ?? [];
    const isDead = details.some(
      ({ errorCode, fieldViolations }) =>
        errorCode === "UNREGISTERED" ||
        errorCode === "SENDER_ID_MISMATCH" ||
        fieldViolations?.some(({ field }) => field === "message.token"),
    );
    if (isDead) return "dead-token";
    if (reply.status === 400) return "refused";
    if (reply.status === 401) accessTokens.clear();
    throw new Error(`FCM answered ${reply.status}`);
  };
}
