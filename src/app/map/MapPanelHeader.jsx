import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import VenueHeader from "@/components/map/VenueHeader";
import VenueSearchHeader from "@/components/map/VenueSearchHeader";

/** @param {{ state: ReturnType<import("@/app/map/useMapScreen").useMapScreen> }} props */
export default function MapPanelHeader({ state }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { venueId, venue, userLocation } = state;

  function handleOpenJobs() {
    navigation.navigate("Jobs", { segment: "open", venue: { id: venue.id, name: venue.name } });
  }

  if (venueId) {
    return (
      <VenueHeader
        venue={venue}
        position={userLocation.position}
        onOpenJobs={handleOpenJobs}
        onClose={state.clearVenue}
      />
    );
  }
  return (
    <VenueSearchHeader
      title={t(state.isNearUser ? "map.list.nearbyTitle" : "map.list.areaTitle")}
      value={state.searchText}
      onChange={state.setSearchText}
      onFocus={() => state.resizeSheet("full")}
    />
  );
}
