import { useNavigation, useRoute } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useCallback, useEffect, useEffectEvent, useState } from "react";

import { useLiveRefresh } from "@/app/map/useLiveRefresh";
import { useGetVenueQuery } from "@/store/mapApi";

/**
 * Keeps the selected venue in the route's `venueId` param, which other screens can set too.
 * `onSelect(venue)` is called once for each selection, as soon as the venue's point is known.
 */
export function useVenueSelection(onSelect) {
  const navigation = useNavigation();
  const { params } = useRoute();
  const venueId = params?.venueId;
  const query = useGetVenueQuery(venueId ?? skipToken);
  // The pressed pin or row stands in for the venue's detail until that has loaded.
  const [pressedVenue, setPressedVenue] = useState();
  const venue = query.currentData ?? (pressedVenue?.id === venueId ? pressedVenue : undefined);
  const isLoaded = Boolean(venue);

  const selectVenue = useCallback(
    (nextVenue) => {
      setPressedVenue(nextVenue);
      navigation.setParams({ venueId: nextVenue.id });
    },
    [navigation],
  );
  const clearVenue = useCallback(() => navigation.setParams({ venueId: undefined }), [navigation]);
  const reportSelection = useEffectEvent(() => onSelect(venue));

  useEffect(() => {
    if (isLoaded) reportSelection();
  }, [isLoaded, params]);
  useLiveRefresh(query);

  return { venueId, venue, selectVenue, clearVenue };
}
