import { api } from "@/store/api";
import { fetchAllPages } from "@/store/fetchAllPages";
import { getMonthRange } from "@/utils/calendarDates";
import { addDaysToKey, combineDateAndTime, getDateKey } from "@/utils/turkeyTime";

/** The range starts yesterday, because a job that started then can still be in progress. */
function getUpcomingRange(now) {
  return { from: combineDateAndTime(addDaysToKey(getDateKey(now), -1)).toISOString() };
}

function getItemChangeTags(result, error, { jobId }) {
  return ["Calendar", { type: "CalendarItem", id: jobId }];
}

export const calendarApi = api.injectEndpoints({
  endpoints: (build) => ({
    listUpcomingJobs: build.query({
      queryFn: (queryArg, { extra: { clock } }, options, sendRequest) =>
        fetchAllPages(sendRequest, "/me/calendar", getUpcomingRange(clock.now())),
      // upcomingJobsSlice persists the result.
      providesTags: ["Calendar", "Transient"],
    }),
    listMonthItems: build.query({
      queryFn: (monthKey, queryApi, options, sendRequest) =>
        fetchAllPages(sendRequest, "/me/calendar", getMonthRange(monthKey)),
      providesTags: ["Calendar"],
    }),
    getCalendarItem: build.query({
      query: (jobId) => ({ url: `/me/calendar/${jobId}` }),
      providesTags: (result, error, jobId) => [{ type: "CalendarItem", id: jobId }],
    }),

    createNote: build.mutation({
      query: ({ jobId, text, idempotencyKey }) => ({
        method: "POST",
        url: `/jobs/${jobId}/notes`,
        headers: { "Idempotency-Key": idempotencyKey },
        data: { text },
      }),
      invalidatesTags: getItemChangeTags,
    }),
    updateNote: build.mutation({
      query: ({ noteId, text }) => ({ method: "PUT", url: `/notes/${noteId}`, data: { text } }),
      invalidatesTags: getItemChangeTags,
    }),
    deleteNote: build.mutation({
      query: ({ noteId }) => ({ method: "DELETE", url: `/notes/${noteId}` }),
      invalidatesTags: getItemChangeTags,
    }),

    createAlarm: build.mutation({
      query: ({ jobId, minutesBefore }) => ({
        method: "POST",
        url: `/jobs/${jobId}/alarms`,
        data: { minutesBefore },
      }),
      invalidatesTags: getItemChangeTags,
    }),
    deleteAlarm: build.mutation({
      query: ({ alarmId }) => ({ method: "DELETE", url: `/alarms/${alarmId}` }),
      invalidatesTags: getItemChangeTags,
    }),
  }),
});

export const {
  useListUpcomingJobsQuery,
  useListMonthItemsQuery,
  useGetCalendarItemQuery,
  useCreateNoteMutation,
  useUpdateNoteMutation,
  useDeleteNoteMutation,
  useCreateAlarmMutation,
  useDeleteAlarmMutation,
} = calendarApi;
