import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { object, string } from "yup";

import { useJobActionForm } from "@/app/jobs/useJobActionForm";
import ActionFooter from "@/components/common/ActionFooter";
import FieldLayout from "@/components/common/FieldLayout";
import OptionRow from "@/components/common/OptionRow";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import TextField from "@/components/common/TextField";
import { UNASSIGN_REASONS } from "@/generated/enums";
import { UNASSIGN_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useUnassignJobMutation } from "@/store/handoverApi";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

const REASONS = {
  owner: UNASSIGN_REASONS,
  assignee: UNASSIGN_REASONS.filter((reason) => reason !== "no_show"),
};

export default function UnassignSheet({ job, isVisible, onClose }) {
  const { t } = useTranslation();
  const [unassignJob] = useUnassignJobMutation();
  const party = job.role === "owner" ? "owner" : "assignee";
  const formik = useJobActionForm({
    initialValues: { reason: "", note: "" },
    validationSchema: object({
      reason: string().required(t("handover.unassign.reasonRequired")),
      note: buildTextSchema(UNASSIGN_INPUT_LIMITS.note, t),
    }),
    sendRequest: ({ reason, note }) => unassignJob({ jobId: job.id, reason, note: note.trim() }),
    successMessage: t(`handover.unassign.${party}.success`),
    onClose,
  });
  const reasonField = bindField(formik, "reason");

  return (
    <Sheet
      isVisible={isVisible}
      onClose={onClose}
      title={t(`handover.unassign.${party}.title`)}
      subtitle={t(`handover.unassign.${party}.subtitle`)}
      footer={
        <ActionFooter>
          <PillButton
            variant="destructive"
            label={t(`handover.unassign.${party}.action`)}
            isLoading={formik.isSubmitting}
            onPress={formik.submitForm}
          />
        </ActionFooter>
      }
    >
      <FieldLayout label={t("handover.unassign.reason")} error={reasonField.error}>
        <View role="radiogroup" aria-label={t("handover.unassign.reason")}>
          {REASONS[party].map((reason) => (
            <OptionRow
              key={reason}
              label={t(`handover.unassign.reasons.${reason}`)}
              isSelected={reason === reasonField.value}
              onPress={() => reasonField.onChange(reason)}
            />
          ))}
        </View>
      </FieldLayout>
      <TextField
        label={t("handover.unassign.note")}
        maxLength={UNASSIGN_INPUT_LIMITS.note.maxLength}
        multiline
        isOptional
        {...bindField(formik, "note")}
      />
    </Sheet>
  );
}
