import { readdirSync, readFileSync } from "node:fs";
import { defineConfig } from "vitest/config";
import { timeouts } from "./vitest.config";

const SOURCES = "apps/api/src";

/** A test file that asks for the embedded database, or for no server, would only repeat itself. */
function dependsOnDatabase(path: string): boolean {
  if (path.endsWith(".postgres.test.ts")) return true;
  return /startTestServer\((?![^)]*embedded: true)/.test(readFileSync(path, "utf8"));
}

export default defineConfig({
  test: {
    ...timeouts,
    include: readdirSync(SOURCES, { recursive: true })
      .map((name) => `${SOURCES}/${name}`)
      .filter((path) => path.endsWith(".test.ts") && dependsOnDatabase(path)),
    globalSetup: `${SOURCES}/testing/postgres-setup.ts`,
    // Loading the server anew for each file would take longer than its tests.
    isolate: false,
  },
});
