import { useState } from "react";
import { Keyboard, useWindowDimensions } from "react-native";

import { useAndroidBack } from "@/app/map/useAndroidBack";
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

  function showPoint({ lat, lng }, minZoom = ZOOM_LEVELS.district) {
    if (!hasMap) return;
    moveCamera({ center: { lat, lng }, zoom: Math.max(viewport.zoom, minZoom) });
  }

  function resizeSheet(size) {
    // The keyboard would cover a smaller sheet and its search field.
    if (size !== "full") Keyboard.dismiss();
    setSheetSize(size);
  }

  const selection = useVenueSelection((venue) => {
    resizeSheet("half");
    showPoint(venue, venue.presenceCount > 0 ? ZOOM_LEVELS.venue : ZOOM_LEVELS.district);
  });
  const userLocation = useUserLocation({
    onRelocate(nextPosition) {
      if (!selection.venueId) showPoint(nextPosition);
    },
  });
  const { position } = userLocation;
  const isNearUser = Boolean(position) && (!hasMap || isInViewport(position, viewport, width));
  const isSheetFull = hasMap && sheetSize === "full";

  useAndroidBack(isSheetFull || Boolean(selection.venueId), () =>
    isSheetFull ? resizeSheet("half") : selection.clearVenue(),
  );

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
    resizeSheet,
  };
}
