import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import { mkdtemp, rm, writeFile } from "node:fs/promises";
import { createServer } from "node:http";
import { createServer as createHttp2Server } from "node:http2";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { jwtVerify } from "jose";

const pem = (key) => key.export({ type: "pkcs8", format: "pem" });

async function listen(server) {
  await once(server.listen(0, "127.0.0.1"), "listening");
  return `http://127.0.0.1:${server.address().port}`;
}

/**
 * Stand-ins for APNs and FCM, written from their documentation. Both check the server's signed
 * credentials. A token that starts with `dead` is unregistered; `outage.on` answers 503.
 */
export async function startPushServers() {
  const appleKeys = generateKeyPairSync("ec", { namedCurve: "P-256" });
  const googleKeys = generateKeyPairSync("rsa", { modulusLength: 2048 });
  const received = [];
  const outage = { on: false };
  const isValid = (jwt, key, options) =>
    jwtVerify(jwt, key, options).then(
      () => true,
      () => false,
    );

  const apns = createHttp2Server(async (request, reply) => {
    const answer = (status, reason) =>
      reply.writeHead(status).end(reason ? JSON.stringify({ reason }) : "");
    const { aps, body } = JSON.parse(await text(request));
    const token = request.url.replace("/3/device/", "");
    const jwt = request.headers.authorization.replace("bearer ", "");
    if (!(await isValid(jwt, appleKeys.publicKey, { issuer: "TEAM", maxTokenAge: "1h" })))
      return answer(403, "InvalidProviderToken");
    if (request.headers["apns-topic"] !== "test.example.cars") return answer(400, "BadTopic");
    if (outage.on) return answer(503, "ServiceUnavailable");
    if (token.startsWith("dead")) return answer(410, "Unregistered");
    received.push({ token, ...aps.alert, data: body });
    answer(200);
  });

  const fcm = createServer(async (request, reply) => {
    const answer = (status, json) =>
      reply.writeHead(status, { "content-type": "application/json" }).end(JSON.stringify(json));
    const fail = (code, errorCode) =>
      answer(code, {
        error: {
          code,
          details: [{ "@type": "type.googleapis.com/google.firebase.fcm.v1.FcmError", errorCode }],
        },
      });
    const body = await text(request);
    if (request.url === "/token") {
      const valid = await isValid(
        new URLSearchParams(body).get("assertion"),
        googleKeys.publicKey,
        { audience: `${fcmUrl}/token` },
      );
      return valid
        ? answer(200, { access_token: "granted", expires_in: 3599, token_type: "Bearer" })
        : answer(400, { error: "invalid_grant" });
    }
    if (
      request.url !== "/v1/projects/cars/messages:send" ||
      request.headers.authorization !== "Bearer granted"
    )
      return answer(401, { error: { code: 401 } });
    const { token, data } = JSON.parse(body).message;
    if (outage.on) return fail(503, "UNAVAILABLE");
    if (token.startsWith("dead")) return fail(404, "UNREGISTERED");
    received.push({ token, title: data.title, body: data.message, data: JSON.parse(data.body) });
    answer(200, { name: `projects/cars/messages/${received.length}` });
  });

  const [apnsUrl, fcmUrl] = [await listen(apns), await listen(fcm)];
  const folder = await mkdtemp(join(tmpdir(), "push-keys-"));
  await writeFile(join(folder, "apns.p8"), pem(appleKeys.privateKey));
  await writeFile(
    join(folder, "fcm.json"),
    JSON.stringify({
      project_id: "cars",
      client_email: "push@example.test",
      private_key: pem(googleKeys.privateKey),
      token_uri: `${fcmUrl}/token`,
    }),
  );

  return {
    outage,
    sentTo: (token) => received.filter((push) => push.token === token),
    env: {
      APNS_URL: apnsUrl,
      APNS_KEY_FILE: join(folder, "apns.p8"),
      APNS_KEY_ID: "KEY",
      APNS_TEAM_ID: "TEAM",
      APNS_TOPIC: "test.example.cars",
      FCM_URL: fcmUrl,
      FCM_KEY_FILE: join(folder, "fcm.json"),
    },
    async stop() {
      apns.close();
      fcm.close().closeAllConnections();
      await rm(folder, { recursive: true });
    },
  };
}
