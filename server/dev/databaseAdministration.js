import pg from "pg";
import { connectPool } from "../src/db/pool.js";
import { createLogger } from "../src/logger.js";

const MAINTENANCE_DATABASE = "postgres";

export function getDatabaseName(databaseUrl) {
  return decodeURIComponent(new URL(databaseUrl).pathname.slice(1));
}

/** Returns the URL of the database `name` on the server of `databaseUrl`. */
export function replaceDatabaseName(databaseUrl, name) {
  const url = new URL(databaseUrl);
  url.pathname = `/${name}`;
  return url.href;
}

export function quoteDatabaseName(databaseUrl) {
  return pg.escapeIdentifier(getDatabaseName(databaseUrl));
}

/** Runs `text` on the server of `databaseUrl` without connecting to that database. */
export async function runMaintenanceStatement(databaseUrl, text, values) {
  const pool = await connectPool(
    { databaseUrl: replaceDatabaseName(databaseUrl, MAINTENANCE_DATABASE) },
    createLogger({ logLevel: "silent" }),
  );
  try {
    await pool.query(text, values);
  } finally {
    await pool.end();
  }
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
