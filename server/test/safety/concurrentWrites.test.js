import { expect, test } from "vitest";
import { runInTransaction } from "../../src/db/transaction.js";
import { buildJobInput, createOpenJob, fetchJob } from "../support/jobFactories.js";
import { pool } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

async function countWaitingConnections() {
  const { rowCount } = await pool.query(`
    SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`);
  return rowCount;
}

/**
 * Pauses `firstRequest` at its first write to `tableName` until `secondRequest` also waits for a
 * lock, and resolves with both responses.
 */
async function overlapRequests({ tableName, firstRequest, secondRequest }) {
  const responses = [];
  await runInTransaction(pool, async (client) => {
    await client.query(`LOCK TABLE ${tableName} IN SHARE MODE`);
    for (const request of [firstRequest, secondRequest]) {
      responses.push(Promise.resolve(request));
      await expect.poll(countWaitingConnections).toBe(responses.length);
    }
  });
  return Promise.all(responses);
}

test.each([
  ["a job", (user) => user.post("/jobs", buildJobInput())],
  ["a note", (user, job) => user.post(`/jobs/${job.id}/notes`, { text: "Room 4" })],
  ["case details", (user, job) => user.put(`/jobs/${job.id}/case-details`, { court: "12. İş" })],
  [
    "city follows",
    (user) => user.put("/me/city-follows", { cities: [{ city: "Ankara" }], alertsEnabled: true }),
  ],
])("refuses to save %s during the account's deletion", async (_name, buildRequest) => {
  const { owner, job } = await createOpenJob();

  const [, response] = await overlapRequests({
    tableName: "alarms",
    firstRequest: owner.delete("/me").expect(204),
    secondRequest: buildRequest(owner, job),
  });

  expect(response.body.code).toBe("unauthorized");
});

test("a block withdraws an application that is being saved", async () => {
  const { owner, job } = await createOpenJob();
  const applicant = await createUser();

  await overlapRequests({
    tableName: "job_events",
    firstRequest: applicant.post(`/jobs/${job.id}/apply`).expect(201),
    secondRequest: owner.put(`/me/blocks/${applicant.id}`).expect(204),
  });

  expect(await fetchJob(owner, job)).toMatchObject({ applicantCount: 0 });
});
