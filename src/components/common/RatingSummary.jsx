import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useFormatters } from "@/hooks/useFormatters";
import { isDeletedUser } from "@/utils/userFormatters";

function RatingValue({ user }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();

  if (user.ratingCount === 0) {
    return (
      <View className="flex-row items-center gap-[3px]">
        <Icon name="star-outline" size={13} color="foregroundMuted" />
        <AppText variant="caption">{t("common.newMember")}</AppText>
      </View>
    );
  }

  const rating = formatRating(user.ratingAvg);
  return (
    <View
      accessible
      role="img"
      aria-label={t("common.ratingSummary", { rating, count: user.ratingCount })}
      className="flex-row items-center gap-[3px]"
    >
      <Icon name="star" size={13} color="rating" />
      <AppText variant="label">{rating}</AppText>
      <AppText variant="caption">{`(${user.ratingCount})`}</AppText>
    </View>
  );
}

/** The average rating and review count of `user`, then `suffix`. A deleted user has no rating. */
export default function RatingSummary({ user, suffix }) {
  return (
    <View className="flex-row flex-wrap items-center gap-x-2.5">
      {isDeletedUser(user) ? null : <RatingValue user={user} />}
      {suffix ? (
        <AppText variant="caption" className="shrink">
          {suffix}
        </AppText>
      ) : null}
    </View>
  );
}
