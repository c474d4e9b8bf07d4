import { useNavigation } from "@react-navigation/native";

import JobFilterBar from "@/app/jobs/JobFilterBar";
import JobList from "@/app/jobs/JobList";
import OpenJobsEmptyState from "@/app/jobs/OpenJobsEmptyState";
import JobCard from "@/components/jobs/JobCard";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useRowsWithAds } from "@/hooks/useRowsWithAds";

const renderCard = (job, onPress) => <JobCard job={job} onPress={onPress} />;

/** The filters and the list of Open jobs. `search` is the result of `useOpenJobSearch(venue)`. */
export default function OpenJobsSegment({ search, venue }) {
  const navigation = useNavigation();
  const rows = useRowsWithAds(usePagedItems(search.query));
  const filterProps = {
    filters: search.filters,
    venue,
    onChange: search.changeFilters,
    onClearVenue: () => navigation.setParams({ venue: undefined }),
  };

  return (
    <>
      <JobFilterBar {...filterProps} />
      {/* A change of `key` returns the list to its first row. */}
      <JobList
        key={JSON.stringify(search.params)}
        query={search.query}
        rows={rows}
        renderCard={renderCard}
        emptyState={<OpenJobsEmptyState {...filterProps} />}
      />
    </>
  );
}
