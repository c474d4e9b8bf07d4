import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import IconButton from "@/components/common/IconButton";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";

export default function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const count = useUnreadCounts().notifications;

  return (
    <IconButton
      variant="filled"
      icon="notifications-outline"
      label={count > 0 ? t("notifications.bellUnread", { count }) : t("notifications.title")}
      badgeCount={count}
      onPress={() => navigation.navigate("NotificationList")}
    />
  );
}
