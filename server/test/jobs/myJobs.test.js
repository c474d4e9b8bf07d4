import { expect, test } from "vitest";
import {
  createApplication,
  createAssignedJob,
  createCancelledJob,
  createClaimedJob,
  createCompletedJob,
  createJobWithApplications,
  createOpenJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

const FACTORIES = {
  open: createOpenJob,
  "applied-to": createJobWithApplications,
  assigned: createAssignedJob,
  claimed: createClaimedJob,
  completed: createCompletedJob,
  cancelled: createCancelledJob,
};

test.each([
  ["open", 0, "owner", "upcoming", null],
  ["open", 2, "owner", "needs_action", "edit"],
  ["open", 16, "owner", "past", null],
  ["applied-to", 0, "owner", "needs_action", "assign"],
  ["assigned", 0, "owner", "upcoming", null],
  ["assigned", 15, "owner", "upcoming", null],
  ["assigned", 16, "owner", "past", null],
  ["assigned", 16, "assignee", "needs_action", "mark-done"],
  ["assigned", 0, "assignee", "needs_action", "acknowledge"],
  ["assigned", 2, "assignee", "needs_action", "mark-done"],
  ["claimed", 0, "owner", "needs_action", "confirm-done"],
  ["claimed", 0, "assignee", "upcoming", null],
  ["completed", 0, "owner", "needs_action", "rate"],
  ["completed", 0, "assignee", "needs_action", "rate"],
  ["completed", 15, "assignee", "past", null],
  ["cancelled", 0, "assignee", "past", null],
])("%s job after %i days, for the %s: %s, %s", async (state, days, role, section, nextAction) => {
  const users = await FACTORIES[state]();
  clock.advance({ days });

  const response = await users[role].get("/me/jobs");

  expect(response.body.items).toMatchObject([{ section, nextAction }]);
});

test("moves a job to the past section once the user has rated it", async () => {
  const { owner, job } = await createCompletedJob();
  await owner.post(`/jobs/${job.id}/rate`, { stars: 5 });

  const response = await owner.get("/me/jobs");

  expect(response.body.items).toMatchObject([{ section: "past" }]);
});

test.each([
  ["owner", "assignee"],
  ["assignee", "owner"],
])("does not prompt the %s to rate a deleted %s", async (viewerRole, deletedRole) => {
  const users = await createCompletedJob();
  await users[deletedRole].delete("/me").expect(204);

  const response = await users[viewerRole].get("/me/jobs");

  expect(response.body.items).toMatchObject([{ section: "past", nextAction: null }]);
});

test.each(["given", "taken", "applied"])("filters by relation=%s", async (relation) => {
  const user = await createUser();
  await createOpenJob({ owner: user, title: "given" });
  await createAssignedJob({ assignee: user, title: "taken" });
  const { job } = await createOpenJob({ title: "applied" });
  await createApplication(user, job);

  const response = await user.get("/me/jobs").query({ relation });

  expect(response.body.items).toMatchObject([{ relation, title: relation }]);
});

test("pages through prompts, then upcoming jobs soonest first, then past jobs latest first", async () => {
  const owner = await createUser();
  await createCancelledJob({ owner, title: "5", startAt: getTimeInHours(1) });
  await createCancelledJob({ owner, title: "4", startAt: getTimeInHours(2) });
  await createOpenJob({ owner, title: "2", startAt: getTimeInHours(3) });
  await createOpenJob({ owner, title: "3", startAt: getTimeInHours(4) });
  await createJobWithApplications({ owner, title: "1", startAt: getTimeInHours(5) });

  const jobs = await fetchAllPages(owner, "/me/jobs", { limit: 1 });

  expect(jobs.map(({ title }) => title)).toEqual(["1", "2", "3", "4", "5"]);
});
