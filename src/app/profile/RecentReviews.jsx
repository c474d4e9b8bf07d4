import { Fragment } from "react";
import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import SectionHeader from "@/components/common/SectionHeader";
import SkeletonList from "@/components/common/SkeletonList";
import { getErrorMessage } from "@/utils/errorMessages";

const RECENT_REVIEW_COUNT = 2;

/** The newest reviews on a profile. The props, except `onSeeAll`, come from `useReviews`. */
export default function RecentReviews({ query, reviews, renderReview, overlays, onSeeAll }) {
  const { t } = useTranslation();

  function renderContent() {
    if (!reviews && query.isError) {
      return (
        <NoticeBanner
          message={getErrorMessage(query.error, t)}
          actionLabel={t("common.actions.retry")}
          onAction={query.refetch}
        />
      );
    }
    if (!reviews) return <SkeletonList count={1} />;
    if (reviews.length === 0) {
      return (
        <Card variant="list">
          <ListRow
            icon="star-outline"
            title={t("profile.reviews.emptyTitle")}
            subtitle={t("profile.reviews.emptyMessage")}
          />
        </Card>
      );
    }
    return reviews
      .slice(0, RECENT_REVIEW_COUNT)
      .map((review) => <Fragment key={review.id}>{renderReview(review)}</Fragment>);
  }

  return (
    <>
      <SectionHeader
        title={t("profile.reviews.title")}
        actionLabel={t("common.actions.seeAll")}
        onAction={reviews?.length > RECENT_REVIEW_COUNT ? onSeeAll : undefined}
      />
      {renderContent()}
      {overlays}
    </>
  );
}
