import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import JobTypeTile from "@/components/common/JobTypeTile";
import RowLayout from "@/components/common/RowLayout";
import { useFormatters } from "@/hooks/useFormatters";

export default function JobLinkCard({ item, onPress }) {
  const { t } = useTranslation();
  const { formatMoney, formatUserName } = useFormatters();
  const counterpart = item.counterpart
    ? t(`calendar.item.counterpart.${item.relation}`, { name: formatUserName(item.counterpart) })
    : t("calendar.item.notAssigned");
  const subtitle = `${counterpart} · ${formatMoney(item.feeKurus)}`;

  return (
    <Card variant="list">
      <RowLayout label={`${item.title}, ${subtitle}`} onPress={onPress}>
        <JobTypeTile type={item.type} />
        <View className="flex-1">
          <AppText weight="medium" numberOfLines={2}>
            {item.title}
          </AppText>
          <AppText variant="caption" numberOfLines={2}>
            {subtitle}
          </AppText>
        </View>
      </RowLayout>
    </Card>
  );
}
