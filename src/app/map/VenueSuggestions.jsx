import { useTranslation } from "react-i18next";

import { useVenueSearch } from "@/app/map/useVenueSearch";
import Card from "@/components/common/Card";
import VenueRow from "@/components/map/VenueRow";
import { useFormatters } from "@/hooks/useFormatters";
import { getDistanceMeters } from "@/utils/geography";

const MAX_SUGGESTION_COUNT = 4;

/** The venues that match `searchText`, nearest to the centre of `province` first. */
export default function VenueSuggestions({ searchText, province, onSelect }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { venues } = useVenueSearch({ origin: province, searchText });

  // Any typed name is valid, so a failed search is not reported.
  if (!venues?.length) return null;
  return (
    <Card variant="list" className="border border-outline">
      {venues.slice(0, MAX_SUGGESTION_COUNT).map((venue) => (
        <VenueRow
          key={venue.id}
          venue={venue}
          detail={t("map.field.fromCenter", {
            distance: formatDistance(getDistanceMeters(province, venue)),
            city: province.name,
          })}
          onPress={onSelect}
        />
      ))}
    </Card>
  );
}
