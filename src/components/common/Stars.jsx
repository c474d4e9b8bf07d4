import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/common/Icon";
import { STAR_VALUES } from "@/utils/starValues";

export default function Stars({ value, size = 15 }) {
  const { t } = useTranslation();

  return (
    <View
      accessible
      role="img"
      aria-label={t("common.stars", { count: value })}
      className="flex-row gap-px"
    >
      {STAR_VALUES.map((starValue) => (
        <Icon
          key={starValue}
          name={starValue <= value ? "star" : "star-outline"}
          size={size}
          color="rating"
        />
      ))}
    </View>
  );
}
