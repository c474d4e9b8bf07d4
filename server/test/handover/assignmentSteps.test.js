import { describe, expect, test } from "vitest";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  assignUser,
  createApplication,
  createAssignedJob,
  createClaimedJob,
  createJobWithApplications,
  fetchJob,
  fetchNotificationTypes,
  getTimeInHours,
} from "../support/jobFactories.js";
import { fetchAllPages } from "../support/paging.js";
import { clock } from "../support/testServer.js";
import { createUser } from "../support/userFactories.js";

describe("check-in", () => {
  test.each([
    ["2030-03-04T23:59:00+03:00", 409],
    ["2030-03-05T00:00:00+03:00", 200],
    ["2030-03-06T00:00:00+03:00", 409],
  ])("for a job on 5 March, at %s gives %i", async (now, expectedStatus) => {
    const { assignee, job } = await createAssignedJob();
    clock.set(now);

    const response = await assignee.post(`/jobs/${job.id}/check-in`);

    expect(response.status).toBe(expectedStatus);
  });

  test("counts as the acknowledgement", async () => {
    const { assignee, job } = await createAssignedJob({ startAt: getTimeInHours(1) });

    const response = await assignee.post(`/jobs/${job.id}/check-in`);

    expect(response.body.assignment.acknowledgedAt).toBe(clock.now().toISOString());
  });
});

describe("case details", () => {
  test("the assignee reads what the owner wrote", async () => {
    const { owner, assignee, job } = await createAssignedJob();
    const input = {
      court: "12. İş Mahkemesi",
      fileNumber: "2030/418 E.",
      representedSide: "Davacı",
      instructions: "İki hafta süre isteyin.",
    };
    await owner.put(`/jobs/${job.id}/case-details`, input);

    const response = await assignee.get(`/jobs/${job.id}/case-details`);

    expect(response.body).toMatchObject(input);
  });

  test("the assignee cannot write them", async () => {
    const { assignee, job } = await createAssignedJob();

    const response = await assignee.put(`/jobs/${job.id}/case-details`, { court: "Other" });

    expect(response.status).toBe(403);
  });

  test("a repeated save notifies the assignee once", async () => {
    const { owner, assignee, job } = await createAssignedJob();

    await owner.put(`/jobs/${job.id}/case-details`, { fileNumber: "2030/1" });
    await owner.put(`/jobs/${job.id}/case-details`, { fileNumber: "2030/1" });

    expect(await fetchNotificationTypes(assignee)).toEqual([
      "case_details_changed",
      "job_assigned",
    ]);
  });
});

describe("certificateStatus", () => {
  test.each([
    ["document", "missing"],
    ["certificate", "attached"],
  ])("an attachment of kind %s gives %s", async (kind, expectedStatus) => {
    const { owner, assignee, job } = await createAssignedJob();

    await createAttachment(owner, job, { kind });

    const { assignment } = await fetchJob(assignee, job);
    expect(assignment.certificateStatus).toBe(expectedStatus);
  });

  test("is filed once the owner says so", async () => {
    const { owner, assignee, job } = await createAssignedJob();

    await owner.put(`/jobs/${job.id}/certificate`, { isFiled: true });

    const { assignment } = await fetchJob(assignee, job);
    expect(assignment.certificateStatus).toBe("filed");
  });
});

describe("completion report", () => {
  const report = { summary: "Both witnesses were heard.", expensesKurus: 8500 };

  test("reaches the owner with the next hearing date", async () => {
    const nextHearingAt = "2030-06-06T10:20:00+03:00";

    const { job } = await createClaimedJob({ report: { ...report, nextHearingAt } });

    expect(job.assignment.report).toMatchObject(report);
    expect(new Date(job.assignment.report.nextHearingAt)).toEqual(new Date(nextHearingAt));
  });

  test("refuses a next hearing in the past", async () => {
    const { assignee, job } = await createAssignedJob();

    const response = await assignee.post(`/jobs/${job.id}/mark-done`, {
      nextHearingAt: getTimeInHours(-1),
    });

    expect(response.body.errors).toMatchObject([{ field: "nextHearingAt", code: "not_in_future" }]);
  });

  test("survives a second claim that has no body", async () => {
    const { owner, assignee, job } = await createClaimedJob({ report });
    await owner.post(`/jobs/${job.id}/reject-completion`, { note: "No record" });

    const response = await assignee.post(`/jobs/${job.id}/mark-done`);

    expect(response.body.assignment.report).toMatchObject(report);
  });

  test("can be rejected only once per assignment", async () => {
    const { owner, assignee, job } = await createClaimedJob();
    await owner.post(`/jobs/${job.id}/reject-completion`, { note: "No record" });
    await assignee.post(`/jobs/${job.id}/mark-done`);

    const response = await owner.post(`/jobs/${job.id}/reject-completion`, { note: "Still none" });

    expect(response.body).toMatchObject({ status: 409, code: "completion_already_rejected" });
  });
});

describe("unassignment", () => {
  async function createJobWithRejectedApplicant() {
    const { owner, job, applicants, applications } = await createJobWithApplications();
    const assignee = await createUser();
    await assignUser({ owner, assignee, job });
    return { assignee, job, applicant: applicants[0], application: applications[0] };
  }

  test("withdraws the accepted application", async () => {
    const { assignee, job } = await createAssignedJob();

    const response = await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });

    expect(response.body.myApplication.status).toBe("withdrawn");
  });

  test("lets a rejected applicant revive their application", async () => {
    const { assignee, job, applicant, application } = await createJobWithRejectedApplicant();
    await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" });

    const revivedApplication = await createApplication(applicant, job);

    expect(revivedApplication).toMatchObject({ id: application.id, status: "pending" });
  });

  test.each([
    ["unexpired", ["job_reopened", "application_rejected"], 0],
    ["expired", ["application_rejected"], 2],
  ])("of an %s job leaves a rejected applicant with %j", async (_state, expectedTypes, days) => {
    const { assignee, job, applicant } = await createJobWithRejectedApplicant();
    clock.advance({ days });

    await assignee.post(`/jobs/${job.id}/unassign`, { reason: "unavailable" }).expect(200);

    expect(await fetchNotificationTypes(applicant)).toEqual(expectedTypes);
  });

  test("appears with its reason in the former assignee's history", async () => {
    const { owner, assignee, job } = await createAssignedJob();
    await owner.post(`/jobs/${job.id}/unassign`, { reason: "no_show", note: "Not in court" });
    await assignUser({ owner, assignee: await createUser(), job });

    const events = await fetchAllPages(assignee, `/jobs/${job.id}/history`, { limit: 1 });

    expect(events).toMatchObject([
      { action: "assign", actor: { id: owner.id } },
      { action: "unassign", reason: "no_show", note: "Not in court" },
    ]);
  });
});
