import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import { STATUS_TONES } from "@/styles/jobAppearance";

/** `status` is a job status, an application status or `expired`. `label` overrides its text. */
export default function JobStatusBadge({ status, label }) {
  const { t } = useTranslation();

  return <Badge label={label ?? t(`common.statuses.${status}`)} tone={STATUS_TONES[status]} />;
}
