import { isAnyOf } from "@reduxjs/toolkit";

import { deepLinkReceived } from "@/store/deepLinkSlice";
import { jobsApi } from "@/store/jobsApi";
import { appForegrounded, appStarted } from "@/store/lifecycleActions";
import {
  refreshNotificationPermission,
  requestNotificationPermission,
} from "@/store/notificationPermissionSlice";
import { messageQueued } from "@/store/outboxSlice";
import { jobChanged, notificationReceived, pushReceived } from "@/store/realtimeActions";
import { isUserResetAction } from "@/store/sessionSlice";
import { selectVisibleThreadId } from "@/store/visibilitySlice";

const { applyToJob, createJob } = jobsApi.endpoints;

/** Matches the actions after which the user awaits an answer, so that pushes become useful. */
const isAwaitingAnswer = isAnyOf(
  createJob.matchFulfilled,
  applyToJob.matchFulfilled,
  messageQueued,
);

function subscribeToNotifications(action, { dispatch, getState, extra: { notifications, push } }) {
  push.onReceive((data) => dispatch(pushReceived(data)));
  notifications.setForegroundFilter(
    ({ threadId }) => !threadId || threadId !== selectVisibleThreadId(getState()),
  );
  notifications.onTap(({ url }) => {
    if (url) dispatch(deepLinkReceived(url));
  });
}

/** A push can arrive while the socket is down, so it refreshes the job as a socket event would. */
function refreshPushedJob({ payload: { type, jobId } }, { dispatch }) {
  if (!jobId || type === "city_alert") return;

  dispatch(jobChanged({ jobId }));
  dispatch(notificationReceived({ type, jobId }));
}

/** Connects the system's notifications to the store: permission, arrival and taps. */
export function addPushListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToNotifications });
  startListening({ actionCreator: pushReceived, effect: refreshPushedJob });
  startListening({
    matcher: isAnyOf(appStarted, appForegrounded),
    effect: (action, { dispatch }) => dispatch(refreshNotificationPermission()),
  });
  startListening({
    matcher: isAwaitingAnswer,
    effect: (action, { dispatch }) => dispatch(requestNotificationPermission()),
  });
  startListening({
    matcher: isUserResetAction,
    effect: (action, { extra }) => extra.notifications.dismissAll(),
  });
}
