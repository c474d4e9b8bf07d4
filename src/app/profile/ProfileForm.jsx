import { useTranslation } from "react-i18next";
import { View } from "react-native";

import ActionFooter from "@/components/common/ActionFooter";
import ErrorState from "@/components/common/ErrorState";
import FormScreen from "@/components/common/FormScreen";
import FormSkeleton from "@/components/common/FormSkeleton";
import PillButton from "@/components/common/PillButton";
import IdentityFields from "@/components/profile/IdentityFields";
import { useProvinces } from "@/hooks/useProvinces";

/** The frame of Profile Setup and Edit profile. `children` are further fields. */
export default function ProfileForm({ formik, appBar, header, submitLabel, children }) {
  const { t } = useTranslation();
  const { provinces, isLoading, error, retry } = useProvinces();

  if (isLoading || error) {
    return (
      <FormScreen appBar={appBar}>
        {error ? null : header}
        <View className="-m-4">
          {error ? <ErrorState error={error} onRetry={retry} /> : <FormSkeleton fieldCount={5} />}
        </View>
      </FormScreen>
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
