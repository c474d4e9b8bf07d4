import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Icon from "@/components/common/Icon";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";

/** Renders nothing without a `message`. */
export default function FieldError({ message }) {
  useVoiceOverAnnouncement(message);

  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row items-start gap-1.5">
      <View className="pt-px">
        <Icon name="alert-circle" size={15} color="accent" />
      </View>
      <AppText variant="caption" weight="medium" color="accent" className="flex-1">
        {message}
      </AppText>
    </View>
  );
}
