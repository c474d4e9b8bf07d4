import { useFormik } from "formik";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useSelector } from "react-redux";

import AppText from "@/components/common/AppText";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import TextField from "@/components/common/TextField";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { useRequestSignInCodeMutation } from "@/store/authApi";
import { selectHasSessionExpired } from "@/store/sessionSlice";
import { bindField } from "@/utils/bindField";
import { buildEmailFormSchema, normalizeEmail } from "@/utils/signInInput";

export default function EmailForm({ onCodeSent }) {
  const { t } = useTranslation();
  const hasSessionExpired = useSelector(selectHasSessionExpired);
  const { runMutation, isRunning } = useMutationRunner();
  const [requestSignInCode] = useRequestSignInCodeMutation();

  function handleSubmit(values, form) {
    const email = normalizeEmail(values.email);
    return runMutation(() => requestSignInCode(email), {
      form,
      onSuccess: () => onCodeSent(email),
    });
  }

  const formik = useFormik({
    initialValues: { email: "" },
    validationSchema: () => buildEmailFormSchema(t),
    onSubmit: handleSubmit,
  });

  return (
    <View className="gap-4">
      <AppText variant="title" role="heading" aria-level={2}>
        {t("auth.signIn.title")}
      </AppText>
      {hasSessionExpired ? <NoticeBanner message={t("errors.codes.unauthorized")} /> : null}
      <TextField
        label={t("auth.signIn.email")}
        placeholder={t("auth.signIn.emailPlaceholder")}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={formik.submitForm}
        {...bindField(formik, "email")}
      />
      <PillButton
        label={t("auth.signIn.submit")}
        isLoading={isRunning}
        onPress={formik.submitForm}
      />
    </View>
  );
}
