import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Divider from "@/components/common/Divider";
import ListRow from "@/components/common/ListRow";
import { NOTIFICATION_APPEARANCE } from "@/styles/notificationAppearance";

// The list positions rows at fractional offsets, which would leave a hairline gap between them.
// Recycled rows are drawn in any order, so both sides of the overlap must be blank.
const OVERLAP_CLASS_NAME = "-mb-px pb-px";

/**
 * One row of a section's card; `isFirst` and `isLast` round the card's corners. The props are
 * primitives, so that a refetch, which replaces every notification object, re-renders no row.
 */
function NotificationRow({ type, jobId, title, subtitle, isUnread, isFirst, isLast, onPress }) {
  const { t } = useTranslation();
  const labelParts = isUnread ? [t("notifications.unread"), title, subtitle] : [title, subtitle];

  return (
    <View
      className={`bg-surface px-4 ${isFirst ? "rounded-t-card pt-0.5" : ""} ${isLast ? "rounded-b-card pb-0.5" : OVERLAP_CLASS_NAME}`}
    >
      <ListRow
        {...NOTIFICATION_APPEARANCE[type]}
        title={title}
        subtitle={subtitle}
        label={labelParts.join(", ")}
        trailing={isUnread ? <View className="h-2 w-2 rounded-full bg-accent" /> : null}
        hasChevron={false}
        onPress={() => onPress({ type, jobId, isUnread })}
      />
      {isLast ? null : <Divider />}
    </View>
  );
}

export default memo(NotificationRow);
