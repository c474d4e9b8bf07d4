import { useIsFocused } from "@react-navigation/native";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useIsOffline } from "@/contexts/OfflineContext";
import { useServices } from "@/contexts/ServicesContext";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";
import { useMarkNotificationsReadMutation } from "@/store/notificationsApi";
import { selectIsAppVisible } from "@/store/visibilitySlice";

/** Subscribes to changes of `jobId`, and marks its notifications as read while the screen is visible. */
export function useLiveJob(jobId) {
  const { realtime } = useServices();
  const isFocused = useIsFocused();
  const isAppVisible = useSelector(selectIsAppVisible);
  const isOffline = useIsOffline();
  const unreadCount = useUnreadCounts().notifications;
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const canMarkRead = isFocused && isAppVisible && !isOffline;

  useEffect(
    () =>
      realtime.joinRoom({ joinEvent: "job:watch", leaveEvent: "job:unwatch", payload: { jobId } }),
    [realtime, jobId],
  );

  useEffect(() => {
    if (canMarkRead && unreadCount > 0) markNotificationsRead({ jobId });
  }, [canMarkRead, unreadCount, jobId, markNotificationsRead]);
}
