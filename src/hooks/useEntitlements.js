import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useNow } from "@/contexts/CurrentTimeContext";
import { selectHasEntitlement, useGetEntitlementsQuery } from "@/store/membershipsApi";

/** Returns whether the user has each entitlement now, and the query that holds their details. */
export function useEntitlements() {
  const now = useNow();
  const query = useGetEntitlementsQuery();
  const { currentData, refetch } = query;

  const hasJustExpired = Object.values(currentData ?? {}).some(
    ({ active, expiresAt }) => active && new Date(expiresAt) <= now,
  );
  useEffect(() => {
    // The store may have renewed it.
    if (hasJustExpired) refetch();
  }, [hasJustExpired, refetch]);

  return {
    query,
    isLoaded: currentData !== undefined,
    mapContact: useSelector((state) => selectHasEntitlement(state, "mapContact", now)),
    cityAlerts: useSelector((state) => selectHasEntitlement(state, "cityAlerts", now)),
    noAds: useSelector((state) => selectHasEntitlement(state, "noAds", now)),
  };
}
