import { skipToken } from "@reduxjs/toolkit/query";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import CityMismatchNotice from "@/app/map/CityMismatchNotice";
import { getVenueValues, UNLINKED_VALUES } from "@/app/map/jobVenueValues";
import { useCityProvince } from "@/app/map/useCityProvince";
import { useVenuePicker } from "@/app/map/useVenuePicker";
import VenueSuggestions from "@/app/map/VenueSuggestions";
import Chip from "@/components/common/Chip";
import TextField from "@/components/common/TextField";
import PickVenueButton from "@/components/map/PickVenueButton";
import { useServices } from "@/contexts/ServicesContext";
import { useGetVenueQuery } from "@/store/mapApi";

const MIN_SEARCH_LENGTH = 2;

/**
 * The job form's venue: any name, which a suggestion or the map can link to a venue or a point.
 *
 * @param {object} props
 * @param {import("@/app/map/jobVenueValues").JobVenueValues} props.value
 */
export default function VenueField({ value, onChange, city, error, onBlur }) {
  const { t } = useTranslation();
  const { MapView } = useServices();
  const { venueName, venueId, venuePoint } = value;
  const province = useCityProvince(city);
  const { currentData: linkedVenue } = useGetVenueQuery(venueId ?? skipToken);
  const [hasTyped, setHasTyped] = useState(false);
  const canSuggest = hasTyped && !venueId && venueName.trim().length >= MIN_SEARCH_LENGTH;

  function applyLocation(changes) {
    Keyboard.dismiss();
    setHasTyped(false);
    onChange({ ...value, ...changes });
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
      {/* Above the field, because the form's footer can cover what is under it. */}
      {venuePoint ? <CityMismatchNotice point={venuePoint} city={city} /> : null}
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
    </View>
  );
}
