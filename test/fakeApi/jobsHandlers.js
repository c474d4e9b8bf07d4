import { matchesSearch } from "@/utils/turkishText";

import { buildApplication, buildAssignment, buildOwnJob } from "../fixtures/jobs";
import { buildReview, CURRENT_USER_ID } from "../fixtures/users";
import { findJob, updateJob } from "./jobState";
import { createPage, throwProblem } from "./responses";

const RELATION_BY_ROLE = { owner: "given", assignee: "taken", applicant: "applied" };
const EXACT_FILTER_NAMES = ["city", "district", "type", "venueId"];

export const createInitialState = () => ({ jobs: [], applicants: [], jobCreations: {} });

function matchesFilters(job, query) {
  return (
    job.status === "open" &&
    !job.isExpired &&
    EXACT_FILTER_NAMES.every((name) => !query[name] || job[name] === query[name]) &&
    (!query.q || matchesSearch(`${job.title} ${job.venueName}`, query.q))
  );
}

/** A stored job may set its own `section` and `nextAction`. */
function toMyJob(job) {
  return {
    relation: RELATION_BY_ROLE[job.role],
    section: "upcoming",
    nextAction: null,
    applicationStatus: job.myApplication?.status ?? null,
    ...job,
  };
}

function listMyJobs({ state, query }) {
  const myJobs = state.jobs
    .map(toMyJob)
    .filter(({ relation }) => relation && (!query.relation || relation === query.relation));
  return createPage(myJobs, query);
}

function createJob({ state, body, headers }) {
  const idempotencyKey = headers["Idempotency-Key"];
  const serializedBody = JSON.stringify(body);
  const creation = state.jobCreations[idempotencyKey];
  if (creation) {
    return creation.serializedBody === serializedBody
      ? findJob(state, creation.jobId)
      : throwProblem("idempotency_key_reused", { jobId: creation.jobId });
  }
  const job = buildOwnJob(body);
  state.jobs = [...state.jobs, job];
  state.jobCreations[idempotencyKey] = { jobId: job.id, serializedBody };
  return job;
}

function applyToJob({ state, params, body }) {
  if (findJob(state, params.id).role === "applicant") {
    throwProblem("already_applied");
  }
  const myApplication = buildApplication({ jobId: params.id, ...body });
  updateJob(state, params.id, { role: "applicant", myApplication });
  return myApplication;
}

function withdrawApplication({ state, params }) {
  const myApplication = { ...findJob(state, params.id).myApplication, status: "withdrawn" };
  return updateJob(state, params.id, { role: "other", myApplication });
}

function assignJob({ state, params, body }) {
  if (findJob(state, params.id).status === "assigned") {
    throwProblem("job_already_assigned");
  }
  const { applicant } = state.applicants.find(({ id }) => id === body.applicationId);
  return updateJob(state, params.id, {
    status: "assigned",
    applicantCount: 0,
    assigneeId: applicant.id,
    assignment: buildAssignment({ assignee: applicant }),
  });
}

function rateJob({ state, params, body }) {
  if (findJob(state, params.id).myReview) {
    throwProblem("already_rated");
  }
  const myReview = buildReview({
    jobId: params.id,
    authorId: CURRENT_USER_ID,
    editableUntil: "2027-01-18T06:00:00.000Z",
    ...body,
  });
  updateJob(state, params.id, { myReview, allowedActions: [] });
  return myReview;
}

function updateReview({ state, params, body }) {
  const job = state.jobs.find(({ myReview }) => myReview?.id === params.id);
  return updateJob(state, job.id, { myReview: { ...job.myReview, ...body } }).myReview;
}

export const handlers = {
  "GET /jobs": ({ state, query }) =>
    createPage(
      state.jobs.filter((job) => matchesFilters(job, query)),
      query,
    ),
  "GET /me/jobs": listMyJobs,
  "POST /jobs": createJob,
  "GET /jobs/{id}": ({ state, params }) => findJob(state, params.id),
  "PUT /jobs/{id}": ({ state, params, body }) =>
    updateJob(state, params.id, { ...body, isExpired: false }),
  "GET /jobs/{id}/applications": ({ state, params, query }) =>
    createPage(
      state.applicants.filter(({ jobId }) => jobId === params.id),
      query,
    ),
  "POST /jobs/{id}/apply": applyToJob,
  "POST /jobs/{id}/withdraw": withdrawApplication,
  "POST /jobs/{id}/assign": assignJob,
  "POST /jobs/{id}/cancel": ({ state, params }) =>
    updateJob(state, params.id, { status: "cancelled" }),
  "POST /jobs/{id}/confirm-done": ({ state, params }) =>
    updateJob(state, params.id, { status: "completed", autoCompleteAt: null }),
  "POST /jobs/{id}/rate": rateJob,
  "PUT /reviews/{id}": updateReview,
};
