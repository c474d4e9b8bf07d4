import { isAnyOf, isRejectedWithValue } from "@reduxjs/toolkit";

import { connectionRestored } from "@/store/connectivitySlice";
import { membershipsApi, selectHasEntitlement } from "@/store/membershipsApi";
import { requestNotificationPermission } from "@/store/notificationPermissionSlice";
import { selectIsSessionActive, sessionActivated } from "@/store/sessionSlice";

export function addMembershipListeners(startListening) {
  // The store keeps its receipts, so this also submits a purchase that never reached the server.
  startListening({
    matcher: isAnyOf(sessionActivated, connectionRestored),
    effect: (_action, { dispatch, getState }) => {
      if (!selectIsSessionActive(getState())) return;
      dispatch(membershipsApi.endpoints.restorePurchases.initiate(undefined, { track: false }));
    },
  });

  startListening({
    predicate: (action) =>
      isRejectedWithValue(action) && action.payload.code === "entitlement_required",
    effect: (_action, { dispatch }) => {
      dispatch(membershipsApi.util.invalidateTags(["Entitlement"]));
    },
  });

  // Alerts can start with a purchase, a restore, an operator's grant or a sign-in on a new phone.
  startListening({
    matcher: membershipsApi.endpoints.getEntitlements.matchFulfilled,
    effect: (_action, { dispatch, getState, getOriginalState, extra: { clock } }) => {
      const hasCityAlerts = (state) => selectHasEntitlement(state, "cityAlerts", clock.now());
      if (hasCityAlerts(getState()) && !hasCityAlerts(getOriginalState())) {
        dispatch(requestNotificationPermission());
      }
    },
  });
}
