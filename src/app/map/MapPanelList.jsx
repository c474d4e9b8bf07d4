import NearestPresenceControl from "@/app/map/NearestPresenceControl";
import PresenceControl from "@/app/map/PresenceControl";
import PresentUserList from "@/app/map/PresentUserList";
import VenueList from "@/app/map/VenueList";

/**
 * The users at the selected venue or, without a selection, the nearby venues.
 *
 * @param {{ state: ReturnType<import("@/app/map/useMapScreen").useMapScreen> }} props
 */
export default function MapPanelList({ state }) {
  const { venueId, venue, searchText, userLocation } = state;

  if (venueId) {
    return (
      <PresentUserList
        key={venueId}
        venueId={venueId}
        venue={venue}
        header={<PresenceControl venue={venue} userLocation={userLocation} />}
      />
    );
  }

  const Control = userLocation.position ? NearestPresenceControl : PresenceControl;
  return (
    <VenueList
      origin={state.listOrigin}
      position={userLocation.position}
      kind={state.kind}
      searchText={searchText}
      header={searchText ? null : <Control userLocation={userLocation} />}
      onSelect={state.selectVenue}
    />
  );
}
