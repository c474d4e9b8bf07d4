import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { Linking } from "react-native";

import Card from "@/components/common/Card";
import ListRow from "@/components/common/ListRow";
import { useServices } from "@/contexts/ServicesContext";
import { showErrorToast } from "@/utils/toasts";

/** Links to the legal documents and to the operator. */
export default function LegalCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { operatorEmail } = useServices().config;

  const openDocument = (document) => navigation.navigate("LegalDocument", { document });

  function handleContact() {
    Linking.openURL(`mailto:${operatorEmail}`).catch(() =>
      showErrorToast(t("legal.noMailApp", { operatorEmail })),
    );
  }

  return (
    <Card variant="list">
      <ListRow
        icon="document-text-outline"
        title={t("legal.terms.title")}
        onPress={() => openDocument("terms")}
      />
      <ListRow
        icon="lock-closed-outline"
        title={t("legal.privacy.title")}
        onPress={() => openDocument("privacy")}
      />
      <ListRow
        icon="mail-outline"
        title={t("legal.contact")}
        subtitle={operatorEmail}
        onPress={handleContact}
      />
    </Card>
  );
}
