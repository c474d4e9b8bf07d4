const DEFAULT_JOB_INPUT = {
  type: "hearing",
  title: "Witness hearing, 12th Labour Court",
  description: "Two witnesses will be heard. The questions are prepared.",
  city: "Ankara",
  district: "Çankaya",
  venueName: "Ankara Adliyesi",
  startAt: "2027-01-12T10:00:00+03:00",
  durationMin: 45,
  feeKurus: 250_000,
};

/** Posts an open job: by default a hearing in Ankara, tomorrow at 10:00. */
export function postJob(owner, overrides) {
  return owner.post("/jobs", { ...DEFAULT_JOB_INPUT, ...overrides });
}

/** Posts a job and assigns it. Other options override the job's fields. */
export async function createAssignedJob({ owner, assignee, ...overrides }) {
  const job = await postJob(owner, overrides);
  await assignee.post(`/jobs/${job.id}/apply`, {});
  const { items: applications } = await owner.get(`/jobs/${job.id}/applications`);
  return owner.post(`/jobs/${job.id}/assign`, { applicationId: applications[0].id });
}

/** Takes a job through to `completed`, with no review. */
export async function createCompletedJob({ owner, assignee, ...overrides }) {
  const job = await createAssignedJob({ owner, assignee, ...overrides });
  await assignee.post(`/jobs/${job.id}/mark-done`, {});
  return owner.post(`/jobs/${job.id}/confirm-done`);
}
