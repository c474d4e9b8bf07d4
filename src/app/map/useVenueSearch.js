import { useMemo } from "react";
import { useDebounce } from "use-debounce";

import { formatNear } from "@/app/map/venueParams";
import { useIsOffline } from "@/contexts/OfflineContext";
import { JOB_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useListVenuesQuery } from "@/store/mapApi";
import { sortByDistance } from "@/utils/geography";
import { matchesSearch } from "@/utils/turkishText";

const SEARCH_DEBOUNCE_MS = 250;
const VENUE_LIMIT = 40;

function useSearchParam(searchText) {
  const text = [...searchText.trim()].slice(0, JOB_INPUT_LIMITS.venueName.maxLength).join("");
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);

  // Clearing the search takes effect at once.
  return (text && debouncedText) || undefined;
}

/** Returns undefined if none of `venues` match, because venues that are not loaded may match. */
function filterVenues(venues = [], { kind, q = "" }) {
  const matches = venues.filter(
    (venue) => (!kind || venue.kind === kind) && matchesSearch(venue.name, q),
  );
  return matches.length > 0 ? matches : undefined;
}

/**
 * Returns the `venues` of `kind` that match `searchText`, nearest to `origin` first, and their
 * `query`. While the next ones load, or offline, the matches among the previous ones stay.
 */
export function useVenueSearch({ origin, kind, searchText = "" }) {
  const q = useSearchParam(searchText);
  const near = formatNear(origin);
  const query = useListVenuesQuery({ near, kind: kind ?? undefined, q, limit: VENUE_LIMIT });
  const isOffline = useIsOffline();
  const previousVenues = query.isError && !isOffline ? undefined : query.data;

  const venues = useMemo(() => {
    const items = query.currentData ?? filterVenues(previousVenues, { kind, q });
    return items && sortByDistance(items, origin);
  }, [kind, origin, previousVenues, q, query.currentData]);

  return { query, venues };
}
