import { defineConfig } from "@playwright/test";
import { findBrowser } from "../scripts/browser.mjs";

export default defineConfig({
  testMatch: "*.spec.ts",
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 2,
  reporter: "list",
  forbidOnly: true,
  use: {
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    timezoneId: "Asia/Tbilisi",
    actionTimeout: 15_000,
    serviceWorkers: "block",
    screenshot: "only-on-failure",
    launchOptions: { executablePath: findBrowser() ?? undefined },
  },
});
