import { isAnyOf } from "@reduxjs/toolkit";

import { deepLinkReceived } from "@/store/deepLinkSlice";
import { jobsApi } from "@/store/jobsApi";
import { appForegrounded, appStarted } from "@/store/lifecycleActions";
import {
  refreshNotificationPermission,
  requestNotificationPermission,
} from "@/store/notificationPermissionSlice";
import { notificationsApi } from "@/store/notificationsApi";
import { messageQueued } from "@/store/outboxSlice";
import { jobChanged, notificationReceived, pushReceived } from "@/store/realtimeActions";
import { hasOnlineTokenChanged, selectOnlineToken } from "@/store/realtimeListeners";
import { isUserResetAction } from "@/store/sessionSlice";
import { selectVisibleThreadId } from "@/store/visibilitySlice";
import { logger } from "@/utils/logger";

const { applyToJob, createJob } = jobsApi.endpoints;

/** Matches the actions after which the user awaits an answer, so that pushes become useful. */
const isAwaitingAnswer = isAnyOf(
  createJob.matchFulfilled,
  applyToJob.matchFulfilled,
  messageQueued,
);

function uploadPushToken(token, { dispatch, getState, extra: { push } }) {
  if (!selectOnlineToken(getState())) return;

  const { updatePushToken } = notificationsApi.endpoints;
  dispatch(updatePushToken.initiate({ token, platform: push.platform }, { track: false }));
}

/** A failure needs no retry of its own: this runs again on every reconnect and foreground. */
async function registerDevice(action, listenerApi) {
  if (!selectOnlineToken(listenerApi.getState())) return;

  try {
    uploadPushToken(await listenerApi.extra.push.register(), listenerApi);
  } catch (error) {
    logger.warn("The system issued no push token:", error);
  }
}

function subscribeToNotifications(action, listenerApi) {
  const { dispatch, getState } = listenerApi;
  const { notifications, push } = listenerApi.extra;

  push.onTokenChange((token) => uploadPushToken(token, listenerApi));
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

/** Connects the system's notifications to the store: token, permission, arrival and taps. */
export function addPushListeners(startListening) {
  startListening({ actionCreator: appStarted, effect: subscribeToNotifications });
  startListening({ predicate: hasOnlineTokenChanged, effect: registerDevice });
  startListening({ actionCreator: appForegrounded, effect: registerDevice });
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
