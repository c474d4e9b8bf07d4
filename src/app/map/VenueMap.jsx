import { useMemo } from "react";
import { useWindowDimensions } from "react-native";

import { layOutPins } from "@/app/map/pinLayout";
import { useLiveRefresh } from "@/app/map/useLiveRefresh";
import { buildViewportParams } from "@/app/map/venueParams";
import UserPin from "@/components/map/UserPin";
import VenuePin from "@/components/map/VenuePin";
import { useServices } from "@/contexts/ServicesContext";
import { useListVenuesQuery } from "@/store/mapApi";

/** Puts `selectedVenue` first, so that no other pin displaces it. */
function prioritizeVenues(venues, selectedVenue) {
  if (!selectedVenue) return venues;

  const listedVenue = venues.find(({ id }) => id === selectedVenue.id);
  return [listedVenue ?? selectedVenue, ...venues.filter((venue) => venue !== listedVenue)];
}

/**
 * A map with the pins of the venues in the viewport of `mapCamera`, and one optional `marker`.
 * The remaining props are those of the `MapView` service.
 */
export default function VenueMap({
  mapCamera,
  kind,
  selectedVenue,
  marker,
  onSelect,
  ...mapProps
}) {
  const { MapView } = useServices();
  const { camera, viewport, onCameraChange } = mapCamera;
  const query = useListVenuesQuery({
    ...buildViewportParams(viewport, useWindowDimensions()),
    kind,
  });
  useLiveRefresh(query);

  // `data` keeps the pins of the previous viewport while the next one loads.
  const pins = useMemo(() => {
    const venues = (query.data ?? []).filter((venue) => !kind || venue.kind === kind);
    return layOutPins(prioritizeVenues(venues, selectedVenue), viewport.zoom);
  }, [kind, query.data, selectedVenue, viewport.zoom]);
  const pinMarkers = pins.map(({ id, point, venue, user }) => ({
    id,
    point,
    isPressable: true,
    element: user ? (
      <UserPin user={user} venue={venue} onPress={onSelect} />
    ) : (
      <VenuePin venue={venue} isSelected={id === selectedVenue?.id} onPress={onSelect} />
    ),
  }));

  return (
    <MapView
      camera={camera}
      markers={marker ? [marker, ...pinMarkers] : pinMarkers}
      onCameraChange={onCameraChange}
      {...mapProps}
    />
  );
}
