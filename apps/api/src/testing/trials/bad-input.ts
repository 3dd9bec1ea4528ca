import { contract } from "@car-auction/contract";
import { LIMITS } from "@car-auction/rules/limits";
import { type AnyContractProcedure, isContractProcedure } from "@orpc/contract";
import { z } from "zod";
import { DEMO_BUYER_EMAIL } from "../../demo/accounts";
import { seededRandom } from "../../demo/sample-lots";
import { createApiApp } from "../../server/api-app";
import { upload } from "../media";
import type { TestServer } from "../server";
import { BAD_VALUES, type Pick, plausible, spoil } from "./generated-input";

const PATIENCE_MILLIS = 20_000;
const ID_QUERIES: Record<string, string> = {
  lots: "SELECT lot_id FROM bids UNION ALL (SELECT id FROM lots ORDER BY id LIMIT 20)",
  buyers: "SELECT user_id FROM cars",
  topups: "SELECT id FROM transactions",
  rates: "SELECT rate_version_id FROM bids",
  ...Object.fromEntries(
    ["bids", "cars", "claims", "invoices", "media", "reports", "transactions"].map((table) => [
      table,
      `SELECT id FROM ${table}`,
    ]),
  ),
};
const BAD_BODIES: [type: string, body: string][] = [
  ["application/json", '{"a":'],
  ["application/json", "null"],
  ["application/json", `${"[".repeat(50_000)}${"]".repeat(50_000)}`],
  ["application/json", `"${"x".repeat(LIMITS.jsonBytes)}"`],
  ["application/x-www-form-urlencoded", "a[999999999]=1&b[__proto__][c]=%"],
  ["multipart/form-data", "no boundary"],
  ["multipart/form-data; boundary=b", '--b\r\nContent-Disposition: form-data; name="file"\r\n'],
  ["text/event-stream", "data: {\n\n"],
];

type Route = AnyContractProcedure["~orpc"];

function routesOf(node: object): Route[] {
  return isContractProcedure(node) ? [node["~orpc"]] : Object.values(node).flatMap(routesOf);
}

const asText = (value: unknown) => (typeof value === "string" ? value : JSON.stringify(value));
const inUrl = (value: unknown) =>
  encodeURIComponent(
    Buffer.from(asText(value) ?? "")
      .toString()
      .slice(0, 1000),
  );

function encode({ route: { method, path = "" } }: Route, input: unknown) {
  const fields = Object.entries(input ?? {}).filter(([, value]) => value !== undefined);
  const url = path.replace(/{(\w+)}/g, (_, name) => inUrl(Object.fromEntries(fields)[name]));
  const rest = fields.filter(([name]) => !path.includes(`{${name}}`)).slice(0, 50);
  if (method === "GET") {
    return { url: `${url}?${rest.map(([name, value]) => `${name}=${inUrl(value)}`).join("&")}` };
  }
  if (!rest.some(([, value]) => value instanceof File)) {
    return { url, type: "application/json", body: JSON.stringify(Object.fromEntries(rest)) };
  }
  const body = new FormData();
  for (const [name, value] of rest) body.set(name, value instanceof File ? value : asText(value));
  return { url, body };
}

async function readIds({ ctx }: TestServer) {
  const ids: Record<string, unknown[]> = {};
  for (const [name, text] of Object.entries(ID_QUERIES)) {
    ids[name] = (await ctx.connection.query({ text, rowMode: "array" })).rows.flat();
  }
  return ids;
}

/** Sends every route of a seeded demo `tries` spoiled inputs, and broken bodies and URLs. */
export async function sendBadInput(server: TestServer, tries: number, seed: number) {
  const random = seededRandom(seed);
  const pick: Pick = (items) => items[Math.floor(random() * items.length)];
  const [buyer, staff] = [await server.buyer({ email: DEMO_BUYER_EMAIL }), await server.staff()];
  const [ids, photo] = [await readIds(server), await upload(buyer)];
  const outcome = { sent: 0, accepted: 0, faults: [] as string[] };

  async function send(method = "", call: { url: string; type?: string; body?: string | FormData }) {
    const { url, type, body } = call;
    // These calls can sign out or close the account.
    const isAboutAccount = /^\/(me|auth)\b/.test(url);
    const user = isAboutAccount ? await server.buyer() : url.startsWith("/staff") ? staff : buyer;
    const status = await fetch(`${server.url}/api${url}`, {
      method,
      body,
      headers: { ...user.headers, ...(type && { "content-type": type }) },
      redirect: "manual",
      signal: AbortSignal.timeout(PATIENCE_MILLIS),
    }).then(
      async (reply) => (await reply.body?.cancel()) ?? reply.status,
      (error) => String(error.cause ?? error),
    );
    outcome.sent++;
    if (typeof status === "string" || status >= 500 || (status === 401 && !isAboutAccount)) {
      outcome.faults.push(`${status} ${method} ${url.slice(0, 200)} ${String(body).slice(0, 300)}`);
    } else if (status < 400) outcome.accepted++;
  }

  for (const route of routesOf(contract)) {
    const { method, path = "" } = route.route;
    const ownTable = path.replace(/^\/staff/, "").split("/")[1];
    const known = (name: string) => {
      if (/^(photos?|\w*[uU]rls?)$/.test(name)) return photo;
      const table = name === "id" ? ownTable : `${/^(\w+)Ids?$/.exec(name)?.[1]}s`;
      if (ids[table]) return pick(ids[table]);
      return { email: "x@example.test", vin: "4T1B11HK0KU000001", phone: "+995500000000" }[name];
    };
    const options = { io: "input", unrepresentable: "any" } as const;
    const schema = z.toJSONSchema(route.inputSchema ?? z.object({}), options);
    const inputs = Array.from({ length: route.inputSchema ? tries : 1 }, (_, turn) => {
      const input = plausible(schema, "", pick, known);
      return turn % 4 === 3 ? input : spoil(input, pick);
    });
    for (const input of inputs) await send(method, encode(route, input));
    const { url } = encode(route, plausible(schema, "", pick, known));
    for (const [type, body] of method === "GET" ? [] : BAD_BODIES) {
      await send(method, { url, type, body });
    }
  }

  const plainRoutes = createApiApp(server.ctx).routes.filter(({ path }) => !path.includes("*"));
  for (const { method, path } of plainRoutes) {
    for (let turn = 0; turn < tries; turn++) {
      const bad = () => inUrl(pick(BAD_VALUES));
      const url = `${path.replace(/:[^/]+/g, bad)}?expires=${bad()}&state=${bad()}&code=${bad()}`;
      const [type, body] = method === "GET" ? [] : BAD_BODIES[turn % BAD_BODIES.length];
      await send(method, { url, type, body });
    }
  }
  return outcome;
}
