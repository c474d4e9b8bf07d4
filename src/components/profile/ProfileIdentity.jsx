import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";

/** @param {{ user: import("@/generated/api").components["schemas"]["UserProfile"] }} props */
export default function ProfileIdentity({ user }) {
  const { t } = useTranslation();
  const { formatBarName } = useFormatters();

  return (
    <View className="flex-row items-center gap-3 py-1">
      <InitialsAvatar user={user} size="large" />
      <View className="flex-1 gap-0.5">
        <UserName user={user} variant="title" role="heading" numberOfLines={3} />
        <AppText variant="caption">
          {t("profile.registration", {
            barName: formatBarName(user),
            registryNo: user.barRegistryNo,
          })}
        </AppText>
      </View>
    </View>
  );
}
