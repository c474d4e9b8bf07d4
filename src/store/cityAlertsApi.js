import { api, cursorPagingOptions } from "@/store/api";

export const cityAlertsApi = api.injectEndpoints({
  endpoints: (build) => ({
    getCityFollows: build.query({
      query: () => ({ url: "/me/city-follows" }),
      providesTags: ["CityFollow"],
    }),
    updateCityFollows: build.mutation({
      query: (data) => ({ method: "PUT", url: "/me/city-follows", data }),
      invalidatesTags: ["CityFollow", "CityFeed"],
      async onQueryStarted(_follows, { dispatch, queryFulfilled }) {
        // The caller reports a failure.
        const response = await queryFulfilled.catch(() => null);
        if (!response) return;
        dispatch(api.util.updateQueryData("getCityFollows", undefined, () => response.data));
      },
    }),
    listCityFeed: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ pageParam }) => ({ url: "/me/city-feed", params: { cursor: pageParam } }),
      providesTags: ["CityFeed", "JobList"],
    }),
  }),
});

export const {
  useGetCityFollowsQuery,
  useUpdateCityFollowsMutation,
  useListCityFeedInfiniteQuery,
} = cityAlertsApi;
