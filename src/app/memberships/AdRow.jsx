import { useNavigation } from "@react-navigation/native";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import TextLink from "@/components/common/TextLink";
import { useServices } from "@/contexts/ServicesContext";

/** Labels the banner of the `AdSlot` service, so that it cannot be mistaken for a job. */
function AdRow() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { AdSlot } = useServices();

  return (
    <View className="rounded-card border border-dashed border-outline-strong px-4 pb-4">
      <View className="flex-row flex-wrap items-center justify-between gap-x-3">
        <AppText variant="caption">{t("memberships.ads.label")}</AppText>
        <TextLink
          role="button"
          label={t("memberships.ads.remove")}
          onPress={() => navigation.navigate("Paywall", { entitlement: "noAds" })}
          isUnderlined
        />
      </View>
      <AdSlot />
    </View>
  );
}

export default memo(AdRow);
