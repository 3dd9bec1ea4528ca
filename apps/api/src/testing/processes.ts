import { spawn } from "node:child_process";
import { once } from "node:events";
import { readFile } from "node:fs/promises";
import { join } from "node:path";
import { setTimeout as sleep } from "node:timers/promises";
import { fileURLToPath } from "node:url";
import type { startMailbox } from "./mailbox";
import { clientFor } from "./server";

const apiFolder = fileURLToPath(new URL("../../", import.meta.url));
export const BUILT = ["dist/main.js"];
const FROM_SOURCE = ["--import", "tsx", "src/cli/main.ts"];

/** Runs `car-auction` as its own process, with only these settings. `entry` may name a build. */
export function startCommand(args: string[], env: Record<string, string>, entry = FROM_SOURCE) {
  const child = spawn(process.execPath, [...entry, ...args], {
    cwd: apiFolder,
    env: { PATH: process.env.PATH, ...env },
  });
  const output = { stdout: "", stderr: "" };
  child.stdout.on("data", (chunk) => (output.stdout += chunk));
  child.stderr.on("data", (chunk) => (output.stderr += chunk));
  const ended = once(child, "close").then(([exitCode]) => ({ exitCode, ...output }));
  return { child, ended };
}

export function liveSettings(dataDir: string, mailbox: Awaited<ReturnType<typeof startMailbox>>) {
  return {
    ...mailbox.env,
    DATA_DIR: dataDir,
    PUBLIC_URL: "http://127.0.0.1",
    PORT: "0",
    LOG_LEVEL: "warn",
    REQUESTS_PER_MINUTE: "1000000",
  };
}

/** Starts `car-auction serve` and waits until it has published its address. */
export async function startServerProcess(
  env: Record<string, string> & { DATA_DIR: string },
  entry?: string[],
) {
  const readAddress = () => readFile(join(env.DATA_DIR, "server.json"), "utf8").catch(() => "");
  const earlier = await readAddress();
  const { child, ended } = startCommand(["serve"], env, entry);
  while ((await readAddress()) === earlier) {
    if (child.exitCode !== null) throw new Error((await ended).stderr);
    await sleep(50);
  }
  return {
    url: JSON.parse(await readAddress()).url as string,
    pid: child.pid,
    end(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal);
      return ended;
    },
  };
}

/** Signs in as a person would, with the mailed code, and returns the session's headers. */
export async function signInByMail(
  url: string,
  mailbox: Awaited<ReturnType<typeof startMailbox>>,
  email: string,
) {
  const { account } = clientFor(url);
  await account.requestCode({ email });
  const code =
    /\d{6}/.exec(mailbox.received.findLast(({ to }) => to === email)?.text ?? "")?.[0] ?? "";
  const headers = { authorization: `Bearer ${(await account.verifyCode({ email, code })).token}` };
  await clientFor(url, headers).account.update({ name: "Test User", phone: "+995500000000" });
  return headers;
}
