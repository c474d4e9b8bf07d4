import { useEffect } from "react";

import { useIsScreenVisible } from "@/app/map/useIsScreenVisible";
import { useIsOffline } from "@/contexts/OfflineContext";

const REFRESH_INTERVAL_MS = 30_000;

/** Refetches an RTK Query result when the screen becomes visible, and periodically while it is. */
export function useLiveRefresh({ refetch, isUninitialized }) {
  const isOffline = useIsOffline();
  const isActive = useIsScreenVisible() && !isOffline && !isUninitialized;

  useEffect(() => {
    if (!isActive) return undefined;
    refetch();
    const intervalId = setInterval(refetch, REFRESH_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [isActive, refetch]);
}
