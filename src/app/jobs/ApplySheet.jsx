import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { object } from "yup";

import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import ScheduleHintNotice from "@/components/jobs/ScheduleHintNotice";
import { APPLICATION_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useApplyToJobMutation } from "@/store/jobsApi";
import { bindField } from "@/utils/bindField";
import { isConflictError } from "@/utils/jobStatus";
import { buildTextSchema } from "@/utils/textSchema";

/** The form state lives outside the Sheet, so dismissing it loses no text. */
export default function ApplySheet({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const [applyToJob] = useApplyToJobMutation();
  const { runMutation, isRunning } = useMutationRunner();

  const formik = useFormik({
    initialValues: { message: "" },
    validationSchema: () =>
      object({ message: buildTextSchema(APPLICATION_INPUT_LIMITS.message, t) }),
    onSubmit: ({ message }, form) =>
      runMutation(() => applyToJob({ jobId: job.id, message: message.trim() }), {
        form,
        successMessage: t("jobs.apply.success"),
        onSuccess: onClose,
        onError: (error) => isConflictError(error) && onClose(),
      }),
  });

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t("jobs.apply.title")}
      subtitle={t("jobs.apply.subtitle", { name: formatUserName(job.owner) })}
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
      <PillButton
        label={t("jobs.apply.submit")}
        isLoading={isRunning}
        onPress={formik.handleSubmit}
      />
    </Sheet>
  );
}
