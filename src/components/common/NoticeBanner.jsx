import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import TextLink from "@/components/common/TextLink";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";
import { TONES } from "@/styles/tones";

const DEFAULT_ICONS = {
  neutral: "information-circle",
  info: "information-circle",
  success: "checkmark-circle",
  warning: "alert-circle",
  accent: "alert-circle",
};

/** A tinted message. Its action is beside it, or under it in a narrow window. */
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
  const isNarrowWindow = useIsNarrowWindow();
  const actionProps = {
    role: "button",
    label: actionLabel,
    onPress: onAction,
    color,
    isUnderlined: true,
  };

  return (
    <View
      role="status"
      aria-live="polite"
      className={`flex-row items-center gap-2.5 rounded-field px-3.5 ${fillClassName} ${className}`}
    >
      <Icon name={icon} size={18} color={color} />
      <View className="flex-1">
        <AppText variant="caption" weight="medium" color={color} className="py-[11px]">
          {message}
        </AppText>
        {onAction && isNarrowWindow ? (
          <TextLink {...actionProps} className="-mt-4 self-start pr-4" />
        ) : null}
      </View>
      {onAction && !isNarrowWindow ? (
        <View className="max-w-[40%]">
          <TextLink {...actionProps} />
        </View>
      ) : null}
    </View>
  );
}
