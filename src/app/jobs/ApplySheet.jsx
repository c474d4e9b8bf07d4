import { useTranslation } from "react-i18next";
import { object } from "yup";

import { useJobActionForm } from "@/app/jobs/useJobActionForm";
import ActionFooter from "@/components/common/ActionFooter";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import ScheduleHintNotice from "@/components/jobs/ScheduleHintNotice";
import { APPLICATION_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useFormatters } from "@/hooks/useFormatters";
import { useApplyToJobMutation } from "@/store/jobsApi";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

/** The form state lives outside the Sheet, so dismissing it loses no text. */
export default function ApplySheet({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const [applyToJob] = useApplyToJobMutation();
  const formik = useJobActionForm({
    initialValues: { message: "" },
    validationSchema: object({ message: buildTextSchema(APPLICATION_INPUT_LIMITS.message, t) }),
    sendRequest: ({ message }) => applyToJob({ jobId: job.id, message: message.trim() }),
    successMessage: t("jobs.apply.success"),
    onClose,
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("jobs.apply.title")}
      subtitle={t("jobs.apply.subtitle", { name: formatUserName(job.owner) })}
      footer={
        <ActionFooter>
          <PillButton
            label={t("jobs.apply.submit")}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </ActionFooter>
      }
    >
      {job.scheduleHint?.kind === "overlap" && <ScheduleHintNotice hint={job.scheduleHint} />}
      <TextField
        {...bindField(formik, "message")}
        label={t("jobs.apply.message")}
        placeholder={t("jobs.apply.messagePlaceholder")}
        maxLength={APPLICATION_INPUT_LIMITS.message.maxLength}
        isOptional
        multiline
      />
    </Sheet>
  );
}
