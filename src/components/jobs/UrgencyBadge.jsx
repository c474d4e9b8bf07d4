import { differenceInMinutes, minutesToHours } from "date-fns";
import { minutesInDay, minutesInHour } from "date-fns/constants";
import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import { useNow } from "@/contexts/CurrentTimeContext";

/** The time left until `startAt`. Renders nothing while a day or more remains. */
export default function UrgencyBadge({ startAt }) {
  const { t } = useTranslation();
  const remainingMinutes = differenceInMinutes(startAt, useNow(), { roundingMethod: "ceil" });

  if (remainingMinutes >= minutesInDay) {
    return null;
  }
  return <Badge tone="warning" label={getUrgencyLabel(remainingMinutes, t)} />;
}

function getUrgencyLabel(remainingMinutes, t) {
  if (remainingMinutes <= 0) {
    return t("jobs.card.startsNow");
  }
  if (remainingMinutes < minutesInHour) {
    return t("jobs.card.startsInMinutes", { minutes: remainingMinutes });
  }
  return t("jobs.card.startsInHours", { hours: minutesToHours(remainingMinutes) });
}
