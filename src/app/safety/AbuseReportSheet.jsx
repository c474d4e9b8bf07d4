import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object, string } from "yup";

import ActionFooter from "@/components/common/ActionFooter";
import FieldError from "@/components/common/FieldError";
import FormSheet from "@/components/common/FormSheet";
import OptionRow from "@/components/common/OptionRow";
import PillButton from "@/components/common/PillButton";
import TextField from "@/components/common/TextField";
import { ABUSE_REASONS } from "@/generated/enums";
import { ABUSE_REPORT_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useCreateAbuseReportMutation } from "@/store/safetyApi";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

const NOTE_LIMITS = ABUSE_REPORT_INPUT_LIMITS.note;

function buildReportSchema(t) {
  return object({
    reason: string().required(t("safety.report.reasonRequired")),
    note: buildTextSchema(NOTE_LIMITS, t),
  });
}

export default function AbuseReportSheet({ target, onClose }) {
  const { t } = useTranslation();
  const { runMutation, isRunning } = useMutationRunner();
  const [createAbuseReport] = useCreateAbuseReportMutation();

  function handleSubmit({ reason, note }, form) {
    const report = { targetType: target.type, targetId: target.id, reason, note: note.trim() };
    return runMutation(() => createAbuseReport(report), {
      form,
      successMessage: t("safety.report.success"),
      onSuccess: onClose,
    });
  }

  const formik = useFormik({
    initialValues: { reason: "", note: "" },
    validationSchema: () => buildReportSchema(t),
    onSubmit: handleSubmit,
  });
  const reasonField = bindField(formik, "reason");

  const footer = (
    <ActionFooter footnote={<FieldError message={reasonField.error} />}>
      <PillButton
        label={t("safety.report.submit")}
        isLoading={isRunning}
        onPress={formik.submitForm}
      />
    </ActionFooter>
  );

  return (
    <FormSheet
      title={t(`safety.report.titles.${target.type}`)}
      subtitle={t("safety.report.subtitle")}
      footer={footer}
      hasUnsavedChanges={formik.values.note.trim() !== ""}
      onClose={onClose}
    >
      <View role="radiogroup" aria-label={t("safety.report.reason")}>
        {ABUSE_REASONS.map((reason) => (
          <OptionRow
            key={reason}
            label={t(`safety.report.reasons.${reason}`)}
            isSelected={reason === reasonField.value}
            onPress={() => reasonField.onChange(reason)}
          />
        ))}
      </View>
      <TextField
        label={t("safety.report.note")}
        isOptional
        multiline
        maxLength={NOTE_LIMITS.maxLength}
        {...bindField(formik, "note")}
      />
    </FormSheet>
  );
}
