import { mediaIdOf } from "@car-auction/rules/media";
import { after, DAY, HOUR } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { afterAll, expect, test } from "vitest";
import { inTransaction } from "../../platform/database/transaction";
import { addCar } from "../../testing/cars";
import { samplePdf, upload } from "../../testing/media";
import { startTestServer } from "../../testing/server";
import { lots } from "../lots/tables";
import { copyAuctionPhotos } from "./auction-photos";
import { cancelCar, markCarPaid } from "./service";

const server = await startTestServer();
const staff = await server.staff();
const office = staff.api.staff.cars;
afterAll(() => server.stop());

async function wonCar(listing = {}) {
  const buyer = await server.buyer();
  const { id, lotId } = await addCar(server.ctx, buyer.id, listing);
  const notices = async () => (await buyer.api.notifications.list({})).items.map((n) => n.notice);
  return { buyer, id, lotId, notices, read: () => buyer.api.cars.get({ id }) };
}
const fromNow = (millis) => after(server.clock.now(), millis).toISOString();
const pay = (id) => inTransaction(server.ctx, (tx) => markCarPaid(tx, id));

test("a won car keeps its listing and its photos when the lot changes", async () => {
  const { id, lotId, read } = await wonCar({
    city: "Atlanta",
    photoCount: 4,
    photoSource: { kind: "drawn" },
  });
  await server.settle();
  await copyAuctionPhotos.run(server.ctx, { carId: id });
  await server.ctx.db
    .update(lots)
    .set({ hasKeys: false, damage: "flood", photoCount: 0, photoSource: null })
    .where(eq(lots.id, lotId));

  const car = await read();
  expect(car).toMatchObject({ stage: "won", place: "Atlanta, GA", titleStatus: "pending" });
  expect(car.listing).toMatchObject({ hasKeys: true, damage: "front" });
  expect(car.photoGroups).toEqual([{ group: "auction", photos: car.photos }]);
  expect(new Set(car.photos.map(mediaIdOf)).size).toBe(4);
  expect((await fetch(server.url + car.photos[3])).status).toBe(200);
  await expect(office.removeFile({ id, mediaId: mediaIdOf(car.photos[0]) })).rejects.toMatchObject({
    code: "CAR_PHOTO_FIXED",
  });
});

test("paying moves a car to paid once, and never backwards", async () => {
  const [fresh, shipped] = [await wonCar(), await wonCar()];
  await pay(fresh.id);
  await pay(fresh.id);
  expect(await fresh.read()).toMatchObject({
    stage: "paid",
    place: "GA",
    events: [{ stage: "paid" }, { stage: "won" }],
  });

  await office.addEvent({ carIds: [shipped.id], stage: "picked_up", place: "Atlanta" });
  await pay(shipped.id);
  expect(await shipped.read()).toMatchObject({ stage: "picked_up", place: "Atlanta" });
});

test("an earlier event entered late takes its place in the timeline and moves nothing", async () => {
  const { id, read, notices } = await wonCar();
  server.clock.advance(5 * DAY);
  await office.addEvent({ carIds: [id], stage: "on_vessel", place: "Atlantic Ocean" });
  await office.addEvent({
    carIds: [id],
    stage: "at_us_port",
    place: "Savannah",
    at: fromNow(-DAY),
  });

  const car = await read();
  expect(car).toMatchObject({ stage: "on_vessel", place: "Atlantic Ocean" });
  expect(car.events.map((event) => event.stage)).toEqual(["on_vessel", "at_us_port", "won"]);
  expect(await notices()).toEqual(["carStage.on_vessel"]);

  await office.removeEvent({ id, eventId: car.events[0].id });
  expect(await read()).toMatchObject({ stage: "at_us_port", place: "Savannah" });
  await expect(office.removeEvent({ id, eventId: car.events[2].id })).rejects.toMatchObject({
    code: "CAR_EVENT_FIXED",
  });
});

test("a container's event reaches all of its cars or none", async () => {
  const [first, second, reversed] = [await wonCar(), await wonCar(), await wonCar()];
  await inTransaction(server.ctx, (tx) => cancelCar(tx, reversed.id));
  const event = { stage: "on_vessel", place: "Savannah", carIds: [first.id, second.id, first.id] };

  await expect(
    office.addEvent({ ...event, carIds: [...event.carIds, reversed.id] }),
  ).rejects.toMatchObject({ code: "CAR_CANCELLED" });
  await expect(office.addEvent({ ...event, at: fromNow(HOUR) })).rejects.toMatchObject({
    code: "CAR_EVENT_IN_FUTURE",
  });
  await office.addEvent(event);
  for (const car of [first, second]) {
    expect((await car.read()).events.map(({ stage }) => stage)).toEqual(["on_vessel", "won"]);
  }
  expect((await reversed.buyer.api.cars.list({})).items).toEqual([]);
});

test("staff add photos, documents and the title status, and can take a file back", async () => {
  const { buyer, id, read, notices } = await wonCar();
  await office.addPhotos({ id, group: "port", photos: [await upload(staff), await upload(staff)] });
  await office.addPhotos({ id, group: "pickup", photos: [await upload(staff)] });
  const url = await upload(staff, await samplePdf());
  const paper = { id, name: "Bill of lading", kind: "bill_of_lading" };
  await expect(office.addDocument({ ...paper, url: await upload(staff) })).rejects.toMatchObject({
    code: "FILE_NOT_PDF",
  });
  await office.addDocument({ ...paper, url });
  await office.setTitleStatus({ id, titleStatus: "received" });

  const [listed] = (await buyer.api.cars.list({})).items;
  expect(listed).toMatchObject({ titleStatus: "received", documents: [{ name: paper.name }] });
  expect((await read()).photoGroups.map(({ group, photos }) => [group, photos.length])).toEqual([
    ["pickup", 1],
    ["port", 2],
  ]);
  expect(await notices()).toEqual(["carTitle.received", "carDocument", "carPhotos", "carPhotos"]);

  const mediaId = mediaIdOf(url);
  expect((await buyer.api.media.link({ id: mediaId })).url).toContain(mediaId);
  await office.removeFile({ id, mediaId });
  expect((await read()).documents).toEqual([]);
  await expect(buyer.api.media.link({ id: mediaId })).rejects.toMatchObject({ status: 404 });
});

test("a car is its buyer's alone, and staff find it by any word", async () => {
  const { buyer, id } = await wonCar({
    make: "Subaru",
    model: "Outback",
    vin: "4S4BTACC5L3100001",
  });
  const other = await server.buyer();
  await expect(other.api.cars.get({ id })).rejects.toMatchObject({ status: 404 });
  expect((await other.api.cars.list({})).items).toEqual([]);
  await expect(buyer.api.staff.cars.list({})).rejects.toMatchObject({ status: 403 });

  const find = async (filter) => (await office.list(filter)).items.map((car) => car.id);
  expect(await find({ query: " outback  subaru" })).toEqual([id]);
  expect(await find({ query: "l3100001" })).toEqual([id]);
  expect(await find({ query: buyer.email })).toEqual([id]);
  expect(await find({ buyerId: buyer.id, stage: "delivered" })).toEqual([]);
  expect(await find({ query: "%" })).toEqual([]);
});
