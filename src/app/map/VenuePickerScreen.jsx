import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { getVenueValues } from "@/app/map/jobVenueValues";
import { useDefaultCamera } from "@/app/map/useDefaultCamera";
import { useMapCamera } from "@/app/map/useMapCamera";
import VenueList from "@/app/map/VenueList";
import VenueMap from "@/app/map/VenueMap";
import AppBar from "@/components/common/AppBar";
import Screen from "@/components/common/Screen";
import SearchField from "@/components/common/SearchField";
import PickerFooter from "@/components/map/PickerFooter";
import PointPin from "@/components/map/PointPin";
import { useServices } from "@/contexts/ServicesContext";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";

/** Picks a venue or any point, and passes it to the route `returnTo` as `pickedLocation`. */
export default function VenuePickerScreen({ navigation, route: { params } }) {
  const { t } = useTranslation();
  const hasMap = Boolean(useServices().MapView);
  // Without a map, the list's distances are from the city's centre.
  const defaultCamera = useDefaultCamera(hasMap ? params : { city: params.city });
  const mapCamera = useMapCamera(defaultCamera);
  const { viewport, moveCamera } = mapCamera;
  const [searchText, setSearchText] = useState("");
  const [{ venue, point }, setSelection] = useState(
    params.venue ? { venue: params.venue } : { point: params.point },
  );
  const isListVisible = !hasMap || searchText !== "";

  const returnLocation = useCallback(
    (pickedLocation) => navigation.popTo(params.returnTo, { pickedLocation }, { merge: true }),
    [navigation, params.returnTo],
  );
  const handlePinPress = useCallback((pressedVenue) => setSelection({ venue: pressedVenue }), []);
  const handleRowPress = useCallback(
    (pressedVenue) => {
      Keyboard.dismiss();
      if (!hasMap) return returnLocation(getVenueValues(pressedVenue));
      setSearchText("");
      setSelection({ venue: pressedVenue });
      moveCamera({ center: pressedVenue, zoom: ZOOM_LEVELS.venue });
    },
    [hasMap, moveCamera, returnLocation],
  );

  function handleConfirm() {
    returnLocation(venue ? getVenueValues(venue) : { venueId: null, venuePoint: point });
  }

  return (
    <Screen>
      <AppBar title={t("map.picker.title")} onBack={navigation.goBack}>
        <SearchField
          value={searchText}
          onChange={setSearchText}
          placeholder={t("map.list.search")}
        />
      </AppBar>
      <View className="flex-1">
        {hasMap ? (
          // The map stays mounted under the search results, so that it keeps its viewport.
          <View className="flex-1" aria-hidden={isListVisible}>
            <View className="flex-1">
              <VenueMap
                mapCamera={mapCamera}
                selectedVenue={venue}
                marker={
                  point && {
                    id: "point",
                    point,
                    element: <PointPin label={t("map.picker.point")} />,
                  }
                }
                onSelect={handlePinPress}
                onPress={(pressedPoint) => setSelection({ point: pressedPoint })}
              />
            </View>
            <PickerFooter venue={venue} point={point} onConfirm={handleConfirm} />
          </View>
        ) : null}
        {isListVisible ? (
          <View className="absolute inset-0 bg-surface">
            <VenueList
              origin={viewport.center}
              searchText={searchText}
              onSelect={handleRowPress}
              hasBottomInset
            />
          </View>
        ) : null}
      </View>
    </Screen>
  );
}
