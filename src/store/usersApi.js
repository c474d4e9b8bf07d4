import { api, cursorPagingOptions } from "@/store/api";

export const usersApi = api.injectEndpoints({
  endpoints: (build) => ({
    getMe: build.query({
      query: () => ({ url: "/me" }),
      // The session slice persists the profile.
      providesTags: ["Me", "User", "Transient"],
    }),
    updateMe: build.mutation({
      query: (data) => ({ method: "PUT", url: "/me", data }),
      invalidatesTags: (user) => (user ? [{ type: "User", id: user.id }, "Me", "JobList"] : []),
    }),
    deleteMe: build.mutation({
      query: () => ({ method: "DELETE", url: "/me" }),
    }),
    // A mutation, so that the export is neither cached nor refetched.
    exportMe: build.mutation({
      query: () => ({ url: "/me/export" }),
    }),
    getUser: build.query({
      query: (userId) => ({ url: `/users/${userId}` }),
      providesTags: (result, error, userId) => [{ type: "User", id: userId }],
    }),
    listUserReviews: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: userId, pageParam }) => ({
        url: `/users/${userId}/reviews`,
        params: { cursor: pageParam },
      }),
      providesTags: (result, error, userId) => [{ type: "Review", id: userId }],
    }),
    listProvinces: build.query({
      query: () => ({ url: "/provinces" }),
    }),
  }),
});

export const {
  useGetMeQuery,
  useUpdateMeMutation,
  useExportMeMutation,
  useGetUserQuery,
  useListUserReviewsInfiniteQuery,
  useListProvincesQuery,
} = usersApi;
