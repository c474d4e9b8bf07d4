import { api } from "@/store/api";
import { notificationsApi } from "@/store/notificationsApi";
import { patchQuery, refetchQuery } from "@/store/queryUpdates";
import { notificationReceived, notificationsRead } from "@/store/realtimeActions";

const { listNotifications, markNotificationsRead } = notificationsApi.endpoints;
/** These notification types follow a change of the user's rating or job counts. */
const PROFILE_CHANGE_TYPES = ["review_received", "job_completed"];

function refreshNotifications({ payload: { type } }, listenerApi) {
  const profileTags = PROFILE_CHANGE_TYPES.includes(type) ? ["Me", "Review"] : [];
  listenerApi.dispatch(api.util.invalidateTags(["UnreadCount", ...profileTags]));
  return refetchQuery(listenerApi, listNotifications);
}

function markCachedNotificationsRead({ payload: { jobId } }, listenerApi) {
  const readAt = listenerApi.extra.clock.now().toISOString();
  listenerApi.dispatch(api.util.invalidateTags(["UnreadCount"]));

  return patchQuery(listenerApi, listNotifications, undefined, ({ pages }) => {
    for (const notification of pages.flatMap((page) => page.items)) {
      if (!jobId || notification.jobId === jobId) notification.readAt ??= readAt;
    }
  });
}

/** Keeps the cached notifications and unread counts current. */
export function addNotificationListeners(startListening) {
  startListening({ actionCreator: notificationReceived, effect: refreshNotifications });
  startListening({ actionCreator: notificationsRead, effect: markCachedNotificationsRead });
  startListening({
    matcher: markNotificationsRead.matchFulfilled,
    effect: ({ meta }, { dispatch }) => dispatch(notificationsRead(meta.arg.originalArgs)),
  });
}
