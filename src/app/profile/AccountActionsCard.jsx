import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import SignOutDialog from "@/app/auth/SignOutDialog";
import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import { useDisclosure } from "@/hooks/useDisclosure";

export default function AccountActionsCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const signOutDialog = useDisclosure();

  return (
    <>
      <Card variant="list">
        <ListRow
          icon="log-out-outline"
          title={t("auth.signOut.action")}
          hasChevron={false}
          onPress={signOutDialog.open}
        />
        <ListRow
          icon="trash-outline"
          title={t("safety.deletion.title")}
          isDestructive
          onPress={() => navigation.navigate("AccountDeletion")}
        />
      </Card>
      <SignOutDialog isVisible={signOutDialog.isVisible} onClose={signOutDialog.close} />
    </>
  );
}
