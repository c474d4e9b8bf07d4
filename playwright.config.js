const { defineConfig } = require("@playwright/test");
const which = require("which");

// The headless shell is first because it opens no browser interface for each simulated phone.
const CHROMIUM_COMMANDS = [
  "chromium-headless-shell",
  "chromium",
  "chromium-browser",
  "google-chrome",
];
const STATIC_BUILD_PORT = 8090;

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean);
  if (!executablePath) throw new Error("Chromium is not on PATH. Install it or set CHROMIUM_PATH.");
  return executablePath;
}

const staticBuildServer = {
  command: `npx expo export --platform web && npx expo serve --port ${STATIC_BUILD_PORT}`,
  cwd: "dev",
  env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  url: `http://localhost:${STATIC_BUILD_PORT}`,
  timeout: 900_000,
};

module.exports = defineConfig({
  testDir: "e2e",
  globalSetup: "./e2e/support/globalSetup.js",
  webServer: process.env.E2E_APP_URL ? undefined : staticBuildServer,
  build: { external: ["**/server/**"] },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  reporter: "list",
  timeout: 180_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: process.env.E2E_APP_URL ?? staticBuildServer.url,
    launchOptions: { executablePath: findChromium() },
    actionTimeout: 20_000,
    viewport: { width: 390, height: 844 },
    isMobile: true,
    locale: "en-US",
    timezoneId: "Europe/Istanbul",
    contextOptions: { reducedMotion: "reduce" },
    screenshot: "only-on-failure",
  },
  projects: [
    { name: "flows", testMatch: "*.spec.js" },
    { name: "accessibility", testMatch: "*.scenarios.js" },
    {
      name: "screenshots",
      testMatch: "*.scenarios.js",
      timeout: 600_000,
      use: { deviceScaleFactor: 2 },
    },
    { name: "timings", testMatch: "*.timings.js", timeout: 900_000 },
  ],
});
