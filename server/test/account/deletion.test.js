import { describe, expect, onTestFinished, test, vi } from "vitest";
import { createApiClient } from "../support/apiClient.js";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
  createJobWithApplications,
  fetchJob,
  fetchNotificationTypes,
} from "../support/jobFactories.js";
import {
  createJobThread,
  createMessage,
  fetchMessages,
  fetchThread,
} from "../support/messageFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { signIn } from "../support/signIn.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { pool, serverUrl } from "../support/testServer.js";
import { buildProfileInput, createSession, createUser } from "../support/userFactories.js";
import { buildPurchaseInput } from "./accountFixture.js";

const DELETED_USER = { deleted: true, fullName: null, barCity: null };

describe("sessions", () => {
  test("revokes the session on every device", async () => {
    const user = await createUser();
    const otherDevice = await createSession(user);

    await user.delete("/me").expect(204);

    expect((await otherDevice.get("/me")).status).toBe(401);
  });

  test("disconnects the user's sockets", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user), "disconnect");

    await user.delete("/me");

    expect(await disconnection).toBe("io server disconnect");
  });
});

describe("unfinished jobs", () => {
  test.each([
    ["owner", "cancelled", "job_cancelled", createAssignedJob],
    ["assignee", "open", "job_unassigned", createAssignedJob],
    ["owner", "completed", "job_completed", createClaimedJob],
    ["assignee", "completed", "job_completed", createClaimedJob],
  ])("deleting the %s leaves the job %s and sends %s", async (role, status, type, createJob) => {
    const { owner, assignee, job } = await createJob();
    const [user, counterpart] = role === "owner" ? [owner, assignee] : [assignee, owner];

    await user.delete("/me");

    expect(await fetchJob(counterpart, job)).toMatchObject({ status });
    expect(await fetchNotificationTypes(counterpart)).toContain(type);
  });

  test("cancels the user's open job", async () => {
    const { owner, job } = await createJobWithApplications();

    await owner.delete("/me");

    const { rows } = await pool.query("SELECT status FROM jobs WHERE id = $1", [job.id]);
    expect(rows).toEqual([{ status: "cancelled" }]);
  });

  test("withdraws the user's pending application", async () => {
    const { job, applicants } = await createJobWithApplications();

    await applicants[0].delete("/me");

    const { rows } = await pool.query("SELECT status FROM applications WHERE job_id = $1", [
      job.id,
    ]);
    expect(rows).toEqual([{ status: "withdrawn" }]);
  });

  test("leaves a job open when its owner assigns the user at the same time", async () => {
    const { owner, job, applicants, applications } = await createJobWithApplications();

    await Promise.all([
      applicants[0].delete("/me").expect(204),
      owner.post(`/jobs/${job.id}/assign`, { applicationId: applications[0].id }),
    ]);

    expect(await fetchJob(owner, job)).toMatchObject({ status: "open", applicantCount: 0 });
  });
});

describe("the other party", () => {
  test("keeps the completed job", async () => {
    const { owner, assignee, job } = await createCompletedJob();

    await owner.delete("/me");

    expect(await fetchAllPages(assignee, "/me/jobs")).toMatchObject([{ id: job.id }]);
  });

  test("sees the job's owner anonymized", async () => {
    const { owner, assignee, job } = await createCompletedJob();

    await owner.delete("/me");

    expect(await fetchJob(assignee, job)).toMatchObject({ owner: DELETED_USER });
  });

  test("keeps the review, with its author anonymized", async () => {
    const { owner, assignee, job } = await createCompletedJob();
    await owner.post(`/jobs/${job.id}/rate`, { stars: 4, comment: "Careful work." });

    await owner.delete("/me");

    const reviews = await fetchAllPages(assignee, `/users/${assignee.id}/reviews`);
    expect(reviews).toMatchObject([{ comment: "Careful work.", author: DELETED_USER }]);
  });

  test("keeps the rating", async () => {
    const { owner, assignee, job } = await createCompletedJob();
    await owner.post(`/jobs/${job.id}/rate`, { stars: 4 });

    await owner.delete("/me");

    expect((await assignee.get("/me")).body).toMatchObject({ ratingAvg: 4, ratingCount: 1 });
  });

  test("keeps a delivered hearing record", async () => {
    const { owner, assignee, job } = await createClaimedJob();
    const record = await createAttachment(assignee, job, { kind: "hearing_record" });

    await assignee.delete("/me");

    expect((await owner.get(`/attachments/${record.id}/content`)).status).toBe(200);
  });

  test("gets a read-only thread", async () => {
    const { owner, applicant, thread } = await createJobThread();

    await applicant.delete("/me");

    expect(await fetchThread(owner, thread)).toMatchObject({
      isReadOnly: true,
      counterpart: DELETED_USER,
    });
  });

  test("keeps the user's messages", async () => {
    const { owner, applicant, thread } = await createJobThread();
    await createMessage(applicant, thread, "I can attend.");

    await applicant.delete("/me");

    expect(await fetchMessages(owner, thread)).toMatchObject([{ text: "I can attend." }]);
  });
});

describe("the same e-mail address", () => {
  test("signs up as a new user", async () => {
    const user = await createUser();
    await user.delete("/me");

    const session = await signIn(user.email);

    expect(session.user.hasProfile).toBe(false);
    expect(session.user.id).not.toBe(user.id);
  });

  test("restores the deleted account's purchase", async () => {
    const user = await createUser();
    await user.post("/purchases", buildPurchaseInput(user)).expect(200);
    await user.delete("/me");
    const newUser = createApiClient(serverUrl, (await signIn(user.email)).token);
    await newUser.put("/me", buildProfileInput());

    const response = await newUser.post("/purchases", buildPurchaseInput(user));

    expect(response.body).toMatchObject({ noAds: { active: true } });
  });
});

test("changes nothing when its last statement fails", async () => {
  const { owner, job } = await createAssignedJob();
  const { id } = await createAttachment(owner, job);
  await pool.query("CREATE TABLE attachment_references (id uuid REFERENCES attachments)");
  onTestFinished(() => pool.query("DROP TABLE attachment_references"));
  await pool.query("INSERT INTO attachment_references VALUES ($1)", [id]);
  vi.spyOn(console, "error").mockReturnValue();

  await owner.delete("/me").expect(500);

  expect(await fetchJob(owner, job)).toMatchObject({
    status: "assigned",
    owner: { deleted: false },
  });
});
