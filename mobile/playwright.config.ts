import { defineConfig } from "@playwright/test";
import { sync as findExecutable } from "which";

const PREVIEW_URL = "http://localhost:8081";

export default defineConfig({
  testDir: "screenshots",
  testMatch: "*.scenes.ts",
  outputDir: ".expo/playwright",
  reporter: "list",
  // The first page load waits for Metro to build the bundle.
  timeout: 240_000,
  use: {
    baseURL: PREVIEW_URL,
    actionTimeout: 20_000,
    navigationTimeout: 200_000,
    launchOptions: { executablePath: findExecutable("chromium") },
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 2,
    hasTouch: true,
    isMobile: true,
    locale: "en-GB",
    timezoneId: "Europe/Zurich",
  },
  webServer: {
    command: "npm start",
    cwd: "dev",
    env: { EXPO_UNSTABLE_HEADLESS: "1" },
    url: `${PREVIEW_URL}/status`,
    reuseExistingServer: true,
  },
});
