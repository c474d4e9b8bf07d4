import { readdir } from "node:fs/promises";
import { basename } from "node:path";
import { fileURLToPath } from "node:url";
import { runMigrations as migrateTaskQueue } from "graphile-worker";
import { runner as migrateSchema } from "node-pg-migrate";

const MIGRATIONS_DIRECTORY = fileURLToPath(new URL("../../migrations", import.meta.url));
const UNDEFINED_TABLE = "42P01";

/** Applies the task queue's migrations and the pending ones of this project; returns their names. */
export async function migrateDatabase(pool, logger) {
  await migrateTaskQueue({ pgPool: pool });

  const client = await pool.connect();
  try {
    const migrations = await migrateSchema({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: "up",
      migrationsTable: "schema_migrations",
      singleTransaction: true,
      advisoryLockMode: "wait",
      log: (message) => logger.debug(message),
    });
    return migrations.map((migration) => migration.name);
  } finally {
    client.release();
  }
}

/** @throws {Error} If the database lacks one of this release's migrations. */
export async function assertMigrated(pool) {
  const { rows } = await pool.query("SELECT name FROM schema_migrations").catch((error) => {
    if (error.code === UNDEFINED_TABLE) return { rows: [] };
    throw error;
  });
  const appliedNames = new Set(rows.map(({ name }) => name));

  for (const fileName of await readdir(MIGRATIONS_DIRECTORY)) {
    if (fileName.endsWith(".sql") && !appliedNames.has(basename(fileName, ".sql"))) {
      throw new Error(`Migration ${fileName} is not applied. Run "npm run migrate".`);
    }
  }
}
