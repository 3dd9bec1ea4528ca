import { existsSync } from "node:fs";
import { join } from "node:path";
import { afterAll, expect, test } from "vitest";
import { filesOf, openFileStore } from "../outside/files";
import { toRefusal } from "../platform/errors";
import { fundedBuyer, winLot } from "../testing/bids";
import { upload } from "../testing/media";
import { startCommand } from "../testing/processes";
import { startS3 } from "../testing/programs";
import { publishSampleRates } from "../testing/rates";
import { clientFor, createDatabase, startTestServer } from "../testing/server";
import { digestOf } from "../testing/stored-data";

const [s3, database, embedded] = await Promise.all([
  startS3(),
  createDatabase(process.env.TEST_DATABASE_URL),
  startTestServer({ embedded: true, inMemory: false }),
]);
const env = { ...s3.env, DATABASE_URL: database.url };
let moved: Awaited<ReturnType<typeof startTestServer>>;
afterAll(async () => {
  await moved?.stop();
  await Promise.all([embedded.stop(), database.drop(), s3.stop()]);
});

test("move-to-postgres carries rows to PostgreSQL and files to S3", async () => {
  await publishSampleRates(embedded.ctx);
  const buyer = await fundedBuyer(embedded);
  const { car } = await winLot(embedded, buyer);
  const photo = await upload(buyer);
  await embedded.settle();
  const before = await digestOf(embedded.ctx);

  await embedded.restart(async () => {
    const settings = { ...env, DATA_DIR: embedded.dataDir };
    expect(await startCommand(["move-to-postgres"], settings).ended).toMatchObject({ exitCode: 0 });
    expect(existsSync(join(embedded.dataDir, "database"))).toBe(false);
  });
  moved = await startTestServer({ env, embedded: true });
  expect(await digestOf(moved.ctx)).toEqual(before);

  const api = clientFor(moved.url, buyer.headers);
  expect((await api.cars.get({ id: car.id })).id).toBe(car.id);
  for (const url of [photo, await upload({ api })]) {
    const reply = await fetch(moved.url + url, { headers: buyer.headers });
    expect(reply.headers.get("content-type")).toMatch(/^image/);
  }
  expect(existsSync(join(moved.dataDir, "files"))).toBe(false);
}, 180_000);

test("the S3 store lists past one page, and tells a missing file from a failure", async () => {
  const files = filesOf(moved.ctx);
  const keys = Array.from({ length: 1010 }, (_, at) => `many/${at}`);
  for (let at = 0; at < keys.length; at += 10) {
    await Promise.all(keys.slice(at, at + 10).map((key) => files.put(key, Buffer.from(key))));
  }
  await files.remove(keys[0]);
  expect(await files.get(keys[0])).toBeNull();
  const listed = (await files.list()).filter((key) => key.startsWith("many/"));
  expect(listed.sort()).toEqual(keys.slice(1).sort());

  const mistyped = openFileStore({ ...moved.ctx.config, S3_SECRET_ACCESS_KEY: "wrong" });
  expect(await mistyped.get(keys[1]).catch(toRefusal)).toMatchObject({ code: "UNAVAILABLE" });
});
