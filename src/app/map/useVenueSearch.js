import { useMemo } from "react";
import { useDebounce } from "use-debounce";

import { formatNear } from "@/app/map/venueParams";
import { JOB_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useListVenuesQuery } from "@/store/mapApi";
import { sortByDistance } from "@/utils/geography";

const SEARCH_DEBOUNCE_MS = 250;
const VENUE_LIMIT = 40;

function useSearchParam(searchText) {
  const text = [...searchText.trim()].slice(0, JOB_INPUT_LIMITS.venueName.maxLength).join("");
  const [debouncedText] = useDebounce(text, SEARCH_DEBOUNCE_MS);

  // Clearing the search takes effect at once.
  return (text && debouncedText) || undefined;
}

/**
 * Returns the `venues` of `kind` that match `searchText`, nearest to `origin` first, and their
 * `query`. The previous venues stay while the next ones load.
 */
export function useVenueSearch({ origin, kind, searchText = "" }) {
  const q = useSearchParam(searchText);
  const near = formatNear(origin);
  const query = useListVenuesQuery({ near, kind: kind ?? undefined, q, limit: VENUE_LIMIT });
  const items = query.isError ? query.currentData : query.data;
  const venues = useMemo(() => items && sortByDistance(items, origin), [items, origin]);

  return { query, venues };
}
