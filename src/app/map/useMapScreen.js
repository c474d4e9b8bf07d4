import { useState } from "react";
import { useWindowDimensions } from "react-native";

import { useDefaultCamera } from "@/app/map/useDefaultCamera";
import { useMapCamera } from "@/app/map/useMapCamera";
import { useUserLocation } from "@/app/map/useUserLocation";
import { useVenueSelection } from "@/app/map/useVenueSelection";
import { useServices } from "@/contexts/ServicesContext";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";
import { getDistanceMeters, offsetPoint } from "@/utils/geography";

function isInViewport(point, { center, zoom }, width) {
  const edge = offsetPoint(center, { x: width / 2, y: 0 }, zoom);
  return getDistanceMeters(center, point) <= getDistanceMeters(center, edge);
}

/** The state that the map, its controls and its sheet share. */
export function useMapScreen() {
  const hasMap = Boolean(useServices().MapView);
  const { width } = useWindowDimensions();
  const [kind, setKind] = useState(null);
  const [searchText, setSearchText] = useState("");
  const [sheetSize, setSheetSize] = useState("half");
  const mapCamera = useMapCamera(useDefaultCamera());
  const { viewport, moveCamera } = mapCamera;

  function showPoint({ lat, lng }) {
    if (!hasMap) return;
    moveCamera({ center: { lat, lng }, zoom: Math.max(viewport.zoom, ZOOM_LEVELS.district) });
  }

  const selection = useVenueSelection((venue) => {
    setSheetSize("half");
    showPoint(venue);
  });
  const userLocation = useUserLocation({
    onRelocate(nextPosition) {
      if (!selection.venueId) showPoint(nextPosition);
    },
  });
  const { position } = userLocation;
  const isNearUser = Boolean(position) && (!hasMap || isInViewport(position, viewport, width));

  return {
    ...selection,
    hasMap,
    userLocation,
    mapCamera,
    showPoint,
    isNearUser,
    listOrigin: isNearUser ? position : viewport.center,
    kind,
    setKind,
    searchText,
    setSearchText,
    sheetSize,
    setSheetSize,
  };
}
