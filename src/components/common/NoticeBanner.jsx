import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import TextLink from "@/components/common/TextLink";
import { TONES } from "@/styles/tones";

const DEFAULT_ICONS = {
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  accent: "alert-circle",
};

export default function NoticeBanner({
  message,
  tone = "warning",
  icon = DEFAULT_ICONS[tone],
  actionLabel,
  onAction,
  className = "",
}) {
  const { fillClassName, color } = TONES[tone];
  useVoiceOverAnnouncement(tone === "accent" ? message : null);

  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-field px-3.5 ${fillClassName} ${className}`}
    >
      <Icon name={icon} size={18} color={color} />
      <AppText variant="caption" weight="medium" color={color} className="flex-1 py-[11px]">
        {message}
      </AppText>
      {onAction ? (
        <View className="max-w-[40%]">
          <TextLink
            role="button"
            label={actionLabel}
            onPress={onAction}
            color={color}
            isUnderlined
          />
        </View>
      ) : null}
    </View>
  );
}
