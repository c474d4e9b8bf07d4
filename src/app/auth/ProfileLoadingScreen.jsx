import { useTranslation } from "react-i18next";

import AppBar from "@/components/common/AppBar";
import ErrorState from "@/components/common/ErrorState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SkeletonList from "@/components/common/SkeletonList";
import { useGetMeQuery } from "@/store/usersApi";

/** Shown for a token without a stored profile: the iOS keychain survives a reinstall. */
export default function ProfileLoadingScreen() {
  const { t } = useTranslation();
  const { isError, error, refetch } = useGetMeQuery();

  return (
    <Screen>
      <AppBar variant="large" title={t("auth.appName")} offlineMessage={t("auth.offline")} />
      <ScrollContent hasBottomInset>
        {isError ? <ErrorState error={error} onRetry={refetch} /> : <SkeletonList />}
      </ScrollContent>
    </Screen>
  );
}
