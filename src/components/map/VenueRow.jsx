import { memo } from "react";
import { useTranslation } from "react-i18next";

import Badge from "@/components/common/Badge";
import ListRow from "@/components/common/ListRow";
import { VENUE_KIND_ICONS } from "@/styles/mapAppearance";

/** `detail` follows the kind of `venue` in the subtitle. */
function VenueRow({ venue, detail, onPress }) {
  const { t } = useTranslation();
  const { kind, name, presenceCount: count } = venue;
  const subtitle = [t(`map.kinds.${kind}`), detail].filter(Boolean).join(" · ");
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
