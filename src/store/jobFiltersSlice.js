import { createSlice } from "@reduxjs/toolkit";

import { EMPTY_JOB_FILTERS } from "@/utils/jobFilters";

/** The remembered filters of Open jobs. */
export const jobFiltersSlice = createSlice({
  name: "jobFilters",
  initialState: EMPTY_JOB_FILTERS,
  reducers: {
    jobFiltersChanged: (filters, { payload: changes }) => ({ ...filters, ...changes }),
  },
});

export const { jobFiltersChanged } = jobFiltersSlice.actions;
export const selectJobFilters = jobFiltersSlice.selectSlice;
