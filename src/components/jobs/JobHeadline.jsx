import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import JobStatusBadge from "@/components/common/JobStatusBadge";
import JobTypeBadge from "@/components/common/JobTypeBadge";
import { useFormatters } from "@/hooks/useFormatters";
import { getJobDisplayStatus } from "@/utils/jobStatus";

function getPersonalStatusLabel({ role, status }, t) {
  if (role === "assignee" && status === "assigned") return t("jobs.detail.assignedToYou");
  if (role === "owner" && status === "done_claimed")
    return t("jobs.detail.awaitingYourConfirmation");
  return undefined;
}

/** The type, status, title and fee of `job`. */
export default function JobHeadline({ job }) {
  const { t } = useTranslation();
  const { formatMoney } = useFormatters();

  return (
    <View className="gap-2.5">
      <View className="flex-row flex-wrap gap-2">
        <JobTypeBadge type={job.type} />
        <JobStatusBadge status={getJobDisplayStatus(job)} label={getPersonalStatusLabel(job, t)} />
      </View>
      <View className="flex-row flex-wrap items-end gap-x-4 gap-y-1">
        {/* No `shrink`: Yoga ignores the basis of a sole flexible child, and would never wrap. */}
        <AppText variant="title" role="heading" aria-level={2} className="grow basis-48">
          {job.title}
        </AppText>
        <AppText variant="display">{formatMoney(job.feeKurus)}</AppText>
      </View>
    </View>
  );
}
