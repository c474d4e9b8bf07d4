import { addHours } from "date-fns/addHours";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStartPresence } from "@/app/map/useStartPresence";
import AppText from "@/components/common/AppText";
import NoticeBanner from "@/components/common/NoticeBanner";
import PillButton from "@/components/common/PillButton";
import Sheet from "@/components/common/Sheet";
import DurationPicker from "@/components/map/DurationPicker";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useFormatters } from "@/hooks/useFormatters";

const DEFAULT_DURATION_HOURS = 2;

/** Asks how long the user stays at `venue`, then starts the presence. */
export default function PresenceSheet({ venue, onClose }) {
  const { t } = useTranslation();
  const { formatDistance, formatTime } = useFormatters();
  const [durationHours, setDurationHours] = useState(DEFAULT_DURATION_HOURS);
  const { startPresence, isStarting, refusal } = useStartPresence({ onSuccess: onClose });
  const time = formatTime(addHours(useNow(), durationHours));

  return (
    <Sheet isVisible onClose={onClose} title={t("map.presence.title")} subtitle={venue.name}>
      <DurationPicker value={durationHours} onChange={setDurationHours} />
      <AppText variant="caption">{t("map.presence.privacy")}</AppText>
      {refusal ? (
        <NoticeBanner
          tone="accent"
          message={t(`map.presence.refusals.${refusal.code}`, {
            distance: refusal.distanceMeters && formatDistance(refusal.distanceMeters),
          })}
        />
      ) : null}
      <PillButton
        label={t("map.presence.start", { time })}
        isLoading={isStarting}
        onPress={() => startPresence({ venueId: venue.id, durationHours })}
      />
    </Sheet>
  );
}
