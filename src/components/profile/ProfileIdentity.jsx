import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";

// A longer name is set smaller instead of truncated.
const MAX_LARGE_NAME_LENGTH = 28;

/** @param {{ user: import("@/generated/api").components["schemas"]["UserProfile"] }} props */
export default function ProfileIdentity({ user }) {
  const { t } = useTranslation();
  const { formatBarName, formatUserName } = useFormatters();
  const isNameLong = formatUserName(user).length > MAX_LARGE_NAME_LENGTH;

  return (
    <View className="flex-row items-center gap-3 py-1">
      <InitialsAvatar user={user} size="large" />
      <View className="flex-1 gap-0.5">
        <UserName user={user} variant={isNameLong ? "heading" : "title"} role="heading" />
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
