import { View } from "react-native";

import AppText from "@/components/common/AppText";
import VerifiedBadge from "@/components/common/VerifiedBadge";
import { useFormatters } from "@/hooks/useFormatters";

/** The display name of `user` with the verified badge. The remaining props are those of AppText. */
export default function UserName({ user, variant = "heading", className = "", ...textProps }) {
  const { formatUserName } = useFormatters();

  return (
    <View className={`shrink flex-row items-center gap-1 ${className}`}>
      <AppText variant={variant} className="min-w-0 shrink" {...textProps}>
        {formatUserName(user)}
      </AppText>
      {user?.isVerified ? <VerifiedBadge /> : null}
    </View>
  );
}
