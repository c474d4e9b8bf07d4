import { createSlice } from "@reduxjs/toolkit";

export const locationPermissionSlice = createSlice({
  name: "locationPermission",
  /** @type {{ status: "undetermined" | "granted" | "denied" }} */
  initialState: { status: "undetermined" },
  reducers: {
    locationPermissionRead(state, { payload: isGranted }) {
      state.status = isGranted ? "granted" : "denied";
    },
  },
  selectors: {
    selectLocationPermission: (state) => state.status,
  },
});

const { locationPermissionRead } = locationPermissionSlice.actions;
export const { selectLocationPermission } = locationPermissionSlice.selectors;

/** Reads the permission from the system, whose settings can change it at any time. */
export function refreshLocationPermission() {
  return async (dispatch, getState, { location }) => {
    dispatch(locationPermissionRead(await location.hasPermission()));
  };
}

export function requestLocationPermission() {
  return async (dispatch, getState, { location }) => {
    dispatch(locationPermissionRead(await location.requestPermission()));
  };
}

export function openLocationSettings() {
  return async (dispatch, getState, { location }) => {
    await location.openSettings();
    await dispatch(refreshLocationPermission());
  };
}
