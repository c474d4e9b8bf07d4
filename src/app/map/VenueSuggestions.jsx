import { useVenueSearch } from "@/app/map/useVenueSearch";
import Card from "@/components/common/Card";
import VenueRow from "@/components/map/VenueRow";
import { getDistanceMeters } from "@/utils/geography";

const MAX_SUGGESTION_COUNT = 4;

/** The venues that match `searchText`, nearest to the centre of `province` first. */
export default function VenueSuggestions({ searchText, province, onSelect }) {
  const { venues } = useVenueSearch({ origin: province, searchText });

  // Any typed name is valid, so a failed search is not reported.
  if (!venues?.length) return null;
  return (
    <Card variant="list" className="border border-outline">
      {venues.slice(0, MAX_SUGGESTION_COUNT).map((venue) => (
        <VenueRow
          key={venue.id}
          venue={venue}
          distanceMeters={getDistanceMeters(province, venue)}
          isFromCenter
          onPress={onSelect}
        />
      ))}
    </Card>
  );
}
