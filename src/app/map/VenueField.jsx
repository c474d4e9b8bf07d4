import { useNavigation, useRoute } from "@react-navigation/native";
import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, useEffectEvent, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import { estimateCity, getVenueValues, UNLINKED_VALUES } from "@/app/map/jobVenueValues";
import { useCityProvince } from "@/app/map/useCityProvince";
import VenueSuggestions from "@/app/map/VenueSuggestions";
import Chip from "@/components/common/Chip";
import NoticeBanner from "@/components/common/NoticeBanner";
import TextField from "@/components/common/TextField";
import PickVenueButton from "@/components/map/PickVenueButton";
import { useServices } from "@/contexts/ServicesContext";
import { useProvinces } from "@/hooks/useProvinces";
import { useGetVenueQuery } from "@/store/mapApi";

const MIN_SEARCH_LENGTH = 2;

/** Returns a function that opens VenuePicker. Its result comes back as a param of this route. */
function useVenuePicker(onPick) {
  const navigation = useNavigation();
  const route = useRoute();
  const pickedLocation = route.params?.pickedLocation;
  const handlePick = useEffectEvent(onPick);

  useEffect(() => {
    if (!pickedLocation) return;
    handlePick(pickedLocation);
    navigation.setParams({ pickedLocation: undefined });
  }, [navigation, pickedLocation]);

  return (params) => {
    Keyboard.dismiss();
    navigation.navigate("VenuePicker", { ...params, returnTo: route.name });
  };
}

/**
 * The job form's venue: any name, which a suggestion or the map can link to a venue or a point.
 * For a point outside `city`, `onChange` also receives the new `city` and an empty `district`.
 *
 * @param {object} props
 * @param {import("@/app/map/jobVenueValues").JobVenueValues} props.value
 */
export default function VenueField({ value, onChange, city, error, onBlur }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { venueName, venueId, venuePoint } = value;
  const { provinces } = useProvinces();
  const province = useCityProvince(city);
  const pointCity = useMemo(
    () => estimateCity(venuePoint, city, provinces),
    [city, provinces, venuePoint],
  );
  const { currentData: linkedVenue } = useGetVenueQuery(venueId ?? skipToken);
  const [hasTyped, setHasTyped] = useState(false);
  const canSuggest = hasTyped && !venueId && venueName.trim().length >= MIN_SEARCH_LENGTH;

  function applyLocation(changes) {
    const nextCity = estimateCity(changes.venuePoint, city, provinces);
    const cityChanges = nextCity === city ? {} : { city: nextCity, district: "" };
    Keyboard.dismiss();
    setHasTyped(false);
    onChange({ ...value, ...changes, ...cityChanges });
  }

  // Adding to the name ("Ankara Adliyesi, C Blok") keeps the link. Another name drops it.
  function handleNameChange(text) {
    const isRenamed = venueId && !text.includes(linkedVenue?.name ?? venueName);
    setHasTyped(true);
    onChange({ ...(isRenamed ? UNLINKED_VALUES : value), venueName: text });
  }

  const openPicker = useVenuePicker(applyLocation);
  const handleOpenPicker = () => openPicker({ city, point: venuePoint, venue: linkedVenue });

  return (
    <View className="gap-1">
      <TextField
        label={t("map.field.label")}
        value={venueName}
        onChange={handleNameChange}
        onBlur={onBlur}
        error={error}
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
        trailing={
          <PickVenueButton
            label={t(MapView ? "map.field.pickOnMap" : "map.field.pickFromList")}
            isCompact={venueName !== ""}
            onPress={handleOpenPicker}
          />
        }
      />
      {canSuggest && province ? (
        <VenueSuggestions
          searchText={venueName}
          province={province}
          onSelect={(venue) => applyLocation(getVenueValues(venue))}
        />
      ) : null}
      {venuePoint ? (
        <Chip
          icon="location"
          label={t(venueId ? "map.field.linkedVenue" : "map.field.linkedPoint")}
          onPress={handleOpenPicker}
          onClear={() => applyLocation(UNLINKED_VALUES)}
          className="self-start"
        />
      ) : null}
      {pointCity === city ? null : (
        <NoticeBanner message={t("map.field.otherCity", { city: pointCity })} />
      )}
    </View>
  );
}
