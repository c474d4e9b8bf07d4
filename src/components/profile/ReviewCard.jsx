import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import IconButton from "@/components/common/IconButton";
import Stars from "@/components/common/Stars";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";

/** A ReceivedReview. `onReport({ type, id })` adds a report button. */
function ReviewCard({ review, onReport }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();

  return (
    <Card className="gap-1.5">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
        <UserName user={review.author} variant="body" weight="semibold" />
        <Stars value={review.stars} />
      </View>
      {review.comment ? <AppText>{review.comment}</AppText> : null}
      <View className="flex-row items-center">
        <AppText variant="caption" className="flex-1">
          {`${t(`common.jobTypes.${review.jobType}`)} · ${formatCalendarDate(review.createdAt)}`}
        </AppText>
        {onReport ? (
          <IconButton
            icon="flag-outline"
            color="foregroundMuted"
            label={t("safety.report.titles.review")}
            onPress={() => onReport({ type: "review", id: review.id })}
            className="-my-3 -mr-3"
          />
        ) : null}
      </View>
    </Card>
  );
}

export default memo(ReviewCard);
