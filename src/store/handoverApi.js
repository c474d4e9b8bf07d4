import { api, cursorPagingOptions } from "@/store/api";
import { cacheReturnedJob, defineJobAction } from "@/store/jobsApi";

/** Returns the tags of the data of `jobId` that only its owner and its assignee may read. */
export function getPrivateDataTags(jobId) {
  return [
    { type: "CaseDetails", id: jobId },
    { type: "Attachment", id: jobId },
  ];
}

export const handoverApi = api.injectEndpoints({
  endpoints: (build) => ({
    acknowledgeJob: defineJobAction(build, "acknowledge"),
    checkInToJob: defineJobAction(build, "check-in"),
    markJobDone: defineJobAction(build, "mark-done"),
    rejectCompletion: defineJobAction(build, "reject-completion"),
    unassignJob: defineJobAction(build, "unassign"),

    getCaseDetails: build.query({
      query: (jobId) => ({ url: `/jobs/${jobId}/case-details` }),
      providesTags: (result, error, jobId) => [{ type: "CaseDetails", id: jobId }],
    }),
    updateCaseDetails: build.mutation({
      query: ({ jobId, ...data }) => ({ method: "PUT", url: `/jobs/${jobId}/case-details`, data }),
      invalidatesTags: (result, error, { jobId }) => [{ type: "CaseDetails", id: jobId }],
    }),
    updateCertificate: build.mutation({
      query: ({ jobId, isFiled }) => ({
        method: "PUT",
        url: `/jobs/${jobId}/certificate`,
        data: { isFiled },
      }),
      onQueryStarted: cacheReturnedJob,
      invalidatesTags: (result, error, { jobId }) => [{ type: "Job", id: jobId }],
    }),
    listJobEvents: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: jobId, pageParam }) => ({
        url: `/jobs/${jobId}/history`,
        params: { cursor: pageParam },
      }),
      providesTags: (result, error, jobId) => [{ type: "JobHistory", id: jobId }],
    }),
  }),
});

export const {
  useAcknowledgeJobMutation,
  useCheckInToJobMutation,
  useMarkJobDoneMutation,
  useRejectCompletionMutation,
  useUnassignJobMutation,
  useGetCaseDetailsQuery,
  useUpdateCaseDetailsMutation,
  useUpdateCertificateMutation,
  useListJobEventsInfiniteQuery,
} = handoverApi;
