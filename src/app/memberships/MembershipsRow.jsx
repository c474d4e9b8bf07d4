import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import ListRow from "@/components/common/ListRow";
import { useEntitlements } from "@/hooks/useEntitlements";
import { ENTITLEMENT_NAMES } from "@/services/billing/productCatalog";

export default function MembershipsRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entitlements = useEntitlements();
  const activeNames = ENTITLEMENT_NAMES.filter((name) => entitlements[name])
    .map((name) => t(`memberships.products.${name}.name`))
    .join(", ");

  return (
    <ListRow
      icon="ribbon-outline"
      title={t("memberships.title")}
      subtitle={entitlements.isLoaded ? activeNames || t("memberships.noneActive") : undefined}
      onPress={() => navigation.navigate("Memberships")}
    />
  );
}
