import { describe, expect, test } from "vitest";
import { createJobWithApplications } from "../support/jobFactories.js";
import { grantEntitlement } from "../support/membershipFactories.js";
import { buildMessageInput, createJobThread } from "../support/messageFactories.js";
import { clock, config } from "../support/testServer.js";
import { createUser, createUsers } from "../support/userFactories.js";
import { createVenue, startPresence } from "../support/venueFactories.js";

describe("a job thread", () => {
  test("opens from the owner's side with the job and the applicant", async () => {
    const { applicant, job, thread } = await createJobThread();

    expect(thread).toMatchObject({
      counterpart: { id: applicant.id },
      job: { id: job.id, title: job.title },
      unreadCount: 0,
      isReadOnly: false,
    });
  });

  test("opens from the applicant's side", async () => {
    const { owner, job, applicants } = await createJobWithApplications();

    const response = await applicants[0].post("/threads", { userId: owner.id, jobId: job.id });

    expect(response.body).toMatchObject({ jobId: job.id, counterpart: { id: owner.id } });
  });

  test("is created once when both members open it concurrently", async () => {
    const {
      owner,
      job,
      applicants: [applicant],
    } = await createJobWithApplications();

    const responses = await Promise.all(
      Array.from({ length: 5 }).flatMap(() => [
        owner.post("/threads", { userId: applicant.id, jobId: job.id }).expect(200),
        applicant.post("/threads", { userId: owner.id, jobId: job.id }).expect(200),
      ]),
    );

    expect(new Set(responses.map((response) => response.body.id)).size).toBe(1);
  });

  test("is refused to a user who has not applied", async () => {
    const { owner, job } = await createJobWithApplications();
    const otherUser = await createUser();

    const response = await otherUser.post("/threads", { userId: owner.id, jobId: job.id });

    expect(response.body.code).toBe("forbidden");
  });

  test("is refused between two applicants", async () => {
    const { job, applicants } = await createJobWithApplications({ applicantCount: 2 });

    const response = await applicants[0].post("/threads", {
      userId: applicants[1].id,
      jobId: job.id,
    });

    expect(response.body.code).toBe("forbidden");
  });

  test("is refused after a block", async () => {
    const {
      owner,
      job,
      applicants: [applicant],
    } = await createJobWithApplications();
    await owner.put(`/me/blocks/${applicant.id}`).expect(204);

    const response = await applicant.post("/threads", { userId: owner.id, jobId: job.id });

    expect(response.body.code).toBe("thread_read_only");
  });

  test("is refused with the user's own id", async () => {
    const { owner, job } = await createJobWithApplications();

    const response = await owner.post("/threads", { userId: owner.id, jobId: job.id });

    expect(response.body.errors).toMatchObject([{ field: "userId" }]);
  });
});

describe("a map thread", () => {
  async function createSubscriberAndPresentUser() {
    const [subscriber, presentUser] = await createUsers(2);
    await grantEntitlement(subscriber, "mapContact", { days: 1 });
    await startPresence(presentUser, await createVenue(), { durationHours: 1 });
    return { subscriber, presentUser };
  }

  test("opens with a present user and names the venue", async () => {
    const { subscriber, presentUser } = await createSubscriberAndPresentUser();

    const response = await subscriber.post("/threads", { userId: presentUser.id });

    expect(response.body).toMatchObject({ jobId: null, venueName: "Ankara Adliyesi" });
  });

  test("requires mapContact", async () => {
    const { presentUser } = await createSubscriberAndPresentUser();
    const otherUser = await createUser();

    const response = await otherUser.post("/threads", { userId: presentUser.id });

    expect(response.body).toMatchObject({
      code: "entitlement_required",
      entitlement: "mapContact",
    });
  });

  test("is refused once the presence has expired", async () => {
    const { subscriber, presentUser } = await createSubscriberAndPresentUser();
    clock.advance({ hours: 1 });

    const response = await subscriber.post("/threads", { userId: presentUser.id });

    expect(response.body.code).toBe("user_not_present");
  });

  test("does not reveal the presence of a user who has blocked the subscriber", async () => {
    const { subscriber, presentUser } = await createSubscriberAndPresentUser();
    await presentUser.put(`/me/blocks/${subscriber.id}`).expect(204);

    const response = await subscriber.post("/threads", { userId: presentUser.id });

    expect(response.body.code).toBe("user_not_present");
  });

  test("accepts a reply from the member without mapContact", async () => {
    const { subscriber, presentUser } = await createSubscriberAndPresentUser();
    const { body: thread } = await subscriber.post("/threads", { userId: presentUser.id });

    const response = await presentUser.post(`/threads/${thread.id}/messages`, buildMessageInput());

    expect(response.status).toBe(201);
  });

  test("outlives the entitlement and the presence", async () => {
    const { subscriber, presentUser } = await createSubscriberAndPresentUser();
    const { body: thread } = await subscriber
      .post("/threads", { userId: presentUser.id })
      .expect(200);
    clock.advance({ days: 2 });

    const response = await subscriber.post("/threads", { userId: presentUser.id });

    expect(response.body).toMatchObject({ id: thread.id, isReadOnly: false });
  });
});

describe("the limit on new threads", () => {
  test("refuses a thread over the limit", async () => {
    config.limitThreads = 1;
    const { owner } = await createJobThread();
    const { job, applicants } = await createJobWithApplications({ owner });

    const response = await owner.post("/threads", { userId: applicants[0].id, jobId: job.id });

    expect(response.body.code).toBe("rate_limited");
  });

  test("does not count opening an existing thread", async () => {
    config.limitThreads = 1;
    const { owner, applicant, job } = await createJobThread();

    const response = await owner.post("/threads", { userId: applicant.id, jobId: job.id });

    expect(response.status).toBe(200);
  });
});
