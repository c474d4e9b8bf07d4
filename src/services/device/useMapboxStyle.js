import { useCallback, useEffect, useMemo, useRef, useState } from "react";
import { AppState, Platform } from "react-native";

import { useIsOffline } from "@/contexts/OfflineContext";
import { useTheme } from "@/contexts/ThemeContext";

const STYLE_URLS = {
  light: "mapbox://styles/mapbox/light-v11",
  dark: "mapbox://styles/mapbox/dark-v11",
};
const ANDROID_STYLE_TIMEOUT_MS = 10_000;

function createFallbackStyle(color) {
  const layer = { id: "background", type: "background", paint: { "background-color": color } };
  return JSON.stringify({ version: 8, sources: {}, layers: [layer] });
}

/**
 * Returns the style props of a Mapbox MapView. Markers appear only once a style has loaded, so a
 * style that fails is replaced by an inline one until the theme or the connectivity changes, or
 * the app returns to the foreground.
 */
export function useMapboxStyle() {
  const { colors, colorScheme } = useTheme();
  const isOffline = useIsOffline();
  const styleUrl = STYLE_URLS[colorScheme];
  const loadedStyleUrl = useRef(null);
  const [failure, setFailure] = useState(null);

  if (failure && (failure.styleUrl !== styleUrl || failure.isOffline !== isOffline)) {
    setFailure(null);
  }

  const handleLoadingError = useCallback(() => {
    // After the style has loaded, the error concerns a tile and the markers are unaffected.
    if (loadedStyleUrl.current === styleUrl) return;
    loadedStyleUrl.current = null;
    setFailure({ styleUrl, isOffline });
  }, [isOffline, styleUrl]);

  // @rnmapbox/maps 10.3 never calls `onMapLoadingError` on Android.
  useEffect(() => {
    if (Platform.OS !== "android" || failure) return undefined;
    const timeoutId = setTimeout(handleLoadingError, ANDROID_STYLE_TIMEOUT_MS);
    return () => clearTimeout(timeoutId);
  }, [failure, handleLoadingError]);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setFailure(null);
    });
    return () => subscription.remove();
  }, []);

  return useMemo(() => {
    if (failure) return { styleJSON: createFallbackStyle(colors.surfaceMuted) };
    return {
      styleURL: styleUrl,
      onDidFinishLoadingStyle() {
        loadedStyleUrl.current = styleUrl;
      },
      onMapLoadingError: handleLoadingError,
    };
  }, [colors, failure, handleLoadingError, styleUrl]);
}
