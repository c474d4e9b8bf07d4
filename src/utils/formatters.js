import { createDateTimeFormatters } from "@/utils/dateTimeFormatters";
import { createDurationFormatters } from "@/utils/durationFormatters";
import { createNumberFormatters } from "@/utils/numberFormatters";
import { createUserFormatters } from "@/utils/userFormatters";

/**
 * Creates every display formatter. Components get them from `useFormatters()`.
 *
 * @param {{ language: "en" | "tr", t: import("i18next").TFunction, todayKey: string }} context
 */
export function createFormatters(context) {
  return {
    ...createDateTimeFormatters(context),
    ...createDurationFormatters(context),
    ...createNumberFormatters(context),
    ...createUserFormatters(context),
  };
}
