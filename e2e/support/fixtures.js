import { test as baseTest, expect } from "@playwright/test";

import { cloneDatabase, dropDatabase } from "../../server/dev/databaseAdministration.js";
import { startDevServer } from "../../server/dev/startDevServer.js";
import { createApiClient } from "./apiClient.js";
import { recordConsoleProblems } from "./consoleProblems.js";
import { createDevice, launchApp } from "./device.js";
import { createUserFactory } from "./users.js";

/** A Monday. Every clock starts here and runs at normal speed. */
const START_TIME = "2027-01-11T09:00:00+03:00";

export { expect };

export const test = baseTest.extend({
  /** The real server with its development fakes, on an empty database of its own. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads dependencies from this pattern.
  server: async ({}, use) => {
    const databaseUrl = await cloneDatabase(process.env.E2E_TEMPLATE_DATABASE_URL);
    const { url, dependencies, close } = await startDevServer({
      environment: {
        DATABASE_URL: databaseUrl,
        DATABASE_POOL_SIZE: "10",
        PORT: "0",
        LOG_LEVEL: "error",
      },
      shouldSeed: false,
    });
    dependencies.clock.set(START_TIME);

    await use({ url, dependencies, ...createApiClient(url) });

    await close();
    await dropDatabase(databaseUrl);
  },

  createUser: ({ server }, use) => use(createUserFactory(server)),

  /**
   * `openApp(user?, options?)` starts the app on a new device and returns its page. Options are
   * `path` (a deep link), `storage` (localStorage entries), `beforeLaunch(page)` and those of
   * `browser.newContext`. The test fails if the app logs an error or a warning.
   */
  openApp: async ({ browser, baseURL, server }, use) => {
    const consoleProblems = [];

    await use(async (user, { path, beforeLaunch, ...options } = {}) => {
      const context = await createDevice(browser, {
        ...options,
        appUrl: baseURL,
        apiUrl: server.url,
        token: user?.token,
        time: server.dependencies.clock.now(),
      });
      recordConsoleProblems(context, consoleProblems);
      const page = await context.newPage();
      await beforeLaunch?.(page);
      await launchApp(page, path);
      return page;
    });

    await Promise.all(browser.contexts().map((context) => context.close()));
    expect(consoleProblems, "console errors and warnings").toEqual([]);
  },

  /** `advanceTimeTo(time)` moves every clock forward; due sweeps and timers run. */
  advanceTimeTo: ({ browser, server }, use) =>
    use(async (time) => {
      await server.put("/dev/clock", { now: new Date(time).toISOString() });
      for (const context of browser.contexts()) {
        await context.clock.pauseAt(time);
        await context.clock.resume();
      }
    }),
});
