import { useTranslation } from "react-i18next";
import { View } from "react-native";

import JobActionDialog from "@/app/jobs/JobActionDialog";
import Divider from "@/components/common/Divider";
import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { useAcknowledgeJobMutation } from "@/store/handoverApi";

/** Shows the current time and fee, which may have been edited since the assignee applied. */
export default function AcknowledgeDialog({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatLongDateTime, formatMoney, formatUserName } = useFormatters();
  const [acknowledgeJob] = useAcknowledgeJobMutation();

  return (
    <JobActionDialog
      isVisible={isVisible}
      onClose={onClose}
      title={t("handover.acknowledge.title")}
      message={t("handover.acknowledge.message", { name: formatUserName(job.owner) })}
      confirmLabel={t("handover.acknowledge.action")}
      successMessage={t("handover.acknowledge.success")}
      sendRequest={() => acknowledgeJob({ jobId: job.id })}
    >
      <View>
        <ListRow
          icon="time-outline"
          title={formatLongDateTime(job.startAt)}
          subtitle={job.venueName}
        />
        <Divider />
        <ListRow
          icon="wallet-outline"
          title={formatMoney(job.feeKurus)}
          subtitle={t("handover.payment.fee")}
        />
      </View>
    </JobActionDialog>
  );
}
