import { useMemo } from "react";

import { useCityProvince } from "@/app/map/useCityProvince";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";

const TURKEY_CAMERA = { center: { lat: 39, lng: 35.2 }, zoom: ZOOM_LEVELS.country };

/** Returns a camera on `point`. Without one, it shows `city` or else the home city. */
export function useDefaultCamera({ point, city } = {}) {
  const { lat, lng } = useCityProvince(city) ?? {};
  const pointCamera = useMemo(() => point && { center: point, zoom: ZOOM_LEVELS.venue }, [point]);
  const cityCamera = useMemo(
    () => lat && { center: { lat, lng }, zoom: ZOOM_LEVELS.city },
    [lat, lng],
  );

  return pointCamera ?? cityCamera ?? TURKEY_CAMERA;
}
