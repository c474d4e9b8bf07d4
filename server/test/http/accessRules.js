import { createAttachment, PDF_CONTENT } from "../support/attachmentFactories.js";
import {
  buildJobInput,
  createAssignedJob,
  createClaimedJob,
  createCompletedJob,
  createJobWithApplications,
  createOpenJob,
  getTimeInHours,
} from "../support/jobFactories.js";
import { buildMessageInput, createJobThread, createMessage } from "../support/messageFactories.js";

/** Need no session. */
export const PUBLIC_OPERATIONS = [
  "getHealth",
  "requestSignInCode",
  "verifySignInCode",
  "receiveAppStoreNotification",
];

/** Touch only the caller's own data, or data that every user may see. */
export const MEMBER_OPERATIONS = [
  "deleteSession",
  "deleteOtherSessions",
  "getMe",
  "updateMe",
  "deleteMe",
  "exportMe",
  "listProvinces",
  "getUser",
  "listUserReviews",
  "listBlocks",
  "blockUser",
  "unblockUser",
  "listOpenJobs",
  "listMyJobs",
  "createJob",
  "getJob",
  "applyToJob",
  "listFees",
  "getFeeSummary",
  "listCalendarItems",
  "listThreads",
  "listNotifications",
  "markNotificationsRead",
  "getUnreadCounts",
  "updatePushToken",
  "getEntitlements",
  "submitPurchase",
  "getCityFollows",
  "updateCityFollows",
  "listCityFeed",
  "listVenues",
  "getVenue",
  "listVenuePresences",
  "getPresence",
  "startPresence",
  "endPresence",
];

/** The job from `createJob`, which starts today, as the resource of its `role`. */
function defineJobRule(createJob, role, request = {}) {
  return async () => {
    const fixture = await createJob({ startAt: getTimeInHours(2) });
    return { user: fixture[role], id: fixture.job.id, ...request };
  };
}

/** The resource that the owner of a job creates with POST /jobs/:id/`segment`. */
function defineJobChildRule(segment, input, { createJob = createOpenJob, body } = {}) {
  return async () => {
    const { owner, job } = await createJob();
    const response = await owner.post(`/jobs/${job.id}/${segment}`, input).expect(201);
    return { user: owner, id: response.body.id, body };
  };
}

function defineThreadRule(request = {}) {
  return async () => {
    const { owner, thread } = await createJobThread();
    return { user: owner, id: thread.id, ...request };
  };
}

async function createAttachmentResource() {
  const { owner, job } = await createAssignedJob();
  return { user: owner, id: (await createAttachment(owner, job)).id };
}

/**
 * Act on a private resource. Each function creates one, and returns a request for it (`id`, `body`,
 * `file`) that succeeds for `user`. Any other user gets 403 or 404, or one of `refusalCodes`.
 */
export const PRIVATE_OPERATIONS = {
  updateJob: defineJobRule(createOpenJob, "owner", { body: buildJobInput() }),
  cancelJob: defineJobRule(createOpenJob, "owner"),
  listApplications: defineJobRule(createOpenJob, "owner"),
  acknowledgeJob: defineJobRule(createAssignedJob, "assignee"),
  checkInToJob: defineJobRule(createAssignedJob, "assignee"),
  unassignJob: defineJobRule(createAssignedJob, "assignee", { body: { reason: "unavailable" } }),
  markJobDone: defineJobRule(createAssignedJob, "assignee"),
  rejectCompletion: defineJobRule(createClaimedJob, "owner", { body: { note: "No record." } }),
  confirmJobDone: defineJobRule(createClaimedJob, "owner"),
  listJobEvents: defineJobRule(createAssignedJob, "assignee"),
  rateJob: defineJobRule(createCompletedJob, "owner", { body: { stars: 5 } }),
  getCaseDetails: defineJobRule(createAssignedJob, "assignee"),
  updateCaseDetails: defineJobRule(createOpenJob, "owner", { body: { fileNumber: "2030/1" } }),
  updateCertificate: defineJobRule(createAssignedJob, "owner", { body: { isFiled: true } }),
  listAttachments: defineJobRule(createAssignedJob, "assignee"),
  uploadAttachment: defineJobRule(createAssignedJob, "assignee", { file: PDF_CONTENT }),
  getCalendarItem: defineJobRule(createOpenJob, "owner"),
  createNote: defineJobRule(createOpenJob, "owner", { body: { text: "Note" } }),
  createAlarm: defineJobRule(createOpenJob, "owner", { body: { minutesBefore: 30 } }),

  updateReview: defineJobChildRule(
    "rate",
    { stars: 5 },
    { createJob: createCompletedJob, body: { stars: 1 } },
  ),
  updateNote: defineJobChildRule("notes", { text: "Note" }, { body: { text: "Edited" } }),
  deleteNote: defineJobChildRule("notes", { text: "Note" }),
  deleteAlarm: defineJobChildRule("alarms", { minutesBefore: 30 }),
  downloadAttachment: createAttachmentResource,
  deleteAttachment: createAttachmentResource,

  getThread: defineThreadRule(),
  listMessages: defineThreadRule(),
  sendMessage: defineThreadRule({ body: buildMessageInput() }),
  markThreadRead: defineThreadRule({ body: { sequence: 0 } }),

  async withdrawApplication() {
    const { applicants, job } = await createJobWithApplications();
    return { user: applicants[0], id: job.id, refusalCodes: ["application_not_pending"] };
  },
  async assignJob() {
    const { owner, job, applications } = await createJobWithApplications();
    return { user: owner, id: job.id, body: { applicationId: applications[0].id } };
  },
  async updatePayment() {
    const { owner, job } = await createCompletedJob();
    return { user: owner, id: job.assignment.id, body: { isSettled: true } };
  },
  async openThread() {
    const { owner, applicant, job } = await createJobThread();
    return { user: applicant, body: { userId: owner.id, jobId: job.id } };
  },
  async createAbuseReport() {
    const { owner, applicant, thread } = await createJobThread();
    const message = await createMessage(applicant, thread);
    return { user: owner, body: { targetType: "message", targetId: message.id, reason: "spam" } };
  },
};
