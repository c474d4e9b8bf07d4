import { useTranslation } from "react-i18next";
import { View } from "react-native";

import JobTypeTile from "@/components/common/JobTypeTile";
import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { getJobDisplayStatus } from "@/utils/jobStatus";

/** Each text has one line, which leaves room for messages above the keyboard on a small phone. */
function ContextRow(rowProps) {
  return (
    <View className="border-b border-outline bg-surface px-4">
      <ListRow numberOfLines={1} className="-my-0.5" {...rowProps} />
    </View>
  );
}

/** Shows where `thread` started: a link to its job, or its venue on the map. */
export default function ThreadContextBar({ thread: { job, venueName }, onJobPress }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();

  if (!job) {
    return (
      <ContextRow
        icon="location"
        tone="success"
        title={venueName}
        subtitle={t("messages.fromMap")}
      />
    );
  }

  const status = t(`common.statuses.${getJobDisplayStatus(job)}`);
  return (
    <ContextRow
      leading={<JobTypeTile type={job.type} />}
      title={job.title}
      subtitle={`${formatDateTime(job.startAt)} · ${status}`}
      onPress={onJobPress}
    />
  );
}
