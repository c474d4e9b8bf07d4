import { isAnyOf, isRejectedWithValue } from "@reduxjs/toolkit";

import { connectionRestored } from "@/store/connectivitySlice";
import { membershipsApi, selectHasEntitlement } from "@/store/membershipsApi";
import { requestNotificationPermission } from "@/store/notificationPermissionSlice";
import { selectIsSessionActive, sessionActivated } from "@/store/sessionSlice";

const { getEntitlements, restorePurchases } = membershipsApi.endpoints;

/** The app store keeps its receipts, so this also submits a purchase that never reached the server. */
function submitReceipts(action, { dispatch, getState }) {
  if (!selectIsSessionActive(getState())) return;
  dispatch(restorePurchases.initiate(undefined, { track: false }));
}

function isEntitlementRefusal(action) {
  return isRejectedWithValue(action) && action.payload.code === "entitlement_required";
}

function invalidateEntitlements(action, { dispatch }) {
  dispatch(membershipsApi.util.invalidateTags(["Entitlement"]));
}

/** Alerts can start with a purchase, a restore, an operator's grant or a sign-in on a new phone. */
function requestPermissionForAlerts(
  action,
  { dispatch, getState, getOriginalState, extra: { clock } },
) {
  const hasCityAlerts = (state) => selectHasEntitlement(state, "cityAlerts", clock.now());
  if (hasCityAlerts(getState()) && !hasCityAlerts(getOriginalState())) {
    dispatch(requestNotificationPermission());
  }
}

export function addMembershipListeners(startListening) {
  startListening({
    matcher: isAnyOf(sessionActivated, connectionRestored),
    effect: submitReceipts,
  });
  startListening({ predicate: isEntitlementRefusal, effect: invalidateEntitlements });
  startListening({ matcher: getEntitlements.matchFulfilled, effect: requestPermissionForAlerts });
}
