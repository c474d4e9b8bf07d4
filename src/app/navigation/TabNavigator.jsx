import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import TabBar from "@/app/navigation/TabBar";
import { TAB_SCREENS } from "@/app/navigation/tabScreens";
import { usePendingDeepLink } from "@/app/navigation/usePendingDeepLink";

const Tab = createBottomTabNavigator();

const SCREEN_OPTIONS = { headerShown: false };

const renderTabBar = (tabBarProps) => <TabBar {...tabBarProps} />;

export default function TabNavigator({ navigation }) {
  usePendingDeepLink(navigation);

  return (
    <Tab.Navigator screenOptions={SCREEN_OPTIONS} tabBar={renderTabBar}>
      {TAB_SCREENS.map(({ name, load }) => (
        <Tab.Screen key={name} name={name} getComponent={() => load().default} />
      ))}
    </Tab.Navigator>
  );
}
