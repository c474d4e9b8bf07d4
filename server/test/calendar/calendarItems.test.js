import { describe, expect, test } from "vitest";
import {
  assignUser,
  createAssignedJob,
  createCancelledJob,
  createJobWithApplications,
  createOpenJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";

function fetchCalendar(user, query) {
  return fetchAllPages(user, "/me/calendar", query);
}

test("pages through given and taken jobs by startAt", async () => {
  const { owner: user } = await createOpenJob({ startAt: getTimeInHours(5) });
  await createAssignedJob({ assignee: user, startAt: getTimeInHours(2) });

  const items = await fetchCalendar(user, { limit: 1 });

  expect(items.map(({ relation }) => relation)).toEqual(["taken", "given"]);
});

test("omits a job to which the user has only applied", async () => {
  const { applicants } = await createJobWithApplications();

  expect(await fetchCalendar(applicants[0])).toEqual([]);
});

test("includes `from` and excludes `to`", async () => {
  const [from, to] = [getTimeInHours(2), getTimeInHours(3)];
  const { owner, job } = await createOpenJob({ startAt: from });
  await createOpenJob({ owner, startAt: to });
  await createOpenJob({ owner, startAt: getTimeInHours(1) });

  expect(await fetchCalendar(owner, { from, to })).toMatchObject([{ id: job.id }]);
});

describe.each(["owner", "assignee"])("a cancelled job, for the %s", (role) => {
  test("is listed as cancelled for 30 days", async () => {
    const users = await createCancelledJob();

    clock.advance({ days: 29, hours: 23 });

    expect(await fetchCalendar(users[role])).toMatchObject([{ state: "cancelled" }]);
  });

  test("is omitted after 30 days", async () => {
    const users = await createCancelledJob();

    clock.advance({ days: 30 });

    expect(await fetchCalendar(users[role])).toEqual([]);
  });
});

test("a former assignee keeps the item and its notes, without alarms", async () => {
  const { assignee, job } = await createAssignedJob();
  await assignee.post(`/jobs/${job.id}/notes`, { text: "Block C" });
  await assignee.post(`/jobs/${job.id}/alarms`, { minutesBefore: 30 }).expect(201);

  await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });

  expect(await fetchCalendar(assignee)).toMatchObject([
    { state: "unassigned", notes: [{ text: "Block C" }], alarms: [] },
  ]);
});

test("lists a job once after its former assignee is assigned again", async () => {
  const { owner, assignee, job } = await createAssignedJob();
  await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });

  await assignUser({ owner, assignee, job });

  expect(await fetchCalendar(assignee)).toMatchObject([{ state: "active" }]);
});
