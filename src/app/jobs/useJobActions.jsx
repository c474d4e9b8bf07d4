import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ApplySheet from "@/app/jobs/ApplySheet";
import CancelJobDialog from "@/app/jobs/CancelJobDialog";
import WithdrawDialog from "@/app/jobs/WithdrawDialog";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useOpenThread } from "@/hooks/useOpenThread";
import { useConfirmJobDoneMutation } from "@/store/jobsApi";

/**
 * Returns the button props of each action on `job` by name, and the `overlays` that the actions
 * open, which the screen renders once.
 */
export function useJobActions(job) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const applySheet = useDisclosure();
  const withdrawDialog = useDisclosure();
  const cancelDialog = useDisclosure();
  const { openThread, isOpening } = useOpenThread();
  const [confirmJobDone] = useConfirmJobDoneMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const jobId = job.id;

  const actions = {
    apply: { label: t("jobs.actions.apply"), onPress: applySheet.open },
    withdraw: { label: t("jobs.actions.withdraw"), onPress: withdrawDialog.open },
    cancel: { label: t("jobs.actions.cancel"), onPress: cancelDialog.open },
    message: {
      label: t("jobs.actions.message"),
      onPress: () => openThread({ userId: job.ownerId, jobId }),
      isLoading: isOpening,
    },
    edit: {
      label: job.isExpired ? t("jobs.actions.changeDate") : t("jobs.actions.edit"),
      onPress: () => navigation.navigate("JobForm", { jobId }),
    },
    postAgain: {
      label: t("jobs.actions.postAgain"),
      onPress: () => navigation.navigate("JobForm", { sourceJobId: jobId }),
    },
    "confirm-done": {
      label: t("jobs.actions.confirmDone"),
      onPress: () =>
        runMutation(() => confirmJobDone({ jobId }), {
          successMessage: t("jobs.actions.confirmedDone"),
        }),
      isLoading: isRunning,
    },
    rate: { label: t("jobs.actions.rate"), onPress: () => navigation.navigate("Rate", { jobId }) },
  };

  const overlays = (
    <>
      <ApplySheet job={job} isVisible={applySheet.isVisible} onClose={applySheet.close} />
      <WithdrawDialog
        jobId={jobId}
        isVisible={withdrawDialog.isVisible}
        onClose={withdrawDialog.close}
      />
      <CancelJobDialog job={job} isVisible={cancelDialog.isVisible} onClose={cancelDialog.close} />
    </>
  );

  return { actions, overlays };
}
