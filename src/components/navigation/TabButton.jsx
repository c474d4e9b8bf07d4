import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import CountBadge from "@/components/common/CountBadge";
import Icon from "@/components/common/Icon";

// Five labels share 320 points, so they keep their size. iOS enlarges one on a long press.
const LABEL_STYLE = { fontSize: 11, lineHeight: 16 };

/** `statusLabel` says in words what `badgeCount` or `hasDot` shows. */
export default function TabButton({
  label,
  icon,
  badgeCount,
  hasDot,
  statusLabel,
  isSelected,
  onPress,
}) {
  const { t } = useTranslation();
  const color = isSelected ? "foreground" : "foregroundMuted";

  return (
    <Pressable
      role="tab"
      aria-label={statusLabel ? `${label}, ${statusLabel}` : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <CountBadge count={badgeCount} className="absolute -right-3 -top-1" />
        {hasDot ? (
          <View className="absolute -right-2 -top-1">
            <Icon name="ellipse" size={12} color="verified" />
          </View>
        ) : null}
      </View>
      <AppText
        weight={isSelected ? "semibold" : "medium"}
        color={color}
        allowFontScaling={false}
        numberOfLines={1}
        style={LABEL_STYLE}
      >
        {label}
      </AppText>
    </Pressable>
  );
}
