import { randomBytes } from "node:crypto";
import {
  createDatabase,
  dropDatabase,
  replaceDatabaseName,
} from "../../dev/databaseAdministration.js";
import { DEVELOPMENT_SETTINGS } from "../../dev/developmentSettings.js";
import { DATABASE_SETTING_NAMES, loadConfig } from "../../src/config.js";
import { migrateDatabase } from "../../src/db/migrate.js";
import { createPool } from "../../src/db/pool.js";
import { createLogger } from "../../src/logger.js";

/** Creates the migrated template database that each test file clones. */
export default async function createTemplateDatabase(project) {
  const { databaseUrl } = loadConfig({
    defaults: DEVELOPMENT_SETTINGS,
    settingNames: DATABASE_SETTING_NAMES,
  });
  const templateName = `yerime_test_${randomBytes(4).toString("hex")}`;
  const templateUrl = replaceDatabaseName(databaseUrl, templateName);
  await createDatabase(templateUrl);

  const logger = createLogger({ logLevel: "error" });
  const pool = createPool({ databaseUrl: templateUrl }, logger);
  try {
    await migrateDatabase(pool, logger).finally(() => pool.end());
  } catch (error) {
    await dropDatabase(templateUrl);
    throw error;
  }

  project.provide("templateUrl", templateUrl);
  return () => dropDatabase(templateUrl);
}
