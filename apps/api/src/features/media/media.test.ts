import { randomUUID } from "node:crypto";
import { LIMITS } from "@car-auction/rules/limits";
import { mediaIdOf, thumbnailOf, UPLOAD_QUOTA_BYTES } from "@car-auction/rules/media";
import { DAY, MINUTE } from "@car-auction/rules/time";
import { eq } from "drizzle-orm";
import sharp from "sharp";
import { afterAll, describe, expect, test } from "vitest";
import { inTransaction } from "../../platform/database/transaction";
import { fileOf, samplePdf, samplePhoto, upload } from "../../testing/media";
import { startTestServer } from "../../testing/server";
import { attachUploads, readMedia } from "./service";
import { media } from "./tables";

const server = await startTestServer();
afterAll(() => server.stop());

const open = (url) => fetch(server.url + url);
const pictureAt = async (url) => sharp(await (await open(url)).arrayBuffer());
const attach = (user, urls) => inTransaction(server.ctx, (tx) => attachUploads(tx, user.id, urls));
const blank = (width, height, background = "white") =>
  sharp({ create: { width, height, channels: 4, background } });

describe("pictures", () => {
  test("are stored upright and shrunk, with a thumbnail and no location", async () => {
    const sideways = await blank(3000, 1500)
      .composite([{ input: await blank(300, 300, "red").png().toBuffer(), left: 0, top: 0 }])
      .withExif({ IFD3: { GPSLatitudeRef: "N", GPSLatitude: "41/1 43/1 0/1" } })
      .withMetadata({ orientation: 6 })
      .jpeg()
      .toBuffer();
    expect(await sharp(sideways).metadata()).toMatchObject({ exif: expect.any(Buffer) });

    const url = await upload(await server.buyer(), sideways);
    const stored = await pictureAt(url);
    const { width, height, exif, xmp } = await stored.metadata();
    expect({ width, height, exif, xmp }).toEqual({ width: 1000, height: 2000 });
    const [red, green] = await stored
      .extract({ left: 950, top: 50, width: 1, height: 1 })
      .raw()
      .toBuffer();
    expect(red - green).toBeGreaterThan(200);
    expect(await (await pictureAt(thumbnailOf(url))).metadata()).toMatchObject({ height: 480 });
  });

  test.each(["png", "webp"])("%s is judged by its bytes and becomes JPEG", async (format) => {
    const buyer = await server.buyer();
    const clear = await blank(20, 20, "#00000000").toFormat(format).toBuffer();
    const { url } = await buyer.api.media.upload({ file: fileOf(clear, "receipt.pdf") });
    expect((await open(url)).headers.get("content-type")).toBe("image/jpeg");
    expect([...(await (await pictureAt(url)).raw().toBuffer())].slice(0, 3)).toEqual([
      255, 255, 255,
    ]);
  });
});

test("a PDF comes back as it was sent", async () => {
  const pdf = await samplePdf();
  const reply = await open(await upload(await server.staff(), pdf));
  expect(reply.headers.get("content-type")).toBe("application/pdf");
  expect(Buffer.from(await reply.arrayBuffer())).toEqual(pdf);
});

const padded = (bytes, length) => Buffer.concat([bytes, Buffer.alloc(length - bytes.length + 1)]);

test.each([
  ["FILE_EMPTY", async () => ""],
  ["FILE_NOT_PHOTO", async () => "Just some text"],
  ["FILE_NOT_PHOTO", async () => '<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'],
  ["PHOTO_IS_HEIC", async () => "\0\0\0\x18ftypheic\0\0\0\0mif1heic"],
  ["FILE_DAMAGED", async () => (await samplePhoto()).subarray(0, 900)],
  ["FILE_DAMAGED", async () => (await samplePhoto()).subarray(0, 20)],
  ["FILE_DAMAGED", async () => (await samplePdf()).subarray(0, 600)],
  ["PHOTO_TOO_LARGE", async () => padded(await samplePhoto(), LIMITS.photoBytes)],
  ["PHOTO_TOO_LARGE", async () => padded(await samplePhoto(), 2 * LIMITS.pdfBytes)],
  ["PDF_TOO_LARGE", async () => padded(await samplePdf(), LIMITS.pdfBytes)],
  ["PHOTO_TOO_MANY_PIXELS", () => blank(10_000, 6001).jpeg({ quality: 1 }).toBuffer()],
])("a bad file is refused with %s", async (code, make) => {
  const buyer = await server.buyer();
  const file = fileOf(await make(), "photo.jpg");
  await expect(buyer.api.media.upload({ file })).rejects.toMatchObject({ code });
  expect(await server.ctx.db.$count(media, eq(media.ownerId, buyer.id))).toBe(0);
});

test.each(["", "; boundary=x"])("a broken form is refused (%s)", async (boundary) => {
  const { headers } = await server.buyer();
  const reply = await fetch(`${server.url}/api/media`, {
    method: "POST",
    headers: { ...headers, "content-type": `multipart/form-data${boundary}` },
    body: '--x\r\nContent-Disposition: form-data; name="file"; filename="a"\r\n\r\ncut sho',
  });
  expect(await reply.json()).toMatchObject({ code: "FILE_DAMAGED", status: 400 });
});

test("a file opens only by a fresh signed URL, which only its owner and staff can get", async () => {
  const [owner, other, staff] = [await server.buyer(), await server.buyer(), await server.staff()];
  const url = await upload(owner);
  const id = mediaIdOf(url);
  const anotherId = mediaIdOf(await upload(other));
  expect((await open(url)).status).toBe(200);
  expect((await open(url.split("?")[0])).status).toBe(404);
  expect((await open(url.replace(id, anotherId))).status).toBe(404);

  server.clock.advance(21 * MINUTE);
  expect((await open(url)).status).toBe(404);
  for (const user of [owner, staff]) {
    expect((await open((await user.api.media.link({ id })).url)).status).toBe(200);
  }
  await expect(other.api.media.link({ id })).rejects.toMatchObject({ status: 404 });
  await expect(upload({ api: server.anonymous })).rejects.toMatchObject({ status: 401 });
});

test("only one's own uploads can be attached, by a URL in any form", async () => {
  const [owner, other] = [await server.buyer(), await server.buyer()];
  const url = await upload(owner);
  await expect(attach(other, [await upload(other), url])).rejects.toMatchObject({
    code: "UPLOAD_NOT_FOUND",
    data: { position: 2 },
  });
  for (const stray of ["https://example.test/a.jpg", `/api/media/${randomUUID()}`]) {
    await expect(attach(owner, [stray])).rejects.toMatchObject({ code: "UPLOAD_NOT_FOUND" });
  }
  await expect(attach(owner, [await upload(owner, await samplePdf())])).rejects.toMatchObject({
    code: "FILE_NOT_PHOTO",
  });
  expect(await attach(owner, [url, server.url + url, url.split("?")[0]])).toEqual([mediaIdOf(url)]);
});

test("a repeated upload is stored once", async () => {
  const [buyer, other] = [await server.buyer(), await server.buyer()];
  const photo = await samplePhoto();
  const first = mediaIdOf(await upload(buyer, photo));
  expect(mediaIdOf(await upload(buyer, photo))).toBe(first);
  expect(mediaIdOf(await upload(other, photo))).not.toBe(first);
});

test("parallel uploads cannot pass the quota", async () => {
  const buyer = await server.buyer();
  const [{ id, bytes }] = await server.ctx.db
    .select()
    .from(media)
    .where(eq(media.id, mediaIdOf(await upload(buyer))));
  const roomForOne = UPLOAD_QUOTA_BYTES - Math.round(bytes * 1.5);
  await server.ctx.db.update(media).set({ bytes: roomForOne }).where(eq(media.id, id));

  const results = await Promise.allSettled([upload(buyer), upload(buyer), upload(buyer)]);
  expect(results.map((result) => result.reason?.code ?? "stored").sort()).toEqual([
    "UPLOAD_QUOTA_FULL",
    "UPLOAD_QUOTA_FULL",
    "stored",
  ]);
});

test("uploads that were never attached are cleared after 30 days", async () => {
  const buyer = await server.buyer();
  const [kept, abandoned] = [await upload(buyer), await upload(buyer)];
  await attach(buyer, [kept]);
  const stored = async (url) => (await readMedia(server.ctx, mediaIdOf(url), "thumb")) !== null;

  server.clock.advance(29 * DAY);
  await server.settle();
  expect(await stored(abandoned)).toBe(true);
  server.clock.advance(2 * DAY);
  await server.settle();
  expect([await stored(kept), await stored(abandoned)]).toEqual([true, false]);
  await expect(attach(buyer, [abandoned])).rejects.toMatchObject({ code: "UPLOAD_NOT_FOUND" });
});
