import { useTranslation } from "react-i18next";

import NoticeBanner from "@/components/common/NoticeBanner";
import { useFormatters } from "@/hooks/useFormatters";

const TONES = { overlap: "warning", same_venue: "success" };

/** @param {{ hint: import("@/generated/api").components["schemas"]["ScheduleHint"] }} props */
export default function ScheduleHintNotice({ hint }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const message = t(`jobs.scheduleHint.${hint.kind}`, {
    time: formatTime(hint.startAt),
    type: t(`jobs.scheduleHint.types.${hint.type}`),
    venue: hint.venueName,
  });

  return <NoticeBanner tone={TONES[hint.kind]} message={message} />;
}
