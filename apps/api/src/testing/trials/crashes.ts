import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { copartCsv, manyCopartRows, uploadLots } from "../lot-files";
import { startMailbox } from "../mailbox";
import { liveSettings, startServerProcess } from "../processes";
import { startPostgres } from "../programs";
import { clientFor, startTestServer } from "../server";
import { auditBooks } from "./audit";
import { type Crowd, gatherCrowd } from "./crowd";

type Settings = Parameters<typeof startServerProcess>[0];

/** A server refuses to start while PostgreSQL is down. */
async function startWithRetries(env: Settings, entry?: string[]) {
  for (let attempt = 1; ; attempt++) {
    try {
      return await startServerProcess(env, entry);
    } catch (error) {
      if (!env.DATABASE_URL || attempt === 20) throw error;
      await sleep(1000);
    }
  }
}

/** A server process that is started again when killed, as a supervisor would. */
async function supervise(crowd: Crowd, env: Settings, entry?: string[]) {
  let running = await startServerProcess(env, entry);
  const slot = crowd.urls.push(running.url) - 1;
  return {
    async killAndRestart() {
      await running.end("SIGKILL");
      running = await startWithRetries(env, entry);
      crowd.urls[slot] = running.url;
    },
    async stop() {
      const { exitCode, stderr } = await running.end();
      if (exitCode !== 0) crowd.faults.push(`A server ended with ${exitCode}: ${stderr}`);
    },
  };
}

/** Sets up a crowd's data, hands it to `trial`'s own processes, and then audits it. */
async function runTrial(
  buyers: number,
  database: Record<string, string>,
  trial: (crowd: Crowd, env: Settings) => Promise<void>,
) {
  const mailbox = await startMailbox();
  const server = await startTestServer({
    mode: "live",
    embedded: true,
    inMemory: false,
    env: { ...mailbox.env, ...database, PUBLIC_URL: "http://127.0.0.1" },
  });
  try {
    const crowd = await gatherCrowd(server, buyers);
    const env = { ...liveSettings(server.dataDir, mailbox), ...database };
    await server.restart(() => trial(crowd, env));
    const faults = [...crowd.faults, ...(await auditBooks(server.ctx, crowd))];
    return { writes: Object.values(crowd.done).flat().length, faults };
  } finally {
    await server.stop();
    await mailbox.stop();
  }
}

/** Two processes on PostgreSQL. One is killed again and again, and PostgreSQL crashes once. */
export async function crashCluster(buyers: number, seconds: number, entry?: string[]) {
  const postgres = await startPostgres({ durable: true });
  let kills = 0;
  const outcome = await runTrial(buyers, { DATABASE_URL: postgres.url }, async (crowd, env) => {
    const [steady, victim] = await Promise.all(
      ["steady", "victim"].map((name) =>
        supervise(crowd, { ...env, DATA_DIR: join(env.DATA_DIR, name) }, entry),
      ),
    );
    const killRepeatedly = async () => {
      for (const end = Date.now() + seconds * 1000; Date.now() < end; kills++) {
        await sleep(3000);
        await victim.killAndRestart();
      }
    };
    const crashOnce = sleep(seconds * 500).then(postgres.crashAndRestart);
    const noteFault = (error: Error) => void crowd.faults.push(String(error));
    await crowd.runDuring(
      Promise.all([killRepeatedly().catch(noteFault), crashOnce.catch(noteFault)]),
    );
    for (const url of crowd.urls) {
      const isReady = () =>
        fetch(`${url}/api/ready`).then(
          ({ ok }) => ok,
          () => false,
        );
      for (let waits = 0; waits < 20 && !(await isReady()); waits++) await sleep(500);
      if (!(await isReady())) crowd.faults.push(`${url} is not ready 10 s after the last crash`);
    }
    await Promise.all([steady.stop(), victim.stop()]);
  }).finally(postgres.stop);
  return { ...outcome, kills };
}

/** One embedded server, killed while the crowd writes and a lot file is being published. */
export function crashEmbedded(buyers: number, kills: number, entry?: string[]) {
  const lotsPerFile = 4000;
  const rows = manyCopartRows(lotsPerFile * kills, new Date());
  return runTrial(buyers, {}, async (crowd, env) => {
    const server = await supervise(crowd, env, entry);
    const { headers } = crowd.staff;
    const api = () => clientFor(crowd.urls[0], headers);
    const imports = async () => (await api().staff.imports.list({ origin: "upload" })).items;
    const publishing = async () => (await imports()).find(({ status }) => status === "publishing");
    let files = 0;

    const killRepeatedly = async () => {
      for (let kill = 0; kill < kills; kill++) {
        const unfinished = await publishing();
        if (!unfinished) {
          const file = copartCsv(rows.slice(files * lotsPerFile, ++files * lotsPerFile));
          void uploadLots(crowd.urls[0], headers, file).catch(() => "cut off");
        }
        const lotsAdded = async () => (await imports()).reduce((sum, { added }) => sum + added, 0);
        const before = await lotsAdded();
        while (before < files * lotsPerFile && (await lotsAdded()) === before) await sleep(20);
        await sleep((kill * 137) % 500);
        await server.killAndRestart();
      }
      while (await publishing()) await sleep(200);
    };
    await crowd.runDuring(killRepeatedly());

    for (const { status, added } of await imports()) {
      if (added !== lotsPerFile) crowd.faults.push(`An import is ${status} with ${added} lots`);
    }
    await server.stop();
  });
}
