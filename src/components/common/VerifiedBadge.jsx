import { useTranslation } from "react-i18next";
import { View } from "react-native";

import Icon from "@/components/common/Icon";

/** Marks a user whom an operator has checked against the bar roll. */
export default function VerifiedBadge({ size = 14 }) {
  const { t } = useTranslation();

  return (
    <View accessible role="img" aria-label={t("common.verified")}>
      <Icon name="shield-checkmark" size={size} color="verified" />
    </View>
  );
}
