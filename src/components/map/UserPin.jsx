import { memo } from "react";
import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import InitialsAvatar from "@/components/common/InitialsAvatar";
import { useFormatters } from "@/hooks/useFormatters";
import { shadows } from "@/styles/shadows";

/** A user who is present at `venue`. Pressing it calls `onPress(venue)`. */
function UserPin({ user, venue, onPress }) {
  const { t } = useTranslation();
  const { formatUserName } = useFormatters();

  return (
    <Pressable
      role="button"
      aria-label={t("map.pins.user", { name: formatUserName(user), venue: venue.name })}
      onPress={() => onPress(venue)}
      className="h-11 w-11 items-center justify-center active:opacity-70"
    >
      <View className="rounded-full bg-surface p-0.5" style={shadows.raised}>
        <InitialsAvatar user={user} size="compact" />
      </View>
    </Pressable>
  );
}

export default memo(UserPin);
