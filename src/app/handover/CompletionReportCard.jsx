import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AttachmentRow from "@/app/handover/AttachmentRow";
import { useSharedAttachments } from "@/app/handover/useAttachments";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import SectionHeader from "@/components/common/SectionHeader";
import { useFormatters } from "@/hooks/useFormatters";

function NextHearingRow({ job, nextHearingAt }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const postButton = (
    <PillButton
      variant="secondary"
      size="small"
      label={t("handover.report.post")}
      aria-label={t("handover.report.postNextHearing")}
      onPress={() =>
        navigation.navigate("JobForm", { sourceJobId: job.id, startAt: nextHearingAt })
      }
    />
  );

  return (
    <ListRow
      icon="calendar-outline"
      title={t("handover.report.nextHearing")}
      subtitle={formatDateTime(nextHearingAt)}
      action={job.role === "owner" ? postButton : null}
    />
  );
}

export default function CompletionReportCard({ job }) {
  const { t } = useTranslation();
  const { formatDateTime } = useFormatters();
  const hearingRecords = useSharedAttachments(job, "hearing_record");
  const { summary, nextHearingAt, claimedAt, isEarly } = job.assignment.report;
  const hasEarlyNotice = isEarly && job.allowedActions.includes("confirm-done");

  return (
    <Card variant="list">
      <View className="gap-1.5 py-3.5">
        <SectionHeader title={t("handover.report.heading")} caption={formatDateTime(claimedAt)} />
        <AppText selectable color={summary ? "foreground" : "foregroundMuted"}>
          {summary || t("handover.report.noSummary")}
        </AppText>
        {hasEarlyNotice ? (
          <NoticeBanner icon="time" message={t("handover.report.earlyNotice")} className="mt-1" />
        ) : null}
      </View>
      {hearingRecords.map((attachment) => (
        <AttachmentRow key={attachment.id} attachment={attachment} />
      ))}
      {nextHearingAt ? <NextHearingRow job={job} nextHearingAt={nextHearingAt} /> : null}
    </Card>
  );
}
