import config from "../playwright.config";

export default {
  ...config,
  testDir: ".",
  testMatch: "screenshots.ts",
  outputDir: "../test-results",
  use: { ...config.use, deviceScaleFactor: 2, permissions: ["notifications"] },
  webServer: { ...config.webServer, cwd: ".." },
};
