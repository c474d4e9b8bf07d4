import fc from "fast-check";
import { expect, test } from "vitest";
import {
  buildJobInput,
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
  createOpenJob,
  fetchJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { runSweeps } from "../support/tasks.js";
import { clock, pool } from "../support/testServer.js";
import { createUsers } from "../support/userFactories.js";

const USER_COUNT = 4;
// These delay or end the lifecycle, so one step in five may choose them.
const RARE_ACTIONS = ["edit", "withdraw", "cancel"];
const TEST_TIMEOUT_MS = 180_000;

/** Each query selects the rows that violate its invariant. */
const VIOLATION_QUERIES = {
  "only open jobs have pending applications": `
    SELECT FROM applications JOIN jobs ON jobs.id = job_id
    WHERE applications.status = 'pending' AND jobs.status <> 'open'`,
  "the assignee holds the accepted application": `
    SELECT FROM jobs LEFT JOIN applications ON job_id = jobs.id AND applications.status = 'accepted'
    WHERE jobs.status <> 'cancelled' AND assignee_id IS DISTINCT FROM applicant_id`,
  "the assignee holds the active assignment": `
    SELECT FROM jobs LEFT JOIN assignments ON job_id = jobs.id AND ended_at IS NULL
    WHERE jobs.assignee_id IS DISTINCT FROM assignments.assignee_id`,
  "the owner has no application": `
    SELECT FROM applications JOIN jobs ON jobs.id = job_id WHERE applicant_id = owner_id`,
  "reviews are between the parties of a completed job": `
    SELECT FROM reviews JOIN jobs ON jobs.id = job_id
    WHERE status <> 'completed' OR NOT ARRAY[author_id, target_id] <@ ARRAY[owner_id, assignee_id]`,
  "rating totals equal the reviews": `
    SELECT FROM users WHERE (rating_sum, rating_count) <> (
      SELECT coalesce(sum(stars), 0), count(*) FROM reviews WHERE target_id = users.id)`,
  "job counts equal the completed jobs": `
    SELECT FROM users WHERE (given_job_count, taken_job_count) <> (
      SELECT count(*) FILTER (WHERE owner_id = users.id), count(*) FILTER (WHERE assignee_id = users.id)
      FROM jobs WHERE status = 'completed')`,
};

async function listViolatedInvariants() {
  const violatedInvariants = [];
  for (const [invariant, query] of Object.entries(VIOLATION_QUERIES)) {
    const { rowCount } = await pool.query(query);
    if (rowCount > 0) violatedInvariants.push(invariant);
  }
  return violatedInvariants;
}

async function sendAction({ user, job, action, choice }) {
  if (action === "edit")
    return user.put(`/jobs/${job.id}`, buildJobInput({ startAt: getTimeInHours(2) }));
  if (action === "assign") {
    const { items } = (await user.get(`/jobs/${job.id}/applications`)).body;
    const applicationId = items[choice % items.length]?.id;
    return user.post(`/jobs/${job.id}/assign`, { applicationId });
  }

  const bodies = {
    unassign: { reason: "other" },
    "reject-completion": { note: "No record" },
    rate: { stars: (choice % 5) + 1 },
  };
  return user.post(`/jobs/${job.id}/${action}`, bodies[action]);
}

/** Returns each `{ user, action }` that `job` now allows. */
async function fetchAllowedSteps(users, job) {
  const views = await Promise.all(users.map((user) => fetchJob(user, job)));
  return views.flatMap(({ allowedActions }, index) =>
    allowedActions.map((action) => ({ user: users[index], action })),
  );
}

async function performRandomStep(allowedSteps, job, choice) {
  const steps = allowedSteps.filter(
    ({ action }) => !RARE_ACTIONS.includes(action) || choice >= 800,
  );
  if (steps.length === 0) return;

  const response = await sendAction({ ...steps[choice % steps.length], job, choice });
  expect(response.status).toBeLessThan(500);
}

const jobFactoryArbitrary = fc.constantFrom(
  ({ owner }) => createOpenJob({ owner }),
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
);

/** The steps of one round run concurrently. */
const roundArbitrary = fc.record({
  choices: fc.array(fc.noBias(fc.nat(999)), { minLength: 1, maxLength: 5 }),
  elapsedHours: fc.constantFrom(0, 0, 0, 0, 0, 1, 12, 73),
});

test(
  "random concurrent actions keep the job, application and rating invariants",
  async () => {
    const roundsArbitrary = fc.array(roundArbitrary, { minLength: 10, maxLength: 16 });
    const property = fc.asyncProperty(
      jobFactoryArbitrary,
      roundsArbitrary,
      async (createJob, rounds) => {
        const users = await createUsers(USER_COUNT);
        const { job } = await createJob({ owner: users[0], assignee: users[1] });

        for (const { choices, elapsedHours } of rounds) {
          const allowedSteps = await fetchAllowedSteps(users, job);
          await Promise.all(choices.map((choice) => performRandomStep(allowedSteps, job, choice)));
          clock.advance({ hours: elapsedHours });
          await runSweeps();

          expect(await listViolatedInvariants()).toEqual([]);
        }
      },
    );

    await fc.assert(property, { seed: 1136, numRuns: 20 });

    const { rowCount } = await pool.query("SELECT FROM reviews");
    expect(rowCount, "some runs must reach the last action").toBeGreaterThan(0);
  },
  TEST_TIMEOUT_MS,
);
