import { memo } from "react";
import { View } from "react-native";

import UnblockButton from "@/app/safety/UnblockButton";
import AppText from "@/components/common/AppText";
import InitialsAvatar from "@/components/common/InitialsAvatar";
import UserName from "@/components/common/UserName";
import { useFormatters } from "@/hooks/useFormatters";
import { useIsNarrowWindow } from "@/hooks/useIsNarrowWindow";

/** A narrow window puts the button under the name, which is never truncated. */
function BlockedUserRow({ user }) {
  const { formatBarName } = useFormatters();
  const isNarrowWindow = useIsNarrowWindow();

  return (
    <View className={`flex-row gap-3 py-3 ${isNarrowWindow ? "items-start" : "items-center"}`}>
      <InitialsAvatar user={user} />
      <View className={`flex-1 gap-2 ${isNarrowWindow ? "" : "flex-row items-center"}`}>
        <View className="shrink grow">
          <UserName user={user} />
          <AppText variant="caption">{formatBarName(user)}</AppText>
        </View>
        <View className="items-start">
          {/* The key resets the busy state when the list recycles the row for another user. */}
          <UnblockButton key={user.id} user={user} variant="secondary" size="small" />
        </View>
      </View>
    </View>
  );
}

export default memo(BlockedUserRow);
