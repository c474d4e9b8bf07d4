import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch, useSelector } from "react-redux";

import AddFilesButton from "@/app/handover/AddFilesButton";
import AttachmentCard from "@/app/handover/AttachmentCard";
import { useSharedAttachments } from "@/app/handover/useAttachments";
import { useCompletionReportForm } from "@/app/handover/useCompletionReportForm";
import ActionFooter from "@/components/common/ActionFooter";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import FormScreen from "@/components/common/FormScreen";
import PillButton from "@/components/common/PillButton";
import SectionHeader from "@/components/common/SectionHeader";
import CompletionReportFields from "@/components/handover/CompletionReportFields";
import { useServices } from "@/contexts/ServicesContext";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useMarkJobDoneMutation } from "@/store/handoverApi";
import { reportDraftRemoved } from "@/store/reportDraftsSlice";
import { selectJobUploads } from "@/store/uploadsSlice";
import { describeUploads } from "@/utils/attachmentFiles";
import { createReportInput } from "@/utils/completionReportForm";
import { isConflictError } from "@/utils/jobStatus";

const FORM_FIELD_NAMES = { expensesKurus: "expenses", nextHearingAt: "nextHearingDate" };

function HearingRecordSection({ job, uploads }) {
  const { t } = useTranslation();
  const hearingRecords = useSharedAttachments(job, "hearing_record");

  return (
    <View className="gap-2.5">
      <SectionHeader
        title={t(
          job.type === "hearing" ? "handover.report.hearingRecord" : "handover.report.otherRecords",
        )}
        caption={t("handover.report.optional")}
      />
      <AttachmentCard
        attachments={hearingRecords}
        uploads={uploads}
        className="border border-outline"
      />
      <AddFilesButton
        jobId={job.id}
        kind="hearing_record"
        variant="secondary"
        label={t("handover.files.add")}
      />
    </View>
  );
}

export default function CompletionReportForm({ job, appBar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const { clock } = useServices();
  const { formatDateTime } = useFormatters();
  const [markJobDone] = useMarkJobDoneMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const uploads = useSelector((state) => selectJobUploads(state, job.id, "hearing_record"));
  const earlyDialog = useDisclosure();

  const closeScreen = () => navigation.isFocused() && navigation.goBack();

  function sendReport(values, form) {
    return runMutation(() => markJobDone({ jobId: job.id, ...createReportInput(values) }), {
      form,
      fieldNames: FORM_FIELD_NAMES,
      successMessage: t("handover.report.success"),
      onSuccess: () => {
        dispatch(reportDraftRemoved(job.id));
        closeScreen();
      },
      onError: (error) => isConflictError(error) && closeScreen(),
    });
  }

  const formik = useCompletionReportForm(job, async (values, form) => {
    if (clock.now() < new Date(job.startAt)) earlyDialog.open();
    else await sendReport(values, form);
  });

  function getFooterCaption() {
    // The field with the error may be scrolled out of view.
    if (formik.submitCount > 0 && !formik.isValid) return t("errors.codes.validation_failed");
    return describeUploads(uploads, t) ?? t("handover.report.draftHint");
  }

  function handleConfirmEarly() {
    earlyDialog.close();
    sendReport(formik.values, formik);
  }

  return (
    <FormScreen
      appBar={appBar}
      footer={
        <ActionFooter caption={getFooterCaption()}>
          <PillButton
            label={t("handover.report.action")}
            isLoading={isRunning}
            onPress={formik.submitForm}
          />
        </ActionFooter>
      }
    >
      <CompletionReportFields formik={formik} />
      <HearingRecordSection job={job} uploads={uploads} />
      <ConfirmDialog
        isVisible={earlyDialog.isVisible}
        onClose={earlyDialog.close}
        title={t("handover.report.earlyTitle")}
        message={t("handover.report.earlyMessage", { time: formatDateTime(job.startAt) })}
        confirmLabel={t("handover.report.earlyConfirm")}
        onConfirm={handleConfirmEarly}
      />
    </FormScreen>
  );
}
