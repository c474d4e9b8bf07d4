import { createSlice } from "@reduxjs/toolkit";

export const notificationPermissionSlice = createSlice({
  name: "notificationPermission",
  /** @type {{ status: "undetermined" | "granted" | "denied" }} */
  initialState: { status: "undetermined" },
  reducers: {
    notificationPermissionChanged(state, { payload: status }) {
      state.status = status;
    },
  },
  selectors: {
    selectNotificationPermission: (state) => state.status,
  },
});

export const { notificationPermissionChanged } = notificationPermissionSlice.actions;
export const { selectNotificationPermission } = notificationPermissionSlice.selectors;

/** Reads the status from the system, whose settings can change it at any time. Resolves to it. */
export function refreshNotificationPermission() {
  return async (dispatch, getState, { notifications }) => {
    const status = await notifications.getPermissionStatus();
    if (status !== selectNotificationPermission(getState())) {
      dispatch(notificationPermissionChanged(status));
    }
    return status;
  };
}

/** Shows the system prompt unless the user has already answered it. Resolves to the status. */
export function requestNotificationPermission() {
  return async (dispatch, getState, { notifications }) => {
    if ((await dispatch(refreshNotificationPermission())) === "undetermined") {
      dispatch(notificationPermissionChanged(await notifications.requestPermission()));
    }
    return selectNotificationPermission(getState());
  };
}
