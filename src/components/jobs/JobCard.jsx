import { memo } from "react";
import isEqual from "react-fast-compare";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import Card from "@/components/common/Card";
import Divider from "@/components/common/Divider";
import Icon from "@/components/common/Icon";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import JobTypeBadge from "@/components/common/JobTypeBadge";
import RatingSummary from "@/components/common/RatingSummary";
import UserName from "@/components/common/UserName";
import UrgencyBadge from "@/components/jobs/UrgencyBadge";
import { useFormatters } from "@/hooks/useFormatters";

function DetailLine({ icon, children }) {
  return (
    <View className="flex-row gap-1.5">
      <View className="pt-0.5">
        <Icon name={icon} size={15} color="foregroundMuted" />
      </View>
      <AppText variant="caption" className="flex-1">
        {children}
      </AppText>
    </View>
  );
}

/**
 * An open job in a list.
 *
 * @param {object} props
 * @param {import("@/generated/api").components["schemas"]["OpenJob"]} props.job
 * @param {(jobId: string) => void} props.onPress Must be stable, because the card is memoised.
 */
function JobCard({ job, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatDuration, formatMoney } = useFormatters();

  return (
    <Card onPress={() => onPress(job.id)}>
      <View className="gap-2">
        <View className="flex-row items-start gap-2">
          <View className="flex-1 flex-row flex-wrap gap-2">
            <JobTypeBadge type={job.type} />
            {job.role === "owner" && <Badge label={t("jobs.card.ownJob")} />}
            {job.role === "applicant" && (
              <Badge label={t("jobs.card.applied")} tone="info" icon="checkmark" />
            )}
            {job.role === "other" && <UrgencyBadge startAt={job.startAt} />}
          </View>
          <AppText variant="heading" weight="bold" className="pt-px">
            {formatMoney(job.feeKurus)}
          </AppText>
        </View>

        <View className="gap-1">
          <AppText variant="heading" numberOfLines={2}>
            {job.title}
          </AppText>
          <DetailLine icon="location-outline">{`${job.venueName} · ${job.district}, ${job.city}`}</DetailLine>
          <DetailLine icon="time-outline">
            <AppText variant="label">{formatDateTime(job.startAt)}</AppText>
            {` · ${formatDuration(job.durationMin)}`}
          </DetailLine>
        </View>

        <Divider className="my-1" />

        <View className="flex-row flex-wrap items-center justify-between gap-x-3 gap-y-1">
          <View className="max-w-full flex-row items-center gap-2">
            <InitialsAvatar user={job.owner} size="small" />
            <UserName user={job.owner} variant="label" weight="medium" numberOfLines={1} />
            <RatingSummary user={job.owner} />
          </View>
          <AppText variant="caption">{getApplicantCountText(job, t)}</AppText>
        </View>
      </View>
    </Card>
  );
}

function getApplicantCountText({ applicantCount, role }, t) {
  if (applicantCount > 0) {
    return t("jobs.card.applicantCount", { count: applicantCount });
  }
  return role === "owner" ? t("jobs.card.noApplicants") : t("jobs.card.beFirst");
}

// A refetch replaces the object of every job whose index changed, so props are compared by value.
export default memo(JobCard, isEqual);
