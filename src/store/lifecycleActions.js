import { createAction } from "@reduxjs/toolkit";

/** Dispatched once, after the persisted state is restored and before the session is. */
export const appStarted = createAction("lifecycle/appStarted");
export const appForegrounded = createAction("lifecycle/appForegrounded");
export const appBackgrounded = createAction("lifecycle/appBackgrounded");
