import { useTranslation } from "react-i18next";
import { Platform, View } from "react-native";

import { TAB_SCREENS } from "@/app/navigation/tabScreens";
import NavigationBarSurface from "@/components/common/NavigationBarSurface";
import TabButton from "@/components/navigation/TabButton";
import { useActivePresence } from "@/hooks/useActivePresence";
import { useUnreadCounts } from "@/hooks/useUnreadCounts";

// iOS has no trait for "tablist". With "tabbar", VoiceOver announces the children as tabs.
const ROLE_PROPS = Platform.select({
  ios: { accessibilityRole: "tabbar" },
  default: { role: "tablist" },
});

export default function TabBar({ state, navigation, insets }) {
  const { t } = useTranslation();
  const unreadCount = useUnreadCounts().messages;
  const presence = useActivePresence();

  const statusPropsByRoute = {
    Map: presence && { hasDot: true, statusLabel: t("map.presence.tabStatus") },
    Messages: unreadCount > 0 && {
      badgeCount: unreadCount,
      statusLabel: t("navigation.unread", { unreadCount }),
    },
  };

  function handlePress(route) {
    navigation.emit({ type: "tabPress", target: route.key, canPreventDefault: true });
    navigation.navigate(route.name, route.params);
  }

  return (
    <NavigationBarSurface>
      <View {...ROLE_PROPS} className="flex-row px-1" style={{ paddingBottom: insets.bottom }}>
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            label={t(`navigation.tabs.${route.name}`)}
            icon={TAB_SCREENS[index].icon}
            isSelected={index === state.index}
            onPress={() => handlePress(route)}
            {...statusPropsByRoute[route.name]}
          />
        ))}
      </View>
    </NavigationBarSurface>
  );
}
