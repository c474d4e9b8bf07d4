import { api, cursorPagingOptions } from "@/store/api";

const EXPORT_PAGE_SIZE = 100;

/** Gives each fee the `id` by which lists identify their items. */
function addFeeIds(page) {
  return { ...page, items: page.items.map((fee) => ({ ...fee, id: fee.assignmentId })) };
}

async function fetchAllFees(argument, queryApi, extraOptions, sendRequest) {
  const fees = [];
  let cursor = null;
  do {
    const { data: page, error } = await sendRequest({
      url: "/me/fees",
      params: { cursor, limit: EXPORT_PAGE_SIZE },
    });
    if (error) return { error };
    fees.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor);
  return { data: fees };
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
    fetchAllFees: build.mutation({ queryFn: fetchAllFees }),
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
