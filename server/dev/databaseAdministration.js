import { randomBytes } from "node:crypto";
import pg from "pg";
import { migrateDatabase } from "../src/db/migrate.js";
import { connectPool } from "../src/db/pool.js";
import { createLogger } from "../src/logger.js";
import { getDatabaseUrl } from "./developmentSettings.js";

const MAINTENANCE_DATABASE = "postgres";
const logger = createLogger({ logLevel: "silent" });

function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

/** Returns the URL of an unused database name, starting with `prefix`, on the same server. */
export function createUniqueDatabaseUrl(databaseUrl, prefix) {
  return replaceDatabaseName(databaseUrl, `${prefix}_${randomBytes(4).toString("hex")}`);
}

function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

async function runWithPool(databaseUrl, callback) {
  const pool = await connectPool({ databaseUrl }, logger);
  return callback(pool).finally(() => pool.end());
}

/** Runs `text` on the server of `databaseUrl` without connecting to that database. */
function runMaintenanceStatement(databaseUrl, text, values) {
  const maintenanceUrl = replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE);
  return runWithPool(maintenanceUrl, (pool) => pool.query(text, values));
}

export function createDatabase(databaseUrl, { templateName = "template0" } = {}) {
  return runMaintenanceStatement(
    databaseUrl,
    `CREATE DATABASE ${quoteDatabaseName(databaseUrl)}
     TEMPLATE ${pg.escapeIdentifier(templateName)} ENCODING 'UTF8'`,
  );
}

export function dropDatabase(databaseUrl) {
  return runMaintenanceStatement(
    databaseUrl,
    `DROP DATABASE IF EXISTS ${quoteDatabaseName(databaseUrl)} WITH (FORCE)`,
  );
}

/** Creates an empty, migrated database on the server of `DATABASE_URL`, and returns its URL. */
export async function createTemplateDatabase() {
  const templateUrl = createUniqueDatabaseUrl(getDatabaseUrl(), "yerime_test");
  await createDatabase(templateUrl);
  try {
    await runWithPool(templateUrl, (pool) => migrateDatabase(pool, logger));
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }
  return templateUrl;
}

/** Copies the database of `templateUrl`, and returns the copy's URL. */
export async function cloneDatabase(templateUrl) {
  const templateName = getDatabaseName(templateUrl);
  const databaseUrl = createUniqueDatabaseUrl(templateUrl, templateName);
  await createDatabase(databaseUrl, { templateName });
  return databaseUrl;
}

/** Drops the database of `templateUrl`, and any copy that a failed test file left behind. */
export async function dropTemplateDatabase(templateUrl) {
  const { rows } = await runMaintenanceStatement(
    templateUrl,
    "SELECT datname FROM pg_database WHERE starts_with(datname, $1)",
    [getDatabaseName(templateUrl)],
  );
  for (const { datname } of rows) await dropDatabase(replaceDatabaseName(templateUrl, datname));
}
