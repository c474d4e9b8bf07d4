import { beforeEach, describe, expect, test } from "vitest";
import {
  buildJobInput,
  createApplication,
  createAssignedJob,
  createOpenJob,
  fetchJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock, resetDatabase } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";
import { createVenue } from "../support/venueFactories.js";

beforeEach(resetDatabase);

async function fetchTitles(query = {}) {
  const viewer = await createUser();
  const response = await viewer.get("/jobs").query(query).expect(200);
  return response.body.items.map((job) => job.title);
}

describe("GET /jobs", () => {
  test("lists the soonest job first", async () => {
    await createOpenJob({ title: "Later", startAt: getTimeInHours(48) });
    await createOpenJob({ title: "Sooner", startAt: getTimeInHours(2) });

    expect(await fetchTitles()).toEqual(["Sooner", "Later"]);
  });

  test("omits assigned jobs", async () => {
    await createAssignedJob();

    expect(await fetchTitles()).toEqual([]);
  });

  test("marks the viewer's own posts and applications", async () => {
    const { owner: viewer } = await createOpenJob({ startAt: getTimeInHours(1) });
    const { job } = await createOpenJob({ startAt: getTimeInHours(2) });
    await createOpenJob({ startAt: getTimeInHours(3) });
    await createApplication(viewer, job);

    const response = await viewer.get("/jobs");

    expect(response.body.items.map(({ role }) => role)).toEqual(["owner", "applicant", "other"]);
  });

  test("pages through jobs with the same startAt without a gap or a repeat", async () => {
    const created = await Promise.all(Array.from({ length: 5 }, () => createOpenJob()));

    const jobs = await fetchAllPages(created[0].owner, "/jobs", { limit: 2 });

    expect(jobs.map(({ id }) => id)).toEqual(created.map(({ job }) => job.id).sort());
  });

  test.each([
    [{ city: "İzmir" }, ["Filing"]],
    [{ city: "İzmir", district: "Konak" }, ["Filing"]],
    [{ city: "İzmir", district: "Bornova" }, []],
    [{ type: "hearing" }, ["Hearing"]],
    [{ from: "2030-03-08T10:00:00+03:00" }, ["Filing"]],
    [{ to: "2030-03-08T10:00:00+03:00" }, ["Hearing"]],
  ])("filters by %o", async (query, expectedTitles) => {
    await createOpenJob({ title: "Hearing" });
    await createOpenJob({
      title: "Filing",
      type: "filing",
      city: "İzmir",
      district: "Konak",
      startAt: "2030-03-08T10:00:00+03:00",
    });

    expect(await fetchTitles(query)).toEqual(expectedTitles);
  });

  test("filters by venueId", async () => {
    const venue = await createVenue();
    await createOpenJob({ title: "Linked", venueId: venue.id });
    await createOpenJob({ title: "Unlinked" });

    expect(await fetchTitles({ venueId: venue.id })).toEqual(["Linked"]);
  });

  test("refuses a district outside its city", async () => {
    const viewer = await createUser();

    const response = await viewer.get("/jobs").query({ city: "Ankara", district: "Konak" });

    expect(response.body).toMatchObject({ status: 400, errors: [{ field: "district" }] });
  });
});

describe("search", () => {
  test.each([
    ["izmir", true],
    ["İZMİR", true],
    ["IZMIR", true],
    ["caglayan", true],
    ["Çağlayan".normalize("NFD"), true],
    ["katip", true],
    ["bayrak durus", true],
    ["  tanık,   duruşması ", true],
    ["%'&|!:*", true],
    ["ankara", false],
    ["izmir haciz", false],
  ])("q=%s matches: %s", async (q, isMatch) => {
    await createOpenJob({
      title: "Tanık duruşması",
      description: "Kâtip ile görüşülecek.",
      city: "İzmir",
      district: "Bayraklı",
      venueName: "Çağlayan",
    });

    expect(await fetchTitles({ q })).toHaveLength(isMatch ? 1 : 0);
  });
});

describe("expiry", () => {
  test.each([
    ["hearing", "2030-03-05T11:59:00+03:00", 1],
    ["hearing", "2030-03-05T12:00:00+03:00", 0],
    ["police_statement", "2030-03-05T12:00:00+03:00", 0],
    ["filing", "2030-03-05T23:59:00+03:00", 1],
    ["filing", "2030-03-06T00:00:00+03:00", 0],
  ])("a 10:00 %s at %s gives %i results", async (type, now, expectedCount) => {
    await createOpenJob({ type, startAt: "2030-03-05T10:00:00+03:00" });

    clock.set(now);

    expect(await fetchTitles()).toHaveLength(expectedCount);
  });

  test("refuses an application to an expired job", async () => {
    const { job } = await createOpenJob();
    const applicant = await createUser();
    clock.advance({ days: 2 });

    const response = await applicant.post(`/jobs/${job.id}/apply`);

    expect(response.body).toMatchObject({ status: 409, code: "job_expired" });
  });

  test("leaves the owner of an expired job with edit and cancel", async () => {
    const { owner, job } = await createOpenJob();

    clock.advance({ days: 2 });

    expect(await fetchJob(owner, job)).toMatchObject({
      status: "open",
      isExpired: true,
      allowedActions: ["edit", "cancel"],
    });
  });

  test("lists an expired job again after its date is edited", async () => {
    const { owner, job } = await createOpenJob();
    clock.advance({ days: 2 });

    await owner.put(`/jobs/${job.id}`, buildJobInput()).expect(200);

    expect(await fetchTitles()).toEqual([job.title]);
  });
});
