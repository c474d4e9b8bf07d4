import { useTranslation } from "react-i18next";

import FollowCityButton from "@/app/memberships/FollowCityButton";
import EmptyState from "@/components/common/EmptyState";
import { EMPTY_JOB_FILTERS, hasNonCityFilters } from "@/utils/jobFilters";

export default function OpenJobsEmptyState({ filters, venue, onChange, onClearVenue }) {
  const { t } = useTranslation();
  const noJobsProps = { icon: "briefcase-outline", title: t("jobs.empty.title") };

  if (hasNonCityFilters(filters)) {
    return (
      <EmptyState
        icon="search-outline"
        title={t("jobs.empty.filteredTitle")}
        message={t("jobs.empty.filteredMessage")}
        actionLabel={t("jobs.empty.clearFilters")}
        onAction={() => onChange(EMPTY_JOB_FILTERS)}
      />
    );
  }
  if (venue) {
    return (
      <EmptyState
        {...noJobsProps}
        message={t("jobs.empty.venueMessage", { venue: venue.name })}
        actionLabel={t("jobs.empty.showOtherJobs")}
        onAction={onClearVenue}
      />
    );
  }
  if (filters.city) {
    return (
      <EmptyState {...noJobsProps} message={t("jobs.empty.cityMessage", { city: filters.city })}>
        <FollowCityButton city={filters.city} />
      </EmptyState>
    );
  }
  return <EmptyState {...noJobsProps} message={t("jobs.empty.message")} />;
}
