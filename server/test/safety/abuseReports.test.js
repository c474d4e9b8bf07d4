import { randomUUID } from "node:crypto";
import { expect, test } from "vitest";
import { createCompletedJob } from "../support/jobFactories.js";
import { createMessage } from "../support/messageFactories.js";
import { pool } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

const TARGET_TYPES = ["user", "job", "review", "message"];

/** Creates one target of each type that belongs to `author`. */
async function createTargets() {
  const { owner: author, assignee: reporter, job } = await createCompletedJob();
  const { body: review } = await author.post(`/jobs/${job.id}/rate`, { stars: 1 });
  const { body: thread } = await author.post("/threads", { userId: reporter.id, jobId: job.id });
  const message = await createMessage(author, thread);
  const ids = { user: author.id, job: job.id, review: review.id, message: message.id };
  return { author, reporter, ids };
}

function postReport(reporter, targetType, targetId, overrides) {
  return reporter.post("/abuse-reports", { targetType, targetId, reason: "spam", ...overrides });
}

async function selectReports({ id }) {
  const { rows } = await pool.query("SELECT * FROM abuse_reports WHERE reporter_id = $1", [id]);
  return rows;
}

test.each(TARGET_TYPES)("stores a report of a %s against its author", async (targetType) => {
  const { author, reporter, ids } = await createTargets();

  await postReport(reporter, targetType, ids[targetType], { note: " Advertising " }).expect(204);

  expect(await selectReports(reporter)).toMatchObject([
    {
      target_id: ids[targetType],
      reported_user_id: author.id,
      reason: "spam",
      note: "Advertising",
    },
  ]);
});

test.each(TARGET_TYPES)("returns 404 for an unknown %s", async (targetType) => {
  const response = await postReport(await createUser(), targetType, randomUUID());

  expect(response.status).toBe(404);
});

test("flags a reported review without hiding it", async () => {
  const { reporter, ids } = await createTargets();

  await postReport(reporter, "review", ids.review);

  const { rows } = await pool.query("SELECT * FROM reviews WHERE id = $1", [ids.review]);
  expect(rows).toMatchObject([{ reported: true, hidden: false }]);
});

test("keeps one report, with the latest reason, for a repeated request", async () => {
  const { reporter, ids } = await createTargets();
  await postReport(reporter, "job", ids.job);

  await postReport(reporter, "job", ids.job, { reason: "client_details" });

  expect(await selectReports(reporter)).toMatchObject([{ reason: "client_details" }]);
});

test.each([
  [undefined, "Names the client"],
  ["Also in the title", "Also in the title"],
])("a repeated report with the note %j stores %j", async (note, expectedNote) => {
  const { reporter, ids } = await createTargets();
  await postReport(reporter, "job", ids.job, { note: "Names the client" });

  await postReport(reporter, "job", ids.job, { note });

  expect(await selectReports(reporter)).toMatchObject([{ note: expectedNote }]);
});

test("accepts a report against a user who has blocked the reporter", async () => {
  const { author, reporter, ids } = await createTargets();
  await author.put(`/me/blocks/${reporter.id}`).expect(204);

  const response = await postReport(reporter, "message", ids.message);

  expect(response.status).toBe(204);
});

test("refuses a report of the reporter's own content", async () => {
  const { author, ids } = await createTargets();

  const response = await postReport(author, "review", ids.review);

  expect(response.body.errors).toMatchObject([{ field: "targetId" }]);
});
