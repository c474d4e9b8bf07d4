import { getDateKey } from "@/utils/turkeyTime";

function formatTitle({ type, actor, job, data }, { t, formatters }) {
  return t(`notifications.types.${type}`, {
    name: formatters.formatUserName(actor),
    startAt: formatters.formatDateTime(job.startAt),
    amount: formatters.formatMoney(data.amountKurus ?? job.feeKurus),
    count: data.stars,
    context: data.isEarly ? "early" : undefined,
  });
}

function buildSection(section, notifications, options) {
  if (notifications.length === 0) return [];

  const rows = notifications.map((notification, index) => ({
    id: notification.id,
    row: {
      type: notification.type,
      jobId: notification.jobId,
      title: formatTitle(notification, options),
      subtitle: `${notification.job.title} · ${options.formatters.formatTimestamp(notification.createdAt)}`,
      isUnread: !notification.readAt,
      isFirst: index === 0,
      isLast: index === notifications.length - 1,
    },
  }));
  return [{ id: section, heading: options.t(`notifications.sections.${section}`) }, ...rows];
}

/**
 * Groups `notifications` under Today and Earlier. An item has a `heading` or NotificationRow's props as `row`.
 *
 * @param {{ t: Function, formatters: object, todayKey: string }} options
 */
export function buildNotificationListItems(notifications, options) {
  const isFromToday = ({ createdAt }) => getDateKey(createdAt) >= options.todayKey;

  return [
    ...buildSection("today", notifications.filter(isFromToday), options),
    ...buildSection(
      "earlier",
      notifications.filter((notification) => !isFromToday(notification)),
      options,
    ),
  ];
}
