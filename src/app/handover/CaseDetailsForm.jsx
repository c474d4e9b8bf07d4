import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import DiscardDialog from "@/components/common/DiscardDialog";
import FieldRow from "@/components/common/FieldRow";
import FormScreen from "@/components/common/FormScreen";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import TextField from "@/components/common/TextField";
import { CASE_DETAILS_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFocusOrder } from "@/hooks/useFocusOrder";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useUpdateCaseDetailsMutation } from "@/store/handoverApi";
import { bindField } from "@/utils/bindField";
import { buildTextFormSchema } from "@/utils/textFormSchema";

export default function CaseDetailsForm({ jobId, caseDetails, appBar }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [updateCaseDetails] = useUpdateCaseDetailsMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const getFocusProps = useFocusOrder();
  const { court, fileNumber, representedSide, instructions } = caseDetails;
  const validationSchema = buildTextFormSchema(CASE_DETAILS_INPUT_LIMITS, t);

  const formik = useFormik({
    initialValues: { court, fileNumber, representedSide, instructions },
    enableReinitialize: true,
    validationSchema,
    onSubmit: (values, form) =>
      runMutation(() => updateCaseDetails({ jobId, ...validationSchema.cast(values) }), {
        form,
        successMessage: t("handover.caseDetails.saved"),
        onSuccess: () => discardGuard.leaveScreen(navigation.goBack),
      }),
  });
  const discardGuard = useDiscardGuard(formik.dirty);

  const getFieldProps = (name, nextName) => ({
    label: t(`handover.caseDetails.fields.${name}`),
    placeholder: t(`handover.caseDetails.placeholders.${name}`),
    ...bindField(formik, name),
    ...getFocusProps(name, nextName),
  });

  return (
    <FormScreen
      appBar={appBar}
      footer={
        <ActionFooter>
          <PillButton
            label={t("common.actions.save")}
            isLoading={isRunning}
            onPress={formik.submitForm}
          />
        </ActionFooter>
      }
    >
      <NoticeBanner
        tone="success"
        icon="lock-closed"
        message={t("handover.caseDetails.writerNotice")}
      />
      <TextField {...getFieldProps("court", "fileNumber")} autoCapitalize="words" />
      <FieldRow>
        <TextField
          {...getFieldProps("fileNumber", "representedSide")}
          autoCorrect={false}
          keyboardType="numbers-and-punctuation"
        />
        <TextField {...getFieldProps("representedSide", "instructions")} />
      </FieldRow>
      <TextField
        {...getFieldProps("instructions")}
        maxLength={CASE_DETAILS_INPUT_LIMITS.instructions.maxLength}
        multiline
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
