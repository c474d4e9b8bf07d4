import { beforeEach, describe, expect, test } from "vitest";
import {
  assignUser,
  createApplication,
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
  createJobWithApplications,
  createOpenJob,
  fetchNotificationTypes,
  getTimeInHours,
} from "../support/jobFactories.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { runPendingTasks } from "../support/tasks.js";
import { mailer, resetDatabase } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

describe("notifications", () => {
  test.each([
    ["acknowledge", "assignee", "job_acknowledged", createAssignedJob],
    ["check-in", "assignee", "assignee_arrived", createAssignedJob],
    ["mark-done", "assignee", "job_marked_done", createAssignedJob],
    ["unassign", "assignee", "job_unassigned", createAssignedJob, { reason: "unavailable" }],
    ["unassign", "owner", "job_unassigned", createAssignedJob, { reason: "no_show" }],
    ["cancel", "owner", "job_cancelled", createAssignedJob],
    ["reject-completion", "owner", "completion_rejected", createClaimedJob, { note: "No record" }],
    ["confirm-done", "owner", "job_completed", createClaimedJob],
    ["rate", "owner", "review_received", createCompletedJob, { stars: 5 }],
  ])("%s by the %s sends the other party %s", async (action, role, type, createJob, body) => {
    const { owner, assignee, job } = await createJob({ startAt: getTimeInHours(2) });
    const [actor, recipient] = role === "owner" ? [owner, assignee] : [assignee, owner];

    await actor.post(`/jobs/${job.id}/${action}`, body);

    const [latestType] = await fetchNotificationTypes(recipient);
    expect(latestType).toBe(type);
  });

  test("an application notifies the owner", async () => {
    const { owner } = await createJobWithApplications();

    expect(await fetchNotificationTypes(owner)).toEqual(["application_received"]);
  });

  test("an assignment notifies the assignee", async () => {
    const { assignee } = await createAssignedJob();

    expect(await fetchNotificationTypes(assignee)).toEqual(["job_assigned"]);
  });

  test("an assignment notifies the rejected applicants", async () => {
    const { owner, job, applicants } = await createJobWithApplications();
    const assignee = await createUser();

    await assignUser({ owner, assignee, job });

    expect(await fetchNotificationTypes(applicants[0])).toEqual(["application_rejected"]);
  });

  test("a cancellation notifies the pending applicants", async () => {
    const { owner, job, applicants } = await createJobWithApplications();

    await owner.post(`/jobs/${job.id}/cancel`);

    expect(await fetchNotificationTypes(applicants[0])).toEqual(["job_cancelled"]);
  });

  test("a claim before startAt tells the owner that it was early", async () => {
    const { owner } = await createClaimedJob();

    const response = await owner.get("/me/notifications");

    expect(response.body.items[0].data).toEqual({ isEarly: true });
  });
});

describe("delivery", () => {
  beforeEach(resetDatabase);

  test.each([
    ["cancel", undefined],
    ["unassign", { reason: "other" }],
  ])("mails the assignee on assign and on %s", async (action, body) => {
    const { owner, assignee, job } = await createAssignedJob();
    await runPendingTasks();

    await owner.post(`/jobs/${job.id}/${action}`, body);
    await runPendingTasks();

    expect(mailer.messages.map(({ to }) => to)).toEqual([assignee.email, assignee.email]);
  });

  test("emits job:changed to the owner", async () => {
    const { owner, job } = await createOpenJob();
    const event = waitForEvent(await connectSocket(owner), "job:changed");

    await createApplication(await createUser(), job);
    await runPendingTasks();

    expect(await event).toEqual({ jobId: job.id });
  });

  test("emits job:changed to a user who watches the job", async () => {
    const { owner, job } = await createOpenJob();
    const socket = await connectSocket(await createUser());
    await socket.emitWithAck("job:watch", { jobId: job.id });
    const event = waitForEvent(socket, "job:changed");

    await owner.post(`/jobs/${job.id}/cancel`);
    await runPendingTasks();

    expect(await event).toEqual({ jobId: job.id });
  });
});
