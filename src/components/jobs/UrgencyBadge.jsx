import { minutesInDay, minutesInHour } from "date-fns/constants";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { minutesToHours } from "date-fns/minutesToHours";
import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import { useNow } from "@/contexts/CurrentTimeContext";

const MAX_MINUTES_SINCE_START = 120;

/** The time left until `startAt`, from a day before it until shortly after it. */
export default function UrgencyBadge({ startAt }) {
  const { t } = useTranslation();
  const remainingMinutes = differenceInMinutes(startAt, useNow(), { roundingMethod: "ceil" });

  if (remainingMinutes >= minutesInDay || remainingMinutes < -MAX_MINUTES_SINCE_START) {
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
