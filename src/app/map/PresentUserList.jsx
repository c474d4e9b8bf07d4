import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch, useSelector } from "react-redux";

import { getVenueValues } from "@/app/map/jobVenueValues";
import { useLiveRefresh } from "@/app/map/useLiveRefresh";
import PillButton from "@/components/common/PillButton";
import PanelList from "@/components/map/PanelList";
import PanelMessage from "@/components/map/PanelMessage";
import PresentUserRow from "@/components/map/PresentUserRow";
import { useNow } from "@/contexts/CurrentTimeContext";
import { useIsOffline } from "@/contexts/OfflineContext";
import { useEntitlementGate } from "@/hooks/useEntitlementGate";
import { useEntitlements } from "@/hooks/useEntitlements";
import { useOpenThread } from "@/hooks/useOpenThread";
import { usePagedItems } from "@/hooks/usePagedItems";
import { refetchVenues, useListVenuePresencesInfiniteQuery } from "@/store/mapApi";
import { selectUserId } from "@/store/sessionSlice";

/** `contactUser(userId)` opens the map thread, through Paywall without `mapContact`. */
function useMapContact() {
  const dispatch = useDispatch();
  const isOffline = useIsOffline();
  const runWithEntitlement = useEntitlementGate();
  const { openThread } = useOpenThread();
  const [pendingUserId, setPendingUserId] = useState(null);

  const contactUser = useCallback(
    (userId) =>
      runWithEntitlement("mapContact", async () => {
        setPendingUserId(userId);
        const isOpened = await openThread({ userId });
        setPendingUserId(null);
        // The user may have left since the last refresh.
        if (!isOpened && !isOffline) dispatch(refetchVenues());
      }),
    [dispatch, isOffline, openThread, runWithEntitlement],
  );

  return { contactUser, pendingUserId };
}

/** The users present at `venueId`, below `header`. `venue` is undefined until it has loaded. */
export default function PresentUserList({ venueId, venue, header }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const now = useNow();
  const ownUserId = useSelector(selectUserId);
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
          isOwn={presence.userId === ownUserId}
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
