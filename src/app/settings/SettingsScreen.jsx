import { useTranslation } from "react-i18next";

import LegalCard from "@/app/legal/LegalCard";
import DataExportRow from "@/app/safety/DataExportRow";
import OtherSessionsRow from "@/app/safety/OtherSessionsRow";
import PreferencesCard from "@/app/settings/PreferencesCard";
import AppBar from "@/components/common/AppBar";
import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import { useServices } from "@/contexts/ServicesContext";

export default function SettingsScreen({ navigation }) {
  const { t } = useTranslation();
  const { config } = useServices();

  return (
    <Screen>
      <AppBar title={t("profile.settings.title")} onBack={navigation.goBack} />
      <ScrollContent hasBottomInset>
        <PreferencesCard />

        <SectionHeader title={t("profile.settings.privacy")} />
        <Card variant="list">
          <ListRow
            icon="ban-outline"
            title={t("safety.blockedUsers.title")}
            onPress={() => navigation.navigate("BlockedUsers")}
          />
          <OtherSessionsRow />
          <DataExportRow />
        </Card>

        <SectionHeader title={t("profile.settings.about")} />
        <LegalCard />
        <AppText variant="label" color="foregroundMuted" className="mt-2 text-center">
          {t("profile.settings.version", { version: config.appVersion })}
        </AppText>
        <AppText variant="caption" className="-mt-2 text-center">
          {`${t("map.credit")}\n${t("profile.settings.credits")}`}
        </AppText>
      </ScrollContent>
    </Screen>
  );
}
