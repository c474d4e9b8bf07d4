import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";

/** The counterpart in the app bar. A deleted user has no profile, so `onPress` is then unused. */
export default function ThreadTitle({ user, onPress }) {
  const { formatBarName, formatUserName } = useFormatters();

  return (
    <Pressable
      role="button"
      aria-label={formatUserName(user)}
      disabled={user.deleted}
      onPress={onPress}
      className="flex-row items-center gap-3 active:opacity-70"
    >
      <InitialsAvatar user={user} />
      <View className="flex-1">
        <UserName user={user} role="heading" numberOfLines={1} />
        {user.deleted ? null : (
          <AppText variant="caption" numberOfLines={1}>
            {formatBarName(user)}
          </AppText>
        )}
      </View>
    </Pressable>
  );
}
