import { useNavigation } from "@react-navigation/native";
import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { number, object } from "yup";

import ActionFooter from "@/components/common/ActionFooter";
import AppText from "@/components/common/AppText";
import DiscardDialog from "@/components/common/DiscardDialog";
import FormScreen from "@/components/common/FormScreen";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import PillButton from "@/components/common/PillButton";
import TextField from "@/components/common/TextField";
import StarField from "@/components/jobs/StarField";
import { REVIEW_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsShortWindow } from "@/hooks/useIsShortWindow";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useRateJobMutation, useUpdateReviewMutation } from "@/store/jobsApi";
import { getCounterpart } from "@/utils/assignments";
import { bindField } from "@/utils/bindField";
import { buildTextSchema } from "@/utils/textSchema";

function buildReviewSchema(t) {
  return object({
    stars: number().min(REVIEW_INPUT_LIMITS.stars.minimum, t("jobs.rate.starsRequired")),
    comment: buildTextSchema(REVIEW_INPUT_LIMITS.comment, t),
  });
}

export default function RateForm({ appBar, job }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatCalendarDate, formatUserName } = useFormatters();
  const isShortWindow = useIsShortWindow();
  const [rateJob] = useRateJobMutation();
  const [updateReview] = useUpdateReviewMutation();
  const { runMutation, isRunning } = useMutationRunner();
  const { myReview } = job;
  const counterpart = getCounterpart(job);

  function saveReview({ stars, comment }) {
    const input = { jobId: job.id, stars, comment: comment.trim() };
    return myReview ? updateReview({ reviewId: myReview.id, ...input }) : rateJob(input);
  }

  const formik = useFormik({
    initialValues: { stars: myReview?.stars ?? 0, comment: myReview?.comment ?? "" },
    validationSchema: () => buildReviewSchema(t),
    onSubmit: (values, form) =>
      runMutation(() => saveReview(values), {
        form,
        successMessage: myReview ? t("jobs.rate.saved") : t("jobs.rate.success"),
        onSuccess: handleSaved,
      }),
  });
  const discardGuard = useDiscardGuard(formik.dirty);

  function handleSaved() {
    discardGuard.leaveScreen(() => navigation.goBack());
  }

  const footer = (
    <ActionFooter>
      <PillButton
        label={myReview ? t("jobs.rate.save") : t("jobs.rate.submit")}
        isLoading={isRunning}
        onPress={formik.handleSubmit}
      />
    </ActionFooter>
  );

  return (
    <FormScreen appBar={appBar} footer={footer}>
      <View className={`items-center gap-3 ${isShortWindow ? "pt-0" : "pt-6"}`}>
        <InitialsAvatar user={counterpart} size={isShortWindow ? "medium" : "xlarge"} />
        <AppText variant="title" role="heading" aria-level={2} className="text-center">
          {t("jobs.rate.question", { name: formatUserName(counterpart) })}
        </AppText>
        <AppText variant="caption" className="text-center">
          {`${job.title}\n${formatCalendarDate(job.startAt)}`}
        </AppText>
      </View>
      <StarField {...bindField(formik, "stars")} />
      <TextField
        {...bindField(formik, "comment")}
        label={t("jobs.rate.comment")}
        placeholder={t("jobs.rate.commentPlaceholder")}
        hint={
          myReview
            ? t("jobs.rate.editHint", { date: formatCalendarDate(myReview.editableUntil) })
            : t("jobs.rate.hint")
        }
        maxLength={REVIEW_INPUT_LIMITS.comment.maxLength}
        isOptional
        multiline
      />
      <DiscardDialog {...discardGuard.dialogProps} />
    </FormScreen>
  );
}
