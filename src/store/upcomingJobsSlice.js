import { createSlice, original } from "@reduxjs/toolkit";
import { copyWithStructuralSharing } from "@reduxjs/toolkit/query";

import { calendarApi } from "@/store/calendarApi";
import { jobsApi } from "@/store/jobsApi";

const { listUpcomingJobs, createNote, updateNote, deleteNote, createAlarm, deleteAlarm } =
  calendarApi.endpoints;
const { updateJob, cancelJob } = jobsApi.endpoints;

/** An unchanged item keeps its identity, so its row does not render again. */
function replaceItems(state, { payload: items }) {
  const previousItemsById = new Map(original(state).items?.map((item) => [item.id, item]));
  state.items = items.map((item) =>
    copyWithStructuralSharing(previousItemsById.get(item.id), item),
  );
}

function upsertById(records, record) {
  const index = records.findIndex(({ id }) => id === record.id);
  records[index === -1 ? records.length : index] = record;
}

/** A successful write takes effect at once, even if the fetch that follows it fails. */
function addMutationCases(builder) {
  const addCase = (endpoint, updateItem) =>
    builder.addMatcher(endpoint.matchFulfilled, (state, { payload: result, meta }) => {
      const input = meta.arg.originalArgs;
      const item = state.items?.find(({ id }) => id === input.jobId);
      if (item) updateItem(item, { input, result });
    });

  addCase(createNote, (item, { result }) => upsertById(item.notes, result));
  addCase(updateNote, (item, { result }) => upsertById(item.notes, result));
  addCase(createAlarm, (item, { result }) => upsertById(item.alarms, result));
  addCase(deleteNote, (item, { input }) => {
    item.notes = item.notes.filter(({ id }) => id !== input.noteId);
  });
  addCase(deleteAlarm, (item, { input }) => {
    item.alarms = item.alarms.filter(({ id }) => id !== input.alarmId);
  });
  addCase(updateJob, (item, { result }) => {
    item.startAt = result.startAt;
  });
  addCase(cancelJob, (item) => {
    item.state = "cancelled";
  });
}

/**
 * The user's calendar from yesterday on, with notes and alarms. It is kept apart from the API
 * cache, so neither an eviction nor an expired session removes what the alarms derive from.
 */
export const upcomingJobsSlice = createSlice({
  name: "upcomingJobs",
  /** @type {{ items: import("@/utils/alarmSchedule").CalendarItem[] | null }} */
  initialState: { items: null },
  reducers: {},
  extraReducers(builder) {
    builder.addMatcher(listUpcomingJobs.matchFulfilled, replaceItems);
    addMutationCases(builder);
  },
  selectors: {
    /** Null until the first successful fetch. */
    selectUpcomingJobs: (state) => state.items,
  },
});

export const { selectUpcomingJobs } = upcomingJobsSlice.selectors;
