import { useTranslation } from "react-i18next";
import { Text } from "react-native";

import Icon from "@/components/common/Icon";

/** Marks a user whom an operator has checked against the bar roll. It can be nested in text. */
export default function VerifiedBadge({ size = 14 }) {
  const { t } = useTranslation();

  return (
    <Text accessible role="img" aria-label={t("common.verified")}>
      <Icon name="shield-checkmark" size={size} color="verified" />
    </Text>
  );
}
