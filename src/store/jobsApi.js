import { api, cursorPagingOptions } from "@/store/api";

const UNUSED_SEARCH_TTL_SECONDS = 30 * 60;

/** Returns the tags of every cached view that shows the state of `jobId`. */
export function getJobChangeTags(jobId) {
  return [
    { type: "Job", id: jobId },
    { type: "Application", id: jobId },
    { type: "JobHistory", id: jobId },
    { type: "CalendarItem", id: jobId },
    "JobList",
    "Calendar",
    "Fee",
  ];
}

/** Writes the job in a mutation's response to the cache, so no stale action stays on screen. */
export async function cacheReturnedJob({ jobId }, { dispatch, queryFulfilled }) {
  try {
    const { data: job } = await queryFulfilled;
    dispatch(api.util.updateQueryData("getJob", jobId, () => job));
  } catch {
    // The caller of the mutation reports the error.
  }
}

/**
 * Defines the mutation for `POST /jobs/:id/{action}`, which returns the updated job.
 * Its argument is `{ jobId, ...body }`.
 */
export function defineJobAction(build, action) {
  return build.mutation({
    query: ({ jobId, ...body }) => ({
      method: "POST",
      url: `/jobs/${jobId}/${action}`,
      data: Object.keys(body).length > 0 ? body : undefined,
    }),
    onQueryStarted: cacheReturnedJob,
    invalidatesTags: (result, error, { jobId }) => getJobChangeTags(jobId),
  });
}

function getReviewChangeTags(jobId) {
  return [{ type: "Job", id: jobId }, "JobList", "Review", "User"];
}

export const jobsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listOpenJobs: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg, pageParam }) => ({
        url: "/jobs",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["JobList"],
      keepUnusedDataFor: UNUSED_SEARCH_TTL_SECONDS,
    }),
    listMyJobs: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg, pageParam }) => ({
        url: "/me/jobs",
        params: { ...queryArg, cursor: pageParam },
      }),
      providesTags: ["JobList"],
    }),
    getJob: build.query({
      query: (jobId) => ({ url: `/jobs/${jobId}` }),
      providesTags: (result, error, jobId) => [{ type: "Job", id: jobId }],
    }),
    listPendingApplications: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: jobId, pageParam }) => ({
        url: `/jobs/${jobId}/applications`,
        params: { status: "pending", cursor: pageParam },
      }),
      providesTags: (result, error, jobId) => [{ type: "Application", id: jobId }],
    }),

    createJob: build.mutation({
      query: ({ idempotencyKey, ...data }) => ({
        method: "POST",
        url: "/jobs",
        headers: { "Idempotency-Key": idempotencyKey },
        data,
      }),
      invalidatesTags: ["JobList", "Calendar"],
    }),
    updateJob: build.mutation({
      query: ({ jobId, ...data }) => ({ method: "PUT", url: `/jobs/${jobId}`, data }),
      onQueryStarted: cacheReturnedJob,
      invalidatesTags: (result, error, { jobId }) => getJobChangeTags(jobId),
    }),
    applyToJob: build.mutation({
      query: ({ jobId, ...data }) => ({ method: "POST", url: `/jobs/${jobId}/apply`, data }),
      invalidatesTags: (result, error, { jobId }) => [{ type: "Job", id: jobId }, "JobList"],
    }),
    withdrawApplication: defineJobAction(build, "withdraw"),
    assignJob: defineJobAction(build, "assign"),
    cancelJob: defineJobAction(build, "cancel"),
    confirmJobDone: defineJobAction(build, "confirm-done"),

    rateJob: build.mutation({
      query: ({ jobId, ...data }) => ({ method: "POST", url: `/jobs/${jobId}/rate`, data }),
      invalidatesTags: (result, error, { jobId }) => getReviewChangeTags(jobId),
    }),
    updateReview: build.mutation({
      query: ({ reviewId, stars, comment }) => ({
        method: "PUT",
        url: `/reviews/${reviewId}`,
        data: { stars, comment },
      }),
      invalidatesTags: (result, error, { jobId }) => getReviewChangeTags(jobId),
    }),
  }),
});

export const {
  useListOpenJobsInfiniteQuery,
  useListMyJobsInfiniteQuery,
  useGetJobQuery,
  useListPendingApplicationsInfiniteQuery,
  useCreateJobMutation,
  useUpdateJobMutation,
  useApplyToJobMutation,
  useWithdrawApplicationMutation,
  useAssignJobMutation,
  useCancelJobMutation,
  useConfirmJobDoneMutation,
  useRateJobMutation,
  useUpdateReviewMutation,
} = jobsApi;
