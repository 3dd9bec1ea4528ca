import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["apps/api/**/*.test.ts", "packages/*/src/**/*.test.ts"],
    testTimeout: 60_000,
    hookTimeout: 120_000,
  },
});
