import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { useDispatch } from "react-redux";

import PresenceSheet from "@/app/map/PresenceSheet";
import { useEndPresence } from "@/app/map/useEndPresence";
import NoticeBanner from "@/components/common/NoticeBanner";
import SwitchRow from "@/components/common/SwitchRow";
import { useActivePresence } from "@/hooks/useActivePresence";
import { useFormatters } from "@/hooks/useFormatters";
import { openLocationSettings } from "@/store/locationPermissionSlice";

function LocationNotice({ userLocation: { status, retry } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();

  if (status === "denied") {
    return (
      <NoticeBanner
        icon="location"
        message={t("map.location.denied")}
        actionLabel={t("common.actions.openSettings")}
        onAction={() => dispatch(openLocationSettings())}
      />
    );
  }
  if (status === "failed") {
    return (
      <NoticeBanner
        message={t("map.presence.refusals.position_unavailable")}
        actionLabel={t("common.actions.retry")}
        onAction={retry}
      />
    );
  }
  return null;
}

/**
 * The "Be visible here" switch for `venue`, which is undefined while none is known. `hint` is its
 * subtitle while off. Ending a presence needs no location permission.
 */
export default function PresenceControl({ venue, hint, userLocation }) {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  const presence = useActivePresence();
  const { endPresence, isEnding } = useEndPresence();
  // A copy of `venue`, because the nearest venue can change while the sheet is open.
  const [sheetVenue, setSheetVenue] = useState(null);
  const isPresent = Boolean(venue) && presence?.venueId === venue.id;
  const canStart = Boolean(venue) && userLocation.status !== "denied";
  const subtitle = isPresent
    ? t("map.presence.activeHint", { time: formatTime(presence.expiresAt) })
    : (hint ?? t("map.presence.hint"));

  return (
    <View className="gap-2">
      <SwitchRow
        title={t("map.presence.title")}
        subtitle={subtitle}
        value={isPresent}
        disabled={isPresent ? isEnding : !canStart}
        onChange={isPresent ? endPresence : () => setSheetVenue(venue)}
        className="rounded-field bg-surface-muted px-3.5"
      />
      <LocationNotice userLocation={userLocation} />
      {sheetVenue ? <PresenceSheet venue={sheetVenue} onClose={() => setSheetVenue(null)} /> : null}
    </View>
  );
}
