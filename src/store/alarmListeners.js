import { isAnyOf } from "@reduxjs/toolkit";

import { i18n } from "@/locales/i18n";
import { createAlarmReconciler } from "@/services/alarmReconciler";
import { calendarApi } from "@/store/calendarApi";
import { defaultReminderChanged, selectDefaultReminderMinutes } from "@/store/defaultReminderSlice";
import { appForegrounded } from "@/store/lifecycleActions";
import {
  notificationPermissionChanged,
  requestNotificationPermission,
} from "@/store/notificationPermissionSlice";
import {
  isUserResetAction,
  selectSessionStatus,
  selectUserId,
  sessionRestored,
} from "@/store/sessionSlice";
import { languageChanged } from "@/store/settingsSlice";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";
import { computeAlarmNotifications, getAlarmIdPrefix } from "@/utils/alarmSchedule";

const { listUpcomingJobs } = calendarApi.endpoints;

const UNKNOWN_USER_STATUSES = ["restoring", "loadingProfile"];

const isReconcileAction = isAnyOf(
  sessionRestored,
  appForegrounded,
  listUpcomingJobs.matchFulfilled,
  defaultReminderChanged,
  languageChanged,
  notificationPermissionChanged,
  isUserResetAction,
);

function shouldReconcile(action, state, previousState) {
  return (
    isReconcileAction(action) || selectUpcomingJobs(state) !== selectUpcomingJobs(previousState)
  );
}

/** @returns {import("@/services/alarmReconciler").AlarmPlan} */
function getAlarmPlan(state, now) {
  if (UNKNOWN_USER_STATUSES.includes(selectSessionStatus(state))) {
    return { notifications: [], shouldKeep: () => true };
  }

  const userId = selectUserId(state);
  const items = selectUpcomingJobs(state);
  // While the user's jobs are unknown, only the alarms of a previous user are known to be obsolete.
  if (!items) {
    return { notifications: [], shouldKeep: (id) => id.startsWith(getAlarmIdPrefix(userId)) };
  }

  const defaultReminderMinutes = selectDefaultReminderMinutes(state);
  const context = { userId, defaultReminderMinutes, now, language: i18n.language, t: i18n.t };
  return { notifications: computeAlarmNotifications(items, context) };
}

function isFirstFetch(action, state, previousState) {
  return listUpcomingJobs.matchFulfilled(action) && selectUpcomingJobs(previousState) === null;
}

/** Alarms that return on a new phone cannot ring until that phone has the permission. */
function requestPermissionForAlarms(action, { dispatch, getState, extra: { clock } }) {
  const { notifications } = getAlarmPlan(getState(), clock.now());
  if (notifications.length > 0) return dispatch(requestNotificationPermission());
}

/** Keeps the device's alarms consistent with the upcoming jobs. */
export function addAlarmListeners(startListening) {
  let reconcileAlarms;

  startListening({ predicate: isFirstFetch, effect: requestPermissionForAlarms });
  startListening({
    predicate: shouldReconcile,
    effect(action, { getState, extra: { alarms, clock } }) {
      reconcileAlarms ??= createAlarmReconciler(alarms);
      return reconcileAlarms(() => getAlarmPlan(getState(), clock.now()));
    },
  });
}
