import { createSelector } from "@reduxjs/toolkit";

import { api, cursorPagingOptions } from "@/store/api";

const MESSAGE_PAGE_SIZE = 30;

export const messagesApi = api.injectEndpoints({
  endpoints: (build) => ({
    listThreads: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: "/threads", params: { cursor: pageParam } }),
      providesTags: ["ThreadList"],
    }),
    getThread: build.query({
      query: (threadId) => ({ url: `/threads/${threadId}` }),
      // A thread embeds the summary of its job.
      providesTags: (thread, error, threadId) => [
        { type: "Thread", id: threadId },
        ...(thread?.jobId ? [{ type: "Job", id: thread.jobId }] : []),
      ],
    }),
    listMessages: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: threadId, pageParam }) => ({
        url: `/threads/${threadId}/messages`,
        params: { cursor: pageParam, limit: MESSAGE_PAGE_SIZE },
      }),
    }),
    openThread: build.mutation({
      query: (data) => ({ method: "POST", url: "/threads", data }),
    }),
    markThreadRead: build.mutation({
      query: ({ threadId, ...data }) => ({ method: "PUT", url: `/threads/${threadId}/read`, data }),
    }),
  }),
});

export const {
  useListThreadsInfiniteQuery,
  useGetThreadQuery,
  useListMessagesInfiniteQuery,
  useOpenThreadMutation,
  useMarkThreadReadMutation,
} = messagesApi;

/** Returns the threads of the cached thread list, most recent first. */
export const selectListedThreads = createSelector(
  messagesApi.endpoints.listThreads.select(),
  ({ data }) => data?.pages.flatMap((page) => page.items) ?? [],
);
