import { createSlice } from "@reduxjs/toolkit";

/** Holds the latest link until a signed-in navigator can open it. */
export const deepLinkSlice = createSlice({
  name: "deepLink",
  initialState: { pendingUrl: null },
  reducers: {
    deepLinkReceived(state, { payload: url }) {
      state.pendingUrl = url;
    },
    deepLinkHandled(state) {
      state.pendingUrl = null;
    },
  },
  selectors: {
    selectPendingUrl: (state) => state.pendingUrl,
  },
});

export const { deepLinkReceived, deepLinkHandled } = deepLinkSlice.actions;
export const { selectPendingUrl } = deepLinkSlice.selectors;
