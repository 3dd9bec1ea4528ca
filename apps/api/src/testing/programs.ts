import { type SpawnOptions, spawn } from "node:child_process";
import { once } from "node:events";
import { chown, mkdtemp, rm, writeFile } from "node:fs/promises";
import { type AddressInfo, createServer } from "node:net";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { AwsClient } from "aws4fetch";
import pg from "pg";

// PostgreSQL refuses to run as root.
const NOBODY = process.getuid?.() === 0 ? { uid: 65534, gid: 65534 } : null;

async function freePorts(count: number) {
  const holders = Array.from({ length: count }, () => createServer().listen(0, "127.0.0.1"));
  await Promise.all(holders.map((holder) => once(holder, "listening")));
  const ports = holders.map((holder) => (holder.address() as AddressInfo).port);
  await Promise.all(holders.map((holder) => once(holder.close(), "close")));
  return ports;
}

/** Starts a program from `PATH`, where `npm test` and `npm run bench` put what they install. */
function launch(program: string, args: string[], options: SpawnOptions) {
  const child = spawn(program, args, { ...options, stdio: ["ignore", "ignore", "pipe"] });
  let log = "";
  child.stderr?.on("data", (chunk) => (log = (log + chunk).slice(-2000)));
  const ended = once(child, "exit").then(([exitCode]) => exitCode);
  return {
    async finished() {
      if ((await ended) !== 0) throw new Error(`${program} failed: ${log}`);
    },
    async until(isReady: () => Promise<unknown>) {
      const deadline = Date.now() + 90_000;
      while (!(await isReady().catch(() => false))) {
        const isOver = await Promise.race([ended.then(() => true), sleep(100, false)]);
        if (!isOver && Date.now() < deadline) continue;
        child.kill("SIGKILL");
        throw new Error(`${program} did not start: ${log}`);
      }
    },
    stop(signal: NodeJS.Signals) {
      child.kill(signal);
      return ended;
    },
  };
}

/** A private PostgreSQL on loopback. Unless `durable`, it does not wait for the disk. */
export async function startPostgres({ durable = false } = {}) {
  const folder = await mkdtemp(join(tmpdir(), "car-auction-postgres-"));
  if (NOBODY) await chown(folder, NOBODY.uid, NOBODY.gid);
  const options = { ...NOBODY, cwd: folder };
  const setUp = "-D data -U postgres -A trust -E UTF8 --no-locale --no-sync";
  await launch("initdb", setUp.split(" "), options).finished();

  const [port] = await freePorts(1);
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const start = async () => {
    const flags = `-D data -h 127.0.0.1 -p ${port} -N 200 -k ${folder} -c fsync=${durable}`;
    const postgres = launch("postgres", flags.split(" "), options);
    await postgres.until(async () => {
      const client = new pg.Client(url);
      await client.connect();
      return client.end().then(() => true);
    });
    return postgres;
  };
  let running = await start();
  return {
    url,
    /** Stops it with no checkpoint, so that it comes back through crash recovery. */
    async crashAndRestart() {
      await running.stop("SIGQUIT");
      running = await start();
    },
    async stop() {
      await running.stop("SIGQUIT");
      await rm(folder, { recursive: true, force: true });
    },
  };
}

/** A private SeaweedFS on loopback, with one bucket. Pass its `env` to a server. */
export async function startS3() {
  const folder = await mkdtemp(join(tmpdir(), "car-auction-s3-"));
  const [accessKey, secretKey] = ["test-key", "test-secret"];
  const identity = { name: "test", credentials: [{ accessKey, secretKey }], actions: ["Admin"] };
  await writeFile(join(folder, "s3.json"), JSON.stringify({ identities: [identity] }));
  const ports = await freePorts(8);
  const portFlags = ["s3", "master", "volume", "filer"].map(
    (part, at) => `-${part}.port=${ports[at]} -${part}.port.grpc=${ports[at + 4]}`,
  );
  const flags = `server -dir=. -ip=127.0.0.1 -ip.bind=127.0.0.1 -master.telemetry=false
    -master.peers=none -master.volumeSizeLimitMB=64 -volume.max=40 -volume.minFreeSpace=0
    -s3 -s3.config=s3.json -s3.port.iceberg=0 -s3.localSocket=s3.sock -filer.localSocket=filer.sock
    ${portFlags.join(" ")}`;
  const weed = launch("weed", flags.split(/\s+/), { cwd: folder, env: { PATH: process.env.PATH } });

  const bucketUrl = `http://127.0.0.1:${ports[0]}/files`;
  const client = new AwsClient({
    service: "s3",
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    retries: 0,
  });
  await weed.until(async () => (await client.fetch(bucketUrl, { method: "PUT" })).ok);
  return {
    env: { S3_BUCKET_URL: bucketUrl, S3_ACCESS_KEY_ID: accessKey, S3_SECRET_ACCESS_KEY: secretKey },
    async stop() {
      await weed.stop("SIGKILL");
      await rm(folder, { recursive: true, force: true });
    },
  };
}
