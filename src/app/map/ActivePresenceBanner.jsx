import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import { useEndPresence } from "@/app/map/useEndPresence";
import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import TextLink from "@/components/common/TextLink";
import { useActivePresence } from "@/hooks/useActivePresence";
import { useFormatters } from "@/hooks/useFormatters";
import { shadows } from "@/styles/shadows";

/** Says where the user is visible, and renders nothing otherwise. Calls `onPress(venueId)`. */
export default function ActivePresenceBanner({ onPress }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const presence = useActivePresence();
  const { endPresence, isEnding } = useEndPresence();

  if (!presence) return null;
  return (
    <View
      className="mx-4 flex-row items-center gap-2 rounded-field bg-success-subtle px-3.5"
      style={shadows.raised}
    >
      <Pressable
        role="button"
        onPress={() => onPress(presence.venueId)}
        className="min-h-11 flex-1 flex-row items-center gap-2.5 py-1.5 active:opacity-60"
      >
        <Icon name="radio-outline" color="success" />
        <View className="flex-1">
          <AppText variant="label" color="success">
            {t("map.presence.active", { time: formatTime(presence.expiresAt) })}
          </AppText>
          <AppText variant="caption" color="success" numberOfLines={1}>
            {presence.venueName}
          </AppText>
        </View>
      </Pressable>
      <TextLink
        role="button"
        label={t("map.presence.end")}
        aria-label={t("map.presence.endLabel")}
        color="success"
        isUnderlined
        disabled={isEnding}
        onPress={endPresence}
      />
    </View>
  );
}
