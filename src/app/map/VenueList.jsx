import { useCallback } from "react";
import { useTranslation } from "react-i18next";
import { useDispatch } from "react-redux";

import { useLiveRefresh } from "@/app/map/useLiveRefresh";
import { useVenueSearch } from "@/app/map/useVenueSearch";
import OpenStreetMapCredit from "@/components/map/OpenStreetMapCredit";
import PanelList from "@/components/map/PanelList";
import PanelMessage from "@/components/map/PanelMessage";
import VenueRow from "@/components/map/VenueRow";
import { refetchVenues } from "@/store/mapApi";
import { getDistanceMeters } from "@/utils/geography";

/** The venues nearest to `origin`, each with its distance from `position`, or else `origin`. */
export default function VenueList({
  origin,
  position,
  kind,
  searchText,
  header,
  hasBottomInset,
  onSelect,
}) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { query, venues } = useVenueSearch({ origin, kind, searchText });
  const emptyKey = searchText || kind ? "map.list.noMatch" : "map.list.empty";
  useLiveRefresh(query);

  const renderVenue = useCallback(
    ({ item: venue }) => (
      <VenueRow
        venue={venue}
        distanceMeters={getDistanceMeters(position ?? origin, venue)}
        isFromCenter={!position}
        onPress={onSelect}
      />
    ),
    [onSelect, origin, position],
  );

  return (
    <PanelList
      query={query}
      items={venues}
      onRetry={() => dispatch(refetchVenues())}
      renderItem={renderVenue}
      emptyState={
        <PanelMessage
          icon="bank"
          title={t(`${emptyKey}.title`)}
          message={t(`${emptyKey}.message`)}
        />
      }
      hasBottomInset={hasBottomInset}
      ListHeaderComponent={header}
      ListFooterComponent={venues?.length > 0 ? OpenStreetMapCredit : null}
    />
  );
}
