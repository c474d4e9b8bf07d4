import { useSelector } from "react-redux";

import { useListUpcomingJobsQuery } from "@/store/calendarApi";
import { selectUpcomingJobs } from "@/store/upcomingJobsSlice";

/** Returns the query of the upcoming jobs. Its `currentData` is the copy that is kept for offline use. */
export function useUpcomingJobs() {
  const { isError, error, refetch } = useListUpcomingJobsQuery();
  const items = useSelector(selectUpcomingJobs);

  return { currentData: items ?? undefined, isError, error, refetch };
}
