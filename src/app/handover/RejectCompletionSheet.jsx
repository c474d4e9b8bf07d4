import { useTranslation } from "react-i18next";
import { object } from "yup";

import { useJobActionForm } from "@/app/jobs/useJobActionForm";
import ActionFooter from "@/components/common/ActionFooter";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import { REJECT_COMPLETION_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useRejectCompletionMutation } from "@/store/handoverApi";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

const NOTE_LIMITS = REJECT_COMPLETION_INPUT_LIMITS.note;

export default function RejectCompletionSheet({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const [rejectCompletion] = useRejectCompletionMutation();
  const formik = useJobActionForm({
    initialValues: { note: "" },
    validationSchema: object({
      note: buildTextSchema(NOTE_LIMITS, t).required(t("handover.rejection.noteRequired")),
    }),
    sendRequest: ({ note }) => rejectCompletion({ jobId: job.id, note: note.trim() }),
    successMessage: t("handover.rejection.success"),
    onClose,
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("handover.rejection.title")}
      subtitle={t("handover.rejection.subtitle")}
      footer={
        <ActionFooter>
          <PillButton
            label={t("handover.rejection.submit")}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </ActionFooter>
      }
    >
      <NoticeBanner message={t("handover.rejection.onceNotice")} />
      <TextField
        label={t("handover.rejection.note")}
        maxLength={NOTE_LIMITS.maxLength}
        multiline
        {...bindField(formik, "note")}
      />
    </Sheet>
  );
}
