import { buildAttachment, buildFee } from "../fixtures/handover";
import { buildCompletionReport } from "../fixtures/jobs";
import { findJob, updateJob } from "./jobState";
import { createPage, throwProblem } from "./responses";

const WRITTEN_AT = "2027-01-11T06:00:00.000Z";
const EMPTY_CASE_DETAILS = {
  court: "",
  fileNumber: "",
  representedSide: "",
  instructions: "",
  updatedAt: null,
};

export const ATTACHMENT_BYTES = [37, 80, 68, 70];

/** The case details, attachments and events are those of every job in `state.jobs`. */
export const createInitialState = () => ({
  caseDetails: EMPTY_CASE_DETAILS,
  attachments: [],
  jobEvents: [],
  fees: [],
  feeSummary: { toPayKurus: 0, toReceiveKurus: 0, months: [] },
});

function updateAssignment(state, jobId, assignmentChanges, jobChanges) {
  const assignment = { ...findJob(state, jobId).assignment, ...assignmentChanges };
  return updateJob(state, jobId, { assignment, ...jobChanges });
}

function recordStep(state, jobId, action, timestampField) {
  const allowedActions = findJob(state, jobId).allowedActions.filter((name) => name !== action);
  return updateAssignment(state, jobId, { [timestampField]: WRITTEN_AT }, { allowedActions });
}

function assertPrivateAccess(state, jobId) {
  const { role, assignment } = findJob(state, jobId);
  if (role !== "owner" && assignment?.endedAt !== null) throwProblem("forbidden");
}

function updatePayment({ state, params, body }) {
  const job = state.jobs.find(({ assignment }) => assignment?.id === params.id);
  const fee = state.fees.find(({ assignmentId }) => assignmentId === params.id) ?? buildFee();
  const isPayer = job ? job.role === "owner" : fee.direction === "payable";
  const changes = { [isPayer ? "paidAt" : "receivedAt"]: body.isSettled ? WRITTEN_AT : null };

  if (job) updateAssignment(state, job.id, changes);
  return Object.assign(fee, changes);
}

export const handlers = {
  "POST /jobs/{id}/acknowledge": ({ state, params }) =>
    recordStep(state, params.id, "acknowledge", "acknowledgedAt"),
  "POST /jobs/{id}/check-in": ({ state, params }) =>
    recordStep(state, params.id, "check-in", "checkedInAt"),
  "POST /jobs/{id}/mark-done": ({ state, params, body }) =>
    updateAssignment(
      state,
      params.id,
      { report: buildCompletionReport(body) },
      { status: "done_claimed", autoCompleteAt: "2027-01-14T06:00:00.000Z" },
    ),
  "POST /jobs/{id}/reject-completion": ({ state, params, body }) =>
    updateAssignment(
      state,
      params.id,
      { completionRejectionNote: body.note },
      { status: "assigned", autoCompleteAt: null },
    ),
  "POST /jobs/{id}/unassign": ({ state, params }) => {
    const role = findJob(state, params.id).role === "owner" ? "owner" : "other";
    return updateAssignment(
      state,
      params.id,
      { endedAt: WRITTEN_AT, counterpartPhone: null },
      { status: "open", role, assigneeId: null },
    );
  },
  "GET /jobs/{id}/history": ({ state, query }) => createPage(state.jobEvents, query),

  "GET /jobs/{id}/case-details": ({ state, params }) => {
    assertPrivateAccess(state, params.id);
    return state.caseDetails;
  },
  "PUT /jobs/{id}/case-details": ({ state, body }) => {
    state.caseDetails = { ...EMPTY_CASE_DETAILS, ...body, updatedAt: WRITTEN_AT };
    return state.caseDetails;
  },
  "PUT /jobs/{id}/certificate": ({ state, params, body }) =>
    updateAssignment(state, params.id, { certificateStatus: body.isFiled ? "filed" : "missing" }),

  "GET /jobs/{id}/attachments": ({ state, params, query }) => {
    assertPrivateAccess(state, params.id);
    const attachments = state.attachments.map((item) => ({ ...item, jobId: params.id }));
    return createPage(attachments, query);
  },
  "POST /jobs/{id}/attachments": ({ state, params, query, body }) => {
    const attachment = buildAttachment({
      jobId: params.id,
      kind: query.kind,
      fileName: body.get("fileName"),
      sizeBytes: body.get("file").size,
    });
    state.attachments = [...state.attachments, attachment];
    return attachment;
  },
  "DELETE /attachments/{id}": ({ state, params }) => {
    state.attachments = state.attachments.filter(({ id }) => id !== params.id);
  },
  "GET /attachments/{id}/content": () => Uint8Array.from(ATTACHMENT_BYTES).buffer,

  "PUT /assignments/{id}/payment": updatePayment,
  "GET /me/fees": ({ state, query }) =>
    createPage(
      state.fees.filter(({ direction }) => !query.direction || direction === query.direction),
      query,
    ),
  "GET /me/fees/summary": ({ state }) => state.feeSummary,
};
