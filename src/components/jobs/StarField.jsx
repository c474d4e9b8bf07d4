import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import StarInput from "@/components/common/StarInput";
import { useVoiceOverAnnouncement } from "@/hooks/useVoiceOverAnnouncement";

/** A star rating with its meaning in words. A `value` of 0 means that none is chosen. */
export default function StarField({ value, error, onChange }) {
  const { t } = useTranslation();
  useVoiceOverAnnouncement(error);

  return (
    <View className="items-center gap-1.5 pb-2">
      <StarInput label={t("jobs.rate.stars")} value={value} onChange={onChange} />
      {error ? (
        <AppText
          variant="heading"
          weight="medium"
          color="accent"
          role="alert"
          aria-live="polite"
          className="text-center"
        >
          {error}
        </AppText>
      ) : (
        <AppText variant="heading" color={value === 0 ? "foregroundMuted" : "foreground"}>
          {t(`jobs.rate.starLabels.${value}`)}
        </AppText>
      )}
    </View>
  );
}
