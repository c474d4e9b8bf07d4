import { api, cursorPagingOptions } from "@/store/api";

export const notificationsApi = api.injectEndpoints({
  endpoints: (build) => ({
    listNotifications: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: "/me/notifications", params: { cursor: pageParam } }),
    }),
    getUnreadCounts: build.query({
      query: () => ({ url: "/me/unread-counts" }),
      providesTags: ["UnreadCount"],
    }),
    markNotificationsRead: build.mutation({
      query: (data) => ({ method: "POST", url: "/me/notifications/read", data }),
    }),
    updatePushToken: build.mutation({
      query: (data) => ({ method: "PUT", url: "/me/push-token", data }),
    }),
  }),
});

export const {
  useListNotificationsInfiniteQuery,
  useGetUnreadCountsQuery,
  useMarkNotificationsReadMutation,
} = notificationsApi;
