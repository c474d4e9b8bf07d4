import { expect, test } from "vitest";
import {
  createCompletedJob,
  createJobWithApplications,
  createOpenJob,
} from "../support/jobFactories.js";
import { createUser } from "../support/userFactories.js";

const REQUEST_COUNT = 20;

/** Sends the requests at once, and counts the responses by error code or "success". */
async function countOutcomes(sendRequest) {
  const requests = Array.from({ length: REQUEST_COUNT }, (_, index) => sendRequest(index));
  const counts = {};
  for (const { ok, body } of await Promise.all(requests)) {
    const outcome = ok ? "success" : body.code;
    counts[outcome] = (counts[outcome] ?? 0) + 1;
  }
  return counts;
}

test("one of 20 concurrent assignments succeeds", async () => {
  const { owner, job, applications } = await createJobWithApplications({
    applicantCount: REQUEST_COUNT,
  });

  const outcomes = await countOutcomes((index) =>
    owner.post(`/jobs/${job.id}/assign`, { applicationId: applications[index].id }),
  );

  expect(outcomes).toEqual({ success: 1, job_already_assigned: 19 });
});

test("one of 20 concurrent applications by one user succeeds", async () => {
  const { job } = await createOpenJob();
  const applicant = await createUser();

  const outcomes = await countOutcomes(() => applicant.post(`/jobs/${job.id}/apply`));

  expect(outcomes).toEqual({ success: 1, already_applied: 19 });
});

test("one of 20 concurrent ratings by one user succeeds", async () => {
  const { owner, job } = await createCompletedJob();

  const outcomes = await countOutcomes(() => owner.post(`/jobs/${job.id}/rate`, { stars: 4 }));

  expect(outcomes).toEqual({ success: 1, already_rated: 19 });
});

test("the average stays exact under 20 concurrent reviews of one user", async () => {
  const assignee = await createUser();
  const completedJobs = await Promise.all(
    Array.from({ length: REQUEST_COUNT }, () => createCompletedJob({ assignee })),
  );

  await Promise.all(
    completedJobs.map(({ owner, job }, index) =>
      owner.post(`/jobs/${job.id}/rate`, { stars: (index % 4) + 2 }).expect(201),
    ),
  );

  const response = await assignee.get("/me");
  expect(response.body).toMatchObject({ ratingCount: 20, ratingAvg: 3.5 });
});
