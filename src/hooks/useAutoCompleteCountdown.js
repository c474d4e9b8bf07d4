import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { useTranslation } from "react-i18next";

import { useNow } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";

/** Returns the text of the time left until `autoCompleteAt`, or null without that deadline. */
export function useAutoCompleteCountdown(autoCompleteAt) {
  const { t } = useTranslation();
  const { formatLongDuration } = useFormatters();
  const now = useNow();

  if (!autoCompleteAt) return null;
  const remainingMinutes = differenceInMinutes(autoCompleteAt, now);
  return remainingMinutes > 0
    ? t("jobs.detail.countdown", { duration: formatLongDuration(remainingMinutes) })
    : t("jobs.detail.countdownElapsed");
}
