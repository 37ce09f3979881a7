import { defineConfig } from "@playwright/test";
import { chromiumLaunchOptions } from "./dev/chromium";

const EXPORT_PORT = 8093;
/** Set it to the address of a running `npm run dev`, to skip the export. */
const previewUrl = process.env.PREVIEW_URL;
const baseURL = previewUrl ?? `http://127.0.0.1:${EXPORT_PORT}`;

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  reporter: "list",
  timeout: 300_000,
  expect: { timeout: 30_000 },
  use: {
    baseURL,
    launchOptions: chromiumLaunchOptions,
    viewport: { width: 390, height: 844 },
    // English text with metric units.
    locale: "en-IE",
    timezoneId: "Europe/Dublin",
    actionTimeout: 60_000,
  },
  projects: [
    { name: "flows", testDir: "e2e/flows" },
    { name: "screenshots", testDir: "e2e/screenshots", use: { contextOptions: { reducedMotion: "reduce" } } },
  ],
  webServer: previewUrl
    ? undefined
    : {
        command: `npm run export && npx sirv dist --single --quiet --host 127.0.0.1 --port ${EXPORT_PORT}`,
        cwd: "dev",
        env: { EXPO_NO_TELEMETRY: "1", EXPO_OFFLINE: "1" },
        url: baseURL,
        timeout: 1_800_000,
      },
});
