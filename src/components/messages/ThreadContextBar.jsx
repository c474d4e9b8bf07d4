import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import IconTile from "@/components/common/IconTile";
import JobTypeTile from "@/components/common/JobTypeTile";
import RowLayout from "@/components/common/RowLayout";
import { useFormatters } from "@/hooks/useFormatters";
import { getJobDisplayStatus } from "@/utils/jobStatus";

/** Each text has one line, which leaves room for messages above the keyboard on a small phone. */
function ContextRow({ tile, title, subtitle, onPress }) {
  return (
    <View className="border-b border-outline bg-surface px-4">
      <RowLayout label={`${title}, ${subtitle}`} onPress={onPress} className="-my-0.5">
        {tile}
        <View className="flex-1">
          <AppText weight="medium" numberOfLines={1}>
            {title}
          </AppText>
          <AppText variant="caption" numberOfLines={1}>
            {subtitle}
          </AppText>
        </View>
      </RowLayout>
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
        tile={<IconTile icon="location" tone="success" />}
        title={venueName}
        subtitle={t("messages.fromMap")}
      />
    );
  }

  const status = t(`common.statuses.${getJobDisplayStatus(job)}`);
  return (
    <ContextRow
      tile={<JobTypeTile type={job.type} />}
      title={job.title}
      subtitle={`${formatDateTime(job.startAt)} · ${status}`}
      onPress={onJobPress}
    />
  );
}
