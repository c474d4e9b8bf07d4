import { useTranslation } from "react-i18next";
import { View } from "react-native";

import CityFeedRow from "@/app/memberships/CityFeedRow";
import NotificationsDeniedBanner from "@/app/notifications/NotificationsDeniedBanner";
import NoticeBanner from "@/components/common/NoticeBanner";
import { useNotificationPermission } from "@/hooks/useNotificationPermission";

/** A user who `hasNotifications` but was never prompted, as on a new phone, is offered the prompt. */
export default function NotificationListHeader({ hasNotifications }) {
  const { t } = useTranslation();
  const { status, requestPermission } = useNotificationPermission();

  return (
    <View className="gap-3">
      <NotificationsDeniedBanner />
      {hasNotifications && status === "undetermined" ? (
        <NoticeBanner
          tone="info"
          icon="notifications"
          message={t("notifications.undetermined")}
          actionLabel={t("notifications.turnOn")}
          onAction={requestPermission}
        />
      ) : null}
      <CityFeedRow />
    </View>
  );
}
