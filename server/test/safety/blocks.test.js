import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  createApplication,
  createAssignedJob,
  createOpenJob,
  fetchJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import { followCities, grantEntitlement } from "../support/membershipFactories.js";
import { buildMessageInput, createJobThread, registerDevice } from "../support/messageFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { runPendingTasks } from "../support/tasks.js";
import { clock, pushGateway } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

function blockUser(blocker, blocked) {
  return blocker.put(`/me/blocks/${blocked.id}`).expect(204);
}

async function fetchOpenJobIds(user) {
  const jobs = await fetchAllPages(user, "/jobs");
  return jobs.map(({ id }) => id);
}

describe.each([
  ["the job's owner", (owner, user) => blockUser(owner, user)],
  ["the other user", (owner, user) => blockUser(user, owner)],
])("a block by %s", (_blocker, createBlock) => {
  test("hides only that owner's open jobs", async () => {
    const user = await createUser();
    const { owner, job } = await createOpenJob();
    const { job: otherJob } = await createOpenJob();

    await createBlock(owner, user);

    const jobIds = await fetchOpenJobIds(user);
    expect(jobIds).toContain(otherJob.id);
    expect(jobIds).not.toContain(job.id);
  });

  test("hides presence", async () => {
    const [owner, user] = await createUsers(2);
    const venue = await createVenue();
    await startPresence(owner, venue);

    await createBlock(owner, user);

    expect(await fetchAllPages(user, `/venues/${venue.id}/presence`)).toEqual([]);
  });

  test("withdraws a pending application", async () => {
    const user = await createUser();
    const { owner, job } = await createOpenJob();
    await createApplication(user, job);

    await createBlock(owner, user);

    expect(await fetchJob(owner, job)).toMatchObject({ applicantCount: 0 });
  });

  test("refuses a new application", async () => {
    const user = await createUser();
    const { owner, job } = await createOpenJob();
    await createBlock(owner, user);

    const response = await user.post(`/jobs/${job.id}/apply`);

    expect(response.body.code).toBe("not_found");
  });

  test("refuses a new message", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createBlock(owner, applicant);

    const response = await applicant.post(`/threads/${thread.id}/messages`, buildMessageInput());

    expect(response.body.code).toBe("thread_read_only");
  });

  test("stops city alerts for only that owner's jobs", async () => {
    const [owner, follower] = await createUsers(2);
    const token = await registerDevice(follower);
    await runPendingTasks();
    await grantEntitlement(follower, "cityAlerts");
    await followCities(follower, [{ city: "Ankara" }]);
    await createBlock(owner, follower);

    await createOpenJob({ owner });
    const { job: otherJob } = await createOpenJob();
    await runPendingTasks();

    expect(pushGateway.getPushes(token)).toMatchObject([{ data: { jobId: otherJob.id } }]);
  });

  test("ends an assignment in progress", async () => {
    const { owner, assignee, job } = await createAssignedJob();

    await createBlock(owner, assignee);

    expect(await fetchJob(owner, job)).toMatchObject({ status: "open", assigneeId: null });
  });
});

describe("PUT /me/blocks/:id", () => {
  test("notifies the blocked user of the assignment that it ends", async () => {
    const { owner, assignee } = await createAssignedJob();

    await blockUser(assignee, owner);

    expect(await fetchNotificationTypes(owner)).toContain("job_unassigned");
  });

  test("hides the blocker's profile", async () => {
    const [blocker, blocked] = await createUsers(2);

    await blockUser(blocker, blocked);

    expect((await blocked.get(`/users/${blocker.id}`)).status).toBe(404);
  });

  test("marks the blocked user's profile for the blocker", async () => {
    const [blocker, blocked] = await createUsers(2);

    await blockUser(blocker, blocked);

    expect((await blocker.get(`/users/${blocked.id}`)).body.isBlocked).toBe(true);
  });

  test("stores one block for a repeated request", async () => {
    const [blocker, blocked] = await createUsers(2);
    await blockUser(blocker, blocked);

    await blockUser(blocker, blocked);

    expect(await fetchAllPages(blocker, "/me/blocks")).toMatchObject([{ id: blocked.id }]);
  });

  test("refuses the user's own id", async () => {
    const user = await createUser();

    const response = await user.put(`/me/blocks/${user.id}`);

    expect(response.body.errors).toMatchObject([{ field: "id" }]);
  });

  test("returns 404 for an unknown id", async () => {
    const user = await createUser();

    const response = await user.put(`/me/blocks/${randomUUID()}`);

    expect(response.status).toBe(404);
  });
});

describe("DELETE /me/blocks/:id", () => {
  test("shows the unblocked user's jobs again", async () => {
    const user = await createUser();
    const { owner, job } = await createOpenJob();
    await blockUser(user, owner);

    await user.delete(`/me/blocks/${owner.id}`).expect(204);

    expect(await fetchOpenJobIds(user)).toContain(job.id);
  });

  test("does not lift the other user's block", async () => {
    const user = await createUser();
    const { owner, job } = await createOpenJob();
    await blockUser(owner, user);

    await user.delete(`/me/blocks/${owner.id}`).expect(204);

    expect(await fetchOpenJobIds(user)).not.toContain(job.id);
  });
});

test("GET /me/blocks pages the blocked users, most recent first", async () => {
  const [blocker, ...blockedUsers] = await createUsers(4);
  for (const blocked of blockedUsers) {
    clock.advance({ minutes: 1 });
    await blockUser(blocker, blocked);
  }

  const items = await fetchAllPages(blocker, "/me/blocks", { limit: 2 });

  expect(items.map(({ id }) => id)).toEqual(blockedUsers.map(({ id }) => id).reverse());
});
