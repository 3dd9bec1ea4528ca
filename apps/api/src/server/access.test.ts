import { contract } from "@car-auction/contract";
import { afterAll, describe, expect, test } from "vitest";
import { fundedBuyer, winLot } from "../testing/bids";
import { upload } from "../testing/media";
import { publishSampleRates } from "../testing/rates";
import { startTestServer } from "../testing/server";
import { createApiApp } from "./api-app";

const server = await startTestServer();
afterAll(() => server.stop());

const walk = (node, keys = []) =>
  node["~orpc"]
    ? [
        {
          name: keys.join("."),
          ...node["~orpc"].route,
          meta: node["~orpc"].meta,
          fields: Object.keys(node["~orpc"].inputSchema?.shape ?? {}),
        },
      ]
    : Object.entries(node).flatMap(([key, child]) => walk(child, [...keys, key]));
const routes = walk(contract);
const namesOf = (some) => some.map(({ name }) => name).sort();
const call = (user, name, input) =>
  name.split(".").reduce((node, key) => node[key], user.api)(input);

await publishSampleRates(server.ctx);
const [owner, stranger] = [await fundedBuyer(server, 20_000), await fundedBuyer(server, 20_000)];
const { lot, bid, car, invoice } = await winLot(server, owner);
const strangers = await winLot(server, stranger);
const photo = await upload(owner);
const mediaId = /media\/([\da-f-]+)/.exec(photo)[1];
const newClaim = { type: "other", description: "Something is wrong with the car." };
const claim = await owner.api.claims.create({ ...newClaim, carId: car.id });
const strangersClaim = await stranger.api.claims.create({ ...newClaim, carId: strangers.car.id });
const report = await owner.api.reports.order({ vin: lot.vin });
const quote = await owner.api.calculator.save({
  name: "Mine",
  bid: 1000,
  car: { source: "A", vehicleType: "sedan", usState: "GA" },
});
const search = await owner.api.search.save({ name: "Mine", search: { make: "Toyota" } });
await owner.api.watchlist.star({ lotId: lot.id, note: "A private note" });
const [notification] = (await owner.api.notifications.list({})).items;
const secrets = [
  owner.id,
  owner.email,
  bid.id,
  car.id,
  invoice.id,
  mediaId,
  claim.id,
  report.id,
  quote.id,
  search.id,
  notification.id,
  "A private note",
];

/** For each route that takes a record's id: calls that name the owner's records. */
const TRESPASSES = {
  "bids.answer": [{ id: bid.id, answer: "decline" }],
  "calculator.remove": [{ id: quote.id }],
  "cars.get": [{ id: car.id }],
  "claims.create": [
    { ...newClaim, carId: car.id },
    { ...newClaim, carId: strangers.car.id, photos: [photo] },
  ],
  "claims.exportLink": [{ id: claim.id }],
  "claims.get": [{ id: claim.id }],
  "claims.list": [{ carId: car.id }],
  "claims.markRead": [{ id: claim.id, position: 1 }],
  "claims.reopen": [{ id: claim.id, text: "Again" }],
  "claims.send": [
    { id: claim.id, text: "Hello" },
    { id: strangersClaim.id, text: "Hello", photos: [photo] },
  ],
  "media.link": [{ id: mediaId }],
  "reports.get": [{ id: report.id }],
  "search.forget": [{ id: search.id }],
  "search.setAlerts": [{ id: search.id, alerts: false }],
  "wallet.invoice": [{ id: invoice.id }],
  "wallet.invoices": [{ carId: car.id }],
  "wallet.payByBank": [
    { id: invoice.id, amount: 100 },
    { id: strangers.invoice.id, amount: 100, receiptUrl: photo },
  ],
  "wallet.payFromDeposit": [{ id: invoice.id }],
  "wallet.topUp": [{ amount: 100, receiptUrl: photo }],
};
const FILTERED_LISTS = ["claims.list", "wallet.invoices"];

async function statusOf({ method, path }, headers = {}) {
  const url = `${server.url}/api${path.replace(/{\w+}/g, car.id)}`;
  const reply = await fetch(url, { method, headers });
  await reply.body?.cancel();
  return reply.status;
}

/** Every read that needs no record's id, plus those about the owner's lot, as one text. */
async function everythingSeenBy(user) {
  const reads = routes.filter(
    ({ name, method, path }) =>
      method === "GET" &&
      !/^(staff|system)\.|quote$/.test(name) &&
      (!path.includes("{") || /^\/(lots|vins)\//.test(path)),
  );
  const answers = [];
  for (const { name, path } of reads) {
    answers.push(
      await call(user, name, path.includes("{") ? { id: lot.id, lotId: lot.id, vin: lot.vin } : {}),
    );
  }
  return JSON.stringify(answers, (key, value) =>
    ["now", "checkedAt", "asOf"].includes(key) ? undefined : value,
  ).replace(/\?expires=[^"]+/g, "");
}

describe("every route in the contract", () => {
  test("refuses the signed-out, but for these", async () => {
    const open = [];
    for (const route of routes) if ((await statusOf(route)) !== 401) open.push(route);
    expect(namesOf(open)).toEqual([
      "account.beginProvider",
      "account.provider",
      "account.providers",
      "account.requestCode",
      "account.verifyCode",
      "calculator.quote",
      "calculator.rates",
      "system.health",
    ]);
  });

  test("under /staff refuses buyers, and staff without its role", async () => {
    const operator = await server.staff(["operator"]);
    const staffRoutes = routes.filter(
      ({ name, path }) => name.startsWith("staff.") || path.startsWith("/staff"),
    );
    for (const route of staffRoutes) {
      expect(await statusOf(route, owner.headers), route.name).toBe(403);
      expect((await statusOf(route, operator.headers)) === 403, route.name).toBe(
        Boolean(route.meta.role),
      );
    }
  });

  test("that takes a private record's id is tried below", () => {
    const takesRecord = ({ name, path, fields }) =>
      !name.startsWith("staff.") &&
      // Lots and published tariffs belong to no buyer.
      !/^\/(lots|calculator\/rates)\//.test(path) &&
      fields.some((field) =>
        /^(id|photos|\w+Url|(?!lot|toLot|client|rateVersion)\w+Ids?)$/.test(field),
      );
    expect(namesOf(routes.filter(takesRecord))).toEqual(Object.keys(TRESPASSES));
  });

  test("keeps one buyer's records from another", async () => {
    const before = await everythingSeenBy(owner);
    expect(secrets.filter((secret) => secret !== mediaId && !before.includes(secret))).toEqual([]);

    for (const [name, inputs] of Object.entries(TRESPASSES)) {
      for (const input of inputs) {
        const outcome = await call(stranger, name, input).catch(({ status }) => ({ status }));
        expect(outcome, name).toMatchObject(
          FILTERED_LISTS.includes(name) ? { items: [] } : { status: 404 },
        );
      }
    }
    await stranger.api.notifications.markRead({ id: notification.id });
    await stranger.api.watchlist.unstar({ lotId: lot.id });

    const seen = await everythingSeenBy(stranger);
    expect(secrets.filter((secret) => seen.includes(secret))).toEqual([]);
    expect(await everythingSeenBy(owner)).toBe(before);
  });
});

test("plain HTTP routes give the signed-out nothing, but for these", async () => {
  const ids = {
    lots: lot.id,
    media: mediaId,
    invoices: invoice.id,
    claims: claim.id,
    reports: report.id,
  };
  const open = [];
  for (const { method, path } of createApiApp(server.ctx).routes.filter(
    (route) => !route.path.includes("*"),
  )) {
    const filled = path
      .replace(/:id[^/]*/, ids[path.split("/")[1]] ?? car.id)
      .replace(":language", "en")
      .replace(/:[^/]+/g, "0");
    const { status } = await fetch(`${server.url}/api${filled}`, { method, redirect: "manual" });
    if (status !== 401 && status !== 404) open.push(path);
  }
  expect(open.sort()).toEqual([
    "/auth/provider/demo",
    "/auth/provider/return",
    "/lots/:id/photos/:position{\\d+}",
    "/openapi.json",
  ]);
});
