import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { Keyboard, View } from "react-native";

import JobLocationFields from "@/app/jobs/JobLocationFields";
import { useFieldScroll } from "@/app/jobs/useFieldScroll";
import { useSaveJob } from "@/app/jobs/useSaveJob";
import ActionFooter from "@/components/common/ActionFooter";
import DiscardDialog from "@/components/common/DiscardDialog";
import FormScreen from "@/components/common/FormScreen";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import SelectField from "@/components/common/SelectField";
import TextField from "@/components/common/TextField";
import JobStartFields from "@/components/jobs/JobStartFields";
import JobTermsFields from "@/components/jobs/JobTermsFields";
import SensitiveTextNotice from "@/components/jobs/SensitiveTextNotice";
import { useServices } from "@/contexts/ServicesContext";
import { JOB_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormatters } from "@/hooks/useFormatters";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { JOB_TYPE_APPEARANCE } from "@/styles/jobAppearance";
import { TONES } from "@/styles/tones";
import { bindField } from "@/utils/bindField";
import { buildJobFormSchema } from "@/utils/jobFormSchema";
import { buildJobInput, JOB_FORM_FIELD_NAMES } from "@/utils/jobFormValues";
import { getJobTypeOptions } from "@/utils/jobOptions";
import { showErrorToast } from "@/utils/toasts";

/** Saves changes to `editedJob` or, without it, posts a new job. */
export default function JobForm({ appBar, initialValues, editedJob }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { clock } = useServices();
  const { formatMoney } = useFormatters();
  const saveJob = useSaveJob(editedJob?.id);
  const { runMutation, isRunning } = useMutationRunner();
  const { scrollViewRef, trackFields, scrollToFirstField } = useFieldScroll();

  const formik = useFormik({
    initialValues,
    validateOnMount: true,
    validationSchema: () => buildJobFormSchema({ t, formatMoney, now: clock.now() }),
    onSubmit: (values, form) =>
      runMutation(() => saveJob(buildJobInput(values)), {
        form,
        fieldNames: JOB_FORM_FIELD_NAMES,
        successMessage: editedJob ? t("jobs.form.saved") : t("jobs.form.posted"),
        onSuccess: handleSaved,
      }),
  });
  const discardGuard = useDiscardGuard(formik.dirty);
  const typeAppearance = JOB_TYPE_APPEARANCE[formik.values.type];

  function handleSaved(job) {
    const params = { segment: "mine", postedJobId: job.id };
    discardGuard.leaveScreen(() =>
      editedJob ? navigation.goBack() : navigation.popTo("Tabs", { screen: "Jobs", params }),
    );
  }

  async function handleSubmitPress() {
    Keyboard.dismiss();
    const invalidFieldNames = Object.keys(await formik.validateForm());
    if (invalidFieldNames.length > 0) {
      showErrorToast(t("jobs.form.errors.summary"));
      scrollToFirstField(invalidFieldNames);
    }
    formik.handleSubmit();
  }

  const footer = (
    <ActionFooter
      caption={editedJob?.applicantCount > 0 ? t("jobs.form.applicantsNotified") : undefined}
    >
      <PillButton
        label={editedJob ? t("jobs.form.save") : t("jobs.form.post")}
        isLoading={isRunning}
        onPress={handleSubmitPress}
      />
    </ActionFooter>
  );

  return (
    <FormScreen appBar={appBar} footer={footer} scrollViewRef={scrollViewRef}>
      <NoticeBanner icon="lock-closed" message={t("jobs.form.privacyWarning")} />
      <SelectField
        {...bindField(formik, "type")}
        label={t("jobs.form.type")}
        options={getJobTypeOptions(t)}
        icon={typeAppearance.icon}
        iconColor={TONES[typeAppearance.tone].color}
      />
      <View onLayout={trackFields("title")} className="gap-4">
        <TextField
          {...bindField(formik, "title")}
          label={t("jobs.form.title")}
          placeholder={t("jobs.form.titlePlaceholder")}
          maxLength={JOB_INPUT_LIMITS.title.maxLength}
        />
        <SensitiveTextNotice text={formik.values.title} />
      </View>
      <View onLayout={trackFields("city", "district", "venueName")} className="gap-4">
        <JobLocationFields formik={formik} />
        <SensitiveTextNotice text={formik.values.venueName} />
      </View>
      <View onLayout={trackFields("date", "time")}>
        <JobStartFields formik={formik} />
      </View>
      <View onLayout={trackFields("duration", "fee")}>
        <JobTermsFields formik={formik} />
      </View>
      <View onLayout={trackFields("description")} className="gap-4">
        <TextField
          {...bindField(formik, "description")}
          label={t("jobs.form.description")}
          placeholder={t("jobs.form.descriptionPlaceholder")}
          maxLength={JOB_INPUT_LIMITS.description.maxLength}
          isOptional
          multiline
        />
        <SensitiveTextNotice text={formik.values.description} />
      </View>
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
