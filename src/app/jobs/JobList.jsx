import { useNavigation, useScrollToTop } from "@react-navigation/native";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";

import AdRow from "@/app/memberships/AdRow";
import PagedList from "@/components/common/PagedList";
import SectionHeader from "@/components/common/SectionHeader";
import SkeletonList from "@/components/common/SkeletonList";

// The row of filter chips above the list provides the top spacing.
const CONTENT_STYLE = { paddingTop: 0 };

function getRowType({ isAd, isHeader }) {
  if (isAd) return "ad";
  return isHeader ? "header" : "job";
}

/**
 * The list of the Jobs tab, which scrolls to its first row when the tab is pressed again. A row is
 * an ad, a section header, or a job, which `renderCard(job, onPress)` renders.
 */
export default function JobList({ query, rows, renderCard, emptyState }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const listRef = useRef(null);
  useScrollToTop(listRef);

  const handleJobPress = useCallback(
    (jobId) => navigation.navigate("JobDetail", { jobId }),
    [navigation],
  );
  const renderRow = useCallback(
    ({ item }) => {
      if (item.isAd) return <AdRow />;
      if (item.isHeader) {
        return <SectionHeader title={t(`jobs.mine.sections.${item.section}`)} className="pt-1" />;
      }
      return renderCard(item, handleJobPress);
    },
    [handleJobPress, renderCard, t],
  );

  return (
    <PagedList
      ref={listRef}
      query={query}
      items={rows}
      renderItem={renderRow}
      getItemType={getRowType}
      skeleton={<SkeletonList />}
      emptyState={emptyState}
      contentContainerStyle={CONTENT_STYLE}
      hasFloatingButton
    />
  );
}
