import { useTranslation } from "react-i18next";

import Card from "@/components/common/Card";
import JobTypeTile from "@/components/common/JobTypeTile";
import ListRow from "@/components/common/ListRow";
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
      <ListRow
        leading={<JobTypeTile type={item.type} />}
        title={item.title}
        subtitle={subtitle}
        numberOfLines={2}
        onPress={onPress}
      />
    </Card>
  );
}
