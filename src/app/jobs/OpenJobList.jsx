import { useCallback } from "react";

import JobList from "@/app/jobs/JobList";
import AdRow from "@/app/memberships/AdRow";
import JobCard from "@/components/jobs/JobCard";
import { usePagedItems } from "@/hooks/usePagedItems";
import { useRowsWithAds } from "@/hooks/useRowsWithAds";

const getRowType = (row) => (row.isAd ? "ad" : "job");

export default function OpenJobList({ query, emptyState, onOpenJob }) {
  const rows = useRowsWithAds(usePagedItems(query));
  const renderRow = useCallback(
    ({ item }) => (item.isAd ? <AdRow /> : <JobCard job={item} onPress={onOpenJob} />),
    [onOpenJob],
  );

  return (
    <JobList
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      emptyState={emptyState}
    />
  );
}
