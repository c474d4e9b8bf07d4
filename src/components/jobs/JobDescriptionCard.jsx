import { useTranslation } from "react-i18next";

import AppText from "@/components/common/AppText";
import Card from "@/components/common/Card";
import SectionHeader from "@/components/common/SectionHeader";

/** Renders nothing for an empty `description`. */
export default function JobDescriptionCard({ description }) {
  const { t } = useTranslation();

  if (!description) return null;
  return (
    <Card className="gap-1">
      <SectionHeader title={t("jobs.detail.description")} />
      <AppText selectable>{description}</AppText>
    </Card>
  );
}
