import { useTranslation } from "react-i18next";

import PresenceControl from "@/app/map/PresenceControl";
import { useVenueSearch } from "@/app/map/useVenueSearch";

/** The presence switch for the venue nearest to `userLocation.position`, whatever its kind. */
export default function NearestPresenceControl({ userLocation }) {
  const { t } = useTranslation();
  const venue = useVenueSearch({ origin: userLocation.position }).venues?.[0];
  const hint = venue && t("map.presence.nearest", { venue: venue.name });

  return <PresenceControl venue={venue} hint={hint} userLocation={userLocation} />;
}
