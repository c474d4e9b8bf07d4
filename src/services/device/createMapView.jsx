import { setAccessToken, setTelemetryEnabled } from "@rnmapbox/maps";
import { lazy, Suspense } from "react";

import MapboxView from "@/services/device/MapboxView";

/**
 * Returns the `MapView` service, with the props of MapboxView. Without `accessToken` it returns
 * null, because mounting the native view would crash Android.
 */
export function createMapView(accessToken) {
  if (!accessToken) return null;

  // Runs once, before the first map mounts: the native SDK would slow down the launch.
  const InitializedMapboxView = lazy(async () => {
    await setAccessToken(accessToken);
    setTelemetryEnabled(false);
    return { default: MapboxView };
  });

  return function MapView(props) {
    return (
      <Suspense>
        <InitializedMapboxView {...props} />
      </Suspense>
    );
  };
}
