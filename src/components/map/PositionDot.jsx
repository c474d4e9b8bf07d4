import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { shadows } from "@/styles/shadows";

export default function PositionDot() {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t("map.pins.position")}
      className="h-[72px] w-[72px] items-center justify-center"
    >
      <View className="absolute inset-0 rounded-full bg-position opacity-20" />
      <View
        className="h-[18px] w-[18px] rounded-full border-[3px] border-on-brand bg-position"
        style={shadows.raised}
      />
    </View>
  );
}
