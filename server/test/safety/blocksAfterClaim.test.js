import { expect, test } from "vitest";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  createClaimedJob,
  createCompletedJob,
  fetchJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import { registerDevice } from "../support/messageFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { pushGateway } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

const OWNER_ACTIONS = [
  ["file", (owner, job) => createAttachment(owner, job)],
  ["review", (owner, job) => owner.post(`/jobs/${job.id}/rate`, { stars: 1 }).expect(201)],
  [
    "payment mark",
    (owner, job) =>
      owner.put(`/assignments/${job.assignment.id}/payment`, { isSettled: true }).expect(200),
  ],
];

async function createJobWithBlockedOwner(createJob) {
  const { owner, assignee, job } = await createJob();
  await assignee.put(`/me/blocks/${owner.id}`).expect(204);
  return { owner, assignee, job };
}

test.each(OWNER_ACTIONS)(
  "a blocked user's %s gives no notification",
  async (_name, performAction) => {
    const { owner, assignee, job } = await createJobWithBlockedOwner(createCompletedJob);

    await performAction(owner, job);

    expect(await fetchNotificationTypes(assignee)).toEqual(["job_completed", "job_assigned"]);
  },
);

test("a blocked user's file gives no push", async () => {
  const { owner, assignee, job } = await createJobWithBlockedOwner(createCompletedJob);
  await runPendingTasks();
  const token = await registerDevice(assignee);

  await createAttachment(owner, job);
  await runPendingTasks();

  expect(pushGateway.getPushes(token)).toEqual([]);
});

test("a blocked owner's confirmation notifies the assignee", async () => {
  const { owner, assignee, job } = await createJobWithBlockedOwner(createClaimedJob);

  await owner.post(`/jobs/${job.id}/confirm-done`).expect(200);

  expect(await fetchNotificationTypes(assignee)).toContain("job_completed");
});

test("a blocked owner's rejection of the claim ends the assignment", async () => {
  const { owner, job } = await createJobWithBlockedOwner(createClaimedJob);

  const response = await owner.post(`/jobs/${job.id}/reject-completion`, { note: "No record." });

  expect(response.body).toMatchObject({ status: "open", assigneeId: null });
});

test.each(["owner", "assignee"])("a block hides the other's phone from the %s", async (role) => {
  const owner = await createUser({ phone: "05320000001" });
  const assignee = await createUser({ phone: "05320000002" });
  const { job, ...users } = await createCompletedJob({ owner, assignee });

  await assignee.put(`/me/blocks/${owner.id}`).expect(204);

  const { assignment } = await fetchJob(users[role], job);
  expect(assignment.counterpartPhone).toBeNull();
});
