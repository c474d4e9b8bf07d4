import { useMemo, useRef, useState } from "react";

import { useIsOffline } from "@/contexts/OfflineContext";
import { useTheme } from "@/contexts/ThemeContext";

const STYLE_URLS = {
  light: "mapbox://styles/mapbox/light-v11",
  dark: "mapbox://styles/mapbox/dark-v11",
};

function createFallbackStyle(color) {
  const layer = { id: "background", type: "background", paint: { "background-color": color } };
  return JSON.stringify({ version: 8, sources: {}, layers: [layer] });
}

/**
 * Returns the style props of a Mapbox MapView. Markers appear only once a style has loaded, so a
 * style that fails is replaced by an inline one until the theme or the connectivity changes.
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

  return useMemo(() => {
    if (failure) return { styleJSON: createFallbackStyle(colors.surfaceMuted) };
    return {
      styleURL: styleUrl,
      onDidFinishLoadingStyle() {
        loadedStyleUrl.current = styleUrl;
      },
      onMapLoadingError() {
        // After the style has loaded, the error concerns a tile and the markers are unaffected.
        if (loadedStyleUrl.current === styleUrl) return;
        loadedStyleUrl.current = null;
        setFailure({ styleUrl, isOffline });
      },
    };
  }, [colors, failure, isOffline, styleUrl]);
}
