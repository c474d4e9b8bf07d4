import { useTranslation } from "react-i18next";

import { useReviews } from "@/app/profile/useReviews";
import AppBar from "@/components/common/AppBar";
import EmptyState from "@/components/common/EmptyState";
import PagedList from "@/components/common/PagedList";
import Screen from "@/components/common/Screen";
import SkeletonList from "@/components/common/SkeletonList";

export default function ReviewListScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { query, reviews, renderReview, overlays } = useReviews(route.params.userId);

  return (
    <Screen>
      <AppBar title={t("profile.reviews.title")} onBack={navigation.goBack} />
      <PagedList
        query={query}
        items={reviews}
        renderItem={({ item }) => renderReview(item)}
        hasBottomInset
        skeleton={<SkeletonList />}
        emptyState={
          <EmptyState
            icon="star-outline"
            title={t("profile.reviews.emptyTitle")}
            message={t("profile.reviews.emptyMessage")}
          />
        }
      />
      {overlays}
    </Screen>
  );
}
