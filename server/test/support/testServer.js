// Importing this module starts the real server, on a database of its own, for one test file.
import { afterAll, afterEach, inject } from "vitest";
import { cloneDatabase, dropDatabase } from "../../dev/databaseAdministration.js";
import { DEVELOPMENT_SETTINGS } from "../../dev/developmentSettings.js";
import { createFakeMailer } from "../../dev/fakeMailer.js";
import { createFakePushGateway } from "../../dev/fakePushGateway.js";
import { createFakeReceiptValidators } from "../../dev/fakeReceiptValidators.js";
import { loadConfig } from "../../src/config.js";
import { createServer } from "../../src/createServer.js";
import { createPool } from "../../src/db/pool.js";
import { createLogger } from "../../src/logger.js";
import { createApiClient } from "./apiClient.js";
import { createTestClock, TEST_START_TIME } from "./testClock.js";

export const databaseUrl = await cloneDatabase(inject("templateUrl"));

/** What the server has logged during the current test. */
export const logEntries = [];

function recordLogLine(line) {
  const entry = JSON.parse(line);
  logEntries.push(entry);
  if (entry.msg === "internal_error") console.error(entry.err.stack);
}

const initialConfig = loadConfig({
  environment: { DATABASE_URL: databaseUrl, DATABASE_POOL_SIZE: "10", PORT: "0" },
  defaults: DEVELOPMENT_SETTINGS,
});

/** A test may change a setting; it is restored after the test. */
export const config = { ...initialConfig };
const logger = createLogger(config, { write: recordLogLine });
export const pool = createPool(config, logger);
export const clock = createTestClock();
export const mailer = createFakeMailer();
export const pushGateway = createFakePushGateway();
export const receiptValidators = createFakeReceiptValidators();

const server = createServer({
  config,
  logger,
  pool,
  clock,
  mailer,
  pushGateway,
  receiptValidators,
});
export const { dependencies } = server;
export const serverUrl = await server.listen();
export const anonymous = createApiClient(serverUrl);

/** Empties every table, for tests that assert on lists which all users share. */
export async function resetDatabase() {
  // TRUNCATE recreates every table and index file. One statement defers the foreign key checks.
  const { rows } = await pool.query(`
    SELECT string_agg(format('deleted_%1$s AS (DELETE FROM %1$I)', tablename), ', ') AS deletions
    FROM pg_tables WHERE schemaname = 'public' AND tablename <> 'schema_migrations'`);
  await pool.query(`
    WITH ${rows[0].deletions} SELECT;
    SELECT graphile_worker.force_unlock_workers(ARRAY(SELECT locked_by FROM graphile_worker.jobs));
    SELECT FROM graphile_worker.complete_jobs(ARRAY(SELECT id FROM graphile_worker.jobs))`);
}

afterEach(() => {
  clock.set(TEST_START_TIME);
  Object.assign(config, initialConfig);
  mailer.messages.length = 0;
  logEntries.length = 0;
});

afterAll(async () => {
  await server.close();
  await dropDatabase(databaseUrl);
});
