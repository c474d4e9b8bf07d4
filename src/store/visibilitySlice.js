import { createSlice } from "@reduxjs/toolkit";

import { appBackgrounded, appForegrounded } from "@/store/lifecycleActions";

/** What the user can see now, which decides what counts as read. */
export const visibilitySlice = createSlice({
  name: "visibility",
  initialState: { isAppVisible: true, focusedThreadId: null },
  reducers: {
    threadFocused(state, { payload: threadId }) {
      state.focusedThreadId = threadId;
    },
    threadBlurred(state, { payload: threadId }) {
      if (state.focusedThreadId === threadId) state.focusedThreadId = null;
    },
  },
  extraReducers(builder) {
    builder.addCase(appForegrounded, (state) => {
      state.isAppVisible = true;
    });
    builder.addCase(appBackgrounded, (state) => {
      state.isAppVisible = false;
    });
  },
  selectors: {
    selectIsAppVisible: (state) => state.isAppVisible,
    selectVisibleThreadId: (state) => (state.isAppVisible ? state.focusedThreadId : null),
  },
});

export const { threadFocused, threadBlurred } = visibilitySlice.actions;
export const { selectIsAppVisible, selectVisibleThreadId } = visibilitySlice.selectors;
