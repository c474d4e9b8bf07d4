import { useMemo } from "react";
import { useTranslation } from "react-i18next";

import { useTodayKey } from "@/contexts/CurrentTimeContext";
import { createFormatters } from "@/utils/formatters";

/** Returns the formatters of the current language. They change at midnight, Turkey time. */
export function useFormatters() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  const todayKey = useTodayKey();

  return useMemo(() => createFormatters({ language, t, todayKey }), [language, t, todayKey]);
}
