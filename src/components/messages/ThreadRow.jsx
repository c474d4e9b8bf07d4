import { memo } from "react";
import isEqual from "react-fast-compare";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import CountBadge from "@/components/common/CountBadge";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";

function getPreviewColor(previewKind, isUnread) {
  if (previewKind === "failed") return "accent";
  return isUnread ? "foreground" : "foregroundMuted";
}

/**
 * @param {object} props
 * @param {import("@/generated/api").components["schemas"]["Thread"]} props.thread
 * @param {"none" | "received" | "sent" | "waiting" | "failed"} props.previewKind
 */
function ThreadRow({ thread, previewKind, previewText = "", onPress }) {
  const { t } = useTranslation();
  const { formatShortDate, formatTimestamp, formatUserName } = useFormatters();
  const { counterpart, job, unreadCount } = thread;
  const isUnread = unreadCount > 0;

  const context = job
    ? `${job.title} · ${formatShortDate(job.startAt)}`
    : `${t("messages.fromMap")} · ${thread.venueName}`;
  const preview = t(`messages.list.previews.${previewKind}`, {
    text: previewText.replace(/\s+/g, " "),
  });
  const timestamp = formatTimestamp(thread.lastAt);
  const labelParts = [formatUserName(counterpart), context, preview, timestamp];
  if (isUnread) labelParts.push(t("messages.list.unreadCount", { count: unreadCount }));

  return (
    <Pressable
      role="button"
      aria-label={labelParts.join(", ")}
      onPress={() => onPress(thread.id)}
      className="flex-row gap-3 py-3.5 active:opacity-60"
    >
      <InitialsAvatar user={counterpart} className="mt-0.5" />
      <View className="flex-1">
        <View className="flex-row items-center justify-between gap-2">
          <UserName user={counterpart} numberOfLines={1} />
          <AppText variant="caption">{timestamp}</AppText>
        </View>
        <AppText variant="caption" numberOfLines={1} ellipsizeMode="middle">
          {context}
        </AppText>
        <View className="flex-row items-center gap-2">
          <AppText
            weight={isUnread ? "medium" : "regular"}
            color={getPreviewColor(previewKind, isUnread)}
            numberOfLines={1}
            className="flex-1"
          >
            {preview}
          </AppText>
          <CountBadge count={unreadCount} />
        </View>
      </View>
    </Pressable>
  );
}

// RTK Query replaces every thread object whose index changes, so props are compared by value.
export default memo(ThreadRow, isEqual);
