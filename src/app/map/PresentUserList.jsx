import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { getVenueValues } from "@/app/map/jobVenueValues";
import { useLiveRefresh } from "@/app/map/useLiveRefresh";
import { useMapContact } from "@/app/map/useMapContact";
import PillButton from "@/components/common/PillButton";
import PanelList from "@/components/map/PanelList";
import PanelMessage from "@/components/map/PanelMessage";
import PresentUserRow from "@/components/map/PresentUserRow";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useEntitlements } from "@/hooks/useEntitlements";
import { usePagedItems } from "@/hooks/usePagedItems";
import { refetchVenues, useListVenuePresencesInfiniteQuery } from "@/store/mapApi";
import { selectUserId } from "@/store/sessionSlice";

/** The users present at `venueId`, below `header`. `venue` is undefined until it has loaded. */
export default function PresentUserList({ venueId, venue, header }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const currentUserId = useSelector(selectUserId);
  const { mapContact } = useEntitlements();
  const query = useListVenuePresencesInfiniteQuery(venueId);
  const { contactUser, pendingUserId } = useMapContact();
  const presences = usePagedItems(query);
  useLiveRefresh(query);

  // Offline, the cached list outlives the presences in it.
  const activePresences = useMemo(
    () => presences?.filter(({ expiresAt }) => new Date(expiresAt) > now),
    [now, presences],
  );
  const openProfile = useCallback(
    (userId) => navigation.navigate("UserProfile", { userId }),
    [navigation],
  );

  function handlePostJob() {
    navigation.navigate("JobForm", { pickedLocation: venue && getVenueValues(venue) });
  }

  return (
    <PanelList
      query={query}
      items={activePresences}
      onRetry={() => dispatch(refetchVenues())}
      renderItem={({ item: presence }) => (
        <PresentUserRow
          presence={presence}
          isOwn={presence.userId === currentUserId}
          isLocked={!mapContact}
          isContacting={presence.userId === pendingUserId}
          onContact={contactUser}
          onOpenProfile={openProfile}
        />
      )}
      emptyState={
        <PanelMessage
          icon="people-outline"
          title={t("map.venue.empty.title")}
          message={t("map.venue.empty.message")}
        >
          <PillButton
            size="small"
            variant="secondary"
            icon="add"
            label={t("map.venue.postJob")}
            onPress={handlePostJob}
          />
        </PanelMessage>
      }
      ListHeaderComponent={header}
    />
  );
}
