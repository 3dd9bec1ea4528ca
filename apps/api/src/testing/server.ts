import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { contract } from "@car-auction/contract";
import { STAFF_ROLES, type StaffRole } from "@car-auction/contract/base";
import type { Language } from "@car-auction/rules/vocabulary";
import { createORPCClient } from "@orpc/client";
import type { ContractRouterClient } from "@orpc/contract";
import { OpenAPILink } from "@orpc/openapi-client/fetch";
import pg from "pg";
import { areas } from "../areas";
import { findOrCreateUser, updateUser } from "../features/account/service";
import { openSession } from "../features/account/sessions";
import { type Mode, readConfig } from "../platform/config";
import { inTransaction } from "../platform/database/transaction";
import { countDueJobs } from "../platform/jobs";
import { type StartOptions, startServer } from "../server/start";

export type ApiClient = ContractRouterClient<typeof contract>;
export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
export type TestUser = Awaited<ReturnType<TestServer["buyer"]>>;

export function clientFor(url: string, headers: Record<string, string> = {}): ApiClient {
  return createORPCClient(new OpenAPILink(contract, { url: `${url}/api`, headers }));
}

/** Real time, plus whatever a test has skipped. */
function movableClock() {
  let skipped = 0;
  return {
    now: () => new Date(Date.now() + skipped),
    advance: (millis: number) => {
      skipped += millis;
    },
    set: (moment: Date | string) => {
      skipped = new Date(moment).getTime() - Date.now();
    },
  };
}

export async function createDatabase(serverUrl: string) {
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  const run = async (statement: string) => {
    const client = new pg.Client(serverUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  };
  await run(`CREATE DATABASE ${name}`);
  return {
    url: new URL(name, serverUrl).href,
    drop: () => run(`DROP DATABASE ${name} WITH (FORCE)`),
  };
}

interface TestOptions extends StartOptions {
  mode?: Mode;
  env?: Record<string, string>;
  /** Uses the embedded database even when `TEST_DATABASE_URL` names a PostgreSQL server. */
  embedded?: boolean;
}

/**
 * The real server on a loopback port, empty unless `seedDemo` is set. Sweeps run only in `settle`.
 * `restart` needs `inMemory: false`.
 */
export async function startTestServer({
  mode = "demo",
  env = {},
  embedded,
  ...options
}: TestOptions = {}) {
  const dataDir = await mkdtemp(join(tmpdir(), "car-auction-test-"));
  const postgres = process.env.TEST_DATABASE_URL;
  const database = postgres && !embedded ? await createDatabase(postgres) : null;
  const clock = movableClock();
  const start = (port: number) =>
    startServer(
      readConfig(mode, {
        PORT: String(port),
        DATA_DIR: dataDir,
        DATABASE_URL: database?.url,
        LOG_LEVEL: process.env.LOG_LEVEL ?? "error",
        // One account in a benchmark stands for a crowd.
        REQUESTS_PER_MINUTE: "1000000",
        ...env,
      }),
      { clock, inMemory: true, sweeps: false, ...options },
    );
  let running = await start(0);
  const url = `http://127.0.0.1:${running.port}`;

  async function signUp(staffRoles: StaffRole[], profile: { email?: string; language?: Language }) {
    const email = profile.email ?? `${randomUUID().slice(0, 8)}@example.test`;
    const user = await inTransaction(running.ctx, async (tx) => {
      const { id, name } = await findOrCreateUser(tx, email, "en");
      const language = profile.language ?? "en";
      return updateUser(tx, id, {
        name: name || "Test User",
        phone: "+995500000000",
        language,
        staffRoles,
      });
    });
    const { token } = await openSession(running.ctx, user);
    const headers = { authorization: `Bearer ${token}` };
    return { ...user, token, headers, api: clientFor(url, headers) };
  }

  return {
    url,
    dataDir,
    clock,
    get ctx() {
      return running.ctx;
    },
    anonymous: clientFor(url),
    buyer: (profile: { email?: string; language?: Language } = {}) => signUp([], profile),
    staff: (
      roles: StaffRole[] = [...STAFF_ROLES],
      profile: { email?: string; language?: Language } = {},
    ) => signUp(roles, profile),
    /** Runs every sweep once, then waits for the jobs that are due. */
    async settle() {
      for (const sweep of areas.flatMap((area) => area.sweeps ?? [])) await sweep.run(running.ctx);
      while ((await countDueJobs(running.ctx)) > 0) await sleep(20);
    },
    async restart(whileDown?: () => unknown) {
      await running.stop();
      await whileDown?.();
      running = await start(running.port);
    },
    async stop() {
      await running.stop();
      await database?.drop();
      await rm(dataDir, { recursive: true, force: true });
    },
  };
}
