import { describe, expect, test } from "vitest";
import {
  buildJobInput,
  createAssignedJob,
  createCancelledJob,
  createClaimedJob,
  createOpenJob,
  fetchJob,
  fetchNotificationTypes,
  getTimeInHours,
} from "../support/jobFactories.js";
import { runSweeps } from "../support/tasks.js";
import { clock } from "../support/testServer.js";

const EVENING_BEFORE = "2030-03-04T18:00:00+03:00";

async function sweepAt(time) {
  clock.set(time);
  await runSweeps();
}

describe("automatic completion", () => {
  test.each([
    [71.99, "done_claimed"],
    [72, "completed"],
  ])("%d hours after the claim the status is %s", async (hours, status) => {
    const { owner, job } = await createClaimedJob();

    await sweepAt(getTimeInHours(hours));

    expect(await fetchJob(owner, job)).toMatchObject({ status });
  });

  test("takes effect once under concurrent sweeps", async () => {
    const { assignee } = await createClaimedJob();
    clock.advance({ hours: 72 });

    await Promise.all([runSweeps(), runSweeps()]);

    expect(await fetchNotificationTypes(assignee)).toEqual(["job_completed", "job_assigned"]);
  });

  test("warns the owner once, 24 hours ahead", async () => {
    const { owner } = await createClaimedJob();

    await sweepAt(getTimeInHours(48));
    await runSweeps();

    const types = await fetchNotificationTypes(owner);
    expect(types).toEqual(["auto_completion_due", "job_marked_done", "application_received"]);
  });

  test("stops when the owner rejects the completion", async () => {
    const { owner, job } = await createClaimedJob();
    await owner.post(`/jobs/${job.id}/reject-completion`, { note: "No record" });

    await sweepAt(getTimeInHours(100));

    expect(await fetchJob(owner, job)).toMatchObject({ status: "assigned", autoCompleteAt: null });
  });
});

describe("at 18:00 on the day before", () => {
  test("reminds the assignee once", async () => {
    const { assignee } = await createAssignedJob();

    await sweepAt(EVENING_BEFORE);
    await runSweeps();

    expect(await fetchNotificationTypes(assignee)).toEqual(["job_reminder", "job_assigned"]);
  });

  test("warns the owner of a job that is still open", async () => {
    const { owner } = await createOpenJob();

    await sweepAt(EVENING_BEFORE);

    expect(await fetchNotificationTypes(owner)).toEqual(["job_still_open"]);
  });

  test("sends nothing a minute earlier", async () => {
    const { owner } = await createOpenJob();

    await sweepAt("2030-03-04T17:59:00+03:00");

    expect(await fetchNotificationTypes(owner)).toEqual([]);
  });

  test.each([
    ["2030-03-04T23:59:00+03:00", ["job_reminder", "job_assigned"]],
    ["2030-03-05T00:00:00+03:00", ["job_assigned"]],
  ])(
    "a sweep that is delayed until %s leaves the assignee with %j",
    async (time, expectedTypes) => {
      const { assignee } = await createAssignedJob();

      await sweepAt(time);

      expect(await fetchNotificationTypes(assignee)).toEqual(expectedTypes);
    },
  );

  test("warns the owner when the assignee has not acknowledged", async () => {
    const { owner } = await createAssignedJob();

    await sweepAt(EVENING_BEFORE);

    expect(await fetchNotificationTypes(owner)).toContain("acknowledgement_missing");
  });

  test("does not warn the owner after the acknowledgement", async () => {
    const { owner, assignee, job } = await createAssignedJob();
    await assignee.post(`/jobs/${job.id}/acknowledge`);

    await sweepAt(EVENING_BEFORE);

    expect(await fetchNotificationTypes(owner)).not.toContain("acknowledgement_missing");
  });

  test("sends nothing for a cancelled job", async () => {
    const { assignee } = await createCancelledJob();

    await sweepAt(EVENING_BEFORE);

    expect(await fetchNotificationTypes(assignee)).not.toContain("job_reminder");
  });

  test("follows an edited startAt", async () => {
    const { owner, job } = await createOpenJob();
    await owner.put(`/jobs/${job.id}`, buildJobInput({ startAt: getTimeInHours(49) }));

    await sweepAt(EVENING_BEFORE);

    expect(await fetchNotificationTypes(owner)).toEqual([]);
  });
});
