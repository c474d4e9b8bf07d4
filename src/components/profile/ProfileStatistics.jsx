import { useTranslation } from "react-i18next";

import StatisticsRow from "@/components/common/StatisticsRow";
import { useFormatters } from "@/hooks/useFormatters";

export default function ProfileStatistics({ user }) {
  const { t } = useTranslation();
  const { formatRating } = useFormatters();
  const { ratingAvg, ratingCount, givenJobCount, takenJobCount } = user;

  const ratingItem =
    ratingCount > 0
      ? {
          icon: "star",
          value: formatRating(ratingAvg),
          label: t("profile.statistics.reviews", { count: ratingCount }),
        }
      : { icon: "star-outline", value: "–", label: t("common.newMember") };

  return (
    <StatisticsRow
      items={[
        ratingItem,
        { value: givenJobCount, label: t("profile.statistics.given", { count: givenJobCount }) },
        { value: takenJobCount, label: t("profile.statistics.taken", { count: takenJobCount }) },
      ]}
    />
  );
}
