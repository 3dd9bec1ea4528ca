import { once } from "node:events";
import { readFileSync } from "node:fs";
import { type ClientHttp2Session, connect } from "node:http2";
import { text } from "node:stream/consumers";
import { MINUTE, SECOND } from "@car-auction/rules/time";
import { importPKCS8, SignJWT } from "jose";
import { LRUCache } from "lru-cache";
import type { Context } from "../../platform/context";
import type { PushService } from "./push-service";

const DEAD_TOKEN = ["BadDeviceToken", "DeviceTokenNotForTopic", "ExpiredToken", "Unregistered"];

/** Apple's provider API over HTTP/2, with token authentication. Null without keys. */
export function createApns({ config, log, server }: Context): PushService | null {
  const { APNS_KEY_FILE, APNS_KEY_ID, APNS_TEAM_ID, APNS_TOPIC, APNS_URL } = config;
  if (!APNS_KEY_FILE || !APNS_KEY_ID || !APNS_TEAM_ID || !APNS_TOPIC) return null;
  const pem = readFileSync(APNS_KEY_FILE, "utf8");

  // Apple refuses a token older than an hour, and a new one more often than every 20 minutes.
  const providerTokens = new LRUCache<"current", string>({
    max: 1,
    ttl: 40 * MINUTE,
    fetchMethod: async () =>
      new SignJWT()
        .setProtectedHeader({ alg: "ES256", kid: APNS_KEY_ID })
        .setIssuer(APNS_TEAM_ID)
        .setIssuedAt()
        .sign(await importPKCS8(pem, "ES256")),
  });

  let session: ClientHttp2Session | undefined;
  server.onStop(() => session?.destroy());
  const openSession = (): ClientHttp2Session => {
    if (!session || session.closed || session.destroyed) {
      session = connect(APNS_URL).on("error", (err) => log.warn({ err }, "APNs connection failed"));
    }
    return session;
  };

  return async (deviceToken, { id, title, body, data }) => {
    const authorization = `bearer ${await providerTokens.fetch("current")}`;
    const connection = openSession();
    const request = connection.request({
      ":method": "POST",
      ":path": `/3/device/${encodeURIComponent(deviceToken)}`,
      authorization,
      "apns-topic": APNS_TOPIC,
      "apns-push-type": "alert",
      "apns-collapse-id": id,
    });
    request.setTimeout(10 * SECOND, () => connection.destroy(new Error("APNs did not answer")));
    request.end(JSON.stringify({ aps: { alert: { title, body }, sound: "default" }, body: data }));
    const [[headers], reply] = await Promise.all([
      once(request, "response", { signal: AbortSignal.timeout(15 * SECOND) }),
      text(request),
    ]);

    const status = Number(headers[":status"]);
    if (status === 200) return "sent";
    const { reason } = JSON.parse(reply) as { reason: string };
    if (DEAD_TOKEN.includes(reason)) return "dead-token";
    if (reason === "PayloadTooLarge") return "refused";
    if (reason === "ExpiredProviderToken") providerTokens.clear();
    throw new Error(`APNs answered ${status} ${reason}`);
  };
}
