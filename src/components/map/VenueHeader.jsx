import { useTranslation } from "react-i18next";
import { View } from "react-native";

import AppText from "@/components/common/AppText";
import Badge from "@/components/common/Badge";
import IconButton from "@/components/common/IconButton";
import Skeleton from "@/components/common/Skeleton";
import TextLink from "@/components/common/TextLink";
import { useFormatters } from "@/hooks/useFormatters";
import { getDistanceMeters } from "@/utils/geography";

// A longer name is set smaller instead of truncated: official names differ only at their end.
const MAX_LARGE_NAME_LENGTH = 40;

function VenueFacts({ venue, position, onOpenJobs }) {
  const { t } = useTranslation();
  const { formatDistance } = useFormatters();
  const { kind, presenceCount, openJobCount } = venue;
  const distance = position && formatDistance(getDistanceMeters(position, venue));
  const facts = [t(`map.kinds.${kind}`), distance, openJobCount === 0 && t("map.venue.noOpenJobs")];

  return (
    <View className="flex-row flex-wrap items-center gap-x-2 gap-y-1">
      {presenceCount > 0 ? (
        <Badge label={t("map.venue.presenceCount", { count: presenceCount })} tone="success" />
      ) : null}
      <AppText variant="caption" className="shrink">
        {facts.filter(Boolean).join(" · ")}
      </AppText>
      {openJobCount > 0 ? (
        <TextLink
          label={t("map.venue.openJobs", { count: openJobCount })}
          onPress={onOpenJobs}
          isUnderlined
          className="-my-2.5"
        />
      ) : null}
    </View>
  );
}

/** The name and figures of the selected `venue`, which is undefined until it has loaded. */
export default function VenueHeader({ venue, position, onOpenJobs, onClose }) {
  const { t } = useTranslation();

  return (
    <View className="px-4 pb-3">
      <View className="flex-row items-center justify-between gap-2">
        {venue ? (
          <AppText
            variant={venue.name.length > MAX_LARGE_NAME_LENGTH ? "heading" : "title"}
            role="heading"
            className="flex-1"
          >
            {venue.name}
          </AppText>
        ) : (
          <Skeleton className="h-5 w-3/5" />
        )}
        <IconButton
          icon="close"
          color="foregroundMuted"
          label={t("map.venue.close")}
          onPress={onClose}
          className="-my-1.5 -mr-2.5 self-start"
        />
      </View>
      {venue ? <VenueFacts venue={venue} position={position} onOpenJobs={onOpenJobs} /> : null}
    </View>
  );
}
