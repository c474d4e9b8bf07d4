import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** Links to the system settings while the notification permission is denied. */
export default function NotificationsDeniedBanner({ message, className }) {
  const { t } = useTranslation();
  const { status, openSettings } = useNotificationPermission();
  if (status !== "denied") return null;

  return (
    <NoticeBanner
      icon="notifications-off"
      message={message ?? t("notifications.denied")}
      actionLabel={t("common.actions.openSettings")}
      onAction={openSettings}
      className={className}
    />
  );
}
