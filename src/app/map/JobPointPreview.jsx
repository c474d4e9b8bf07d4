import { useTranslation } from "react-i18next";
import { Pressable, View } from "react-native";

import JobPointMap from "@/app/map/JobPointMap";
import { useServices } from "@/contexts/ServicesContext";
import { ZOOM_LEVELS } from "@/styles/mapAppearance";

/** A small, static map of the point of `job`. Renders nothing without a point or a map. */
export default function JobPointPreview({ job, onPress }) {
  const { t } = useTranslation();
  const { MapView } = useServices();

  if (!MapView || !job.venuePoint) return null;
  return (
    <Pressable
      role="button"
      aria-label={t("map.jobLocation.open")}
      onPress={() => onPress()}
      className="mb-3.5 h-[120px] overflow-hidden rounded-field bg-surface-muted active:opacity-70"
    >
      <View aria-hidden style={{ flex: 1, pointerEvents: "none" }}>
        <JobPointMap job={job} zoom={ZOOM_LEVELS.district} />
      </View>
    </Pressable>
  );
}
