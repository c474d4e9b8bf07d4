import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useFormatters } from "@/hooks/useFormatters";

const OWN_SHAPE = "self-end rounded-br-md";
const OWN_BUBBLE = {
  className: `${OWN_SHAPE} bg-foreground`,
  textColor: "onForeground",
  captionColor: "onForeground",
};

const VARIANTS = {
  received: { className: "self-start rounded-bl-md bg-surface", captionColor: "foregroundMuted" },
  sent: { ...OWN_BUBBLE, icon: "checkmark" },
  read: { ...OWN_BUBBLE, icon: "checkmark-done" },
  waiting: {
    ...OWN_BUBBLE,
    className: `${OWN_SHAPE} bg-foreground-muted`,
    icon: "time-outline",
    isUnsent: true,
  },
  failed: {
    className: `${OWN_SHAPE} bg-accent-subtle`,
    captionColor: "accent",
    icon: "alert-circle",
    isUnsent: true,
  },
};

/** `status` is a key of `VARIANTS`. A screen reader's activation also calls `onLongPress`. */
export default function MessageBubble({ senderName, text, sentAt, status, onLongPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const { className, textColor, captionColor, icon, isUnsent } = VARIANTS[status];
  const time = isUnsent ? undefined : formatTime(sentAt);
  const statusLabel = status === "received" ? undefined : t(`messages.statuses.${status}`);

  return (
    <Pressable
      role="button"
      aria-label={[`${senderName}: ${text}`, time, statusLabel].filter(Boolean).join(", ")}
      accessibilityActions={[{ name: "activate", label: t("messages.thread.messageActions") }]}
      onAccessibilityAction={onLongPress}
      // VoiceOver's double tap does not send the "activate" action.
      onAccessibilityTap={onLongPress}
      onLongPress={onLongPress}
      className={`max-w-[82%] rounded-[18px] px-3.5 pb-2 pt-2.5 active:opacity-80 ${className}`}
    >
      <AppText color={textColor}>{text}</AppText>
      <View className="flex-row items-center justify-end gap-1">
        <AppText variant="badge" weight="regular" color={captionColor}>
          {time ?? statusLabel}
        </AppText>
        {icon ? <Icon name={icon} size={14} color={captionColor} /> : null}
      </View>
    </Pressable>
  );
}
