import { defineConfig } from "@playwright/test";
import { CHROMIUM_OPTIONS } from "./scripts/chromium";

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  timeout: 120000,
  expect: { timeout: 15000 },
  reporter: "list",
  use: {
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    actionTimeout: 15000,
    launchOptions: CHROMIUM_OPTIONS,
    screenshot: "only-on-failure",
  },
});
