import { useCallback, useState } from "react";
import { useDispatch } from "react-redux";

import { useIsOffline } from "@/contexts/OfflineContext";
import { useEntitlementGate } from "@/hooks/useEntitlementGate";
import { useOpenThread } from "@/hooks/useOpenThread";
import { refetchVenues } from "@/store/mapApi";

/** `contactUser(userId)` opens the map thread, through Paywall without `mapContact`. */
export function useMapContact() {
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
