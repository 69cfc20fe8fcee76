import { defineConfig } from "@playwright/test";
import { getDevPorts } from "./dev/ports";
import { getChromiumLaunchOptions } from "./scripts/chromium";

// The tests use their own ports, so that they can run beside `npm run dev`.
process.env.HOSTGLASS_PORT ??= "8181";
const previewPort = getDevPorts().preview;

export default defineConfig({
  testDir: "__tests__/e2e",
  outputDir: "build/playwright",
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: {
    baseURL: `http://localhost:${previewPort}`,
    viewport: { width: 390, height: 844 },
    locale: "en-US",
    actionTimeout: 20_000,
    screenshot: "only-on-failure",
    launchOptions: getChromiumLaunchOptions(),
  },
  webServer: {
    command: "node --import tsx dev/serve-preview-build.ts",
    cwd: __dirname,
    port: previewPort,
    reuseExistingServer: !process.env.CI,
    gracefulShutdown: { signal: "SIGTERM", timeout: 5_000 },
  },
});
