import { eq, sql } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { migrateDatabase } from "../platform/database/migrations";
import { tendEmbeddedDatabase } from "../platform/database/upkeep";
import { allowances } from "../platform/tables";
import { startMailbox } from "../testing/mailbox";
import { clientFor, startTestServer } from "../testing/server";

const METRICS_TOKEN = "a-token-for-metrics";
const mailbox = await startMailbox();
const server = await startTestServer({
  mode: "live",
  embedded: true,
  env: {
    ...mailbox.env,
    PUBLIC_URL: "https://cars.example.test",
    TRUSTED_PROXIES: "127.0.0.0/8",
    REQUESTS_PER_MINUTE: "100",
    METRICS_TOKEN,
  },
});
afterAll(() => Promise.all([server.stop(), mailbox.stop()]));

const get = (path: string, headers = {}) => fetch(`${server.url}/api${path}`, { headers });
const query = async (text: string) => (await server.ctx.connection.query(text)).rows;

test("answers and refusals carry security headers and a request id", async () => {
  for (const path of ["/health", "/ready", "/wallet", "/nothing"]) {
    expect(Object.fromEntries((await get(path)).headers)).toMatchObject({
      "content-security-policy": expect.stringContaining("script-src 'none'"),
      "strict-transport-security": "max-age=31536000",
      "x-content-type-options": "nosniff",
      "x-request-id": expect.stringMatching(/^[\da-f-]{36}$/),
    });
  }
  const { headers } = await get("/health", { "x-request-id": "from-the-proxy" });
  expect(headers.get("x-request-id")).toBe("from-the-proxy");
});

test("large JSON is compressed for callers that ask, and the event stream never is", async () => {
  const packed = await get("/openapi.json");
  const plain = await get("/openapi.json", { "accept-encoding": "identity" });
  const small = await get("/health");
  const events = await get("/events", (await server.buyer()).headers);
  expect(
    [packed, plain, small, events].map(({ headers }) => headers.get("content-encoding")),
  ).toEqual(["gzip", null, null, null]);
  expect(await packed.text()).toBe(await plain.text());
  await events.body.cancel();
});

test("metrics need their token", async () => {
  expect((await get("/metrics")).status).toBe(404);
  const text = await (await get("/metrics", { authorization: `Bearer ${METRICS_TOKEN}` })).text();
  expect(text).toContain('http_request_duration_seconds_count{method="GET",status="404"}');
  expect(text).toContain("jobs_due 0");
});

test("the client is the last address that a trusted proxy saw", async () => {
  const proxied = clientFor(server.url, { "x-forwarded-for": "192.0.2.1, 192.0.2.2, 127.0.0.9" });
  await proxied.account.requestCode({ email: "x@example.test" });
  expect(await query("SELECT key FROM allowances WHERE key LIKE 'code-from%'")).toEqual([
    { key: "code-from 192.0.2.2" },
  ]);
});

test("an account past its limit waits out the minute, and others do not", async () => {
  const [eager, calm] = [await server.buyer(), await server.buyer()];
  const statuses = [];
  for (let sent = 0; sent < 110; sent++) statuses.push((await get("/me", eager.headers)).status);
  expect(statuses.indexOf(429)).toBe(104);
  expect(Number((await get("/me", eager.headers)).headers.get("retry-after"))).toBeGreaterThan(0);
  expect((await get("/me", calm.headers)).status).toBe(200);
  expect(await server.ctx.db.$count(allowances, eq(allowances.key, `requests ${calm.id}`))).toBe(0);
  server.clock.advance(60_000);
  expect((await get("/me", eager.headers)).status).toBe(200);
});

test("the embedded database reclaims dead rows and its log", async () => {
  await query("CREATE TABLE churn (filler text STORAGE PLAIN)");
  await query("INSERT INTO churn SELECT repeat('x', 4000) FROM generate_series(1, 20000)");
  await query("DELETE FROM churn");
  await query("SELECT pg_stat_force_next_flush()");
  await tendEmbeddedDatabase.run(server.ctx);
  expect(
    await query(`SELECT pg_relation_size('churn')::int AS bytes,
      pg_current_wal_lsn() - redo_lsn < 1e6 AS "isLogShort" FROM pg_control_checkpoint()`),
  ).toEqual([{ bytes: 0, isLogShort: true }]);
});

test("an older server refuses a newer database", async () => {
  await server.ctx.db.execute(
    sql`INSERT INTO drizzle.__drizzle_migrations (hash, created_at) VALUES ('later', 9e12)`,
  );
  await expect(migrateDatabase(server.ctx.server.pool)).rejects.toThrow("a newer release");
});
