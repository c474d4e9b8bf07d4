import { useTranslation } from "react-i18next";

import CityFeedRow from "@/app/memberships/CityFeedRow";
import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import NoticeBanner from "@/components/common/NoticeBanner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** A user who `hasNotifications` but was never prompted, as on a new phone, is offered the prompt. */
export default function NotificationListHeader({ hasNotifications }) {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();

  return (
    <>
      <NotificationsDeniedBanner className="mt-3" />
      {hasNotifications && status === "undetermined" ? (
        <NoticeBanner
          tone="info"
          icon="notifications"
          message={t("notifications.undetermined")}
          actionLabel={t("notifications.turnOn")}
          onAction={requestPermission}
          className="mt-3"
        />
      ) : null}
      <CityFeedRow className="mt-3" />
    </>
  );
}
