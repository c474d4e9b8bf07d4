import { createTemplateDatabase, dropTemplateDatabase } from "../../dev/databaseAdministration.js";

/** Provides the template database that each test file clones. */
export default async function provideTemplateDatabase(project) {
  const templateUrl = await createTemplateDatabase();
  project.provide("templateUrl", templateUrl);
  return () => dropTemplateDatabase(templateUrl);
}
