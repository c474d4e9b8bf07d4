import { addHours } from "date-fns/addHours";
import { clock } from "./testServer.js";
import { createUser, createUsers } from "./userFactories.js";

export function getTimeInHours(hours) {
  return addHours(clock.now(), hours).toISOString();
}

/** A hearing in Ankara that starts in 25 hours: tomorrow at 10:00 on an unmoved test clock. */
export function buildJobInput(overrides = {}) {
  return {
    type: "hearing",
    title: "Witness hearing",
    description: "Two witnesses will be heard.",
    city: "Ankara",
    district: "Altındağ",
    venueName: "Ankara Adliyesi",
    startAt: getTimeInHours(25),
    durationMin: 45,
    feeKurus: 250_000,
    ...overrides,
  };
}

/** Returns `job` as `user` now sees it. */
export async function fetchJob(user, job) {
  const response = await user.get(`/jobs/${job.id}`).expect(200);
  return response.body;
}

/** Returns the types of the notifications of `user`, newest first. */
export async function fetchNotificationTypes(user) {
  const response = await user.get("/me/notifications").expect(200);
  return response.body.items.map((notification) => notification.type);
}

export async function createApplication(applicant, job, input = {}) {
  const response = await applicant.post(`/jobs/${job.id}/apply`, input).expect(201);
  return response.body;
}

/** Lets `assignee` apply to `job`, assigns them, and returns the job as its owner sees it. */
export async function assignUser({ owner, assignee, job }) {
  const { id: applicationId } = await createApplication(assignee, job);
  const response = await owner.post(`/jobs/${job.id}/assign`, { applicationId }).expect(200);
  return response.body;
}

// Each factory below creates the users that `options` omits, passes its other options to
// `buildJobInput`, and returns `job` as the owner sees it.

export async function createOpenJob(options = {}) {
  const { owner = await createUser(), ...overrides } = options;
  const response = await owner.post("/jobs", buildJobInput(overrides)).expect(201);
  return { owner, job: response.body };
}

export async function createJobWithApplications({ applicantCount = 1, ...options } = {}) {
  const { owner, job } = await createOpenJob(options);
  const applicants = await createUsers(applicantCount);
  const applications = await Promise.all(applicants.map((user) => createApplication(user, job)));
  return { owner, job, applicants, applications };
}

export async function createAssignedJob(options = {}) {
  const { assignee = await createUser(), ...jobOptions } = options;
  const { owner, job } = await createOpenJob(jobOptions);
  return { owner, assignee, job: await assignUser({ owner, assignee, job }) };
}

export async function createClaimedJob({ report = {}, ...options } = {}) {
  const { owner, assignee, job } = await createAssignedJob(options);
  await assignee.post(`/jobs/${job.id}/mark-done`, report).expect(200);
  return { owner, assignee, job: await fetchJob(owner, job) };
}

export async function createCompletedJob(options) {
  const { owner, assignee, job } = await createClaimedJob(options);
  const response = await owner.post(`/jobs/${job.id}/confirm-done`).expect(200);
  return { owner, assignee, job: response.body };
}

/** A job that was cancelled while assigned. */
export async function createCancelledJob(options) {
  const { owner, assignee, job } = await createAssignedJob(options);
  const response = await owner.post(`/jobs/${job.id}/cancel`).expect(200);
  return { owner, assignee, job: response.body };
}
