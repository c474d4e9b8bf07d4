import { createNavigationContainerRef, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { renderAsync, userEvent } from "@testing-library/react-native";

import AppProviders from "@/app/AppProviders";
import { STACK_SCREENS_BY_SESSION_STATUS } from "@/app/navigation/stackScreens";
import { TAB_SCREENS } from "@/app/navigation/tabScreens";
import OverlayProvider from "@/components/common/OverlayProvider";

import { startTestStore } from "./startTestStore";

const Stack = createNativeStackNavigator();

const APP_SCREENS = [...TAB_SCREENS, ...Object.values(STACK_SCREENS_BY_SESSION_STATUS).flat()];
const ROUTE_NAMES = [...new Set(APP_SCREENS.map(({ name }) => name))];

function BlankScreen() {
  return null;
}

/**
 * Renders `component` with the app's providers, as the route "ScreenUnderTest" on top of "Tabs".
 * Every other route is blank unless `screens` maps its name to a component. The remaining options
 * are those of `startTestStore`.
 */
export async function renderScreen(component, { params, screens = {}, ...storeOptions } = {}) {
  const testStore = await startTestStore(storeOptions);
  const navigationRef = createNavigationContainerRef();
  const initialState = { routes: [{ name: "Tabs" }, { name: "ScreenUnderTest", params }] };

  await renderAsync(
    <AppProviders services={testStore.services} store={testStore.store}>
      <NavigationContainer ref={navigationRef} initialState={initialState}>
        <OverlayProvider>
          <Stack.Navigator screenOptions={{ headerShown: false }}>
            <Stack.Screen name="ScreenUnderTest" component={component} />
            {ROUTE_NAMES.map((name) => (
              <Stack.Screen key={name} name={name} component={screens[name] ?? BlankScreen} />
            ))}
          </Stack.Navigator>
        </OverlayProvider>
      </NavigationContainer>
    </AppProviders>,
  );

  function getCurrentRoute() {
    const route = navigationRef.getCurrentRoute();
    return { name: route.name, params: route.params };
  }

  return { ...testStore, user: userEvent.setup(), navigationRef, getCurrentRoute };
}
