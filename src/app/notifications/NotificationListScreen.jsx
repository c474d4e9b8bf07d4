import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import MarkAllReadButton from "@/app/notifications/MarkAllReadButton";
import NotificationListHeader from "@/app/notifications/NotificationListHeader";
import { buildNotificationListItems } from "@/app/notifications/notificationListItems";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import SectionHeader from "@/components/common/SectionHeader";
import NotificationListSkeleton from "@/components/notifications/NotificationListSkeleton";
import NotificationRow from "@/components/notifications/NotificationRow";
import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";
import { usePagedItems } from "@/hooks/usePagedItems";
import {
  useListNotificationsInfiniteQuery,
  useMarkNotificationsReadMutation,
} from "@/store/notificationsApi";
import { selectUserId } from "@/store/sessionSlice";

// The banners and section headings provide the top spacing.
const CONTENT_STYLE = { paddingTop: 0 };

const getItemType = (item) => (item.heading ? "heading" : "row");

export default function NotificationListScreen({ navigation }) {
  const { t } = useTranslation();
  const formatters = useFormatters();
  const todayKey = useTodayKey();
  const userId = useSelector(selectUserId);
  const query = useListNotificationsInfiniteQuery();
  const notifications = usePagedItems(query);
  const [markNotificationsRead] = useMarkNotificationsReadMutation();

  const items = useMemo(
    () => notifications && buildNotificationListItems(notifications, { t, formatters, todayKey }),
    [notifications, t, formatters, todayKey],
  );

  const handleRowPress = useCallback(
    ({ type, jobId, isUnread }) => {
      if (isUnread) markNotificationsRead({ jobId });
      if (type === "review_received") navigation.navigate("ReviewList", { userId });
      else navigation.navigate("JobDetail", { jobId });
    },
    [markNotificationsRead, navigation, userId],
  );

  const renderItem = useCallback(
    ({ item }) =>
      item.heading ? (
        <SectionHeader title={item.heading} className="pb-3 pt-4" />
      ) : (
        <NotificationRow {...item.row} onPress={handleRowPress} />
      ),
    [handleRowPress],
  );

  return (
    <Screen>
      <AppBar
        title={t("notifications.title")}
        onBack={navigation.goBack}
        actions={<MarkAllReadButton />}
      />
      <PagedList
        query={query}
        items={items}
        renderItem={renderItem}
        getItemType={getItemType}
        separator="none"
        contentContainerStyle={CONTENT_STYLE}
        hasBottomInset
        ListHeaderComponent={
          <NotificationListHeader hasNotifications={notifications?.length > 0} />
        }
        skeleton={<NotificationListSkeleton />}
        emptyState={
          <EmptyState
            icon="notifications-outline"
            title={t("notifications.emptyTitle")}
            message={t("notifications.emptyMessage")}
            actionLabel={t("notifications.emptyAction")}
            onAction={() =>
              navigation.popTo("Tabs", { screen: "Jobs", params: { segment: "open" } })
            }
          />
        }
      />
    </Screen>
  );
}
