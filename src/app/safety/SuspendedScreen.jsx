import { useTranslation } from "react-i18next";

import LegalCard from "@/app/legal/LegalCard";
import AccountActionsCard from "@/app/profile/AccountActionsCard";
import DataExportRow from "@/app/safety/DataExportRow";
import AppBar from "@/components/common/AppBar";
import Card from "@/components/common/Card";
import EmptyState from "@/components/common/EmptyState";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import { useGetMeQuery } from "@/store/usersApi";

/** Replaces the tabs for a suspended user, who can still export, delete and sign out. */
export default function SuspendedScreen() {
  const { t } = useTranslation();
  const { refetch } = useGetMeQuery();

  return (
    <Screen>
      <AppBar title={t("safety.suspended.barTitle")} />
      <ScrollContent onRefresh={refetch} hasBottomInset>
        <EmptyState
          icon="lock-closed-outline"
          title={t("safety.suspended.title")}
          message={t("safety.suspended.message")}
        />
        <LegalCard />
        <Card variant="list">
          <DataExportRow />
        </Card>
        <AccountActionsCard />
      </ScrollContent>
    </Screen>
  );
}
