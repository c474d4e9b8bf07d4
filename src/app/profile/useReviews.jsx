import { useCallback } from "react";
import { useSelector } from "react-redux";

import { useSafetyActions } from "@/app/safety/useSafetyActions";
import ReviewCard from "@/components/profile/ReviewCard";
import { usePagedItems } from "@/hooks/usePagedItems";
import { selectUserId } from "@/store/sessionSlice";
import { useListUserReviewsInfiniteQuery } from "@/store/usersApi";

/** Loads the reviews of `userId` and renders them. Anyone but its author can report a review. */
export function useReviews(userId) {
  const currentUserId = useSelector(selectUserId);
  const query = useListUserReviewsInfiniteQuery(userId);
  const reviews = usePagedItems(query);
  const { openReport, overlays } = useSafetyActions();

  const renderReview = useCallback(
    (review) => (
      <ReviewCard
        review={review}
        onReport={review.authorId === currentUserId ? undefined : openReport}
      />
    ),
    [currentUserId, openReport],
  );

  return { query, reviews, renderReview, overlays };
}
