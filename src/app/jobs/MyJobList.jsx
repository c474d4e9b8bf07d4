import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";

import JobList from "@/app/jobs/JobList";
import SectionHeader from "@/components/common/SectionHeader";
import MyJobCard from "@/components/jobs/MyJobCard";
import { usePagedItems } from "@/hooks/usePagedItems";

const getRowType = (row) => (row.isHeader ? "header" : "job");

/** Adds a header row before the first job of each section. `jobs` is ordered by section. */
function insertSectionHeaders(jobs) {
  return jobs.flatMap((job, index) =>
    job.section === jobs[index - 1]?.section
      ? [job]
      : [{ id: `header-${job.id}`, isHeader: true, section: job.section }, job],
  );
}

export default function MyJobList({ query, emptyState, onOpenJob }) {
  const { t } = useTranslation();
  const jobs = usePagedItems(query);
  const rows = useMemo(() => jobs && insertSectionHeaders(jobs), [jobs]);
  const renderRow = useCallback(
    ({ item }) =>
      item.isHeader ? (
        <SectionHeader title={t(`jobs.mine.sections.${item.section}`)} className="pt-1" />
      ) : (
        <MyJobCard job={item} onPress={onOpenJob} />
      ),
    [onOpenJob, t],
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
