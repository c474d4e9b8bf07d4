import { useTranslation } from "react-i18next";
import { useSelector } from "react-redux";

import SignOutDialog from "@/app/auth/SignOutDialog";
import ProfileForm from "@/app/profile/ProfileForm";
import { useProfileForm } from "@/app/profile/useProfileForm";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import IconButton from "@/components/common/IconButton";
import { useDisclosure } from "@/hooks/useDisclosure";
import { selectCurrentUser } from "@/store/sessionSlice";

/** Saving activates the session, whereupon the navigator replaces this screen with the tabs. */
export default function ProfileSetupScreen() {
  const { t } = useTranslation();
  const user = useSelector(selectCurrentUser);
  const formik = useProfileForm();
  const signOutDialog = useDisclosure();

  const appBar = (
    <AppBar
      variant="large"
      title={t("profile.setup.title")}
      offlineMessage={t("auth.offline")}
      actions={
        <IconButton
          variant="filled"
          icon="log-out-outline"
          label={t("auth.signOut.action")}
          onPress={signOutDialog.open}
        />
      }
    />
  );

  return (
    <>
      <ProfileForm
        formik={formik}
        appBar={appBar}
        header={
          <AppText color="foregroundMuted">
            {t("profile.setup.intro", { email: user.email })}
          </AppText>
        }
        submitLabel={t("profile.setup.submit")}
      />
      <SignOutDialog isVisible={signOutDialog.isVisible} onClose={signOutDialog.close} />
    </>
  );
}
