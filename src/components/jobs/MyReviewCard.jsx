import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import SectionHeader from "@/components/common/SectionHeader";
import Stars from "@/components/common/Stars";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";

/** The review that the user wrote, with an edit action until its `editableUntil`. */
export default function MyReviewCard({ review, onEdit }) {
  const { t } = useTranslation();
  const { formatCalendarDate } = useFormatters();
  const isEditable = useNow() < new Date(review.editableUntil);

  return (
    <Card className="gap-1.5">
      <SectionHeader
        title={t("jobs.rate.myReview")}
        actionLabel={t("jobs.rate.edit")}
        onAction={isEditable ? onEdit : undefined}
      />
      <Stars value={review.stars} size={18} />
      {review.comment ? <AppText>{review.comment}</AppText> : null}
      {isEditable && (
        <AppText variant="caption">
          {t("jobs.rate.editableUntil", { date: formatCalendarDate(review.editableUntil) })}
        </AppText>
      )}
    </Card>
  );
}
