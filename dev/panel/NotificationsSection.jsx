import { useEffect, useState } from "react";
import { useDispatch } from "react-redux";

import AppText from "@/components/common/AppText";
import ListRow from "@/components/common/ListRow";
import SegmentedControl from "@/components/common/SegmentedControl";
import { useServices } from "@/contexts/ServicesContext";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";
import { deepLinkReceived } from "@/store/deepLinkSlice";
import { refreshNotificationPermission } from "@/store/notificationPermissionSlice";

import PanelSection from "./PanelSection";

const PERMISSION_OPTIONS = [
  { value: "undetermined", label: "Not asked" },
  { value: "granted", label: "Granted" },
  { value: "denied", label: "Denied" },
];

function PermissionControl() {
  const dispatch = useDispatch();
  const { notifications } = useServices();
  const { status } = useNotificationPermission();
  // On a phone, the system owns the permission.
  if (!notifications.setPermissionStatus) return null;

  function handleChange(nextStatus) {
    notifications.setPermissionStatus(nextStatus);
    dispatch(refreshNotificationPermission());
  }

  return (
    <SegmentedControl
      label="Notification permission"
      options={PERMISSION_OPTIONS}
      value={status}
      onChange={handleChange}
    />
  );
}

/** Sets the preview's permission and lists the recorded pushes. Pressing one opens its link. */
export default function NotificationsSection({ onPushOpened }) {
  const dispatch = useDispatch();
  const { push } = useServices();
  const [pushes, setPushes] = useState(push.getPushes);

  useEffect(() => push.onReceive(() => setPushes(push.getPushes())).remove, [push]);

  function openPush(url) {
    dispatch(deepLinkReceived(url));
    onPushOpened();
  }

  return (
    <PanelSection title="Notifications">
      <PermissionControl />
      {pushes.length === 0 ? (
        <AppText variant="caption">No pushes recorded since launch.</AppText>
      ) : null}
      {[...pushes].reverse().map(({ id, title, body, data }) => (
        <ListRow
          key={id}
          icon="notifications-outline"
          title={title}
          subtitle={body}
          onPress={() => openPush(data.url)}
        />
      ))}
    </PanelSection>
  );
}
