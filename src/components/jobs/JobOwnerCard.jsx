import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import StatisticsRow from "@/components/common/StatisticsRow";
import UserRow from "@/components/common/UserRow";
import { useFormatters } from "@/hooks/useFormatters";
import { toTurkeyTime } from "@/utils/turkeyTime";

/** The profile summary of a job's owner. A deleted owner has no profile to open. */
export default function JobOwnerCard({ owner, onPress }) {
  const { t } = useTranslation();
  const { formatBarName } = useFormatters();

  if (owner.deleted) {
    return (
      <Card variant="list">
        <UserRow user={owner} />
      </Card>
    );
  }
  const statistics = [
    {
      value: owner.givenJobCount,
      label: t("profile.statistics.given", { count: owner.givenJobCount }),
    },
    {
      value: owner.takenJobCount,
      label: t("profile.statistics.taken", { count: owner.takenJobCount }),
    },
    { value: toTurkeyTime(owner.createdAt).getFullYear(), label: t("jobs.detail.ownerJoined") },
  ];

  return (
    <Card variant="list">
      <UserRow user={owner} detail={formatBarName(owner)} onPress={onPress} />
      <StatisticsRow items={statistics} className="py-3" />
    </Card>
  );
}
