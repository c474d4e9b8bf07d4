import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import AcknowledgeDialog from "@/app/handover/AcknowledgeDialog";
import RejectCompletionSheet from "@/app/handover/RejectCompletionSheet";
import UnassignSheet from "@/app/handover/UnassignSheet";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useCheckInToJobMutation } from "@/store/handoverApi";
import { hasActiveAssignment } from "@/utils/jobStatus";

function useCheckInAction(jobId) {
  const { t } = useTranslation();
  const [checkInToJob] = useCheckInToJobMutation();
  const { runMutation, isRunning } = useMutationRunner();

  return {
    label: t("handover.checkIn.action"),
    isLoading: isRunning,
    onPress: () =>
      runMutation(() => checkInToJob({ jobId }), { successMessage: t("handover.checkIn.success") }),
  };
}

/**
 * Returns the handover controls of Job Detail: footer `actions` by their name in `allowedActions`,
 * `menuItems`, and the `overlays` that both open.
 */
export function useHandoverActions(job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const checkInAction = useCheckInAction(job.id);
  const acknowledgeDialog = useDisclosure();
  const rejectionSheet = useDisclosure();
  const unassignSheet = useDisclosure();

  const openScreen = (routeName) => navigation.navigate(routeName, { jobId: job.id });
  // During an active assignment, the case details and files have their own rows on the screen.
  const isOwnerWithoutAssignee = job.role === "owner" && !hasActiveAssignment(job);

  const actions = {
    acknowledge: { label: t("handover.acknowledge.action"), onPress: acknowledgeDialog.open },
    "check-in": checkInAction,
    "mark-done": {
      label: t("handover.report.action"),
      onPress: () => openScreen("CompletionReport"),
    },
    "reject-completion": { label: t("handover.rejection.action"), onPress: rejectionSheet.open },
  };
  const menuItems = [
    isOwnerWithoutAssignee && {
      label: t("handover.caseDetails.title"),
      icon: "lock-closed-outline",
      onPress: () => openScreen("CaseDetails"),
    },
    isOwnerWithoutAssignee &&
      job.assignment && {
        label: t("handover.files.title"),
        icon: "document-attach-outline",
        onPress: () => openScreen("Attachments"),
      },
    job.assignment && {
      label: t("handover.history.title"),
      icon: "time-outline",
      onPress: () => openScreen("JobHistory"),
    },
    job.allowedActions.includes("unassign") && {
      label: t(`handover.unassign.${job.role}.action`),
      icon: "person-remove-outline",
      isDestructive: true,
      onPress: unassignSheet.open,
    },
  ].filter(Boolean);
  const overlays = (
    <>
      <AcknowledgeDialog
        job={job}
        isVisible={acknowledgeDialog.isVisible}
        onClose={acknowledgeDialog.close}
      />
      <RejectCompletionSheet
        job={job}
        isVisible={rejectionSheet.isVisible}
        onClose={rejectionSheet.close}
      />
      <UnassignSheet job={job} isVisible={unassignSheet.isVisible} onClose={unassignSheet.close} />
    </>
  );

  return { actions, menuItems, overlays };
}
