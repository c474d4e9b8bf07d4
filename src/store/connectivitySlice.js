import { createAction, createSlice } from "@reduxjs/toolkit";

/** Starts a probe of the API, which decides between online and offline. */
export const connectionCheckRequested = createAction("connectivity/connectionCheckRequested");

/** `isOnline` is false without a network, and also when the network does not reach the API. */
export const connectivitySlice = createSlice({
  name: "connectivity",
  initialState: { isOnline: true },
  reducers: {
    connectionLost(state) {
      state.isOnline = false;
    },
    connectionRestored(state) {
      state.isOnline = true;
    },
  },
  selectors: {
    selectIsOnline: (state) => state.isOnline,
  },
});

export const { connectionLost, connectionRestored } = connectivitySlice.actions;
export const { selectIsOnline } = connectivitySlice.selectors;
