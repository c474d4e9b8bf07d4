import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import CountBadge from "@/components/common/CountBadge";
import Icon from "@/components/common/Icon";

// Five labels share 320 points, so they keep their size. iOS enlarges one on a long press.
const LABEL_STYLE = { fontSize: 11, lineHeight: 16 };

export default function TabButton({ label, icon, unreadCount, isSelected, onPress }) {
  const { t } = useTranslation();
  const color = isSelected ? "foreground" : "foregroundMuted";

  return (
    <Pressable
      role="tab"
      aria-label={unreadCount ? t("navigation.unreadTab", { label, unreadCount }) : label}
      aria-selected={isSelected}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={onPress}
      className="min-h-14 flex-1 items-center justify-center gap-0.5 pt-1 active:opacity-60"
    >
      <View>
        <Icon name={isSelected ? icon : `${icon}-outline`} size={24} color={color} />
        <CountBadge count={unreadCount} className="absolute -top-1 left-4" />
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
