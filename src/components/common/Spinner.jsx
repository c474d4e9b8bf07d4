import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { useTheme } from "@/contexts/ThemeContext";

export default function Spinner({ color = "foregroundMuted", className }) {
  const { t } = useTranslation();
  const { colors } = useTheme();

  return (
    <ActivityIndicator
      color={colors[color]}
      className={className}
      aria-label={t("common.loading")}
    />
  );
}
