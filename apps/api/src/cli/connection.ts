import { mkdir, readFile, rename, writeFile } from "node:fs/promises";
import { isIPv6 } from "node:net";
import { join } from "node:path";
import { SECOND } from "@car-auction/rules/time";
import { Option } from "commander";
import { type Mode, readConfig } from "../platform/config";
import type { RunningServer } from "../server/start";
import { CommandError } from "./exit";

interface ServerAddress {
  mode: Mode;
  url: string;
  token: string;
}

/** Calls a route of `command-routes.ts`. A refusal ends the command with its message. */
export type CallServer = <Answer>(path: string, init?: RequestInit) => Promise<Answer>;

export const demoOption = new Option(
  "--demo",
  "treat a data folder that is still new as the demo's",
);

const LOOPBACK_FOR: Record<string, string> = { "0.0.0.0": "127.0.0.1", "::": "::1" };

const addressPath = (dataDir: string): string => join(dataDir, "server.json");

/** Tells commands where this server listens. The file outlives it, as a note of the mode. */
export async function publishAddress({ ctx, port }: RunningServer): Promise<ServerAddress> {
  const { commandTokenOf } = await import("./command-routes");
  const { HOST, DATA_DIR, mode } = ctx.config;
  const host = LOOPBACK_FOR[HOST] ?? HOST;
  const url = `http://${isIPv6(host) ? `[${host}]` : host}:${port}`;
  const address = { mode, url, token: commandTokenOf(ctx) };
  const partial = `${addressPath(DATA_DIR)}.${ctx.server.id}`;
  await mkdir(DATA_DIR, { recursive: true, mode: 0o700 });
  await writeFile(partial, JSON.stringify(address), { mode: 0o600, flush: true });
  await rename(partial, addressPath(DATA_DIR));
  return address;
}

async function readAddress(dataDir: string): Promise<ServerAddress | null> {
  const text = await readFile(addressPath(dataDir), "utf8").catch(({ code }) => {
    if (code === "ENOENT") return "null";
    throw new CommandError(`Cannot read ${dataDir} (${code}). Run this as the server's user.`);
  });
  return JSON.parse(text);
}

function callerFor({ url, token }: ServerAddress): CallServer {
  return async <Answer>(path: string, init: RequestInit = {}) => {
    const response = await fetch(`${url}/api/commands${path}`, {
      ...init,
      headers: { "x-command-token": token },
      // Otherwise fetch keeps a copy of a streamed body, to send again after a redirect.
      redirect: "error",
    }).catch(() => {
      throw new CommandError(
        "The server stopped answering. Start it, and see its log for the cause.",
      );
    });
    const answer = await response.json();
    if (!response.ok) throw new CommandError((answer as Error).message);
    return answer as Answer;
  };
}

function isAnswering(address: ServerAddress): Promise<boolean> {
  return callerFor(address)<{ ok?: boolean }>("/ping", {
    signal: AbortSignal.timeout(10 * SECOND),
  }).then(
    ({ ok }) => ok === true,
    () => false,
  );
}

/** The running server that owns `DATA_DIR`, if there is one. */
export async function findServer(): Promise<CallServer | null> {
  const last = await readAddress(readConfig("demo").DATA_DIR);
  return last && (await isAnswering(last)) ? callerFor(last) : null;
}

/**
 * Runs `work` against the server that owns `DATA_DIR`. If none is running, it starts one on a
 * loopback port for as long as the work takes.
 */
export async function withServer<Result>(
  { demo }: { demo?: boolean },
  work: (call: CallServer) => Promise<Result>,
): Promise<Result> {
  const running = await findServer();
  if (running) return work(running);

  const last = await readAddress(readConfig("demo").DATA_DIR);
  const mode = demo ? "demo" : (last?.mode ?? "live");
  console.error(`No server is running: opening the data in ${mode} mode.`);
  const config = readConfig(mode, {
    ...process.env,
    LOG_LEVEL: "error",
    HOST: "127.0.0.1",
    PORT: "0",
  });
  const { startServer } = await import("../server/start");
  const server = await startServer(config, { sweeps: false });
  try {
    return await work(callerFor(await publishAddress(server)));
  } finally {
    await server.stop();
  }
}
