import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import Icon from "@/components/common/Icon";
import { useServices } from "@/contexts/ServicesContext";
import { STAR_VALUES } from "@/utils/starValues";

export default function StarInput({ value, onChange, label }) {
  const { t } = useTranslation();
  const { haptics } = useServices();

  function handleSelect(starValue) {
    haptics.playSelection();
    onChange(starValue);
  }

  return (
    <View role="radiogroup" aria-label={label} className="flex-row justify-center">
      {STAR_VALUES.map((starValue) => (
        <Pressable
          key={starValue}
          role="radio"
          aria-label={t("common.stars", { count: starValue })}
          aria-checked={starValue === value}
          onPress={() => handleSelect(starValue)}
          className="h-[52px] w-[52px] items-center justify-center active:opacity-60"
        >
          <Icon name={starValue <= value ? "star" : "star-outline"} size={42} color="rating" />
        </Pressable>
      ))}
    </View>
  );
}
