import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import CountBadge from "@/components/common/CountBadge";
import Icon from "@/components/common/Icon";
import { palettes } from "@/styles/palette";

// Five labels share 320 points, so they keep their size. iOS enlarges one on a long press.
const LABEL_STYLE = { fontSize: 11, lineHeight: 16 };
// The bar is dark in both colour schemes.
const DOT_STYLE = { backgroundColor: palettes.dark.success };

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
          <View className="absolute -right-2 -top-0.5 h-2.5 w-2.5 rounded-full" style={DOT_STYLE} />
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
