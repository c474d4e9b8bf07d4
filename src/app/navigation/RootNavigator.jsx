import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useMemo } from "react";
import { useSelector } from "react-redux";

import { STACK_SCREENS_BY_SESSION_STATUS } from "@/app/navigation/stackScreens";
import OverlayProvider from "@/components/common/OverlayProvider";
import { useTheme } from "@/contexts/ThemeContext";
import { selectSessionStatus, selectToken } from "@/store/sessionSlice";
import { usersApi } from "@/store/usersApi";

const Stack = createNativeStackNavigator();

// Each screen draws its own AppBar.
const SCREEN_OPTIONS = { headerShown: false, animation: "slide_from_right" };

function createNavigationTheme({ colorScheme, colors }) {
  return {
    ...DefaultTheme,
    dark: colorScheme === "dark",
    colors: { ...DefaultTheme.colors, background: colors.background },
  };
}

export default function RootNavigator({ children }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  const sessionStatus = useSelector(selectSessionStatus);
  const token = useSelector(selectToken);
  // Keeps the profile, and with it the session status, current.
  usersApi.endpoints.getMe.useQuerySubscription(undefined, { skip: !token });

  return (
    <NavigationContainer theme={navigationTheme} documentTitle={{ enabled: false }}>
      <OverlayProvider>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
          {/* The key closes a screen that two statuses share when the status changes. */}
          <Stack.Group navigationKey={sessionStatus}>
            {STACK_SCREENS_BY_SESSION_STATUS[sessionStatus].map(({ name, load, options }) => (
              <Stack.Screen
                key={name}
                name={name}
                getComponent={() => load().default}
                options={options}
              />
            ))}
          </Stack.Group>
        </Stack.Navigator>
        {children}
      </OverlayProvider>
    </NavigationContainer>
  );
}
