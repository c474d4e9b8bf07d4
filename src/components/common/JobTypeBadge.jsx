import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import { JOB_TYPE_APPEARANCE } from "@/styles/jobAppearance";

export default function JobTypeBadge({ type }) {
  const { t } = useTranslation();

  return <Badge label={t(`common.jobTypes.${type}`)} {...JOB_TYPE_APPEARANCE[type]} />;
}
