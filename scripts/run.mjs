import { spawn } from "node:child_process";
import { networkInterfaces } from "node:os";
import { join } from "node:path";
import { pathToFileURL } from "node:url";
import { installPostgres, installS3Server } from "./programs.mjs";
import { build, install, installBrowser, root, step, toolEnv, turbo } from "./steps.mjs";

const [node, , task, ...args] = process.argv;

/** In this process, so that its signals reach the server. */
async function runDemo(...flags) {
  const entry = join(root, "apps/api/dist/main.js");
  process.argv = [node, entry, "demo", ...flags];
  await import(pathToFileURL(entry).href);
}

function testOnPostgres() {
  installPostgres();
  const command = ["vitest", "run", "--config", "vitest.postgres.config.ts"];
  if (!installS3Server()) {
    console.warn("\n! S3 storage is NOT tested: install micromamba, or put `weed` on PATH.");
    command.push("--exclude", "**/move.postgres.test.ts");
  }
  step("API tests on PostgreSQL", command);
}

const tasks = {
  async start() {
    build();
    await runDemo(...args);
  },

  async phone() {
    const lan = Object.values(networkInterfaces())
      .flat()
      .find(({ family, internal }) => family === "IPv4" && !internal);
    if (!lan) throw new Error("This computer is on no network that a phone could reach.");
    build();
    await runDemo("--lan");
    if (process.exitCode) return;
    const env = {
      ...toolEnv,
      EXPO_PUBLIC_SERVER_URL: `http://${lan.address}:${process.env.PORT ?? 8787}`,
    };
    spawn("expo", ["start", ...args], { cwd: join(root, "apps/mobile"), env, stdio: "inherit" }).on(
      "exit",
      () => process.kill(process.pid),
    );
  },

  test() {
    step("Lint", ["biome", "ci", "--error-on-warnings", "."]);
    step("Types", ["turbo", "run", "types", "--concurrency=100%", "--output-logs=errors-only"]);
    build();
    turbo("iOS and Android bundles", "build:phones");
    step("Rules and API tests", ["vitest", "run"]);
    testOnPostgres();
    step("The package, installed in an empty folder", ["node", "scripts/check-package.mjs"]);
    step("Phone screens, as iOS and Android", ["jest"], { cwd: "apps/mobile" });
    installBrowser();
    step("Browser tests", ["playwright", "test"], { cwd: "e2e" });
  },

  bench() {
    build();
    installBrowser();
    installPostgres();
    step("Benchmarks", ["tsx", "bench/run.ts", ...args]);
  },

  fixture() {
    turbo("Fonts", "@car-auction/ui#build");
    step("Storing this release's data", ["tsx", "apps/api/src/testing/store-fixture.ts"]);
  },
};

install();
await tasks[task]();
