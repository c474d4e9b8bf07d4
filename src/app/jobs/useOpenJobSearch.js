import { useState } from "react";
import { useDispatch, useSelector } from "react-redux";
import { useDebounce } from "use-debounce";

import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { jobFiltersChanged, selectJobFilters } from "@/store/jobFiltersSlice";
import { useListOpenJobsInfiniteQuery } from "@/store/jobsApi";
import {
  buildJobSearchParams,
  EMPTY_JOB_FILTERS,
  removeElapsedDateRange,
} from "@/utils/jobFilters";

const SEARCH_DEBOUNCE_MS = 300;

/** A `venue` starts from empty, temporary filters, so remembered ones hide none of its jobs. */
function useJobFilters(venue) {
  const dispatch = useDispatch();
  const rememberedFilters = useSelector(selectJobFilters);
  const [venueSearch, setVenueSearch] = useState(null);

  if (!venue) {
    return [rememberedFilters, (changes) => dispatch(jobFiltersChanged(changes))];
  }
  const filters = venueSearch?.venue === venue ? venueSearch.filters : EMPTY_JOB_FILTERS;
  return [filters, (changes) => setVenueSearch({ venue, filters: { ...filters, ...changes } })];
}

/** Returns the filters of Open jobs, their setter, the request `params` and their query. */
export function useOpenJobSearch(venue) {
  const todayKey = useTodayKey();
  const [storedFilters, changeFilters] = useJobFilters(venue);
  const filters = removeElapsedDateRange(storedFilters, todayKey);
  const [debouncedText] = useDebounce(filters.searchText, SEARCH_DEBOUNCE_MS);
  // Clearing the search takes effect at once.
  const searchText = filters.searchText === "" ? "" : debouncedText;
  const params = {
    ...buildJobSearchParams({ ...filters, searchText }, todayKey),
    venueId: venue?.id,
  };
  const query = useListOpenJobsInfiniteQuery(params);

  return { filters, changeFilters, params, query };
}
