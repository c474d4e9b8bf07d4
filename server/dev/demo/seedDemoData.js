import sql from "sql-template-tag";
import { queryRow } from "../../src/db/query.js";
import { seedCalendar } from "./demoCalendar.js";
import { seedJobs } from "./demoJobs.js";
import { seedMemberships } from "./demoMemberships.js";
import { seedMessages, seedNotificationReads } from "./demoMessages.js";
import { seedUsers } from "./demoUsers.js";
import { seedVenues } from "./demoVenues.js";

// Each seeder receives what the earlier ones returned.
const SEEDERS = [
  seedUsers,
  seedMemberships,
  seedVenues,
  seedJobs,
  seedCalendar,
  seedMessages,
  seedNotificationReads,
];

/** Fills a database that has no users with demo data dated relative to today. */
export async function seedDemoData(dependencies) {
  if (await queryRow(dependencies.pool, sql`SELECT FROM users LIMIT 1`)) return;

  const demoData = {};
  for (const seed of SEEDERS) {
    Object.assign(demoData, await seed(dependencies, demoData));
    dependencies.clock.reset();
  }
}
