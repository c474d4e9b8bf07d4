import { defineConfig } from "vitest/config";

export default defineConfig({
  test: {
    include: ["test/**/*.test.js"],
    globalSetup: "test/support/globalSetup.js",
    // Each worker opens up to 10 connections, and PostgreSQL allows 100 by default.
    maxWorkers: 2,
    // Node imports the sources directly; no test mocks a module, so they need no transform.
    server: { deps: { external: [/\/server\/(src|dev)\//] } },
    restoreMocks: true,
    testTimeout: 60_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 30_000 } },
  },
});
