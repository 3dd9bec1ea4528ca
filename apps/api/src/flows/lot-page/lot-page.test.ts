import { randomUUID } from "node:crypto";
import { once } from "node:events";
import { readdir } from "node:fs/promises";
import { createServer } from "node:http";
import { join } from "node:path";
import { mediaIdOf } from "@car-auction/rules/media";
import { DAY } from "@car-auction/rules/time";
import { isVin, vinCheckDigit } from "@car-auction/rules/vin";
import sharp from "sharp";
import { afterAll, expect, test } from "vitest";
import { sampleLots } from "../../demo/sample-lots";
import { copyAuctionPhotos } from "../../features/cars/auction-photos";
import { createCar } from "../../features/cars/service";
import { inTransaction } from "../../platform/database/transaction";
import { addLot } from "../../testing/lots";
import { startTestServer } from "../../testing/server";

const noisy = {
  width: 2000,
  height: 1500,
  channels: 3,
  background: "#000",
  noise: { type: "gaussian", mean: 128, sigma: 40 },
};
const photo = await sharp({ create: noisy }).jpeg().toBuffer();
const asked = [];
let nhtsaIsDown = false;
let listIsDown = false;

const recall = (campaign, date, component) => ({
  NHTSACampaignNumber: campaign,
  ReportReceivedDate: date,
  Component: component,
  Summary: "A part may fail.",
});
const RECALLS = {
  "CR-V": [recall("21V001000", "03/11/2021", "SEAT BELTS:REAR/OTHER")],
  "CR-V HYBRID": [
    recall("21V001000", "03/11/2021", "SEAT BELTS:REAR/OTHER"),
    recall("23V002000", "18/12/2023", "EQUIPMENT"),
  ],
  COROLLA: [recall("22V003000", "01/02/2022", "STEERING")],
  "COROLLA CROSS": [recall("22V004000", "01/02/2022", "AIR BAGS")],
  "F-150": [recall("22V005000", "01/02/2022", "ENGINE")],
};
const MODELS = {
  Honda: ["CR-V", "CR-V", "CR-V HYBRID", "CR-V SPECIAL", "CRF450"],
  Toyota: ["COROLLA", "COROLLA CROSS"],
  Ford: ["F-150 (SUPER CREW) GAS"],
};

/** Answers in the shapes of NHTSA's and Copart's real replies. */
const outside = createServer((request, reply) => {
  const { pathname, searchParams } = new URL(request.url, origin);
  const json = (status, body) => reply.writeHead(status).end(JSON.stringify(body));
  const link = (name, isHdImage) => ({ url: `${origin}/${name} `, isThumbNail: false, isHdImage });
  asked.push(pathname);
  if (pathname === "/gone.jpg") return reply.writeHead(404).end();
  if (pathname === "/list" && listIsDown) return reply.writeHead(503).end();
  if (pathname === "/list") {
    return json(200, {
      lotImages: [
        { sequence: 2, link: [link("b_ful.jpg", false)] },
        { sequence: 90, link: [link("engine.mp4", false)] },
        { sequence: 1, link: [link("a_ful.jpg", false), link("a_hrs.jpg", true)] },
      ],
    });
  }
  if (pathname === "/moved.jpg") return reply.writeHead(302, { location: "/elsewhere.jpg" }).end();
  if (pathname.endsWith(".jpg")) return reply.end(photo);
  if (nhtsaIsDown) return reply.writeHead(504).end("<html>Gateway Timeout</html>");
  if (pathname === "/products/vehicle/models") {
    const results = MODELS[searchParams.get("make")].map((model) => ({ model }));
    return json(200, { count: results.length, results });
  }
  const results =
    (pathname === "/recalls/recallsByVehicle" && RECALLS[searchParams.get("model")]) || [];
  json(results.length ? 200 : 400, { Count: results.length, results });
});
await once(outside.listen(0, "127.0.0.1"), "listening");
const host = `127.0.0.1:${outside.address().port}`;
const origin = `http://${host}`;

const server = await startTestServer({
  env: { RECALLS_URL: origin, PHOTO_HOSTS: host, PHOTO_CACHE_MB: "1" },
});
afterAll(() => server.stop().then(() => outside.close()));
const { api } = await server.buyer();

const auctionLot = (urls, listUrl) =>
  addLot(server.ctx, { photoSource: { kind: "auction", urls, listUrl }, photoCount: 1 });
async function picture(path) {
  const reply = await fetch(server.url + path);
  const { width } = await sharp(await reply.bytes()).metadata();
  return { width, isPlaceholder: reply.headers.get("cache-control").endsWith("=60") };
}

test.each([
  ["Toyota", "Corolla", "22V003000"],
  ["Ford", "F-150", "22V005000"],
])("a %s %s gets its own recalls and no other model's", async (make, model, campaign) => {
  const lot = await addLot(server.ctx, { make, model });
  expect((await api.lots.recalls({ id: lot.id })).items).toMatchObject([{ campaign }]);
});

test("recalls match the model however it is spelt, once each, newest first", async () => {
  const lot = await addLot(server.ctx, { make: "Honda", model: "CRV" });
  expect((await api.lots.recalls({ id: lot.id })).items).toMatchObject([
    { campaign: "23V002000", reportedOn: "2023-12-18", part: "other" },
    { campaign: "21V001000", reportedOn: "2021-11-03", part: "seatBelts" },
  ]);

  nhtsaIsDown = true;
  server.clock.advance(8 * DAY);
  expect((await api.lots.recalls({ id: lot.id })).items).toHaveLength(2);
  const unchecked = await addLot(server.ctx, { make: "Honda", model: "CR-V", year: 2015 });
  expect(await api.lots.recalls({ id: unchecked.id })).toEqual({ items: [] });
});

test("the gallery lists the auction's pictures in order, resized and fetched once", async () => {
  const lot = await auctionLot([`${origin}/first.jpg`], `${origin}/list`);
  const { items } = await api.lots.photos({ id: lot.id });
  expect(items).toHaveLength(2);
  asked.length = 0;
  for (let views = 0; views < 2; views++) {
    expect(await picture(`${items[1]}?size=thumb`)).toEqual({ width: 320, isPlaceholder: false });
  }
  expect(await picture(items[0])).toEqual({ width: 1600, isPlaceholder: false });
  expect(asked).toEqual(["/b_ful.jpg", "/a_hrs.jpg"]);
});

test("a host that is not allowed is never asked, and a redirect is not followed", async () => {
  asked.length = 0;
  for (const url of [
    `http://localhost:${outside.address().port}/hidden.jpg`,
    `${origin}/moved.jpg`,
  ]) {
    const lot = await auctionLot([url]);
    expect(await picture(`/api/lots/${lot.id}/photos/0?size=card`)).toEqual({
      width: 800,
      isPlaceholder: true,
    });
  }
  expect(asked).toEqual(["/moved.jpg"]);
});

test("the photo cache keeps within its size", async () => {
  const lot = await auctionLot([1, 2, 3, 4].map((n) => `${origin}/${n}.jpg`));
  for (const path of (await api.lots.photos({ id: lot.id })).items) await picture(path);
  // Each of these is over a third of the megabyte allowed.
  await expect
    .poll(async () => (await readdir(join(server.dataDir, "photo-cache"))).length)
    .toBeLessThan(3);
});

/** A won car, and a try at copying its photos that answers with how many are kept by then. */
async function wonWith(urls, listUrl) {
  const buyer = await server.buyer();
  const win = { userId: buyer.id, bidId: randomUUID(), lot: await auctionLot(urls, listUrl) };
  const car = await inTransaction(server.ctx, (tx) => createCar(tx, { ...win, price: 1000 }));
  return async () => {
    await copyAuctionPhotos.run(server.ctx, { carId: car.id }).catch(() => {});
    return (await buyer.api.cars.get({ id: car.id })).photos.filter(mediaIdOf).length;
  };
}

test("a car won while the auction's list is down still gets all of its photos", async () => {
  listIsDown = true;
  const copy = await wonWith([`${origin}/first.jpg`], `${origin}/list?won`);
  await copy();
  listIsDown = false;
  expect(await copy()).toBe(2);
});

test("a photo that the auction has lost does not cost a won car the others", async () => {
  const copy = await wonWith([`${origin}/gone.jpg`, `${origin}/first.jpg`]);
  server.clock.advance(DAY);
  expect(await copy()).toBe(1);
});

test("sample lots have distinct ids and valid VINs", () => {
  const lots = sampleLots(5000, new Date("2027-01-06"));
  expect(new Set(lots.map(({ id }) => id)).size).toBe(5000);
  expect(new Set(lots.map(({ vin }) => vin)).size).toBe(5000);
  expect(lots.filter(({ vin }) => !isVin(vin) || vinCheckDigit(vin) !== vin[8])).toEqual([]);
});
