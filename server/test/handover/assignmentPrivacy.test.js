import { describe, expect, test } from "vitest";
import { createAttachment } from "../support/attachmentFactories.js";
import {
  assignUser,
  createAssignedJob,
  createJobWithApplications,
  fetchJob,
} from "../support/jobFactories.js";
import { createUser } from "../support/userFactories.js";

const OWNER_PHONE = "+905320000001";
const ASSIGNEE_PROFILE = {
  phone: "+905320000002",
  officeAddress: "Örnek Sokak 1",
  iban: "TR330006100519786457841326",
};
const FILE_NUMBER = "2030/418 E.";
const ASSIGNMENT_TEXTS = {
  fileName: "first-record.pdf",
  summary: "First report",
  note: "First rejection",
};

async function createParties() {
  return {
    owner: await createUser({ phone: OWNER_PHONE }),
    assignee: await createUser(ASSIGNEE_PROFILE),
  };
}

/** Creates an assigned job whose assignment has every private record, and a rejected applicant. */
async function createHandover() {
  const { owner, assignee } = await createParties();
  const { job, applicants } = await createJobWithApplications({ owner });
  const { fileName, summary, note } = ASSIGNMENT_TEXTS;
  await assignUser({ owner, assignee, job });
  await owner.put(`/jobs/${job.id}/case-details`, { fileNumber: FILE_NUMBER }).expect(200);
  await assignee.post(`/jobs/${job.id}/acknowledge`).expect(200);
  const attachment = await createAttachment(owner, job, { fileName, kind: "certificate" });
  await assignee.post(`/jobs/${job.id}/mark-done`, { summary }).expect(200);
  await owner.post(`/jobs/${job.id}/reject-completion`, { note }).expect(200);
  return { owner, assignee, applicant: applicants[0], job, attachment };
}

/** Returns those of `values` that occur in any response that `user` can get about `job`. */
async function listExposedValues(user, job, values) {
  const jobPaths = ["", "/case-details", "/attachments", "/history", "/applications"];
  const paths = [
    ...jobPaths.map((path) => `/jobs/${job.id}${path}`),
    ...["/jobs", "/me/jobs", "/me/calendar", "/me/fees", "/me/notifications"],
  ];
  const responses = await Promise.all(paths.map((path) => user.get(path)));
  return values.filter((value) => responses.some(({ text }) => text.includes(value)));
}

const OWNER_VALUES = [OWNER_PHONE, FILE_NUMBER, ASSIGNMENT_TEXTS.fileName];
const ASSIGNMENT_VALUES = [...Object.values(ASSIGNEE_PROFILE), ...Object.values(ASSIGNMENT_TEXTS)];

test("the assignee gets the owner's phone, the case details and the files", async () => {
  const { assignee, job } = await createHandover();

  expect(await listExposedValues(assignee, job, OWNER_VALUES)).toEqual(OWNER_VALUES);
});

describe.each(["applicant", "unrelated user"])("an %s", (role) => {
  async function createScenario() {
    const handover = await createHandover();
    return { ...handover, user: role === "applicant" ? handover.applicant : await createUser() };
  }

  test("gets no private field", async () => {
    const { user, assignee, job } = await createScenario();
    const privateValues = [...OWNER_VALUES, ...ASSIGNMENT_VALUES, assignee.id];

    expect(await listExposedValues(user, job, privateValues)).toEqual([]);
  });

  test("cannot download a file", async () => {
    const { user, attachment } = await createScenario();

    const response = await user.get(`/attachments/${attachment.id}/content`);

    expect(response.status).toBe(404);
  });
});

describe.each([
  ["unassign", { reason: "no_show" }],
  ["cancel", undefined],
])("after %s, the former assignee", (action, body) => {
  async function createScenario() {
    const handover = await createHandover();
    await handover.owner.post(`/jobs/${handover.job.id}/${action}`, body).expect(200);
    return handover;
  }

  test("gets no private field of the owner", async () => {
    const { assignee, job } = await createScenario();

    expect(await listExposedValues(assignee, job, OWNER_VALUES)).toEqual([]);
  });

  test("cannot download a file", async () => {
    const { assignee, attachment } = await createScenario();

    const response = await assignee.get(`/attachments/${attachment.id}/content`);

    expect(response.status).toBe(404);
  });

  test("no longer shows the owner their phone or office", async () => {
    const { owner, job } = await createScenario();

    const { assignment } = await fetchJob(owner, job);

    expect(assignment).toMatchObject({ counterpartPhone: null, assigneeOffice: null });
  });

  test("keeps their report", async () => {
    const { assignee, job } = await createScenario();

    const { assignment } = await fetchJob(assignee, job);

    expect(assignment.report.summary).toBe(ASSIGNMENT_TEXTS.summary);
  });
});

test("a new assignee sees nothing of the previous assignment", async () => {
  const { owner, assignee, applicant, job } = await createHandover();
  await owner.post(`/jobs/${job.id}/unassign`, { reason: "no_show" });

  await assignUser({ owner, assignee: applicant, job });

  const previousValues = [...ASSIGNMENT_VALUES, assignee.id, "no_show"];
  expect(await listExposedValues(applicant, job, previousValues)).toEqual([]);
});

test.each([
  [[], ["phone"]],
  [["acknowledge"], ["phone", "officeAddress"]],
  [["mark-done"], ["phone", "iban"]],
  [
    ["acknowledge", "mark-done"],
    ["phone", "officeAddress", "iban"],
  ],
  [
    ["acknowledge", "mark-done", "confirm-done"],
    ["phone", "iban"],
  ],
])("after %j the owner sees the assignee's %j", async (actions, expectedFields) => {
  const { owner, assignee, job } = await createAssignedJob(await createParties());
  for (const action of actions) {
    const actor = action === "confirm-done" ? owner : assignee;
    await actor.post(`/jobs/${job.id}/${action}`).expect(200);
  }

  const exposedValues = await listExposedValues(owner, job, Object.values(ASSIGNEE_PROFILE));

  expect(exposedValues).toEqual(expectedFields.map((field) => ASSIGNEE_PROFILE[field]));
});
