import { randomUUID } from "node:crypto";
import pg from "pg";
import { expect, test, vi } from "vitest";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  assignUser,
  createCompletedJob,
  createJobWithApplications,
  createOpenJob,
} from "../support/jobFactories.js";
import { createUser } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

const ROW_COUNT = 3;

/** Gives every list of one user at least `ROW_COUNT` rows, and returns the ids in their paths. */
async function createLists() {
  const { owner, job, applicants } = await createJobWithApplications({ applicantCount: ROW_COUNT });
  const assignee = await createUser();
  await assignUser({ owner, assignee, job });
  const venue = await createVenue();
  const { body: thread } = await owner.post("/threads", { userId: assignee.id, jobId: job.id });

  for (const applicant of applicants) {
    await createOpenJob({ owner });
    await createVenue();
    await startPresence(applicant, venue);
    await createAttachment(owner, job, { fileName: `${applicant.id}.pdf` });
    await owner.post("/threads", { userId: applicant.id, jobId: job.id });
    await owner.post(`/threads/${thread.id}/messages`, {
      clientMessageId: randomUUID(),
      text: "Hi",
    });
    const { job: takenJob } = await createCompletedJob({ owner: applicant, assignee: owner });
    await applicant.post(`/jobs/${takenJob.id}/rate`, { stars: 5 });
  }
  return { owner, ids: { job: job.id, thread: thread.id, user: owner.id, venue: venue.id } };
}

async function countStatements(user, path, limit) {
  const querySpy = vi.spyOn(pg.Client.prototype, "query").mockClear();
  const response = await user.get(path).query({ limit });
  expect(response.body.items).toHaveLength(limit);
  // The socket adapter queries in the background, and passes its statements as strings.
  return querySpy.mock.calls.filter(([statement]) => typeof statement !== "string").length;
}

test.each([
  "/jobs",
  "/jobs/:job/applications",
  "/jobs/:job/attachments",
  "/me/calendar",
  "/me/fees",
  "/me/jobs",
  "/me/notifications",
  "/threads",
  "/threads/:thread/messages",
  "/users/:user/reviews",
  "/venues",
  "/venues/:venue/presence",
])("GET %s runs as many SQL statements for three rows as for one", async (route) => {
  const { owner, ids } = await createLists();
  const path = route.replace(/:(\w+)/, (_match, name) => ids[name]);

  const countForOneRow = await countStatements(owner, path, 1);
  const countForThreeRows = await countStatements(owner, path, ROW_COUNT);

  expect(countForOneRow).toBeGreaterThan(0);
  expect(countForThreeRows).toBe(countForOneRow);
});
