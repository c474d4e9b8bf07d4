import { useTranslation } from "react-i18next";

import IconButton from "@/components/common/IconButton";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";
import { useMarkNotificationsReadMutation } from "@/store/notificationsApi";

export default function MarkAllReadButton() {
  const { t } = useTranslation();
  const unreadCount = useUnreadCounts().notifications;
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const { runMutation, isRunning } = useMutationRunner();

  return (
    <IconButton
      icon="checkmark-done"
      label={t("notifications.markAllRead")}
      disabled={unreadCount === 0}
      isLoading={isRunning}
      onPress={() => runMutation(() => markNotificationsRead({}))}
    />
  );
}
