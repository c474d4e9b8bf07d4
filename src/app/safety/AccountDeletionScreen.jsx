import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import DataExportRow from "@/app/safety/DataExportRow";
import ActionFooter from "@/components/common/ActionFooter";
import AppBar from "@/components/common/AppBar";
import Card from "@/components/common/Card";
import ConfirmDialog from "@/components/common/ConfirmDialog";
import IconTile from "@/components/common/IconTile";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import RowText from "@/components/common/RowText";
import Screen from "@/components/common/Screen";
import ScrollContent from "@/components/common/ScrollContent";
import SectionHeader from "@/components/common/SectionHeader";
import { useDisclosure } from "@/hooks/useDisclosure";
import { useMutationRunner } from "@/hooks/useMutationRunner";
import { deleteAccount } from "@/store/sessionThunks";

const EFFECT_ICONS = {
  erased: "person-remove-outline",
  jobs: "briefcase-outline",
  kept: "archive-outline",
  return: "refresh-outline",
};

export default function AccountDeletionScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const dialog = useDisclosure();
  const { runMutation, isRunning } = useMutationRunner();

  function handleConfirm() {
    runMutation(() => dispatch(deleteAccount()), { successMessage: t("safety.deletion.success") });
  }

  return (
    <Screen>
      <AppBar title={t("safety.deletion.title")} onBack={navigation.goBack} />
      <ScrollContent>
        <NoticeBanner icon="card" message={t("safety.deletion.subscriptions")} />
        <SectionHeader title={t("safety.deletion.heading")} />
        <Card variant="list">
          {Object.entries(EFFECT_ICONS).map(([effect, icon]) => (
            <View key={effect} className="flex-row items-start gap-3 py-3">
              <IconTile icon={icon} />
              <RowText
                title={t(`safety.deletion.effects.${effect}.title`)}
                subtitle={t(`safety.deletion.effects.${effect}.detail`)}
              />
            </View>
          ))}
        </Card>
        <Card variant="list">
          <DataExportRow />
        </Card>
      </ScrollContent>
      <ActionFooter>
        <PillButton
          variant="destructive"
          label={t("safety.deletion.action")}
          onPress={dialog.open}
        />
      </ActionFooter>
      <ConfirmDialog
        isVisible={dialog.isVisible}
        isDestructive
        title={t("safety.deletion.question")}
        message={t("safety.deletion.warning")}
        confirmLabel={t("common.actions.delete")}
        isLoading={isRunning}
        onConfirm={handleConfirm}
        onClose={dialog.close}
      />
    </Screen>
  );
}
