import { randomUUID } from "node:crypto";
import { describe, expect, test } from "vitest";
import {
  buildJobInput,
  createAssignedJob,
  createJobWithApplications,
  createOpenJob,
  fetchNotificationTypes,
  getTimeInHours,
} from "../support/jobFactories.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { createVenue } from "../support/venueFactories.js";

function postWithKey(user, input) {
  return user.post("/jobs", input).set("Idempotency-Key", "form-1");
}

describe("POST /jobs", () => {
  test("creates an open job with the given fields", async () => {
    const owner = await createUser();
    const input = buildJobInput({ venuePoint: { lat: 39.931, lng: 32.8541 } });

    const response = await owner.post("/jobs", input);

    expect(response.body).toMatchObject({ ...input, ownerId: owner.id, status: "open" });
  });

  test("trims text fields", async () => {
    const { job } = await createOpenJob({ title: "  Duruşma \n", venueName: " Adliye " });

    expect(job).toMatchObject({ title: "Duruşma", venueName: "Adliye" });
  });

  test("takes the point of a linked venue", async () => {
    const venue = await createVenue();

    const { job } = await createOpenJob({ venueId: venue.id });

    expect(job.venuePoint).toEqual({ lat: venue.lat, lng: venue.lng });
  });

  test.each([0, 10_000_000])("accepts a fee of %i kuruş", async (feeKurus) => {
    const { job } = await createOpenJob({ feeKurus });

    expect(job.feeKurus).toBe(feeKurus);
  });

  test.each([
    ["startAt", "not_in_future", "2030-03-03T07:00:00Z"],
    ["startAt", "invalid", "2031-02-30T07:00:00Z"],
    ["startAt", "invalid", "2999-12-31T23:00:00-03:00"],
    ["title", "too_long", "a".repeat(81)],
    ["description", "too_long", "a".repeat(1001)],
    ["city", "invalid", "Atlantis"],
    ["district", "invalid", "Kadıköy"],
    ["feeKurus", "out_of_range", -1],
    ["feeKurus", "out_of_range", 10_000_001],
    ["durationMin", "out_of_range", 0],
    ["venueId", "invalid", randomUUID()],
  ])("refuses %s with %s", async (field, code, value) => {
    const owner = await createUser();

    const response = await owner.post("/jobs", buildJobInput({ [field]: value }));

    expect(response.body).toMatchObject({ status: 400, errors: [{ field, code }] });
  });

  test("creates one job for concurrent requests with the same Idempotency-Key", async () => {
    const owner = await createUser();

    const responses = await Promise.all(
      Array.from({ length: 20 }, () => postWithKey(owner, buildJobInput()).expect(201)),
    );

    expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
  });

  test("returns 409 and the job's id when an Idempotency-Key comes with another body", async () => {
    const owner = await createUser();
    const { body: job } = await postWithKey(owner, buildJobInput());

    const response = await postWithKey(owner, buildJobInput({ feeKurus: 1 }));

    expect(response.body).toMatchObject({ code: "idempotency_key_reused", jobId: job.id });
  });

  test("returns the job for a retry that arrives after startAt", async () => {
    const owner = await createUser();
    const input = buildJobInput({ startAt: getTimeInHours(1) });
    const { body: job } = await postWithKey(owner, input).expect(201);
    clock.advance({ hours: 2 });

    const response = await postWithKey(owner, input);

    expect(response.body.id).toBe(job.id);
  });

  test("scopes an Idempotency-Key to its user", async () => {
    await postWithKey(await createUser(), buildJobInput());
    const secondOwner = await createUser();

    const response = await postWithKey(secondOwner, buildJobInput());

    expect(response.body.ownerId).toBe(secondOwner.id);
  });
});

describe("PUT /jobs/:id", () => {
  test("replaces the fields", async () => {
    const { owner, job } = await createOpenJob();
    const input = buildJobInput({ city: "İzmir", district: "Konak", startAt: getTimeInHours(50) });

    const response = await owner.put(`/jobs/${job.id}`, input);

    expect(response.body).toMatchObject(input);
  });

  test("refuses a startAt in the past", async () => {
    const { owner, job } = await createOpenJob();

    const response = await owner.put(
      `/jobs/${job.id}`,
      buildJobInput({ startAt: getTimeInHours(-1) }),
    );

    expect(response.body.errors).toMatchObject([{ field: "startAt", code: "not_in_future" }]);
  });

  test("refuses a job that is not open", async () => {
    const { owner, job } = await createAssignedJob();

    const response = await owner.put(`/jobs/${job.id}`, buildJobInput());

    expect(response.body).toMatchObject({ status: 409, code: "job_not_open" });
  });

  test.each([
    [{ feeKurus: 100_000 }, ["job_changed"]],
    [{ startAt: "2030-03-09T07:00:00Z" }, ["job_changed"]],
    [{ venueName: "Ankara Batı Adliyesi" }, ["job_changed"]],
    [{ title: "Corrected title" }, []],
  ])("a change of %o sends pending applicants %o", async (change, expectedTypes) => {
    const { owner, job, applicants } = await createJobWithApplications();

    await owner.put(`/jobs/${job.id}`, buildJobInput(change)).expect(200);

    expect(await fetchNotificationTypes(applicants[0])).toEqual(expectedTypes);
  });
});
