import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import ListRow from "@/components/common/ListRow";
import { useFormatters } from "@/hooks/useFormatters";
import { VENUE_KIND_ICONS } from "@/styles/mapAppearance";

/** `distanceMeters` is from the user or, with `isFromCenter`, from a map's or a city's centre. */
function VenueRow({ venue, distanceMeters, isFromCenter, onPress }) {
  const { t } = useTranslation();
  const distance = useFormatters().formatDistance(distanceMeters);
  const distanceText = isFromCenter ? t("map.list.fromCenter", { distance }) : distance;
  const { kind, name, presenceCount: count } = venue;
  const subtitle = [t(`map.kinds.${kind}`), distanceText].join(" · ");
  const countText = count > 0 ? t("map.venue.presenceCount", { count }) : undefined;

  return (
    <ListRow
      icon={VENUE_KIND_ICONS[kind]}
      title={name}
      subtitle={subtitle}
      label={[name, subtitle, countText].filter(Boolean).join(", ")}
      trailing={count > 0 ? <Badge label={String(count)} tone="success" icon="people" /> : null}
      hasChevron={false}
      onPress={() => onPress(venue)}
    />
  );
}

export default memo(VenueRow);
