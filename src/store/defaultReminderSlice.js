import { createSlice } from "@reduxjs/toolkit";

export const defaultReminderSlice = createSlice({
  name: "defaultReminder",
  /** @type {{ minutesBefore: number | null }} Null turns the reminder off. */
  initialState: { minutesBefore: 60 },
  reducers: {
    defaultReminderChanged(state, { payload: minutesBefore }) {
      state.minutesBefore = minutesBefore;
    },
  },
  selectors: {
    selectDefaultReminderMinutes: (state) => state.minutesBefore,
  },
});

export const { defaultReminderChanged } = defaultReminderSlice.actions;
export const { selectDefaultReminderMinutes } = defaultReminderSlice.selectors;
