import { beforeEach, expect, test } from "vitest";
import { buildJobInput, createOpenJob } from "../support/jobFactories.js";
import { followCities, grantEntitlement } from "../support/membershipFactories.js";
import { runPendingTasks } from "../support/tasks.js";
import { pushGateway, resetDatabase } from "../support/testServer.js";
import { createUser, suspendUser } from "../support/userFactories.js";

const IZMIR_JOB = { city: "İzmir", district: "Bayraklı", venueName: "İzmir Adliyesi" };

beforeEach(resetDatabase);

/** Creates a user who follows İzmir. The session id is also the push token. */
async function createFollower({ isEntitled = true, filters, language } = {}) {
  const user = await createUser({ language });
  await user.put("/me/push-token", { token: user.sessionId, platform: "ios" }).expect(204);
  await followCities(user, [{ city: "İzmir", ...filters }]).expect(200);
  if (isEntitled) await grantEntitlement(user, "cityAlerts");
  return user;
}

async function postIzmirJob(options) {
  const result = await createOpenJob({ ...IZMIR_JOB, ...options });
  await runPendingTasks();
  return result;
}

const getPushes = (user) => pushGateway.getPushes(user.sessionId);

test("pushes a new job once, with its venue, time and link", async () => {
  const follower = await createFollower();

  const { job } = await postIzmirJob();

  expect(getPushes(follower)).toMatchObject([
    {
      title: "New job: Bayraklı, İzmir",
      body: "Hearing · İzmir Adliyesi · 5 March 10:00",
      data: { type: "city_alert", url: `yerime://jobs/${job.id}` },
      collapseId: `city:${job.id}`,
    },
  ]);
});

test("writes the push in the follower's language", async () => {
  const follower = await createFollower({ language: "tr" });

  await postIzmirJob();

  expect(getPushes(follower)).toMatchObject([{ title: "Yeni ilan: Bayraklı, İzmir" }]);
});

test("pushes only the jobs that are posted after the follower is entitled", async () => {
  const follower = await createFollower({ isEntitled: false });
  await postIzmirJob();
  await grantEntitlement(follower, "cityAlerts");

  const { job } = await postIzmirJob();

  expect(getPushes(follower)).toMatchObject([{ data: { jobId: job.id } }]);
});

test("sends nothing to a follower who has only another entitlement", async () => {
  const follower = await createFollower({ isEntitled: false });
  await grantEntitlement(follower, "noAds");

  await postIzmirJob();

  expect(getPushes(follower)).toEqual([]);
});

test.each([
  [
    "whose entitlement has expired",
    ({ follower }) => grantEntitlement(follower, "cityAlerts", { days: 0 }),
  ],
  [
    "who turned alerts off",
    ({ follower }) => followCities(follower, [{ city: "İzmir" }], { alertsEnabled: false }),
  ],
  ["of another city", ({ follower }) => followCities(follower, [{ city: "Manisa" }])],
  ["who signed out", ({ follower }) => follower.delete("/auth/session")],
  ["who is suspended", ({ follower }) => suspendUser(follower)],
  ["who blocked the owner", ({ follower, owner }) => follower.put(`/me/blocks/${owner.id}`)],
  ["whom the owner blocked", ({ follower, owner }) => owner.put(`/me/blocks/${follower.id}`)],
])("sends nothing to a follower %s", async (_description, excludeFollower) => {
  const [follower, owner] = await Promise.all([createFollower(), createUser()]);
  await excludeFollower({ follower, owner });

  await postIzmirJob({ owner });

  expect(getPushes(follower)).toEqual([]);
});

test("sends nothing to the job's owner", async () => {
  const owner = await createFollower();

  await postIzmirJob({ owner });

  expect(getPushes(owner)).toEqual([]);
});

test("sends no second push for an edit", async () => {
  const follower = await createFollower();
  const { owner, job } = await postIzmirJob();

  await owner
    .put(`/jobs/${job.id}`, buildJobInput({ ...IZMIR_JOB, feeKurus: 300_000 }))
    .expect(200);
  await runPendingTasks();

  expect(getPushes(follower)).toHaveLength(1);
});

test("sends nothing for a job that is cancelled before its batch runs", async () => {
  const follower = await createFollower();
  const { owner, job } = await createOpenJob(IZMIR_JOB);
  await owner.post(`/jobs/${job.id}/cancel`).expect(200);

  await runPendingTasks();

  expect(getPushes(follower)).toEqual([]);
});

test.each([
  [{ districts: ["Konak", "Bayraklı"] }, 1],
  [{ districts: ["Konak"] }, 0],
  [{ types: ["hearing", "filing"] }, 1],
  [{ districts: ["Bayraklı"], types: ["filing"] }, 0],
])("with the filters %j, a hearing in Bayraklı sends %i", async (filters, expectedCount) => {
  const follower = await createFollower({ filters });

  await postIzmirJob();

  expect(getPushes(follower)).toHaveLength(expectedCount);
});
