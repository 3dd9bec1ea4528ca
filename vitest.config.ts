import { defaultExclude, defineConfig } from "vitest/config";

export const timeouts = { testTimeout: 60_000, hookTimeout: 120_000 };

export default defineConfig({
  test: {
    ...timeouts,
    include: ["apps/api/**/*.test.ts", "packages/*/src/**/*.test.ts"],
    exclude: [...defaultExclude, "**/*.postgres.test.ts"],
  },
});
