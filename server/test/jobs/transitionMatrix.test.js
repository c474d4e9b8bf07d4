import { describe, expect, test } from "vitest";
import {
  assignUser,
  buildJobInput,
  createApplication,
  createOpenJob,
  fetchJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { createUsers } from "../support/userFactories.js";

// Stated apart from the transition table, so that a change to the table fails these tests.
// `applicant` has been rejected in every status but `open`, where `assignee` does not exist yet.
const EXPECTED_ACTIONS = {
  open: {
    owner: ["edit", "assign", "cancel"],
    applicant: ["withdraw"],
    formerAssignee: ["apply"],
    other: ["apply"],
  },
  assigned: {
    owner: ["cancel", "unassign"],
    assignee: ["acknowledge", "check-in", "unassign", "mark-done"],
    applicant: [],
    formerAssignee: [],
    other: [],
  },
  done_claimed: {
    owner: ["reject-completion", "confirm-done"],
    assignee: [],
    applicant: [],
    formerAssignee: [],
    other: [],
  },
  completed: { owner: ["rate"], assignee: ["rate"], applicant: [], formerAssignee: [], other: [] },
  cancelled: { owner: [], assignee: [], applicant: [], formerAssignee: [], other: [] },
};

const ACTIONS = {
  edit: {},
  apply: {},
  withdraw: {},
  assign: { nextStatus: "assigned" },
  cancel: { nextStatus: "cancelled" },
  acknowledge: {},
  "check-in": {},
  unassign: { nextStatus: "open", body: { reason: "other" } },
  "mark-done": { nextStatus: "done_claimed" },
  "reject-completion": { nextStatus: "assigned", body: { note: "No record" } },
  "confirm-done": { nextStatus: "completed" },
  rate: { body: { stars: 5 } },
};

const STEPS_AFTER_ASSIGNMENT = {
  assigned: [],
  done_claimed: [["assignee", "mark-done"]],
  completed: [
    ["assignee", "mark-done"],
    ["owner", "confirm-done"],
  ],
  cancelled: [["owner", "cancel"]],
};

function sendAction({ job, users, application }, role, action) {
  if (action === "edit") return users[role].put(`/jobs/${job.id}`, buildJobInput());

  const body = action === "assign" ? { applicationId: application.id } : ACTIONS[action].body;
  return users[role].post(`/jobs/${job.id}/${action}`, body);
}

/** Creates a job in `status` that starts later today, with a user in every role. */
async function createScenario(status) {
  const [owner, assignee, applicant, formerAssignee, other] = await createUsers(5);
  const { job } = await createOpenJob({ owner, startAt: getTimeInHours(2) });
  await assignUser({ owner, assignee: formerAssignee, job });
  await formerAssignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" }).expect(200);
  const application = await createApplication(applicant, job);

  const scenario = {
    job,
    application,
    users: { owner, assignee, applicant, formerAssignee, other },
  };
  if (status === "open") return scenario;

  await assignUser({ owner, assignee, job });
  for (const [role, action] of STEPS_AFTER_ASSIGNMENT[status]) {
    await sendAction(scenario, role, action).expect(200);
  }
  return scenario;
}

const CASES = Object.entries(EXPECTED_ACTIONS).flatMap(([status, actionsByRole]) =>
  Object.entries(actionsByRole).map(([role, allowedActions]) => ({ status, role, allowedActions })),
);

describe.each(CASES)("status $status, role $role", ({ status, role, allowedActions }) => {
  test("lists the allowed actions", async () => {
    const { job, users } = await createScenario(status);

    const detail = await fetchJob(users[role], job);

    expect(detail.allowedActions).toEqual(allowedActions);
  });

  test.each(allowedActions)("accepts %s", async (action) => {
    const scenario = await createScenario(status);

    const response = await sendAction(scenario, role, action);

    const job = await fetchJob(scenario.users.owner, scenario.job);
    expect(response.ok).toBe(true);
    expect(job.status).toBe(ACTIONS[action].nextStatus ?? status);
  });

  test("refuses every other action and leaves the job unchanged", async () => {
    const scenario = await createScenario(status);
    const jobBefore = await fetchJob(scenario.users.owner, scenario.job);
    const otherActions = Object.keys(ACTIONS).filter((action) => !allowedActions.includes(action));

    for (const action of otherActions) {
      const response = await sendAction(scenario, role, action);
      expect(response.status, action).toBeOneOf([403, 409]);
    }

    expect(await fetchJob(scenario.users.owner, scenario.job)).toEqual(jobBefore);
  });
});
