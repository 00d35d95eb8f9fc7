import { defineConfig } from "@playwright/test";

import { chromiumPath } from "./e2e/chromium.mjs";

const port = Number(process.env.E2E_PORT ?? 4173);
const url = `http://127.0.0.1:${port}`;

export default defineConfig({
  testDir: "e2e",
  testMatch: "*.spec.ts",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    baseURL: url,
    viewport: { width: 390, height: 844 },
    locale: "en-GB",
    timezoneId: "Asia/Bangkok",
    launchOptions: {
      executablePath: chromiumPath(),
      args: ["--disable-background-networking", "--disable-component-update"],
    },
  },
  webServer: {
    command: `vite build && vite preview --port ${port} --strictPort`,
    url,
    reuseExistingServer: Boolean(process.env.E2E_PORT),
    timeout: 300_000,
  },
});
