import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.js";
import { seedMemberships } from "./demoMemberships.js";
import { seedUsers } from "./demoUsers.js";

// Each seeder receives what the earlier ones returned.
const SEEDERS = [seedUsers, seedMemberships];

/** Fills a database that has no users with demo data dated relative to today. */
export async function seedDemoData(dependencies) {
  if (await queryRow(dependencies.pool, sql`SELECT FROM users LIMIT 1`)) return;

  const demoData = {};
  for (const seed of SEEDERS) {
    Object.assign(demoData, await seed(dependencies, demoData));
    dependencies.clock.reset();
  }
}
