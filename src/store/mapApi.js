import { api, cursorPagingOptions } from "@/store/api";

// Viewports reveal where the user is and counts go stale, so neither is persisted.
const LIVE_QUERY_OPTIONS = { providesTags: ["Venue", "Transient"], keepUnusedDataFor: 60 };

/** Shows the outcome of a presence mutation without waiting for the refetch. */
async function cachePresence(input, { dispatch, queryFulfilled }) {
  const response = await queryFulfilled.catch(() => undefined);
  if (!response) return;

  const value = response.data ? { presence: response.data } : {};
  dispatch(api.util.upsertQueryEntries([{ endpointName: "getPresence", arg: undefined, value }]));
}

const mapApi = api.injectEndpoints({
  endpoints: (build) => ({
    listVenues: build.query({
      query: (params) => ({ url: "/venues", params }),
      transformResponse: (page) => page.items,
      ...LIVE_QUERY_OPTIONS,
    }),

    getVenue: build.query({
      query: (venueId) => ({ url: `/venues/${venueId}` }),
      ...LIVE_QUERY_OPTIONS,
    }),

    listVenuePresences: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: venueId, pageParam: cursor }) => ({
        url: `/venues/${venueId}/presence`,
        params: { cursor },
      }),
      transformResponse: (page) => ({
        ...page,
        items: page.items.map((presence) => ({ ...presence, id: presence.userId })),
      }),
      ...LIVE_QUERY_OPTIONS,
    }),

    getPresence: build.query({
      query: () => ({ url: "/presence" }),
      providesTags: ["Presence"],
    }),

    startPresence: build.mutation({
      query: (data) => ({ method: "POST", url: "/presence", data }),
      onQueryStarted: cachePresence,
      invalidatesTags: ["Presence", "Venue"],
    }),

    endPresence: build.mutation({
      query: () => ({ method: "DELETE", url: "/presence" }),
      onQueryStarted: cachePresence,
      invalidatesTags: ["Presence", "Venue"],
    }),
  }),
});

/** Returns the action that refetches the pins, lists and counts on screen. */
export function refetchVenues() {
  return api.util.invalidateTags(["Venue"]);
}

export const {
  useEndPresenceMutation,
  useGetPresenceQuery,
  useGetVenueQuery,
  useListVenuePresencesInfiniteQuery,
  useListVenuesQuery,
  useStartPresenceMutation,
} = mapApi;
