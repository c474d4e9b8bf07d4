import { beforeEach, expect, test } from "vitest";
import { runPendingTasks } from "../support/tasks.js";
import { mailer, pool, resetDatabase } from "../support/testServer.js";
import { createActiveUsers, PERSONAL_FIELDS } from "./accountFixture.js";

beforeEach(resetDatabase);

/** Scans every table of every schema; returns those with one of `values` in text or in bytes. */
async function findTablesContaining(values) {
  const patterns = values.flatMap((value) => [value, Buffer.from(value).toString("hex")]);
  const { rows: tables } = await pool.query(`
    SELECT format('%I.%I', schemaname, tablename)::regclass::text AS name
    FROM pg_tables WHERE schemaname NOT IN ('pg_catalog', 'information_schema')`);

  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT FROM ${name} AS scanned_row WHERE scanned_row::text ILIKE ANY ($1)`,
      [patterns.map((pattern) => `%${pattern}%`)],
    );
    if (rowCount > 0) tableNames.push(name);
  }
  return tableNames.sort();
}

test("leaves the user's personal fields in no table, the task queue included", async () => {
  const { user } = await createActiveUsers();
  expect(await findTablesContaining(Object.values(PERSONAL_FIELDS))).toContain("users");

  await user.delete("/me").expect(204);

  expect(await findTablesContaining(Object.values(PERSONAL_FIELDS))).toEqual([]);
});

test("keeps the user's id only in shared history, purchases and short-lived rows", async () => {
  const { user } = await createActiveUsers();

  await user.delete("/me");

  expect(await findTablesContaining([user.id])).toEqual([
    "abuse_reports",
    "applications",
    "assignments",
    "graphile_worker._private_jobs",
    "job_events",
    "jobs",
    "messages",
    "notifications",
    "purchases",
    "rate_limits",
    "reviews",
    "thread_members",
    "threads",
    "users",
  ]);
});

test("erases the user's notes, case details, files, application messages and push token", async () => {
  const { user } = await createActiveUsers();

  await user.delete("/me");

  expect(await findTablesContaining(["PrivateToUser"])).toEqual(["abuse_reports", "messages"]);
});

test("erases nothing of the counterpart", async () => {
  const { user } = await createActiveUsers();
  const tableNames = await findTablesContaining(["PrivateToCounterpart"]);

  await user.delete("/me");

  expect(await findTablesContaining(["PrivateToCounterpart"])).toEqual(tableNames);
});

test("sends no queued mail to or about the user", async () => {
  const { user, counterpart } = await createActiveUsers();
  await user.delete("/me");
  mailer.messages.length = 0;

  await runPendingTasks();

  expect(new Set(mailer.messages.map(({ to }) => to))).toEqual(new Set([counterpart.email]));
  expect(JSON.stringify(mailer.messages)).not.toContain(user.fullName);
});
