import { useTranslation } from "react-i18next";

import ActionFooter from "@/components/common/ActionFooter";
import ErrorState from "@/components/common/ErrorState";
import FormScreen from "@/components/common/FormScreen";
import PillButton from "@/components/common/PillButton";
import Screen from "@/components/common/Screen";
import FormSkeleton from "@/components/jobs/FormSkeleton";
import IdentityFields from "@/components/profile/IdentityFields";
import { useProvinces } from "@/hooks/useProvinces";

/** The frame of Profile Setup and Edit profile. `children` are further fields. */
export default function ProfileForm({ formik, appBar, header, submitLabel, children }) {
  const { t } = useTranslation();
  const { provinces, isLoading, error, retry } = useProvinces();

  if (isLoading || error) {
    return (
      <Screen variant="surface">
        {appBar}
        {error ? <ErrorState error={error} onRetry={retry} /> : <FormSkeleton fieldCount={5} />}
      </Screen>
    );
  }

  // The invalid field may be scrolled out of view.
  const caption = formik.submitCount > 0 && !formik.isValid ? t("profile.form.hasErrors") : null;
  const footer = (
    <ActionFooter caption={caption}>
      <PillButton label={submitLabel} isLoading={formik.isSubmitting} onPress={formik.submitForm} />
    </ActionFooter>
  );

  return (
    <FormScreen appBar={appBar} footer={footer}>
      {header}
      <IdentityFields formik={formik} provinces={provinces} />
      {children}
    </FormScreen>
  );
}
