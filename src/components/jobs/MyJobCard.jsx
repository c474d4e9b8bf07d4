import { memo } from "react";
import isEqual from "react-fast-compare";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import Divider from "@/components/common/Divider";
import Icon from "@/components/common/Icon";
import JobStatusBadge from "@/components/common/JobStatusBadge";
import { useFormatters } from "@/hooks/useFormatters";
import { getApplicationDisplayStatus, getJobDisplayStatus } from "@/utils/jobStatus";

/**
 * A job that the user gave, took or applied to.
 *
 * @param {object} props
 * @param {import("@/generated/api").components["schemas"]["MyJob"]} props.job
 * @param {(jobId: string) => void} props.onPress Must be stable, because the card is memoised.
 */
function MyJobCard({ job, onPress }) {
  const { t } = useTranslation();
  const { formatDateTime, formatMoney } = useFormatters();
  const status =
    job.relation === "applied"
      ? getApplicationDisplayStatus(job, job.applicationStatus)
      : getJobDisplayStatus(job);

  return (
    <Card onPress={() => onPress(job.id)} className="gap-2">
      <View className="flex-row items-start gap-2">
        <View className="flex-1 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <JobStatusBadge status={status} />
          <AppText variant="caption">{t(`jobs.mine.relations.${job.relation}`)}</AppText>
        </View>
        <AppText variant="heading">{formatMoney(job.feeKurus)}</AppText>
      </View>

      <View className="gap-1">
        <AppText variant="heading" numberOfLines={2}>
          {job.title}
        </AppText>
        <AppText variant="caption" numberOfLines={2}>
          {`${formatDateTime(job.startAt)} · ${job.venueName}`}
        </AppText>
      </View>

      {job.nextAction && (
        <>
          <Divider className="my-1" />
          <View className="flex-row items-center gap-2">
            <AppText variant="control" color="accent" className="flex-1">
              {t(`jobs.mine.nextActions.${job.nextAction}`, { count: job.applicantCount })}
            </AppText>
            <Icon name="arrow-forward" size={18} color="accent" />
          </View>
        </>
      )}
    </Card>
  );
}

export default memo(MyJobCard, isEqual);
