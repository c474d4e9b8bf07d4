import { useCallback } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useServices } from "@/contexts/ServicesContext";
import {
  requestNotificationPermission,
  selectNotificationPermission,
} from "@/store/notificationPermissionSlice";

/** `requestPermission` prompts only while `status` is "undetermined", and resolves to the status. */
export function useNotificationPermission() {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const status = useSelector(selectNotificationPermission);
  const requestPermission = useCallback(
    () => dispatch(requestNotificationPermission()),
    [dispatch],
  );

  return { status, requestPermission, openSettings: notifications.openSettings };
}
