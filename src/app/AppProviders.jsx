import { I18nextProvider } from "react-i18next";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { initialWindowMetrics, SafeAreaProvider } from "react-native-safe-area-context";
import { Provider as StoreProvider, useSelector } from "react-redux";

import { CurrentTimeProvider } from "@/contexts/CurrentTimeContext";
import { OfflineContext } from "@/contexts/OfflineContext";
import { ServicesContext } from "@/contexts/ServicesContext";
import { ThemeProvider } from "@/contexts/ThemeContext";
import { i18n } from "@/locales/i18n";
import { selectIsOnline } from "@/store/connectivitySlice";
import { selectTheme } from "@/store/settingsSlice";

/** Publishes store state through contexts, because components do not import the store. */
function StoreStateProviders({ children }) {
  const theme = useSelector(selectTheme);
  const isOnline = useSelector(selectIsOnline);

  return (
    <ThemeProvider preference={theme}>
      <OfflineContext value={!isOnline}>{children}</OfflineContext>
    </ThemeProvider>
  );
}

export default function AppProviders({ services, store, children }) {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <StoreProvider store={store}>
              <I18nextProvider i18n={i18n}>
                <CurrentTimeProvider clock={services.clock}>
                  <StoreStateProviders>{children}</StoreStateProviders>
                </CurrentTimeProvider>
              </I18nextProvider>
            </StoreProvider>
          </ServicesContext>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
