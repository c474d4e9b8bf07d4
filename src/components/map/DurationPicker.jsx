import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import AppText from "@/components/common/AppText";
import { PRESENCE_INPUT_LIMITS } from "@/generated/fieldLimits";
import { useFormatters } from "@/hooks/useFormatters";

const { minimum, maximum } = PRESENCE_INPUT_LIMITS.durationHours;
const HOUR_OPTIONS = Array.from({ length: maximum - minimum + 1 }, (_, index) => minimum + index);

/** A grid of the durations that a presence can have. `value` is in hours. */
export default function DurationPicker({ value, onChange }) {
  const { t } = useTranslation();
  const { formatDuration } = useFormatters();
  const label = t("map.presence.duration");

  return (
    <View className="gap-2">
      <AppText variant="label">{label}</AppText>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-2">
        {HOUR_OPTIONS.map((hours) => (
          <Pressable
            key={hours}
            role="radio"
            aria-label={t("map.presence.hours", { count: hours })}
            aria-checked={hours === value}
            onPress={() => onChange(hours)}
            className={`min-h-11 grow basis-1/5 items-center justify-center rounded-field active:opacity-60 ${hours === value ? "bg-foreground" : "bg-surface-muted"}`}
          >
            <AppText variant="control" color={hours === value ? "onForeground" : "foreground"}>
              {formatDuration(hours * 60)}
            </AppText>
          </Pressable>
        ))}
      </View>
    </View>
  );
}
