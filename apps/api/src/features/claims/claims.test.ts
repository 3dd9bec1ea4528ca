import { randomUUID } from "node:crypto";
import { mediaIdOf } from "@car-auction/rules/media";
import { DAY, HOUR } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import { afterAll, describe, expect, test } from "vitest";
import { addCar } from "../../testing/cars";
import { samplePhoto, upload } from "../../testing/media";
import { pdfText } from "../../testing/pdf";
import { clientFor, startTestServer } from "../../testing/server";
import { readBalance } from "../wallet/service";
import { countClaimsWaiting } from "./service";
import { claims } from "./tables";

const server = await startTestServer();
afterAll(() => server.stop());

/** A buyer with a claim, and a member of staff signed in after any earlier test moved the clock. */
async function filed(form = {}) {
  const [buyer, staff] = [await server.buyer(), await server.staff()];
  const car = await addCar(server.ctx, buyer.id);
  const basics = { carId: car.id, type: "damage", description: "The hood is dented." };
  const file = (changes = {}) => buyer.api.claims.create({ ...basics, ...changes });
  const { id } = await file(form);
  const read = () => buyer.api.claims.get({ id });
  return { buyer, staff, office: staff.api.staff.claims, car, basics, file, id, read };
}
const refused = (call, code) => expect(call).rejects.toMatchObject({ code });

describe("filing", () => {
  test("opens the thread with the description and keeps the type's own evidence", async () => {
    const { buyer, file } = await filed();
    const photos = [await upload(buyer), await upload(buyer)];
    const areas = ["roof", "hood", "roof"];
    const claim = await file({ photos, areas, missingItems: ["keys"], amount: 400 });

    expect(claim).toMatchObject({ status: "open", amount: 400, missingItems: [], delay: null });
    expect(claim.areas).toEqual(["hood", "roof"]);
    expect(claim.photos.map(mediaIdOf)).toEqual(photos.map(mediaIdOf));
    expect(claim.messages).toMatchObject([{ from: "user", text: "The hood is dented." }]);
    expect(claim.car.listing.hasKeys).toBe(true);
  });

  test("a delay keeps the timeline and the days in the stage as they were", async () => {
    const { buyer, staff, car, file } = await filed();
    const ship = (stage) =>
      staff.api.staff.cars.addEvent({ carIds: [car.id], stage, place: "Port" });
    await ship("at_us_port");
    server.clock.advance(3 * DAY + HOUR);
    const { id } = await file({ type: "delay" });
    await ship("on_vessel");

    const claim = await buyer.api.claims.get({ id });
    expect(claim.car.stage).toBe("on_vessel");
    expect(claim.delay).toMatchObject({
      stage: "at_us_port",
      daysInStage: 3,
      events: [{ stage: "at_us_port" }, { stage: "won" }],
    });
  });

  test("names the cause of a refusal and files nothing", async () => {
    const { buyer, file } = await filed();
    const other = await filed();
    const photos = await Promise.all(Array.from({ length: 11 }, () => upload(buyer)));

    await refused(file({ photos }), "TOO_MANY_PHOTOS");
    await refused(file({ photos: [await upload(other.buyer)] }), "UPLOAD_NOT_FOUND");
    await refused(file({ carId: other.car.id }), "CAR_NOT_FOUND");
    await refused(file({ description: " \n " }), "INVALID_INPUT");
    await refused(file({ description: "x".repeat(5001) }), "INVALID_INPUT");
    expect((await buyer.api.claims.list({})).items).toHaveLength(1);
    expect((await file({ photos: photos.slice(1) })).photos).toHaveLength(10);
  });

  test("repeated under one key, it files one claim", async () => {
    const { buyer, basics } = await filed();
    const api = clientFor(server.url, { ...buyer.headers, "idempotency-key": randomUUID() });
    const [first, second] = await Promise.all([
      api.claims.create(basics),
      api.claims.create(basics),
    ]);
    expect(second.id).toBe(first.id);
  });

  test("a draft sent twice files one claim, and words changed in between are kept", async () => {
    const { file } = await filed();
    const clientId = randomUUID();
    const [first, second] = await Promise.all([file({ clientId }), file({ clientId })]);
    expect(second).toMatchObject({ id: first.id, messages: [{ position: 1 }] });
    expect(await file({ clientId, description: "The roof too." })).toMatchObject({
      id: first.id,
      messages: [{ text: "The hood is dented." }, { text: "The roof too." }],
    });
  });

  test("a draft sent again keeps each photo and fact added since, and doubles none", async () => {
    const { buyer, file } = await filed();
    const clientId = randomUUID();
    const [hood, roof] = [await samplePhoto(), await samplePhoto()];
    await file({ clientId, photos: [await upload(buyer, hood)] });
    // After a restart the app uploads the draft's photos anew.
    const photos = [await upload(buyer, hood), await upload(buyer, roof)];
    const changes = { clientId, photos, amount: 900, areas: ["roof"] };
    await file(changes);
    const claim = await file({ ...changes, description: "The roof too." });

    expect(claim).toMatchObject({ amount: 900, areas: ["roof"] });
    expect(claim.messages.map(({ text, photos }) => [text, photos.length])).toEqual([
      ["The hood is dented.", 1],
      ["", 1],
      ["The roof too.", 0],
    ]);
  });

  test("another buyer finds no such claim", async () => {
    const { id } = await filed();
    const { claims: theirs } = (await server.buyer()).api;
    await refused(theirs.get({ id }), "NOT_FOUND");
    await refused(theirs.send({ id, text: "Hello" }), "NOT_FOUND");
    await refused(theirs.markRead({ id, position: 1 }), "NOT_FOUND");
    await refused(theirs.reopen({ id, text: "Hello" }), "NOT_FOUND");
    await refused(theirs.exportLink({ id }), "NOT_FOUND");
    expect((await theirs.list({})).items).toEqual([]);
  });
});

describe("the thread", () => {
  test("a retried message is never doubled, even after the claim has closed", async () => {
    const { buyer, office, id, read } = await filed();
    const message = { id, text: "One more thing.", clientId: randomUUID() };
    await Promise.all([buyer.api.claims.send(message), buyer.api.claims.send(message)]);
    await office.resolve({ id });
    expect(await buyer.api.claims.send(message)).toMatchObject({ position: 2 });
    expect((await read()).messages.filter(({ text }) => text === message.text)).toHaveLength(1);
    await refused(buyer.api.claims.send({ id, text: "Too late." }), "CLAIM_CLOSED");
  });

  test("a reply starts the review, notifies, and is unread until the buyer has seen it", async () => {
    const { buyer, staff, office, id, read } = await filed();
    await refused(office.reply({ id, text: " " }), "MESSAGE_EMPTY");
    const reply = await office.reply({ id, photos: [await upload(staff)] });
    expect((await read()).messages).toMatchObject([
      { from: "user" },
      { status: "in_review" },
      { from: "staff", status: null },
    ]);
    expect(await buyer.api.media.link({ id: mediaIdOf(reply.photos[0]) })).toHaveProperty("url");
    expect((await buyer.api.notifications.list({})).items).toMatchObject([
      { type: "claimReply", link: `/claims/${id}` },
    ]);

    await office.reply({ id, text: "Sent while the buyer was reading." });
    await buyer.api.claims.markRead({ id, position: reply.position });
    expect(await buyer.api.claims.unread()).toEqual({ count: 1 });
    await buyer.api.claims.markRead({ id, position: 999 });
    await office.reply({ id, text: "And another." });
    expect((await buyer.api.claims.list({})).items).toMatchObject([{ unread: 1 }]);
  });

  test("a reply is due in two business days, counted from the first unanswered message", async () => {
    server.clock.set("2031-03-07T08:00:00Z"); // a Friday
    const { buyer, office, id, read } = await filed();
    server.clock.advance(DAY);
    await buyer.api.claims.send({ id, text: "Any news?" });
    await office.review({ id });
    expect((await read()).replyDueAt).toMatch(/^2031-03-11T08:00/);
    await office.reply({ id, text: "We have asked the carrier." });
    expect((await read()).replyDueAt).toBeNull();
  });

  test("a full thread refuses messages but can still be decided", async () => {
    const { buyer, office, id } = await filed();
    const fill = (totals) => server.ctx.db.update(claims).set(totals).where(eq(claims.id, id));
    await fill({ photoCount: 100 });
    await refused(
      buyer.api.claims.send({ id, photos: [await upload(buyer)] }),
      "CLAIM_PHOTOS_FULL",
    );
    await fill({ messageCount: 1000 });
    await refused(buyer.api.claims.send({ id, text: "Hello" }), "CLAIM_THREAD_FULL");
    expect(await office.resolve({ id })).toMatchObject({ status: "resolved" });
  });
});

describe("decisions", () => {
  test("rejecting needs a reason, which the thread shows", async () => {
    const { office, id, read } = await filed();
    await refused(office.reject({ id, reason: " " }), "INVALID_INPUT");
    await office.reject({ id, reason: "The auction photos show this dent." });
    expect((await read()).messages.slice(1)).toMatchObject([
      { status: "in_review" },
      { status: "rejected", text: "The auction photos show this dent." },
    ]);
    await refused(office.resolve({ id }), "CLAIM_CLOSED");
  });

  test("a claim credits the deposit exactly once, and only through finance", async () => {
    const { buyer, office, id } = await filed();
    const operator = await server.staff(["operator"]);
    await refused(operator.api.staff.claims.resolve({ id, credit: 300 }), "ROLE_REQUIRED");

    const tries = await Promise.allSettled(
      [1, 2, 3].map(() => office.resolve({ id, credit: 300 })),
    );
    expect(tries.filter(({ status }) => status === "fulfilled")).toHaveLength(1);
    await buyer.api.claims.reopen({ id, text: "The repair cost more." });
    await refused(office.resolve({ id, credit: 100 }), "CLAIM_ALREADY_CREDITED");
    expect(await office.resolve({ id })).toMatchObject({ status: "resolved", credit: 300 });
    expect(await readBalance(server.ctx, buyer.id)).toBe(300);
  });

  test("the buyer can reopen once, within 14 days", async () => {
    const [prompt, late] = [await filed(), await filed()];
    const reopen = ({ buyer, id }) => buyer.api.claims.reopen({ id, text: "Please look again." });
    await refused(reopen(prompt), "CLAIM_NOT_CLOSED");
    for (const { office, id } of [prompt, late]) await office.reject({ id, reason: "No proof." });

    server.clock.advance(14 * DAY - HOUR);
    expect(await reopen(prompt)).toMatchObject({ status: "open", replyDueAt: expect.any(String) });
    const office = (await server.staff()).api.staff.claims;
    expect(await office.resolve({ id: prompt.id })).toMatchObject({ reopenUntil: null });
    await refused(reopen(prompt), "CLAIM_REOPENED_BEFORE");
    server.clock.advance(2 * HOUR);
    await refused(reopen(late), "CLAIM_REOPEN_TOO_LATE");
  });
});

describe("staff", () => {
  test("the queue puts the longest waiting first, marks overdue replies and filters", async () => {
    const before = await countClaimsWaiting(server.ctx);
    const { buyer, office: earlier, file, id: answered } = await filed();
    const overdue = await file({ type: "delay" });
    await earlier.reply({ id: answered, text: "Please send a photo." });
    server.clock.advance(6 * DAY);
    const recent = await file();
    const staff = await server.staff();
    const office = staff.api.staff.claims;
    const queue = async (filter) => (await office.list({ buyerId: buyer.id, ...filter })).items;

    expect(await queue()).toMatchObject([
      { id: overdue.id, overdue: true },
      { id: recent.id, overdue: false },
      { id: answered, waitingSince: null },
    ]);
    expect((await countClaimsWaiting(server.ctx)).count).toBe(before.count + 2);
    expect(await queue({ view: "overdue" })).toMatchObject([{ id: overdue.id }]);
    expect(await queue({ view: "in_review" })).toMatchObject([{ id: answered }]);
    expect(await queue({ type: "delay" })).toMatchObject([{ id: overdue.id }]);
    expect(await queue({ query: recent.number.toLowerCase() })).toMatchObject([{ id: recent.id }]);

    await refused(
      office.assign({ id: recent.id, assigneeId: buyer.id }),
      "CLAIM_ASSIGNEE_NOT_STAFF",
    );
    await office.assign({ id: recent.id, assigneeId: staff.id });
    expect(await queue({ assignee: staff.id })).toMatchObject([{ id: recent.id }]);
    expect(await queue({ assignee: "none" })).toMatchObject([{ id: overdue.id }]);
  });

  test("an internal note reaches no buyer route and no PDF", async () => {
    const { buyer, office, id } = await filed();
    await office.addNote({ id, text: "Carrier offers ZEBRA terms" });
    expect((await office.get({ id })).notes).toMatchObject([
      { text: "Carrier offers ZEBRA terms" },
    ]);

    for (const path of ["claims", `claims/${id}`, "claims/unread", "notifications", "cars"]) {
      const reply = await fetch(`${server.url}/api/${path}`, { headers: buyer.headers });
      expect(reply.status).toBe(200);
      expect(await reply.text()).not.toMatch(/ZEBRA|assignee/);
    }
    const pdf = await fetch(server.url + (await office.exportLink({ id })).url);
    expect(await pdfText(await pdf.arrayBuffer())).not.toContain("ZEBRA");
    await refused(buyer.api.staff.claims.get({ id }), "NOT_STAFF");
  });
});

test("the PDF holds the facts, timeline, photos and thread, in the language asked for", async () => {
  const { buyer, staff, office, car, file } = await filed();
  const cars = staff.api.staff.cars;
  await cars.addEvent({ carIds: [car.id], stage: "at_us_port", place: "Savannah, GA" });
  await cars.addPhotos({ id: car.id, group: "port", photos: [await upload(staff)] });
  const photos = [await upload(buyer), await upload(buyer)];
  const { id, number } = await file({ description: "კაპოტი {{x}} <b>", areas: ["hood"], photos });
  await office.reply({ id, text: "Запросили перевозчика", photos: [await upload(staff)] });
  await office.resolve({ id, credit: 1250 });

  const { url } = await buyer.api.claims.exportLink({ id });
  const pdf = Buffer.from(await (await fetch(server.url + url)).arrayBuffer());
  const text = await pdfText(pdf);
  for (const expected of [
    `Claim ${number}`,
    car.vin,
    "Damaged areas Hood",
    "Savannah, GA",
    "კაპოტი {{x}} <b>",
    "Запросили перевозчика",
    "Resolved: $1,250 added to the deposit",
  ]) {
    expect(text).toContain(expected);
  }
  expect(pdf.toString("latin1").match(/\/Subtype \/Image/g)).toHaveLength(4);

  const georgian = await fetch(server.url + (await office.exportLink({ id, language: "ka" })).url);
  expect(await pdfText(await georgian.arrayBuffer())).toContain(`პრეტენზია ${number}`);
  expect((await fetch(server.url + url.split("?")[0])).status).toBe(404);
});
