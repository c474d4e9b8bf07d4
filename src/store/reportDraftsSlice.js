import { createSlice } from "@reduxjs/toolkit";

/** The form values of unsent completion reports, by job id. Persisted across restarts. */
export const reportDraftsSlice = createSlice({
  name: "reportDrafts",
  initialState: { valuesByJobId: {} },
  reducers: {
    reportDraftChanged(state, { payload: { jobId, values } }) {
      state.valuesByJobId[jobId] = values;
    },
    reportDraftRemoved(state, { payload: jobId }) {
      delete state.valuesByJobId[jobId];
    },
  },
  selectors: {
    selectReportDraft: (state, jobId) => state.valuesByJobId[jobId],
    selectReportDraftJobIds: (state) => Object.keys(state.valuesByJobId),
  },
});

export const { reportDraftChanged, reportDraftRemoved } = reportDraftsSlice.actions;
export const { selectReportDraft, selectReportDraftJobIds } = reportDraftsSlice.selectors;
