import "@/styles/global.css";

import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { useEffect } from "react";
import { ErrorBoundary } from "react-error-boundary";
import { useSelector } from "react-redux";

import AppProviders from "@/app/AppProviders";
import CrashScreen from "@/app/CrashScreen";
import DeepLinkReceiver from "@/app/navigation/DeepLinkReceiver";
import RootNavigator from "@/app/navigation/RootNavigator";
import { selectSessionStatus } from "@/store/sessionSlice";
import { fontAssets } from "@/styles/fontAssets";
import { logger } from "@/utils/logger";

SplashScreen.preventAutoHideAsync();

/** Keeps the native splash screen until the fonts and the stored session have loaded. */
function SplashGate({ children }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  const isSessionRestored = useSelector(selectSessionStatus) !== "restoring";
  const isReady = isSessionRestored && (areFontsLoaded || Boolean(fontError));

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  return isReady ? children : null;
}

function logRenderError(error) {
  logger.error("Rendering failed:", error);
}

/** `children` are drawn above the navigator, inside every provider. */
export default function App({ services, store, children }) {
  return (
    <AppProviders services={services} store={store}>
      <StatusBar style="light" />
      <DeepLinkReceiver />
      <SplashGate>
        <ErrorBoundary FallbackComponent={CrashScreen} onError={logRenderError}>
          <RootNavigator>{children}</RootNavigator>
        </ErrorBoundary>
      </SplashGate>
    </AppProviders>
  );
}
