import { useNavigation } from "@react-navigation/native";
import { useMemo } from "react";

import JobList from "@/app/jobs/JobList";
import MyJobCard from "@/components/jobs/MyJobCard";
import MyJobsEmptyState from "@/components/jobs/MyJobsEmptyState";
import RelationFilterBar from "@/components/jobs/RelationFilterBar";
import { usePagedItems } from "@/hooks/usePagedItems";

const renderCard = (job, onPress) => <MyJobCard job={job} onPress={onPress} />;

/** Adds a header row before the first job of each section. `jobs` is ordered by section. */
function insertSectionHeaders(jobs) {
  return jobs.flatMap((job, index) =>
    job.section === jobs[index - 1]?.section
      ? [job]
      : [{ id: `header-${job.id}`, isHeader: true, section: job.section }, job],
  );
}

/** My jobs. A new `relation` or `postedJobId` returns the list to its first row. */
export default function MyJobsSegment({ query, relation, postedJobId }) {
  const navigation = useNavigation();
  const jobs = usePagedItems(query);
  const rows = useMemo(() => jobs && insertSectionHeaders(jobs), [jobs]);

  return (
    <>
      <RelationFilterBar
        relation={relation}
        onChange={(value) => navigation.setParams({ relation: value })}
      />
      <JobList
        key={`${relation}:${postedJobId}`}
        query={query}
        rows={rows}
        renderCard={renderCard}
        emptyState={
          <MyJobsEmptyState
            relation={relation}
            onBrowse={() => navigation.setParams({ segment: "open" })}
          />
        }
      />
    </>
  );
}
