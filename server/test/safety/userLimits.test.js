import { describe, expect, test } from "vitest";
import { buildFakeReceipt } from "../../dev/fakeReceiptValidators.js";
import { uploadAttachment } from "../support/attachmentFactories.js";
import {
  buildJobInput,
  createAssignedJob,
  createJobWithApplications,
  createOpenJob,
} from "../support/jobFactories.js";
import { buildMessageInput, createJobThread } from "../support/messageFactories.js";
import { clock, config } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";

/** By setting: a function that performs the limited action once as `user`. */
const ACTIONS = {
  limitJobs: (user) => user.post("/jobs", buildJobInput()),
  limitExports: (user) => user.get("/me/export"),
  async limitApplications(user) {
    const { job } = await createOpenJob();
    return user.post(`/jobs/${job.id}/apply`);
  },
  async limitThreads(user) {
    const { job, applicants } = await createJobWithApplications({ owner: user });
    return user.post("/threads", { userId: applicants[0].id, jobId: job.id });
  },
  async limitMessages(user) {
    const { thread } = await createJobThread({ owner: user });
    return user.post(`/threads/${thread.id}/messages`, buildMessageInput());
  },
  async limitUploads(user) {
    const { job } = await createAssignedJob({ owner: user });
    return uploadAttachment(user, job);
  },
  limitPurchases(user) {
    const purchase = { productId: "no_ads_1m", userId: user.id, purchasedAt: clock.now() };
    return user.post("/purchases", { platform: "android", receipt: buildFakeReceipt(purchase) });
  },
  async limitReports(user) {
    const { id: targetId } = await createUser();
    return user.post("/abuse-reports", { targetType: "user", targetId, reason: "spam" });
  },
};

test.each(Object.entries(ACTIONS))(
  "%s refuses the action that exceeds it",
  async (key, performAction) => {
    config[key] = 1;
    const user = await createUser();

    const responses = [await performAction(user), await performAction(user)];

    expect(responses).toMatchObject([{ ok: true }, { status: 429 }]);
  },
);

describe("an exhausted limit", () => {
  test("states when to retry", async () => {
    config.limitJobs = 1;
    const { owner } = await createOpenJob();

    const { body, headers } = await owner.post("/jobs", buildJobInput());

    expect(body).toMatchObject({ code: "rate_limited", retryAfterSeconds: expect.any(Number) });
    expect(headers["retry-after"]).toBe(String(body.retryAfterSeconds));
  });

  test("does not affect another user", async () => {
    config.limitJobs = 1;
    const [owner, otherUser] = await createUsers(2);
    await createOpenJob({ owner });

    const response = await otherUser.post("/jobs", buildJobInput());

    expect(response.status).toBe(201);
  });
});
