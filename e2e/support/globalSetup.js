import { createTemplateDatabase, dropDatabase } from "../../server/dev/databaseAdministration.js";

/** Creates the migrated database that each test clones, and returns the global teardown. */
export default async function setUpTemplateDatabase() {
  const templateUrl = await createTemplateDatabase();
  process.env.E2E_TEMPLATE_DATABASE_URL = templateUrl;
  return () => dropDatabase(templateUrl);
}
