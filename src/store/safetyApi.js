import { api, cursorPagingOptions } from "@/store/api";

/** A block changes who sees whom and can end assignments, which reaches nearly every view. */
const BLOCK_CHANGE_TAGS = [
  "Application",
  "Attachment",
  "Block",
  "Calendar",
  "CalendarItem",
  "CaseDetails",
  "Fee",
  "Job",
  "JobList",
  "Presence",
  "Thread",
  "ThreadList",
  "User",
  "Venue",
];

const getBlockChangeTags = (result, error) => (error ? [] : BLOCK_CHANGE_TAGS);

const safetyApi = api.injectEndpoints({
  endpoints: (build) => ({
    listBlocks: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: "/me/blocks", params: { cursor: pageParam } }),
      providesTags: ["Block"],
    }),
    blockUser: build.mutation({
      query: (userId) => ({ method: "PUT", url: `/me/blocks/${userId}` }),
      invalidatesTags: getBlockChangeTags,
    }),
    unblockUser: build.mutation({
      query: (userId) => ({ method: "DELETE", url: `/me/blocks/${userId}` }),
      invalidatesTags: getBlockChangeTags,
    }),
    createAbuseReport: build.mutation({
      query: (data) => ({ method: "POST", url: "/abuse-reports", data }),
    }),
  }),
});

export const {
  useListBlocksInfiniteQuery,
  useBlockUserMutation,
  useUnblockUserMutation,
  useCreateAbuseReportMutation,
} = safetyApi;
