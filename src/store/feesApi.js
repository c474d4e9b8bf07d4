import { api, cursorPagingOptions } from "@/store/api";
import { fetchAllPages } from "@/store/fetchAllPages";

const EXPORT_PAGE_SIZE = 100;

/** Gives each fee the `id` by which lists identify their items. */
function addFeeIds(page) {
  return { ...page, items: page.items.map((fee) => ({ ...fee, id: fee.assignmentId })) };
}

const feesApi = api.injectEndpoints({
  endpoints: (build) => ({
    getFeeSummary: build.query({
      query: () => ({ url: "/me/fees/summary" }),
      providesTags: ["Fee"],
    }),
    listFees: build.infiniteQuery({
      infiniteQueryOptions: cursorPagingOptions,
      query: ({ queryArg: direction, pageParam }) => ({
        url: "/me/fees",
        params: { direction, cursor: pageParam },
      }),
      transformResponse: addFeeIds,
      providesTags: ["Fee"],
    }),
    // A mutation, so that the unbounded result is neither cached nor persisted.
    fetchAllFees: build.mutation({
      queryFn: (queryArg, queryApi, options, sendRequest) =>
        fetchAllPages(sendRequest, "/me/fees", { limit: EXPORT_PAGE_SIZE }),
    }),
    updatePayment: build.mutation({
      query: ({ assignmentId, isSettled }) => ({
        method: "PUT",
        url: `/assignments/${assignmentId}/payment`,
        data: { isSettled },
      }),
      invalidatesTags: (result, error, { jobId }) => ["Fee", { type: "Job", id: jobId }],
    }),
  }),
});

export const {
  useGetFeeSummaryQuery,
  useListFeesInfiniteQuery,
  useFetchAllFeesMutation,
  useUpdatePaymentMutation,
} = feesApi;
