import { describe, expect, test, vi } from "vitest";
import {
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
  createOpenJob,
  fetchJob,
} from "../support/jobFactories.js";
import { fetchEntitlements } from "../support/membershipFactories.js";
import { createJobThread, createMessage, fetchMessages } from "../support/messageFactories.js";
import { readDocumentedSql } from "../support/operationsManual.js";
import { connectSocket, waitForEvent } from "../support/sockets.js";
import { runPendingTasks, runSweeps } from "../support/tasks.js";
import { mailer, pool, resetDatabase } from "../support/testServer.js";
import { buildProfileInput, createUser, createUsers } from "../support/userFactories.js";

/** Runs the statement that docs/operations.md gives under `heading`. */
async function runDocumentedSql(heading, variables) {
  const { rows } = await pool.query(readDocumentedSql(heading, variables));
  return rows;
}

const runSuspension = ({ id }) => runDocumentedSql("Suspend a member", { user_id: id });
const runVerification = ({ id }) => runDocumentedSql("Mark a member as verified", { user_id: id });

test("finds a member by e-mail address", async () => {
  const user = await createUser();

  const rows = await runDocumentedSql("Find a member", { email: user.email });

  expect(rows).toMatchObject([{ id: user.id, full_name: user.fullName }]);
});

describe("reports", () => {
  async function createMessageReport() {
    await resetDatabase();
    const { owner, applicant, thread } = await createJobThread();
    const { id: targetId } = await createMessage(applicant, thread, "Buy followers");
    await owner.post("/abuse-reports", { targetType: "message", targetId, reason: "spam" });
    return { owner, applicant, thread, targetId };
  }

  test("lists an open report with the reported text", async () => {
    const { applicant } = await createMessageReport();

    const rows = await runDocumentedSql("List open reports");

    expect(rows).toMatchObject([
      { reason: "spam", reported_user_id: applicant.id, content: "Buy followers" },
    ]);
  });

  test("lists a reported job with its venue name", async () => {
    await resetDatabase();
    const { job } = await createOpenJob({ venueName: "Yılmaz Ltd." });
    const reporter = await createUser();
    await reporter.post("/abuse-reports", { targetType: "job", targetId: job.id, reason: "other" });

    const rows = await runDocumentedSql("List open reports");

    expect(rows).toMatchObject([{ content: expect.stringContaining("Yılmaz Ltd.") }]);
  });

  test("omits a resolved report", async () => {
    const { targetId } = await createMessageReport();

    await runDocumentedSql("Resolve reports", { target_id: targetId });

    expect(await runDocumentedSql("List open reports")).toEqual([]);
  });

  test("redacts a message", async () => {
    const { owner, thread, targetId } = await createMessageReport();

    await runDocumentedSql("Redact a message", { target_id: targetId });

    expect(await fetchMessages(owner, thread)).toMatchObject([{ text: "[Kaldırıldı]" }]);
  });

  test("redacts a job", async () => {
    const { owner, job } = await createOpenJob();

    await runDocumentedSql("Redact a job", { target_id: job.id });

    expect(await fetchJob(owner, job)).toMatchObject({ title: "[Kaldırıldı]", description: "" });
  });
});

describe("hiding a one-star review", () => {
  /** Returns a user with a visible five-star review and a hidden one-star review. */
  async function createUserWithHiddenReview() {
    const assignee = await createUser();
    const reviews = [];
    for (const stars of [5, 1]) {
      const { owner, job } = await createCompletedJob({ assignee });
      reviews.push((await owner.post(`/jobs/${job.id}/rate`, { stars })).body);
    }
    await runDocumentedSql("Hide a review", { target_id: reviews[1].id });
    return assignee;
  }

  test("removes it from the list", async () => {
    const user = await createUserWithHiddenReview();

    const response = await user.get(`/users/${user.id}/reviews`);

    expect(response.body.items).toMatchObject([{ stars: 5 }]);
  });

  test("removes it from the average", async () => {
    const user = await createUserWithHiddenReview();

    const response = await user.get("/me");

    expect(response.body).toMatchObject({ ratingAvg: 5, ratingCount: 1 });
  });
});

describe("suspension", () => {
  test("refuses the next request", async () => {
    const user = await createUser();

    await runSuspension(user);

    expect((await user.get("/jobs")).body.code).toBe("account_suspended");
  });

  test("refuses the next socket event", async () => {
    const { owner, job } = await createOpenJob();
    const socket = await connectSocket(owner);

    await runSuspension(owner);

    const { error } = await socket.emitWithAck("job:watch", { jobId: job.id });
    expect(error.code).toBe("account_suspended");
  });

  test("the sweep disconnects the user's sockets", async () => {
    const user = await createUser();
    const disconnection = waitForEvent(await connectSocket(user), "disconnect");
    await runSuspension(user);

    await runSweeps();

    expect(await disconnection).toBe("io server disconnect");
  });

  test.each([
    { createJob: createAssignedJob, role: "owner", viewer: "assignee", status: "cancelled" },
    { createJob: createAssignedJob, role: "assignee", viewer: "owner", status: "open" },
    { createJob: createClaimedJob, role: "assignee", viewer: "owner", status: "completed" },
  ])(
    "the sweep leaves a suspended $role's job $status",
    async ({ createJob, role, viewer, status }) => {
      const fixture = await createJob();
      await runSuspension(fixture[role]);

      await runSweeps();

      expect(await fetchJob(fixture[viewer], fixture.job)).toMatchObject({ status });
    },
  );

  test("lifting it restores access", async () => {
    const user = await createUser();
    await runSuspension(user);
    await runSweeps();

    await runDocumentedSql("Lift a suspension", { user_id: user.id });

    expect((await user.get("/jobs")).status).toBe(200);
  });

  test("the sweep also enforces a second suspension", async () => {
    const assignee = await createUser();
    await runSuspension(assignee);
    await runSweeps();
    await runDocumentedSql("Lift a suspension", { user_id: assignee.id });
    const { owner, job } = await createAssignedJob({ assignee });
    await runSuspension(assignee);

    await runSweeps();

    expect(await fetchJob(owner, job)).toMatchObject({ status: "open" });
  });
});

describe("verification", () => {
  test("shows the badge on the user's profile and jobs", async () => {
    const [owner, viewer] = await createUsers(2);
    const { job } = await createOpenJob({ owner });

    await runVerification(owner);

    expect((await viewer.get(`/users/${owner.id}`)).body.isVerified).toBe(true);
    expect((await fetchJob(viewer, job)).owner.isVerified).toBe(true);
  });

  test("refuses a second badge for one bar and registry number", async () => {
    await runVerification(await createUser({ barRegistryNo: "777" }));

    const verification = runVerification(await createUser({ barRegistryNo: "0777" }));

    await expect(verification).rejects.toThrow("users_verified_bar_registry_no_key");
  });

  test("allows the same registry number in the province's second bar", async () => {
    await runVerification(await createUser({ barRegistryNo: "888" }));
    const user = await createUser({ barRegistryNo: "888", isSecondBar: true });

    await runVerification(user);

    expect((await user.get("/me")).body.isVerified).toBe(true);
  });

  test.each([
    [{ fullName: "Another Name" }, false],
    [{ barCity: "İzmir" }, false],
    [{ isSecondBar: true }, false],
    [{ barRegistryNo: "1" }, false],
    [{ homeCity: "İzmir", phone: "05320000001" }, true],
  ])("after the change %j isVerified is %s", async (change, isVerified) => {
    const profile = buildProfileInput();
    const user = await createUser(profile);
    await runVerification(user);

    const response = await user.put("/me", { ...profile, ...change });

    expect(response.body.isVerified).toBe(isVerified);
  });
});

test("grants a membership", async () => {
  const user = await createUser();
  const variables = { user_id: user.id, entitlement: "noAds", expires_at: "2031-01-01 00:00+03" };

  await runDocumentedSql("Grant a membership", variables);

  expect(await fetchEntitlements(user)).toMatchObject({ noAds: { active: true } });
});

test("lists a failing task with its error", async () => {
  await resetDatabase();
  await createAssignedJob();
  vi.spyOn(mailer, "sendMail").mockRejectedValue(new Error("Refused"));
  await runPendingTasks({ allowFailures: true });

  const rows = await runDocumentedSql("Failing tasks");

  expect(rows).toMatchObject([{ task_identifier: "mailNotification", last_error: "Refused" }]);
});
