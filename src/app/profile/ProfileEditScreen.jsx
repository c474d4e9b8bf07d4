import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import ProfileForm from "@/app/profile/ProfileForm";
import { useProfileForm } from "@/app/profile/useProfileForm";
import AppBar from "@/components/common/AppBar";
import DiscardDialog from "@/components/common/DiscardDialog";
import NoticeBanner from "@/components/common/NoticeBanner";
import OfficeFields from "@/components/profile/OfficeFields";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { selectCurrentUser } from "@/store/sessionSlice";

export default function ProfileEditScreen({ navigation }) {
  const { t } = useTranslation();
  const user = useSelector(selectCurrentUser);
  const formik = useProfileForm({
    successMessage: t("profile.edit.success"),
    onSuccess: handleSaved,
  });
  const discardGuard = useDiscardGuard(formik.dirty);

  function handleSaved() {
    discardGuard.leaveScreen(navigation.goBack);
  }

  return (
    <>
      <ProfileForm
        formik={formik}
        appBar={<AppBar title={t("profile.edit.title")} onClose={navigation.goBack} />}
        header={
          user.isVerified ? (
            <NoticeBanner
              tone="info"
              icon="shield-checkmark"
              message={t("profile.edit.verifiedNotice")}
            />
          ) : null
        }
        submitLabel={t("common.actions.save")}
      >
        <OfficeFields formik={formik} />
      </ProfileForm>
      <DiscardDialog {...discardGuard.dialogProps} />
    </>
  );
}
