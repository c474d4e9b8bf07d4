import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import isEqual from "react-fast-compare";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AssignDialog from "@/app/jobs/AssignDialog";
import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import ButtonRow from "@/components/common/ButtonRow";
import Card from "@/components/common/Card";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import UserRow from "@/components/common/UserRow";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";
import { useOpenThread } from "@/hooks/useOpenThread";

function ApplicantCard({ application, canAssign, hasOtherApplicants }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatBarName, formatUserName } = useFormatters();
  const { openThread, isOpening } = useOpenThread();
  const assignDialog = useDisclosure();
  const isNarrowWindow = useIsNarrowWindow();
  const { applicant, jobId, message, isAtVenue, hasScheduleConflict } = application;
  const name = formatUserName(applicant);
  const venueBadge = isAtVenue && (
    <Badge label={t("jobs.applicants.atVenue")} tone="success" hasDot />
  );

  return (
    <Card className="gap-2.5">
      <UserRow
        user={applicant}
        detail={formatBarName(applicant)}
        trailing={!isNarrowWindow && venueBadge}
        onPress={() => navigation.navigate("UserProfile", { userId: applicant.id })}
        className="-my-3"
      />
      {isNarrowWindow && isAtVenue && <View className="flex-row">{venueBadge}</View>}
      {message ? <AppText>{message}</AppText> : null}
      {hasScheduleConflict && <NoticeBanner message={t("jobs.applicants.scheduleConflict")} />}
      <ButtonRow>
        <PillButton
          size="small"
          variant="secondary"
          icon="chatbubble-outline"
          label={t("jobs.actions.message")}
          aria-label={t("jobs.applicants.messageLabel", { name })}
          isLoading={isOpening}
          onPress={() => openThread({ userId: applicant.id, jobId })}
          className="min-w-[48%] grow"
        />
        <PillButton
          size="small"
          label={t("jobs.assign.action")}
          aria-label={t("jobs.applicants.assignLabel", { name })}
          disabled={!canAssign}
          onPress={assignDialog.open}
          className="min-w-[48%] grow"
        />
      </ButtonRow>
      <AssignDialog
        application={application}
        hasOtherApplicants={hasOtherApplicants}
        isVisible={assignDialog.isVisible}
        onClose={assignDialog.close}
      />
    </Card>
  );
}

export default memo(ApplicantCard, isEqual);
