import { beforeEach, expect, test } from "vitest";
import { createOpenJob, getTimeInHours } from "../support/jobFactories.js";
import { followCities, grantEntitlement } from "../support/membershipFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock, resetDatabase } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

let subscriber;

beforeEach(async () => {
  await resetDatabase();
  subscriber = await createUser();
  await grantEntitlement(subscriber, "cityAlerts");
  await followCities(subscriber, [
    { city: "Ankara" },
    { city: "İzmir", districts: ["Konak"], types: ["hearing"] },
  ]);
});

async function fetchFeedIds(query) {
  const jobs = await fetchAllPages(subscriber, "/me/city-feed", query);
  return jobs.map((job) => job.id);
}

test("requires the cityAlerts entitlement", async () => {
  const user = await createUser();

  const response = await user.get("/me/city-feed");

  expect(response.body).toMatchObject({ code: "entitlement_required", entitlement: "cityAlerts" });
});

test("pages through the jobs of every followed city, newest first", async () => {
  const expectedIds = [];
  for (const location of [{}, { city: "İzmir", district: "Konak" }, {}, {}, {}]) {
    clock.advance({ minutes: 1 });
    const { job } = await createOpenJob(location);
    expectedIds.unshift(job.id);
  }

  expect(await fetchFeedIds({ limit: 2 })).toEqual(expectedIds);
});

test.each([
  ["in another city", { city: "Bursa", district: "Nilüfer" }],
  ["in a district outside the filter", { city: "İzmir", district: "Bornova" }],
  ["of a type outside the filter", { city: "İzmir", district: "Konak", type: "filing" }],
])("omits a job %s", async (_description, overrides) => {
  await createOpenJob(overrides);

  expect(await fetchFeedIds()).toEqual([]);
});

test("omits the subscriber's own job", async () => {
  await createOpenJob({ owner: subscriber });

  expect(await fetchFeedIds()).toEqual([]);
});

test.each([
  ["is cancelled", ({ owner, job }) => owner.post(`/jobs/${job.id}/cancel`)],
  ["has a blocked owner", ({ owner }) => subscriber.put(`/me/blocks/${owner.id}`)],
  ["is 8 days old", () => clock.advance({ days: 8 })],
])("omits a job that %s", async (_description, changeJob) => {
  const posting = await createOpenJob({ startAt: getTimeInHours(240) });

  await changeJob(posting);

  expect(await fetchFeedIds()).toEqual([]);
});
