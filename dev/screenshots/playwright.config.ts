import { defineConfig } from "@playwright/test";
import baseConfig from "~/playwright.config";

const PHONE_VIEWPORT = { width: 390, height: 844 };

export default defineConfig({
  ...baseConfig,
  testDir: ".",
  testMatch: "*.scenes.ts",
  outputDir: "../../build/playwright",
  use: {
    ...baseConfig.use,
    deviceScaleFactor: 2,
    // Without this flag, Chromium renders a sandboxed iframe at a scale of 1.
    launchOptions: { ...baseConfig.use?.launchOptions, args: ["--force-device-scale-factor=2"] },
  },
  projects: [
    { name: "phone", use: { viewport: PHONE_VIEWPORT } },
    { name: "small-de", use: { viewport: { width: 320, height: 568 }, locale: "de-DE" } },
    { name: "phone-zh", use: { viewport: PHONE_VIEWPORT, locale: "zh-CN" } },
    { name: "phone-landscape", use: { viewport: { width: 844, height: 390 } } },
    { name: "tablet", use: { viewport: { width: 1194, height: 834 } } },
    { name: "tablet-portrait", use: { viewport: { width: 834, height: 1194 } } },
  ],
});
