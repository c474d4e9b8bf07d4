import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useFormatters } from "@/hooks/useFormatters";

/** The display name of `user` with the verified badge. The remaining props are those of AppText. */
export default function UserName({ user, variant = "heading", className = "", ...textProps }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();

  return (
    <View className={`shrink flex-row items-center gap-1 ${className}`}>
      <AppText variant={variant} className="shrink" {...textProps}>
        {formatUserName(user)}
      </AppText>
      {user?.isVerified ? (
        <View accessible role="img" aria-label={t("common.verified")}>
          <Icon name="shield-checkmark" size={14} color="verified" />
        </View>
      ) : null}
    </View>
  );
}
