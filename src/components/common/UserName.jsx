import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import VerifiedBadge from "@/components/common/VerifiedBadge";
import { useFormatters } from "@/hooks/useFormatters";

/**
 * The display name of `user`. The verified badge follows the last word of a name that can wrap,
 * and stays outside a single line, which can be truncated. Other props are those of AppText.
 */
export default function UserName({ user, variant = "heading", className = "", ...textProps }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();
  const name = formatUserName(user);

  if (user?.isVerified && textProps.numberOfLines !== 1) {
    return (
      <AppText
        variant={variant}
        // Phones ignore the label of nested text.
        aria-label={`${name}, ${t("common.verified")}`}
        className={`min-w-0 shrink ${className}`}
        {...textProps}
      >
        {name}&nbsp;
        <VerifiedBadge />
      </AppText>
    );
  }
  return (
    <View className={`shrink flex-row items-center gap-1 ${className}`}>
      <AppText variant={variant} className="min-w-0 shrink" {...textProps}>
        {name}
      </AppText>
      {user?.isVerified ? <VerifiedBadge /> : null}
    </View>
  );
}
