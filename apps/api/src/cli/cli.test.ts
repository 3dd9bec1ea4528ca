import { mkdtemp, rm, stat, writeFile } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { afterAll, beforeAll, expect, test } from "vitest";
import { copartCsv, manyCopartRows, uploadLots } from "../testing/lot-files";
import { startMailbox } from "../testing/mailbox";
import { liveSettings, signInByMail, startCommand, startServerProcess } from "../testing/processes";
import { clientFor } from "../testing/server";

const STAFF_EMAIL = "first@example.test";
const folder = await mkdtemp(join(tmpdir(), "car-auction-cli-"));
const mailbox = await startMailbox();
const env = liveSettings(join(folder, "data"), mailbox);
let server: Awaited<ReturnType<typeof startServerProcess>>;
let firstStaff: object;

const run = (args: string[], settings: Record<string, string> = env) =>
  startCommand(args, settings).ended;

async function fileWith(name: string, contents: string) {
  await writeFile(join(folder, name), contents);
  return join(folder, name);
}

beforeAll(async () => {
  firstStaff = await run(["add-staff", " First@Example.test"]);
  server = await startServerProcess(env);
});

afterAll(async () => {
  await server?.end();
  await mailbox.stop();
  await rm(folder, { recursive: true, force: true });
});

test("with no server running, add-staff opens the data and gives the first member every role", () => {
  expect(firstStaff).toMatchObject({
    exitCode: 0,
    stdout: `${STAFF_EMAIL} can sign in at /staff as: operator, finance, admin\n`,
  });
});

test.concurrent("live mode names every missing setting", async () => {
  const { exitCode, stderr } = await run(["serve"], { PORT: "many" });
  expect(exitCode).toBe(1);
  for (const name of ["PUBLIC_URL", "DATA_DIR", "SMTP_URL", "MAIL_FROM", "PORT"]) {
    expect(stderr).toContain(`${name}: `);
  }
});

test.concurrent("a second server refuses a data folder that is in use", async () => {
  const { exitCode, stderr } = await run(["serve"]);
  expect(exitCode).toBe(1);
  expect(stderr).toContain(`Another server is using ${env.DATA_DIR}`);
});

test.concurrent("commands reach the running server with a token that only its user can read", async () => {
  const { stdout, stderr } = await run(["add-staff", "second@example.test"]);
  expect([stdout, stderr]).toEqual([
    "second@example.test can sign in at /staff as: operator\n",
    "",
  ]);
  expect((await stat(join(env.DATA_DIR, "server.json"))).mode & 0o777).toBe(0o600);
  expect((await fetch(`${server.url}/api/commands/ping`)).status).toBe(404);
});

test("import-lots tells success, a bad file, wrong usage and a held listing apart", async () => {
  const good = await fileWith(
    "good.csv",
    copartCsv([{}, { "Lot number": 2, "Vehicle Type": "M", "Body Style": "BOAT" }]),
  );
  const page = await fileWith("page.csv", "<!DOCTYPE html><html><body>Sign in</body></html>");
  const [imported, refused, misused] = await Promise.all([
    run(["import-lots", good, "--source", "copart"]),
    run(["import-lots", page, "--source", "A"]),
    run(["import-lots", good]),
  ]);
  expect(imported.exitCode).toBe(0);
  expect(imported.stdout).toMatch(/^1 added, 0 updated, .* 1 skipped\n {2}line 3: .*BOAT\n$/);
  expect(imported.stderr).toContain("Publishing 100%");
  expect(refused).toMatchObject({ exitCode: 1, stderr: expect.stringContaining("web page") });
  expect(misused).toMatchObject({ exitCode: 2, stderr: expect.stringContaining("--source") });

  const boatOnly = await fileWith(
    "boat.csv",
    copartCsv([{ "Lot number": 2, "Vehicle Type": "M" }]),
  );
  const held = await run(["import-lots", boatOnly, "--source", "A", "--full"]);
  expect(held).toMatchObject({ exitCode: 3, stderr: expect.stringContaining("--confirm") });
});

test("after kill -9, acknowledged writes are there, the other mode is refused and an import resumes", async () => {
  const headers = await signInByMail(server.url, mailbox, STAFF_EMAIL);
  let api = clientFor(server.url, headers);
  const rows = manyCopartRows(4000, new Date());
  const upload = uploadLots(server.url, headers, copartCsv(rows)).catch(() => "cut off");

  const latest = async () => (await api.staff.imports.list({ origin: "upload" })).items[0];
  await expect
    .poll(async () => (await latest())?.added, { interval: 5, timeout: 40_000 })
    .toBeGreaterThan(0);
  const topUp = await api.wallet.topUp({ amount: 500 });
  await api.account.update({ name: "Written Last" });
  await server.end("SIGKILL");
  expect(await upload).toBe("cut off");

  const demo = await run(["demo"]);
  expect(demo.exitCode).toBe(1);
  expect(demo.stderr).toContain("belongs to live mode");

  server = await startServerProcess(env);
  api = clientFor(server.url, headers);
  expect((await api.account.me()).name).toBe("Written Last");
  expect((await api.wallet.get()).transactions).toMatchObject([{ id: topUp.id, amount: 500 }]);
  await expect
    .poll(latest, { timeout: 40_000 })
    .toMatchObject({ status: "done", added: 4000, updated: 0, unchanged: 0 });
  expect(await api.lots.get({ id: `A-${rows.at(-1)["Lot number"]}` })).toMatchObject({
    status: "listed",
  });
}, 120_000);
